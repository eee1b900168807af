import type {SyncStore} from 'services/syncStore';

export function createFakeSyncStore(): SyncStore {
  return {};
}
