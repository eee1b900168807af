import type {WatchLink} from '.';

export function createDeviceWatchLink(): WatchLink {
  return {};
}
