import {openDatabases} from 'data/sqlite/openDatabases';
import {createRandom} from 'features/random';
import {saveCourt} from 'repositories/courts';
import {createMatchRecord} from 'repositories/matches';
import {saveMatchHealth} from 'repositories/matchHealth';
import {savePlayer} from 'repositories/players';
import {saveMatchShots} from 'repositories/shots';
import type {AppServices} from 'services';

import {saveSampleEvents} from './sampleEvents';
import {
  createSampleMatch,
  SAMPLE_COURTS,
  SAMPLE_PLAYERS,
} from './sampleMatches';
import {createSampleHealth, createSampleShots} from './sampleWristData';

const SAMPLE_SEED = 11;

/** Stores a season of simulated matches with the ids `sample-match-0` (the latest) and up. */
export async function loadSampleData(
  {databaseFiles}: Pick<AppServices, 'databaseFiles'>,
  matchCount: number,
): Promise<void> {
  const {database, healthDatabase} = await openDatabases(databaseFiles);
  const random = createRandom(SAMPLE_SEED);
  const nowMs = Date.now();
  const matches = Array.from({length: matchCount}, (_match, index) =>
    createSampleMatch(index, random, nowMs),
  );
  const watchMatches = matches.filter(match => match.source === 'watch');

  await database.runTransaction(async transaction => {
    for (const player of SAMPLE_PLAYERS) {
      await savePlayer(transaction, player);
    }
    for (const court of SAMPLE_COURTS) {
      await saveCourt(transaction, court);
    }
    for (const match of matches) {
      await createMatchRecord(transaction, match);
    }
    for (const match of watchMatches) {
      await saveMatchShots(
        transaction,
        match.id,
        createSampleShots(match, random),
      );
    }
    await saveSampleEvents(transaction, nowMs);
  });
  await healthDatabase.runTransaction(async transaction => {
    for (const match of watchMatches) {
      await saveMatchHealth(
        transaction,
        match.id,
        createSampleHealth(match, random),
      );
    }
  });
  await database.closeDatabase();
  await healthDatabase.closeDatabase();
}
