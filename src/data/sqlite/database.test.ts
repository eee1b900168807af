import {createFakeDatabaseFiles} from 'test/fakes/fakeDatabaseFiles';

import {createDatabase} from './database';
import {migrateDatabase, NewerSchemaError} from './migrate';

const FIRST_MIGRATION = ['CREATE TABLE items (name TEXT)'];
const SECOND_MIGRATION = ['ALTER TABLE items ADD size INTEGER DEFAULT 7'];

async function openItemDatabase() {
  const database = createDatabase(
    await createFakeDatabaseFiles().openConnection('records'),
  );
  await migrateDatabase(database, [FIRST_MIGRATION]);
  await database.executeSql("INSERT INTO items VALUES ('first')");
  return database;
}

test('a failed transaction leaves no write', async () => {
  const database = await openItemDatabase();
  const work = database.runTransaction(async transaction => {
    await transaction.executeSql('DELETE FROM items');
    throw new Error('interrupted');
  });
  await expect(work).rejects.toThrow('interrupted');
  expect(await database.executeSql('SELECT * FROM items')).toEqual([
    {name: 'first'},
  ]);
});

test('a statement from outside does not join an open transaction', async () => {
  const database = await openItemDatabase();
  await Promise.allSettled([
    database.runTransaction(() => Promise.reject(new Error('interrupted'))),
    database.executeSql("INSERT INTO items VALUES ('second')"),
  ]);
  expect(await database.executeSql('SELECT * FROM items')).toHaveLength(2);
});

test('a later migration keeps the stored rows', async () => {
  const database = await openItemDatabase();
  await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);
  expect(await database.executeSql('SELECT * FROM items')).toEqual([
    {name: 'first', size: 7},
  ]);
});

test('a failed migration leaves the earlier version intact', async () => {
  const database = await openItemDatabase();
  await expect(
    migrateDatabase(database, [
      FIRST_MIGRATION,
      [...SECOND_MIGRATION, 'INVALID'],
    ]),
  ).rejects.toThrow('syntax error');
  expect(await database.executeSql('SELECT * FROM items')).toEqual([
    {name: 'first'},
  ]);
  expect(await database.executeSql('PRAGMA user_version')).toEqual([
    {user_version: 1},
  ]);
});

test('a database of a newer version is refused and keeps its rows', async () => {
  const database = await openItemDatabase();
  await expect(migrateDatabase(database, [])).rejects.toThrow(NewerSchemaError);
  expect(await database.executeSql('SELECT * FROM items')).toEqual([
    {name: 'first'},
  ]);
});
