import type {Transaction} from 'data/sqlite/database';
import {openDatabases} from 'data/sqlite/openDatabases';
import type {Match} from 'features/matches';
import type {Player} from 'features/players';
import {createMatchRecord} from 'repositories/matches';
import {savePlayer} from 'repositories/players';
import type {AppServices} from 'services';
import {createFakeDatabaseFiles} from 'test/fakes/fakeDatabaseFiles';

/** Both databases, migrated and empty. */
export function openTestDatabases() {
  return openDatabases(createFakeDatabaseFiles());
}

export function buildPlayer(id: string, name = id): Player {
  return {id, name, isRemoved: false, createdAt: 0};
}

export async function saveRecords(
  transaction: Transaction,
  {players = [], matches = []}: {players?: Player[]; matches?: Match[]},
) {
  for (const player of players) {
    await savePlayer(transaction, player);
  }
  for (const match of matches) {
    await createMatchRecord(transaction, match);
  }
}

/** Writes to a device's records before its app is launched. */
export async function seedDatabase(
  {databaseFiles}: Pick<AppServices, 'databaseFiles'>,
  write: (transaction: Transaction) => Promise<unknown>,
) {
  const {database} = await openDatabases(databaseFiles);
  await database.runTransaction(write);
}
