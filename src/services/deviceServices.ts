import AsyncStorage from '@react-native-async-storage/async-storage';
import LinearGradient from 'react-native-linear-gradient';

import type {AppServices} from '.';
import {createDeviceAppLifecycle} from './appLifecycle/deviceAppLifecycle';
import {createDeviceCrewServer} from './crewServer/deviceCrewServer';
import {createDeviceDatabaseFiles} from './database/deviceDatabaseFiles';
import {createDeviceEntitlements} from './entitlements/deviceEntitlements';
import {createDeviceFiles} from './files/deviceFiles';
import {createDeviceHaptics} from './haptics/deviceHaptics';
import {createDeviceHealth} from './health/deviceHealth';
import {createDeviceImageCapture} from './imageCapture/deviceImageCapture';
import {createDeviceLeaderboards} from './leaderboards/deviceLeaderboards';
import {createDeviceLinks} from './links/deviceLinks';
import {createDeviceLocalNetwork} from './localNetwork/deviceLocalNetwork';
import {createDeviceLocation} from './location/deviceLocation';
import {createDeviceMapProvider} from './map/deviceMapProvider';
import {createDeviceNetworkState} from './networkState/deviceNetworkState';
import {createDevicePhotoPicker} from './photoPicker/devicePhotoPicker';
import {createDevicePushGateway} from './pushGateway/devicePushGateway';
import {createDeviceScreenWakeLock} from './screenWakeLock/deviceScreenWakeLock';
import {createDeviceSecureStorage} from './secureStorage/deviceSecureStorage';
import {createDeviceSharing} from './sharing/deviceSharing';
import {createDeviceSpeech} from './speech/deviceSpeech';
import {createDeviceSyncStore} from './syncStore/deviceSyncStore';
import {createDeviceWatchLink} from './watchLink/deviceWatchLink';
import {createDeviceLocale} from './locale/deviceLocale';

export function createDeviceServices(): AppServices {
  return {
    appLifecycle: createDeviceAppLifecycle(),
    crewServer: createDeviceCrewServer(),
    databaseFiles: createDeviceDatabaseFiles(),
    entitlements: createDeviceEntitlements(),
    files: createDeviceFiles(),
    haptics: createDeviceHaptics(),
    health: createDeviceHealth(),
    imageCapture: createDeviceImageCapture(),
    leaderboards: createDeviceLeaderboards(),
    links: createDeviceLinks(),
    localNetwork: createDeviceLocalNetwork(),
    location: createDeviceLocation(),
    map: createDeviceMapProvider(),
    networkState: createDeviceNetworkState(),
    photoPicker: createDevicePhotoPicker(),
    pushGateway: createDevicePushGateway(),
    screenWakeLock: createDeviceScreenWakeLock(),
    secureStorage: createDeviceSecureStorage(),
    sharing: createDeviceSharing(),
    speech: createDeviceSpeech(),
    syncStore: createDeviceSyncStore(),
    watchLink: createDeviceWatchLink(),
    keyValueStorage: AsyncStorage,
    locale: createDeviceLocale(),
    Gradient: LinearGradient,
  };
}
