import type {SqlExecutor} from 'data/sqlite/database';
import type {Databases} from 'data/sqlite/openDatabases';
import {
  EMPTY_IMPORT_COUNTS,
  listImportCountNames,
  serializeBackup,
  serializeHealthEntry,
  type Backup,
  type BackupOptions,
  type HealthEntry,
  type ImportCounts,
} from 'features/backup';
import {
  decideMerge,
  serializeEntry,
  type Entry,
  type LocalVersions,
  type Version,
} from 'features/sync';
import type {AppServices} from 'services';

import {getMatchHealth, saveMatchHealth} from './matchHealth';
import {readEntry} from './syncEntries';
import {listAllKeys} from './syncFiles';
import {hasMissingIdentity, mergeEntry} from './syncMerge';
import {getOrCreateDeviceId} from './syncState';
import {claimLocalChanges, getLocalVersions} from './syncVersions';

type BackupContext = Databases & {
  services: Pick<AppServices, 'secureStorage' | 'syncStore'>;
};

type ImportPlan = {
  entries: Entry[];
  health: HealthEntry[];
  counts: ImportCounts;
};

/** The text of a backup file with every record except the live match. */
export async function exportBackup(
  {database, healthDatabase, services}: BackupContext,
  {hasHealth, hasCrewAccess}: BackupOptions,
  createdAt: number,
): Promise<string> {
  const deviceId = await getOrCreateDeviceId(database, services.syncStore);
  const serializedEntries: string[] = [];
  const serializedHealth: string[] = [];
  await database.runTransaction(async transaction => {
    await claimLocalChanges(transaction, deviceId);
    for (const key of await listAllKeys(transaction)) {
      const entry =
        key.type === 'crew' && !hasCrewAccess
          ? null
          : await readEntry(transaction, services.secureStorage, key);
      if (!entry?.value) {
        continue;
      }
      serializedEntries.push(serializeEntry(entry));
      const health =
        hasHealth && key.type === 'match'
          ? await getMatchHealth(healthDatabase, key.id)
          : null;
      if (health) {
        serializedHealth.push(
          serializeHealthEntry({...health, matchId: key.id}),
        );
      }
    }
  });
  return serializeBackup(createdAt, serializedEntries, serializedHealth);
}

/** Gives `entry` versions that follow the local deletion, so it returns on every device. */
function supersedeDeletion(
  entry: Entry,
  local: LocalVersions,
  deviceId: string,
): Entry {
  const getNextVersion = ({revision}: Version): Version => ({
    revision: revision + 1,
    deviceId,
  });
  const version = getNextVersion(local.version);
  return entry.type === 'match'
    ? {...entry, version, lineupVersion: getNextVersion(local.lineupVersion)}
    : {...entry, version};
}

function getCountName(
  {type}: Entry,
  local: LocalVersions,
): keyof ImportCounts | null {
  if (local.state === 'stored') {
    return 'updated';
  }
  return type === 'matchShots' || type === 'eventGame' ? null : type;
}

async function planImport(
  database: SqlExecutor,
  {healthDatabase, services}: BackupContext,
  backup: Backup,
  deviceId: string,
): Promise<ImportPlan> {
  const counts = {...EMPTY_IMPORT_COUNTS};
  const entries: Entry[] = [];
  for (const backupEntry of backup.entries) {
    const local = await getLocalVersions(database, backupEntry);
    // A crew that the user left needs a new invitation, so it stays deleted.
    const entry =
      local.state === 'deleted' && backupEntry.type !== 'crew'
        ? supersedeDeletion(backupEntry, local, deviceId)
        : backupEntry;
    const {isValueNewer, isLineupNewer} = decideMerge(local, entry);
    if (
      isValueNewer ||
      isLineupNewer ||
      (await hasMissingIdentity(services.secureStorage, entry, local))
    ) {
      entries.push(entry);
      const countName = getCountName(entry, local);
      if (countName) {
        counts[countName]++;
      }
    }
  }
  const health: HealthEntry[] = [];
  for (const healthEntry of backup.health) {
    if (!(await getMatchHealth(healthDatabase, healthEntry.matchId))) {
      health.push(healthEntry);
    }
  }
  // Shots or games that are new to a known match or event are the only change to report.
  if (listImportCountNames(counts).length === 0) {
    counts.updated = entries.length;
  }
  return {entries, health, counts: {...counts, health: health.length}};
}

export async function previewImport(
  context: BackupContext,
  backup: Backup,
): Promise<ImportCounts> {
  const {database, services} = context;
  const deviceId = await getOrCreateDeviceId(database, services.syncStore);
  await database.runTransaction(transaction =>
    claimLocalChanges(transaction, deviceId),
  );
  return (await planImport(database, context, backup, deviceId)).counts;
}

/** A failed write to either database rolls both back. */
export async function importBackup(
  context: BackupContext,
  backup: Backup,
): Promise<void> {
  const {database, healthDatabase, services} = context;
  const deviceId = await getOrCreateDeviceId(database, services.syncStore);
  await database.runTransaction(async transaction => {
    await claimLocalChanges(transaction, deviceId);
    const plan = await planImport(transaction, context, backup, deviceId);
    for (const entry of plan.entries) {
      await mergeEntry(transaction, services.secureStorage, entry, null);
    }
    await healthDatabase.runTransaction(async healthTransaction => {
      for (const {matchId, ...health} of plan.health) {
        await saveMatchHealth(healthTransaction, matchId, health);
      }
    });
  });
}
