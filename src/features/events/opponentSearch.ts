import {pickRandomIndex, type Random} from 'features/random';

import {PLAYERS_PER_COURT} from './schemas';
import {
  countGame,
  createMeetingCounts,
  type MeetingCounts,
  type Slots,
} from './slots';

const ITERATIONS_PER_GAME = 400;
const MAX_ITERATION_COUNT = 8000;

function getPartnerSlot(slotIndex: number): number {
  return slotIndex % 2 === 0 ? slotIndex + 1 : slotIndex - 1;
}

function getGameStart(slotIndex: number): number {
  return slotIndex - (slotIndex % PLAYERS_PER_COURT);
}

function swapSlots(slots: Slots, first: number, second: number): void {
  const player = slots[first];
  slots[first] = slots[second];
  slots[second] = player;
}

/** Swaps two players, with or without their partners, and returns the change in the cost. A second call undoes it. */
function applySwap(
  counts: MeetingCounts,
  slots: Slots,
  first: number,
  second: number,
  isPairSwap: boolean,
): number {
  const firstStart = getGameStart(first);
  const secondStart = getGameStart(second);
  const countGames = (delta: 1 | -1): number =>
    countGame(counts, slots, firstStart, delta) +
    (firstStart === secondStart
      ? 0
      : countGame(counts, slots, secondStart, delta));

  const removalChange = countGames(-1);
  swapSlots(slots, first, second);
  if (isPairSwap) {
    swapSlots(slots, getPartnerSlot(first), getPartnerSlot(second));
  }
  return removalChange + countGames(1);
}

/**
 * Evens out how often players oppose each other, by a local search that mutates
 * `rounds`. Swaps stay within a round, so rests never change, and form only
 * partnerships that the schedule lacks, so repeats never increase.
 */
export function balanceOpponents(
  rounds: Slots[],
  playerCount: number,
  random: Random,
): void {
  const counts = createMeetingCounts(playerCount);
  const slotCount = rounds[0].length;
  for (const slots of rounds) {
    for (let start = 0; start < slotCount; start += PLAYERS_PER_COURT) {
      countGame(counts, slots, start, 1);
    }
  }

  const gameCount = (rounds.length * slotCount) / PLAYERS_PER_COURT;
  const iterationCount = Math.min(
    gameCount * ITERATIONS_PER_GAME,
    MAX_ITERATION_COUNT,
  );
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const slots = rounds[iteration % rounds.length];
    const first = pickRandomIndex(random, slotCount);
    const second = pickRandomIndex(random, slotCount);
    if (first === second || first === getPartnerSlot(second)) {
      continue;
    }
    const wouldRepeatPartners =
      counts.partners[slots[first]][slots[getPartnerSlot(second)]] > 0 ||
      counts.partners[slots[second]][slots[getPartnerSlot(first)]] > 0;
    const isPairSwap = wouldRepeatPartners || random() < 0.5;
    if (isPairSwap && getGameStart(first) === getGameStart(second)) {
      continue;
    }
    if (applySwap(counts, slots, first, second, isPairSwap) > 0) {
      applySwap(counts, slots, first, second, isPairSwap);
    }
  }
}
