import type {WatchLink} from '.';
import {createDataLayerLink} from './dataLayerLink';
import NativeWearDataLayer from './NativeWearDataLayer';

export function createDeviceWatchLink(): WatchLink {
  return createDataLayerLink(NativeWearDataLayer);
}
