import type {SqlExecutor} from 'data/sqlite/database';
import type {AccountLink} from 'features/sync';
import {createRandomId} from 'services/random';
import type {SyncStore} from 'services/syncStore';

import {markCrewFilesUnread} from './syncFiles';

export type SyncState = {
  isEnabled: boolean;
  /** Null until the first sync. */
  accountLink: AccountLink | null;
  lastSyncedAt: number | null;
  lastBackupAt: number | null;
  /** The crews whose access is in a saved backup file. */
  backedUpCrewIds: string[];
  device: {id: string; installationId: string} | null;
};

const INITIAL_STATE: SyncState = {
  isEnabled: true,
  accountLink: null,
  lastSyncedAt: null,
  lastBackupAt: null,
  backedUpCrewIds: [],
  device: null,
};

export async function getSyncState(database: SqlExecutor): Promise<SyncState> {
  const [row] = await database.executeSql<{state_json: string}>(
    'SELECT state_json FROM sync_state',
  );
  return {...INITIAL_STATE, ...(row && JSON.parse(row.state_json))};
}

export async function updateSyncState(
  database: SqlExecutor,
  changes: Partial<SyncState>,
): Promise<void> {
  await database.executeSql(
    `INSERT INTO sync_state VALUES (1, ?) ON CONFLICT DO UPDATE
     SET state_json = json_patch(state_json, excluded.state_json)`,
    [JSON.stringify(changes)],
  );
}

/**
 * The id under which this device authors revisions and files. An erased database
 * gets a new one, and so does one that a system backup copied to another phone.
 */
export async function getOrCreateDeviceId(
  database: SqlExecutor,
  syncStore: SyncStore,
): Promise<string> {
  const installationId = await syncStore.getInstallationId();
  const {device} = await getSyncState(database);
  if (device?.installationId === installationId) {
    return device.id;
  }
  // A copied database can arrive without the keychain's crew identities.
  await markCrewFilesUnread(database);
  const id = createRandomId();
  await updateSyncState(database, {device: {id, installationId}});
  return id;
}
