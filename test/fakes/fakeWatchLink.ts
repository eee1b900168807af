import type {WatchLink} from 'services/watchLink';

export function createFakeWatchLink(): WatchLink {
  return {};
}
