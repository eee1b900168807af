/**
 * Usage: npm run generate:fixtures
 * Writes the stored formats of version 1 to test/fixtures/version1. Once that
 * version is released they must not change: add a directory for the next one.
 */
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import type {Database} from 'data/sqlite/database';
import {exportBackup} from 'repositories/backup';
import {MATCH_START} from 'test/builders/matches';
import {openDevice} from 'test/sync/devices';
import {saveDeviceRecords, saveSyncedRecords} from 'test/sync/fixtureRecords';

const OUTPUT_DIRECTORY = path.join(__dirname, '../test/fixtures/version1');

async function assertNoEmptyTable(database: Database): Promise<void> {
  const tables = await database.executeSql<{name: string}>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  for (const {name} of tables) {
    if ((await database.executeSql(`SELECT 1 FROM ${name}`)).length === 0) {
      throw new Error(
        `Table ${name} has no row; add one in test/sync/fixtureRecords.ts`,
      );
    }
  }
}

async function generateFixtures(): Promise<void> {
  const device = await openDevice();
  await saveSyncedRecords(device);
  await saveDeviceRecords(device);
  await device.runSync();
  const options = {hasHealth: true, hasCrewAccess: true};
  const contents: Record<string, string | Uint8Array> = {
    'backup.json': await exportBackup(device, options, MATCH_START),
    'cloud.json': JSON.stringify(Object.fromEntries(device.store.cloud)),
  };
  for (const [name, database] of [
    ['records', device.database],
    ['health', device.healthDatabase],
  ] as const) {
    await assertNoEmptyTable(database);
    // The smallest page size keeps a file of many nearly empty tables small.
    await database.executeSql('PRAGMA page_size = 512');
    await database.executeSql('VACUUM');
    contents[`${name}.sqlite`] =
      device.services.databaseFiles.exportFile(name) ?? '';
  }
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  for (const [fileName, content] of Object.entries(contents)) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), content);
  }
}

generateFixtures();
