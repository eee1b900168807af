import {syncWithCloud} from 'data/redux/sync/cloud';
import type {Transaction} from 'data/sqlite/database';
import {openDatabases} from 'data/sqlite/openDatabases';
import type {Match} from 'features/matches';
import {findFormatVersion} from 'features/sync';
import {createMatchRecord} from 'repositories/matches';
import {getMatch} from 'repositories/matchQueries';
import {createFakeServices} from 'test/fakes';
import {createFakeSyncStore, type FakeCloud} from 'test/fakes/fakeSyncStore';

const RECORD_TABLES = [
  'players',
  'courts',
  'matches',
  'match_logs',
  'match_players',
  'match_shots',
  'match_statistics',
  'events',
  'event_games',
  'event_standings',
];

export function createSyncedServices(cloud: FakeCloud = new Map()) {
  return {...createFakeServices(), syncStore: createFakeSyncStore(cloud)};
}

/** A device without a store or scenes. It is also the `AppContext` of the sync and backup functions. */
export async function openDevice(services = createSyncedServices()) {
  const context = {...(await openDatabases(services.databaseFiles)), services};
  const {database} = context;
  return {
    ...context,
    store: services.syncStore,
    runSync: () =>
      syncWithCloud(context, {onProgress() {}, onRecordChange() {}}),
    writeRecords: (write: (transaction: Transaction) => Promise<unknown>) =>
      database.runTransaction(write),
    addMatch: (match: Match) =>
      database.runTransaction(transaction =>
        createMatchRecord(transaction, match),
      ),
    getMatch: (matchId: string) => getMatch(database, matchId),
    /** Every row of the synced records, and of what is derived from them. */
    async dumpRecords() {
      const rowsByTable: Record<string, object[]> = {};
      for (const table of RECORD_TABLES) {
        rowsByTable[table] = (
          await database.executeSql<object>(
            `SELECT * FROM ${table} ORDER BY 1, 2, ${
              table === 'event_games' ? 3 : 1
            }`,
          )
        ).map(parseJsonColumns);
      }
      return rowsByTable;
    },
  };
}

export type Device = Awaited<ReturnType<typeof openDevice>>;

/** The order of keys within a JSON column differs between devices. */
function parseJsonColumns(row: object): object {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      column.endsWith('_json') ? JSON.parse(value) : value,
    ]),
  );
}

/** Devices that share one cloud account. */
export async function openDevices(count: number): Promise<Device[]> {
  const cloud: FakeCloud = new Map();
  const devices = [];
  for (let index = 0; index < count; index++) {
    devices.push(await openDevice(createSyncedServices(cloud)));
  }
  return devices;
}

/** Two rounds: the first uploads every change, and the second delivers it. */
export async function syncDevices(devices: Device[]): Promise<void> {
  for (const device of [...devices, ...devices]) {
    await device.runSync();
  }
}

export function listRecordFiles(cloud: FakeCloud): string[] {
  return [...cloud.keys()].filter(name => findFormatVersion(name) !== null);
}
