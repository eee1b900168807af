import type {Transaction} from 'data/sqlite/database';
import type {Databases} from 'data/sqlite/openDatabases';
import {MY_PLAYER_ID} from 'features/players';

import {getLiveMatch} from './matchQueries';
import {updateSyncState} from './syncState';
import {saveWatchReceipt} from './watchReceipts';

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
    const liveMatch = await getLiveMatch(transaction);
    await deleteAllRows(transaction);
    if (liveMatch?.source === 'watch') {
      // Without a closed receipt, the watch's next message would recreate the match.
      await saveWatchReceipt(transaction, liveMatch.id, {
        revision: 0,
        isClosed: true,
      });
    }
    await transaction.executeSql("INSERT INTO players VALUES (?, '', 0, 0)", [
      MY_PLAYER_ID,
    ]);
    await updateSyncState(transaction, {isEnabled: isSyncEnabled});
  });
}
