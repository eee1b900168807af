import type {AppServices} from 'services';

import {createFakeAppLifecycle} from './fakeAppLifecycle';
import {createFakeCrewServer} from './fakeCrewServer';
import {createFakeDatabaseFiles} from './fakeDatabaseFiles';
import {createFakeEntitlements} from './fakeEntitlements';
import {createFakeFiles} from './fakeFiles';
import {createFakeHaptics} from './fakeHaptics';
import {createFakeHealth} from './fakeHealth';
import {createFakeImageCapture} from './fakeImageCapture';
import {createFakeLeaderboards} from './fakeLeaderboards';
import {createFakeLinks} from './fakeLinks';
import {createFakeLocalNetwork} from './fakeLocalNetwork';
import {createFakeLocation} from './fakeLocation';
import {createFakeMapProvider} from './fakeMapProvider';
import {createFakeNetworkState} from './fakeNetworkState';
import {createFakePhotoPicker} from './fakePhotoPicker';
import {createFakePushGateway} from './fakePushGateway';
import {createFakeScreenWakeLock} from './fakeScreenWakeLock';
import {createFakeSecureStorage} from './fakeSecureStorage';
import {createFakeSharing} from './fakeSharing';
import {createFakeSpeech} from './fakeSpeech';
import {createFakeSyncStore} from './fakeSyncStore';
import {createFakeWatchLink} from './fakeWatchLink';
import {FakeGradient} from './FakeGradient';
import {createFakeKeyValueStorage} from './fakeKeyValueStorage';
import {createFakeLocale} from './fakeLocale';

/** The services of one device. Passing the same object to a second app simulates a restart. */
export function createFakeServices() {
  return {
    appLifecycle: createFakeAppLifecycle(),
    crewServer: createFakeCrewServer(),
    databaseFiles: createFakeDatabaseFiles(),
    entitlements: createFakeEntitlements(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    health: createFakeHealth(),
    imageCapture: createFakeImageCapture(),
    leaderboards: createFakeLeaderboards(),
    links: createFakeLinks(),
    localNetwork: createFakeLocalNetwork(),
    location: createFakeLocation(),
    map: createFakeMapProvider(),
    networkState: createFakeNetworkState(),
    photoPicker: createFakePhotoPicker(),
    pushGateway: createFakePushGateway(),
    screenWakeLock: createFakeScreenWakeLock(),
    secureStorage: createFakeSecureStorage(),
    sharing: createFakeSharing(),
    speech: createFakeSpeech(),
    syncStore: createFakeSyncStore(),
    watchLink: createFakeWatchLink(),
    keyValueStorage: createFakeKeyValueStorage(),
    locale: createFakeLocale(),
    Gradient: FakeGradient,
  } satisfies AppServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
