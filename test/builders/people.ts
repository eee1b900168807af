import type {Transaction} from 'data/sqlite/database';
import type {Coordinates, CourtSummary} from 'features/courts';
import type {EventRecord, Pair} from 'features/events';
import type {Match} from 'features/matches';
import type {Team} from 'features/scoring';
import {saveEventRecords} from 'repositories/events';

import {buildMatch, buildPickleballSetup, MATCH_START} from './matches';

export const DAY_MS = 86_400_000;

/** Rally winners of an 11-2 game with no run above 6. */
const WINNING_RALLIES = {A: 'AAAAAA BB AAAAA', B: 'BBBBBB AA BBBBB'};

type ResultOptions = {
  teamA?: string[];
  teamB?: string[];
  courtId?: string;
};

/** A rally-scoring pickleball game with the id `match-<dayIndex>`. It is live unless `winners` ends it. */
export function buildGame(
  dayIndex: number,
  winners: string,
  {teamA = ['me', 'leo'], teamB = ['ines', 'tom'], courtId}: ResultOptions = {},
): Match {
  return buildMatch({
    id: `match-${dayIndex}`,
    startedAt: MATCH_START + dayIndex * DAY_MS,
    setup: buildPickleballSetup(
      {scoring: 'rally', gameTo: 11, gamesToWin: 1},
      {teamA, teamB},
    ),
    courtId: courtId ?? null,
    winners,
  });
}

/** A finished game that earns neither Bagel nor Comeback. */
export function buildResult(
  dayIndex: number,
  winner: Team,
  options?: ResultOptions,
): Match {
  return buildGame(dayIndex, WINNING_RALLIES[winner], options);
}

/** One result a day, with one letter of `winners` each. */
export function buildResults(
  winners: string,
  options?: ResultOptions,
): Match[] {
  return [...winners].map((winner, dayIndex) =>
    buildResult(dayIndex, winner as Team, options),
  );
}

/** Stores a finished Americano whose rounds each have one game to 24, of the same two pairs. */
export function saveNight(
  transaction: Transaction,
  {
    pairA = ['me', 'leo'],
    pairB = ['ines', 'tom'],
    scoresA = [16],
    ...overrides
  }: Partial<EventRecord> & {
    pairA?: Pair;
    pairB?: Pair;
    scoresA?: number[];
  } = {},
) {
  const event: EventRecord = {
    id: 'night-1',
    name: 'Friday Americano',
    sport: 'padel',
    type: 'americano',
    roster: [...pairA, ...pairB].map(playerId => ({
      playerId,
      status: 'active',
    })),
    courtCount: 1,
    pointsPerGame: 24,
    roundCount: scoresA.length,
    rounds: scoresA.map(() => ({games: [{pairA, pairB}], restingIds: []})),
    currentRoundIndex: scoresA.length - 1,
    lockedRoundCount: scoresA.length,
    ranking: 'total',
    seed: 1,
    status: 'done',
    createdAt: MATCH_START,
    endedAt: MATCH_START + 1,
    ...overrides,
  };
  const games = scoresA.map((scoreA, roundIndex) => ({
    eventId: event.id,
    roundIndex,
    courtIndex: 0,
    pairA,
    pairB,
    score: {A: scoreA, B: event.pointsPerGame - scoreA},
    rallyWinners: [],
  }));
  return saveEventRecords(transaction, {event, games});
}

export function buildCourt(
  name: string,
  coordinates: Coordinates | null = null,
): CourtSummary {
  return {
    id: name,
    name,
    coordinates,
    matchCount: 0,
    wonCount: 0,
    lostCount: 0,
    lastPlayedAt: null,
  };
}
