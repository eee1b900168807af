import type {AppServices} from 'services';
import {createCrewServerClient} from 'services/crewServer/crewServerClient';
import {createFakeCrewServer} from 'test/fakes/fakeCrewServer';
import {createFakePushGateway} from 'test/fakes/fakePushGateway';
import {createFakeSecureStorage} from 'test/fakes/fakeSecureStorage';

import {createSampleCrew, type SampleCrew} from '../sampleData/sampleCrew';
import type {StandInContext} from './context';

/** The query parameter `crewServerUrl` replaces the server's address; empty, it removes it. */
export function createCrewStandIns({
  controls,
  device,
  crewServerUrl,
}: StandInContext): Pick<
  AppServices,
  'crewServer' | 'pushGateway' | 'secureStorage'
> {
  const url =
    new URLSearchParams(location.search).get('crewServerUrl') ?? crewServerUrl;
  const client = createCrewServerClient(
    url || null,
    socketUrl => new WebSocket(socketUrl),
  );
  const crewServer = createFakeCrewServer();
  crewServer.connectClient(client);
  let isServerUp = true;
  const updateReachability = (): void => {
    crewServer.isReachable = isServerUp && device.networkState.isOnline();
  };
  device.networkState.subscribe(updateReachability);
  controls.addChoice('crewServer', 'Crew server', ['up', 'down'], state => {
    isServerUp = state === 'up';
    updateReachability();
  });

  const pushGateway = createFakePushGateway();
  controls.addChoice(
    'notifications',
    'Notifications',
    ['granted', 'denied'],
    permission => {
      pushGateway.permission = permission;
    },
  );

  let sampleCrew: SampleCrew | undefined;
  controls.addAction('sampleCrew', 'Sample crew: invite me', async () => {
    sampleCrew = await createSampleCrew(client);
    device.links.receiveLink(sampleCrew.link);
  });
  controls.addAction('sampleCrewPost', 'Sample crew: a member posts', () =>
    sampleCrew?.postMessage(),
  );
  controls.addAction('sampleCrewTransfer', 'Sample crew: make me owner', () =>
    sampleCrew?.transferToUser(),
  );
  controls.addAction('sampleCrewRemove', 'Sample crew: remove me', () =>
    sampleCrew?.removeUser(),
  );
  controls.addAction('openNotification', 'Open the last notification', () =>
    pushGateway.shownMessages.slice(-1).forEach(pushGateway.openMessage),
  );

  return {
    crewServer,
    pushGateway,
    secureStorage: createFakeSecureStorage(device.keyValueStorage),
  };
}
