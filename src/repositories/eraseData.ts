import type {Transaction} from 'data/sqlite/database';
import type {Databases} from 'data/sqlite/openDatabases';
import {MY_PLAYER_ID} from 'features/players';

import {updateSyncState} from './syncState';

async function deleteAllRows(transaction: Transaction): Promise<void> {
  const tables = await transaction.executeSql<{name: string}>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  for (const {name} of tables) {
    await transaction.executeSql(`DELETE FROM "${name}"`);
  }
}

/** Empties every table of both databases, and leaves the user's unnamed player. */
export async function eraseDatabases(
  {database, healthDatabase}: Databases,
  {isSyncEnabled}: {isSyncEnabled: boolean},
): Promise<void> {
  // Without it, deleted rows stay readable in the file's free pages.
  await healthDatabase.executeSql('PRAGMA secure_delete = ON');
  await database.executeSql('PRAGMA secure_delete = ON');
  await healthDatabase.runTransaction(deleteAllRows);
  await database.runTransaction(async transaction => {
    await deleteAllRows(transaction);
    await transaction.executeSql("INSERT INTO players VALUES (?, '', 0, 0)", [
      MY_PLAYER_ID,
    ]);
    await updateSyncState(transaction, {isEnabled: isSyncEnabled});
  });
}
