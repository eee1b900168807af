import {createRandom, shuffleItems} from 'features/random';

import {balanceOpponents} from './opponentSearch';
import {createPairSequence} from './pairSequence';
import {
  MAX_PLAYER_COUNT,
  MAX_ROUND_COUNT,
  PLAYERS_PER_COURT,
  type EventRound,
} from './schemas';
import {searchSingleCourtRounds} from './singleCourtSearch';
import {createRound, getMaxCourtCount, type Slots} from './slots';
import {WHIST_BASE_ROUNDS} from './whistBaseRounds';
import {addGroupElements, getGroupOrder} from './whistGroup';

const MAX_SEARCHED_PLAYER_COUNT = 11;

/**
 * The searches over player indexes never use the event's seed, which only assigns
 * players and courts. So fairness is equal for every seed, and one test covers all.
 */
const SEARCH_SEED = 1;

type AmericanoOptions = {
  playerIds: string[];
  courtCount: number;
  roundCount: number;
  seed: number;
};

function assertInRange(
  name: string,
  value: number,
  min: number,
  max: number,
): void {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(
      `${name} must be an integer from ${min} to ${max}, but is ${value}`,
    );
  }
}

function assertOptions(options: AmericanoOptions): void {
  const {playerIds, courtCount, roundCount} = options;
  const {length} = playerIds;
  assertInRange(
    'playerIds.length',
    length,
    PLAYERS_PER_COURT,
    MAX_PLAYER_COUNT,
  );
  assertInRange('courtCount', courtCount, 1, getMaxCourtCount(length));
  assertInRange('roundCount', roundCount, 1, MAX_ROUND_COUNT);
  if (new Set(playerIds).size < length) {
    throw new RangeError('playerIds must not contain duplicates');
  }
}

function createSlotRounds({
  playerIds,
  courtCount,
  roundCount,
}: AmericanoOptions): Slots[] {
  const playerCount = playerIds.length;
  const slotCount = courtCount * PLAYERS_PER_COURT;
  const roundIndexes = [...Array(roundCount).keys()];

  const baseRound = WHIST_BASE_ROUNDS[playerCount];
  if (baseRound?.length === slotCount) {
    const order = getGroupOrder(playerCount);
    return roundIndexes.map(roundIndex =>
      baseRound.map(player =>
        player < order
          ? addGroupElements(order, player, roundIndex % order)
          : player,
      ),
    );
  }

  const random = createRandom(SEARCH_SEED);
  const searchedRounds =
    courtCount === 1 && playerCount <= MAX_SEARCHED_PLAYER_COUNT
      ? searchSingleCourtRounds(playerCount, roundCount, random)
      : null;
  if (searchedRounds) {
    return searchedRounds;
  }

  const sequence = createPairSequence(playerCount, slotCount * roundCount);
  const rounds = roundIndexes.map(roundIndex =>
    sequence.slice(roundIndex * slotCount, (roundIndex + 1) * slotCount),
  );
  balanceOpponents(rounds, playerCount, random);
  return rounds;
}

/**
 * After every round, rest counts differ by at most 1 and no partnership has
 * repeated while another is unused. The same `seed` yields the same rounds.
 */
export function generateAmericanoRounds(
  options: AmericanoOptions,
): EventRound[] {
  assertOptions(options);
  const random = createRandom(options.seed);
  const playerIds = shuffleItems(options.playerIds, random);
  return createSlotRounds(options).map(slots => {
    const {games, restingIds} = createRound(playerIds, slots);
    // Both constructions would keep one player on the first court.
    return {games: shuffleItems(games, random), restingIds};
  });
}
