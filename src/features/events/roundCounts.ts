import type {Sport} from 'features/scoring';

import {hasRoundPlayers, isGameFinal, listRoundGames} from './games';
import {getUsedCourtCount, listActiveIds} from './schedule';
import {MAX_ROUND_COUNT, PLAYERS_PER_COURT, type EventState} from './schemas';

/** About an hour and a half at 24 points a game. */
const TYPICAL_ROUND_COUNT = 7;

/** Planning assumptions, not measurements. */
const POINT_DURATIONS_MS: Record<Sport, number> = {
  padel: 30_000,
  pickleball: 25_000,
};
const CHANGEOVER_DURATION_MS = 120_000;

type EventSize = {playerCount: number; courtCount: number};

/** The games of each player in `roundCount` rounds; a fraction means that they differ by one. */
export function getGamesPerPlayer(
  {playerCount, courtCount}: EventSize,
  roundCount: number,
): number {
  return (PLAYERS_PER_COURT * courtCount * roundCount) / playerCount;
}

/** The round count nearest the typical one at which everyone plays equally often. */
export function proposeRoundCount(size: EventSize): number {
  const getDistance = (roundCount: number): number =>
    Math.abs(roundCount - TYPICAL_ROUND_COUNT);
  // Four players always play equally often, but partner equally often only every three rounds.
  const step = size.playerCount === PLAYERS_PER_COURT ? 3 : 1;
  const [nearest] = Array.from(
    {length: MAX_ROUND_COUNT},
    (_item, index) => index + 1,
  )
    .filter(count => count % step === 0)
    .filter(count => Number.isInteger(getGamesPerPlayer(size, count)))
    .sort((first, second) => getDistance(first) - getDistance(second));
  return nearest;
}

export function estimateDuration(
  sport: Sport,
  pointsPerGame: number,
  roundCount: number,
): number {
  return (
    roundCount *
    (pointsPerGame * POINT_DURATIONS_MS[sport] + CHANGEOVER_DURATION_MS)
  );
}

/**
 * The lowest round count at which everyone has played equally often, once the
 * current round is complete. Null if an absence or a skipped game rules it out.
 */
export function findEvenRoundCount(state: EventState): number | null {
  const {event} = state;
  const playerIds = listActiveIds(event);
  const rounds = event.rounds.slice(0, event.currentRoundIndex + 1);
  const games = rounds.flatMap((_round, index) => listRoundGames(state, index));
  const hasSkippedGame = games.some(
    game =>
      game.roundIndex < event.currentRoundIndex && !isGameFinal(event, game),
  );
  const hasAbsence = rounds.some(round => !hasRoundPlayers(round, playerIds));
  if (hasSkippedGame || hasAbsence) {
    return null;
  }
  // Rest counts differ by at most 1, so game counts are equal whenever their sum divides evenly.
  let gameCount = games.length;
  for (let count = rounds.length; count <= MAX_ROUND_COUNT; count++) {
    if ((gameCount * PLAYERS_PER_COURT) % playerIds.length === 0) {
      return count;
    }
    gameCount += getUsedCourtCount(event);
  }
  return null;
}
