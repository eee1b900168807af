import {createRandom, type Random} from 'features/random';

import {listGamePlayerIds} from './games';
import {findMinimumCostMatching} from './matching';
import {
  addRoundRests,
  EMPTY_REST_HISTORY,
  pickPlayingIds,
  type RestHistory,
} from './rests';
import {PLAYERS_PER_COURT, type EventRound} from './schemas';
import {
  countGame,
  createMeetingCounts,
  createRound,
  type CountMatrix,
} from './slots';

/** How many choices among equally rested players are tried to avoid a repeated partnership. */
const MAX_REST_ATTEMPT_COUNT = 4;

type IndexPair = [number, number];

type ContinuationOptions = {
  /** The rounds that no longer change. */
  history: readonly EventRound[];
  playerIds: readonly string[];
  courtCount: number;
  seed: number;
};

function pickPartners(
  {playerIds, courtCount}: ContinuationOptions,
  rests: RestHistory,
  partners: CountMatrix,
  random: Random,
): IndexPair[] {
  const getCost = (first: number, second: number): number =>
    partners[first][second];
  const restingCount = playerIds.length - PLAYERS_PER_COURT * courtCount;
  const attemptCount = Math.min(MAX_REST_ATTEMPT_COUNT, 1 + restingCount);
  let best = {pairs: [] as IndexPair[], cost: Infinity};
  for (let attempt = 0; attempt < attemptCount && best.cost > 0; attempt++) {
    const players = pickPlayingIds(rests, playerIds, courtCount, random).map(
      playerId => playerIds.indexOf(playerId),
    );
    const pairs = findMinimumCostMatching(players, getCost);
    const cost = pairs.reduce((sum, pair) => sum + getCost(...pair), 0);
    best = cost < best.cost ? {pairs, cost} : best;
  }
  return best.pairs;
}

/** Plans `roundCount` Americano rounds that follow `history`, whose players may differ from `playerIds`. */
export function continueAmericanoRounds(
  options: ContinuationOptions,
  roundCount: number,
): EventRound[] {
  const {history, playerIds, seed} = options;
  const random = createRandom(seed + history.length);
  // Players who are no longer present share the last index, which is never read.
  const counts = createMeetingCounts(playerIds.length + 1);
  const {partners, opponents} = counts;
  const getIndex = (playerId: string): number =>
    playerIds.includes(playerId)
      ? playerIds.indexOf(playerId)
      : playerIds.length;
  let rests = EMPTY_REST_HISTORY;

  function countRound(round: EventRound): void {
    rests = addRoundRests(rests, round);
    for (const game of round.games) {
      countGame(counts, listGamePlayerIds(game).map(getIndex), 0, 1);
    }
  }

  history.forEach(countRound);
  return Array.from({length: roundCount}, () => {
    const games = findMinimumCostMatching(
      pickPartners(options, rests, partners, random),
      ([a1, a2], [b1, b2]) =>
        opponents[a1][b1] +
        opponents[a1][b2] +
        opponents[a2][b1] +
        opponents[a2][b2],
    );
    const round = createRound(playerIds, games.flat(2));
    countRound(round);
    return round;
  });
}

/** `playerIds` is in standings order. Each court gets the next four who play: first and third against second and fourth. */
export function planMexicanoRound({
  history,
  playerIds,
  courtCount,
  seed,
}: ContinuationOptions): EventRound {
  const playingIds = pickPlayingIds(
    history.reduce(addRoundRests, EMPTY_REST_HISTORY),
    // Sorted, so that a corrected score changes the pairs but not who rests.
    [...playerIds].sort(),
    courtCount,
    createRandom(seed + history.length),
  );
  const players = [...playerIds.keys()].filter(index =>
    playingIds.includes(playerIds[index]),
  );
  const slots = Array.from({length: courtCount}, (_item, courtIndex) => {
    const [first, second, third, fourth] = players.slice(
      PLAYERS_PER_COURT * courtIndex,
    );
    return [first, third, second, fourth];
  });
  return createRound(playerIds, slots.flat());
}
