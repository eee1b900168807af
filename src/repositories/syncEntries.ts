/** Converts between entries and the rows of each record type. */
import type {SqlExecutor, Transaction} from 'data/sqlite/database';
import {parseEventGameId} from 'features/events';
import type {Entry, EntryKey} from 'features/sync';
import type {SecureStorage} from 'services/secureStorage';

import {getCourt, saveCourt} from './courts';
import {exportCrewAccess, importCrewAccess} from './crewAccess';
import {deleteCrewRows} from './crews';
import {getEventGame, getEventRecord} from './eventQueries';
import {
  deleteEventGameRows,
  deleteEventRows,
  writeEventGameRows,
  writeEventRows,
} from './events';
import {deleteMatchRows, writeMatchRows} from './matches';
import {getMatch} from './matchQueries';
import {listPlayers, savePlayer} from './players';
import {listMatchShots, saveMatchShots} from './shots';
import {getLocalVersions} from './syncVersions';

/** Null for a record without rows, and for a live match. */
async function readValue(
  database: SqlExecutor,
  secureStorage: SecureStorage,
  {type, id}: EntryKey,
): Promise<Entry['value']> {
  switch (type) {
    case 'player':
      return (
        (await listPlayers(database)).find(player => player.id === id) ?? null
      );
    case 'court':
      return getCourt(database, id);
    case 'match': {
      const match = await getMatch(database, id);
      return match?.status === 'live' ? null : match;
    }
    case 'matchShots':
      return listMatchShots(database, id);
    case 'event':
      return getEventRecord(database, id);
    case 'eventGame':
      return getEventGame(database, parseEventGameId(id));
    case 'crew':
      return exportCrewAccess(database, secureStorage, id);
  }
}

/**
 * Null for a live match, and for a record that has changed since `claimLocalChanges`.
 * It needs no transaction: a write after the value is read shows in the version.
 */
export async function readEntry(
  database: SqlExecutor,
  secureStorage: SecureStorage,
  key: EntryKey,
): Promise<Entry | null> {
  const value = await readValue(database, secureStorage, key);
  const {state, isClaimed, ...versions} = await getLocalVersions(database, key);
  if (!isClaimed || (value === null && state !== 'deleted')) {
    return null;
  }
  // `readValue` returns the value type of `key.type`.
  return {
    ...key,
    ...versions,
    value: state === 'deleted' ? null : value,
  } as Entry;
}

function deleteRows(
  transaction: Transaction,
  {type, id}: EntryKey,
): Promise<unknown> {
  switch (type) {
    case 'player':
      return transaction.executeSql('DELETE FROM players WHERE id = ?', [id]);
    case 'court':
      return transaction.executeSql('DELETE FROM courts WHERE id = ?', [id]);
    case 'match':
      return deleteMatchRows(transaction, id);
    case 'matchShots':
      return transaction.executeSql(
        'DELETE FROM match_shots WHERE match_id = ?',
        [id],
      );
    case 'event':
      return deleteEventRows(transaction, id);
    case 'eventGame':
      return deleteEventGameRows(transaction, parseEventGameId(id));
    case 'crew':
      return deleteCrewRows(transaction, id);
  }
}

/** Writes or deletes the rows of `entry`. The caller then sets the version. */
export function writeEntryRows(
  transaction: Transaction,
  secureStorage: SecureStorage,
  entry: Entry,
): Promise<unknown> {
  if (entry.value === null) {
    return deleteRows(transaction, entry);
  }
  switch (entry.type) {
    case 'player':
      return savePlayer(transaction, entry.value);
    case 'court':
      return saveCourt(transaction, entry.value);
    case 'match':
      return writeMatchRows(transaction, entry.value);
    case 'matchShots':
      return saveMatchShots(transaction, entry.id, entry.value);
    case 'event':
      return writeEventRows(transaction, entry.value);
    case 'eventGame':
      return writeEventGameRows(transaction, entry.value);
    case 'crew':
      return importCrewAccess(transaction, secureStorage, entry.value);
  }
}
