import {shuffleItems, type Random} from 'features/random';

import {PLAYERS_PER_COURT} from './schemas';
import {
  countGame,
  createMeetingCounts,
  listPairCounts,
  type Slots,
} from './slots';

const MAX_STEP_COUNT = 8000;
const MAX_OPPONENT_SPREAD = 2;

/** Every way to put four of the players on a court. */
function listGames(playerCount: number): Slots[] {
  const players = [...Array(playerCount).keys()];
  const pairs = players.flatMap(first =>
    players.slice(first + 1).map(second => [first, second]),
  );
  return pairs
    .flatMap((pairA, index) =>
      pairs.slice(index + 1).map(pairB => [...pairA, ...pairB]),
    )
    .filter(game => new Set(game).size === PLAYERS_PER_COURT);
}

function getSpread(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/**
 * With one court and few players, swaps within a round cannot even out the
 * opponents, so this backtracks over whole games. It keeps the rest and partner
 * guarantees, and returns null if it finds no schedule within the step limit.
 */
export function searchSingleCourtRounds(
  playerCount: number,
  roundCount: number,
  random: Random,
): Slots[] | null {
  const games = shuffleItems(listGames(playerCount), random);
  const counts = createMeetingCounts(playerCount);
  const playedCounts = Array<number>(playerCount).fill(0);
  const pairCount = (playerCount * (playerCount - 1)) / 2;
  const rounds: Slots[] = [];
  let stepCount = 0;

  function updateCounts(game: Slots, delta: 1 | -1): void {
    countGame(counts, game, 0, delta);
    game.forEach(player => (playedCounts[player] += delta));
  }

  function isCandidate([a1, a2, b1, b2]: Slots): boolean {
    const maxRepeatCount = Math.floor((2 * rounds.length + 1) / pairCount);
    return (
      counts.partners[a1][a2] <= maxRepeatCount &&
      counts.partners[b1][b2] <= maxRepeatCount
    );
  }

  /** When half of the players rest, strict alternation would form two groups that never meet. */
  function hasDoubleRest(game: Slots): boolean {
    const previousGame = rounds.at(-1);
    return (
      previousGame !== undefined &&
      playerCount !== 2 * PLAYERS_PER_COURT &&
      new Set([...previousGame, ...game]).size <
        Math.min(playerCount, 2 * PLAYERS_PER_COURT)
    );
  }

  function isBalanced(): boolean {
    return (
      getSpread(playedCounts) <= 1 &&
      getSpread(listPairCounts(counts.partners)) <= 1 &&
      getSpread(listPairCounts(counts.opponents)) <= MAX_OPPONENT_SPREAD
    );
  }

  function extendRounds(): boolean {
    if (rounds.length === roundCount) {
      return true;
    }
    for (const game of games.filter(isCandidate)) {
      if (stepCount++ > MAX_STEP_COUNT) {
        return false;
      }
      if (hasDoubleRest(game)) {
        continue;
      }
      updateCounts(game, 1);
      rounds.push(game);
      if (isBalanced() && extendRounds()) {
        return true;
      }
      rounds.pop();
      updateCounts(game, -1);
    }
    return false;
  }

  return extendRounds() ? rounds : null;
}
