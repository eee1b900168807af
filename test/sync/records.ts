import type {Databases} from 'data/sqlite/openDatabases';
import type {CrewAccess} from 'features/crews';
import {finishEvent} from 'features/events';
import type {Match} from 'features/matches';
import {saveCourt} from 'repositories/courts';
import {importCrewAccess} from 'repositories/crewAccess';
import {saveEventRecords} from 'repositories/events';
import {saveMatchHealth} from 'repositories/matchHealth';
import {markRecordChanged} from 'repositories/revisions';
import {saveMatchShots} from 'repositories/shots';
import type {AppServices} from 'services';
import {buildPlayer, saveRecords} from 'test/builders/database';
import {buildEvent, playRounds} from 'test/builders/events';
import {
  buildMatch,
  buildPickleballSetup,
  MATCH_START,
} from 'test/builders/matches';
import {MEASURED_HEALTH} from 'test/builders/measurements';

export const CREW_ACCESS: CrewAccess = {
  identities: [{authorRef: 'a'.repeat(32), token: 'b'.repeat(64)}],
  crews: [{id: 'c'.repeat(32), key: 'd'.repeat(64)}],
};

/** A pickleball game that the user wins 11-0. */
export function buildWonMatch(id = 'match-1'): Match {
  return buildMatch({
    id,
    setup: buildPickleballSetup(
      {},
      {teamA: ['me', 'leo'], teamB: ['ines', 'B2']},
    ),
    courtId: 'court-1',
    winners: 'A'.repeat(11),
  });
}

export function replacePartner(match: Match, partnerId: string): Match {
  return {...match, setup: {...match.setup, teamA: ['me', partnerId]}};
}

/** Stores one record of each synced type, and the health values of `match-1`. */
export async function saveEveryRecordType({
  database,
  healthDatabase,
  services,
}: Databases & {services: Pick<AppServices, 'secureStorage'>}): Promise<void> {
  const night = playRounds(buildEvent(), 3);
  await database.runTransaction(async transaction => {
    await saveRecords(transaction, {
      players: [
        buildPlayer('me', 'Maya'),
        buildPlayer('leo', 'Leo'),
        buildPlayer('ines', 'Inés 🎾'),
      ],
      matches: [buildWonMatch()],
    });
    await saveCourt(transaction, {
      id: 'court-1',
      name: 'Riverside',
      coordinates: {latitude: 40.405, longitude: -3.722},
    });
    await saveMatchShots(transaction, 'match-1', [
      {type: 'volley', timestampMs: MATCH_START + 900, speedKmh: null},
      {type: 'smash', timestampMs: MATCH_START + 2500, speedKmh: 104},
    ]);
    await saveEventRecords(
      transaction,
      finishEvent(night, 'total', night.event.createdAt + 3_600_000),
    );
    await importCrewAccess(transaction, services.secureStorage, CREW_ACCESS);
    await markRecordChanged(transaction, 'crew', CREW_ACCESS.crews[0].id);
  });
  await saveMatchHealth(healthDatabase, 'match-1', MEASURED_HEALTH);
}
