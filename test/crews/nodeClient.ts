import {createRequire} from 'node:module';

import type {CrewServer} from 'services/crewServer';
import {createCrewServerClient} from 'services/crewServer/crewServerClient';
import {createFakeAppLifecycle} from 'test/fakes/fakeAppLifecycle';
import {createFakeCrewServer} from 'test/fakes/fakeCrewServer';
import {createFakeDatabaseFiles} from 'test/fakes/fakeDatabaseFiles';
import {createFakeKeyValueStorage} from 'test/fakes/fakeKeyValueStorage';
import {createFakeLinks} from 'test/fakes/fakeLinks';
import {createFakeNetworkState} from 'test/fakes/fakeNetworkState';
import {createFakePhotoPicker} from 'test/fakes/fakePhotoPicker';
import {createFakePushGateway} from 'test/fakes/fakePushGateway';
import {createFakeSecureStorage} from 'test/fakes/fakeSecureStorage';

/** Node 20 has no WebSocket, so tests borrow the one of the server's workspace. */
const NodeWebSocket: typeof WebSocket = createRequire(
  require.resolve('../../backend/package.json'),
)('ws').WebSocket;

export function createNodeClient(serverUrl: string): CrewServer {
  return createCrewServerClient(serverUrl, url => new NodeWebSocket(url));
}

/** The services that crews use, on a device that reaches `serverUrl` while it is online. */
export function createCrewServices(serverUrl: string) {
  const crewServer = createFakeCrewServer();
  const networkState = createFakeNetworkState();
  crewServer.connectClient(createNodeClient(serverUrl));
  networkState.subscribe(isOnline => {
    crewServer.isReachable = isOnline;
  });
  return {
    crewServer,
    networkState,
    appLifecycle: createFakeAppLifecycle(),
    databaseFiles: createFakeDatabaseFiles(),
    keyValueStorage: createFakeKeyValueStorage(),
    links: createFakeLinks(),
    photoPicker: createFakePhotoPicker(),
    pushGateway: createFakePushGateway(),
    secureStorage: createFakeSecureStorage(),
  };
}

export type CrewServices = ReturnType<typeof createCrewServices>;
