import NetInfo from '@react-native-community/netinfo';

import type {NetworkState} from '.';

export function createDeviceNetworkState(): NetworkState {
  // By default the library probes a third-party address.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // `isConnected` is null while unknown; a request then finds out.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
