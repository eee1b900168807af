import {readFileSync} from 'node:fs';
import path from 'node:path';

import {parseBackup} from 'features/backup';
import {importBackup} from 'repositories/backup';
import {listCrews} from 'repositories/crews';
import {getMatchHealth} from 'repositories/matchHealth';
import {MEASURED_HEALTH} from 'test/builders/measurements';
import {createFakeDatabaseFiles} from 'test/fakes/fakeDatabaseFiles';
import {createSyncedServices, openDevice} from 'test/sync/devices';
import {
  DEVICE_TABLES,
  saveDeviceRecords,
  saveSyncedRecords,
} from 'test/sync/fixtureRecords';
import {CREW_ACCESS} from 'test/sync/records';

function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures/version1', fileName));
}

function openDatabaseFixture() {
  return openDevice({
    ...createSyncedServices(),
    databaseFiles: createFakeDatabaseFiles({
      records: new Uint8Array(readFixture('records.sqlite')),
      health: new Uint8Array(readFixture('health.sqlite')),
    }),
  });
}

async function openBackupFixture() {
  const device = await openDevice();
  const {backup} = parseBackup(readFixture('backup.json').toString());
  await importBackup(device, backup);
  return device;
}

async function openCloudFixture() {
  const files = JSON.parse(readFixture('cloud.json').toString());
  const device = await openDevice(
    createSyncedServices(new Map(Object.entries(files))),
  );
  await device.runSync();
  return device;
}

async function dumpDatabase(device) {
  const rowsByTable = await device.dumpRecords();
  for (const table of DEVICE_TABLES) {
    rowsByTable[table] = await device.database.executeSql(
      `SELECT * FROM ${table}`,
    );
  }
  return rowsByTable;
}

test('the database of version 1 opens with every row', async () => {
  const reference = await openDevice();
  await saveSyncedRecords(reference);
  await saveDeviceRecords(reference);
  expect(await dumpDatabase(await openDatabaseFixture())).toEqual(
    await dumpDatabase(reference),
  );
});

test.each([
  ['backup file', openBackupFixture],
  ['cloud', openCloudFixture],
])(
  'the %s of version 1 opens with every record',
  async (_name, openFixture) => {
    const device = await openFixture();
    const reference = await openDevice();
    await saveSyncedRecords(reference);
    expect(await device.dumpRecords()).toEqual(await reference.dumpRecords());
    expect(await listCrews(device.database)).toMatchObject(CREW_ACCESS.crews);
  },
);

test.each([
  ['database', openDatabaseFixture],
  ['backup file', openBackupFixture],
])(
  'the %s of version 1 opens with its health values',
  async (_name, openFixture) => {
    const {healthDatabase} = await openFixture();
    expect(await getMatchHealth(healthDatabase, 'match-1')).toEqual(
      MEASURED_HEALTH,
    );
  },
);

test('the database of version 1 migrates to the schema of a new installation', async () => {
  const listSchema = async ({database, healthDatabase}) => {
    const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
    return [
      await database.executeSql(sql),
      await healthDatabase.executeSql(sql),
    ];
  };
  expect(await listSchema(await openDatabaseFixture())).toEqual(
    await listSchema(await openDevice()),
  );
});
