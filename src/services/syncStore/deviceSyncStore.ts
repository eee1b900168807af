import type {SyncStore} from '.';

export function createDeviceSyncStore(): SyncStore {
  return {};
}
