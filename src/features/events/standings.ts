import {createRandom, shuffleItems} from 'features/random';
import {getOpponent, TEAMS} from 'features/scoring';

import {isGameFinal} from './games';
import type {EventRecord, EventState} from './schemas';

type PlayerTotals = {
  playerId: string;
  points: number;
  playedCount: number;
  wonCount: number;
};

/** `rank` starts at 1. Tied players share it, and the next rank is skipped: 1, 1, 3. */
export type Standing = PlayerTotals & {rank: number};

function createTotals(playerId: string): PlayerTotals {
  return {playerId, points: 0, playedCount: 0, wonCount: 0};
}

/** In the order given by the event's seed, which a stable sort keeps among tied players. */
function sumFinalGames({event, games}: EventState): PlayerTotals[] {
  const totalsById = new Map(
    shuffleItems(event.roster, createRandom(event.seed)).map(({playerId}) => [
      playerId,
      createTotals(playerId),
    ]),
  );
  for (const game of games.filter(item => isGameFinal(event, item))) {
    for (const team of TEAMS) {
      for (const playerId of game[`pair${team}`]) {
        const totals = totalsById.get(playerId) ?? createTotals(playerId);
        totals.points += game.score[team];
        totals.playedCount += 1;
        totals.wonCount += Number(
          game.score[team] > game.score[getOpponent(team)],
        );
        totalsById.set(playerId, totals);
      }
    }
  }
  return [...totalsById.values()];
}

export function getPointsPerGame({
  points,
  playedCount,
}: Pick<Standing, 'points' | 'playedCount'>): number {
  return points / Math.max(1, playedCount);
}

function compareTotals(
  ranking: EventRecord['ranking'],
  first: PlayerTotals,
  second: PlayerTotals,
): number {
  const getWinRatio = ({wonCount, playedCount}: PlayerTotals): number =>
    wonCount / Math.max(1, playedCount);
  return ranking === 'total'
    ? second.points - first.points || second.wonCount - first.wonCount
    : getPointsPerGame(second) - getPointsPerGame(first) ||
        getWinRatio(second) - getWinRatio(first);
}

/** Best first. Only final games count; a player who left without one is omitted. */
export function computeStandings(state: EventState): Standing[] {
  const {roster, ranking} = state.event;
  const leftIds = roster
    .filter(entry => entry.status === 'left')
    .map(entry => entry.playerId);
  const sorted = sumFinalGames(state)
    .filter(row => row.playedCount > 0 || !leftIds.includes(row.playerId))
    .sort((first, second) => compareTotals(ranking, first, second));
  return sorted.map(row => ({
    ...row,
    rank:
      1 + sorted.findIndex(other => compareTotals(ranking, other, row) === 0),
  }));
}

export function hasUnequalGameCounts(standings: readonly Standing[]): boolean {
  return standings.some(row => row.playedCount !== standings[0].playedCount);
}

/** The rounds with at least one final game. */
export function countPlayedRounds({event, games}: EventState): number {
  const finalGames = games.filter(game => isGameFinal(event, game));
  return new Set(finalGames.map(game => game.roundIndex)).size;
}

const PODIUM_RANKS = [1, 2, 3];

/** The players on each step of the podium, best first. A tie leaves the following rank without a step. */
export function listPodiumSteps(standings: readonly Standing[]): Standing[][] {
  return PODIUM_RANKS.map(rank =>
    standings.filter(row => row.rank === rank),
  ).filter(step => step.length > 0);
}
