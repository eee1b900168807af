import type {KeyValueStorage} from 'services/keyValueStorage';

const IS_MUTED_KEY = 'crews.isMuted';

export async function areCrewsMuted(
  storage: KeyValueStorage,
): Promise<boolean> {
  return (await storage.getItem(IS_MUTED_KEY)) === 'true';
}

export function saveCrewsMuted(
  storage: KeyValueStorage,
  isMuted: boolean,
): Promise<void> {
  return storage.setItem(IS_MUTED_KEY, String(isMuted));
}
