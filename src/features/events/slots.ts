import {PLAYERS_PER_COURT, type EventRound} from './schemas';

/**
 * The players on court in one round, as player indexes: four per court, partners
 * adjacent. Slots 0 and 1 play slots 2 and 3, and so on.
 */
export type Slots = number[];

/** A symmetric table of how often two player indexes have met. */
export type CountMatrix = number[][];

export type MeetingCounts = {partners: CountMatrix; opponents: CountMatrix};

function createCountMatrix(playerCount: number): CountMatrix {
  return Array.from({length: playerCount}, () =>
    Array<number>(playerCount).fill(0),
  );
}

export function createMeetingCounts(playerCount: number): MeetingCounts {
  return {
    partners: createCountMatrix(playerCount),
    opponents: createCountMatrix(playerCount),
  };
}

/** One count per pair of players. */
export function listPairCounts(matrix: CountMatrix): number[] {
  return matrix.flatMap((row, index) => row.slice(0, index));
}

function addToCount(
  matrix: CountMatrix,
  first: number,
  second: number,
  delta: number,
): void {
  matrix[first][second] += delta;
  matrix[second][first] += delta;
}

/** Adds or removes the game at slot `start`. Returns the change in the cost: the sum of the squared opponent counts. */
export function countGame(
  {partners, opponents}: MeetingCounts,
  slots: Slots,
  start: number,
  delta: 1 | -1,
): number {
  addToCount(partners, slots[start], slots[start + 1], delta);
  addToCount(partners, slots[start + 2], slots[start + 3], delta);
  let costChange = 0;
  for (let slotA = start; slotA < start + 2; slotA++) {
    for (let slotB = start + 2; slotB < start + 4; slotB++) {
      costChange += 2 * delta * opponents[slots[slotA]][slots[slotB]] + 1;
      addToCount(opponents, slots[slotA], slots[slotB], delta);
    }
  }
  return costChange;
}

export function getMaxCourtCount(playerCount: number): number {
  return Math.floor(playerCount / PLAYERS_PER_COURT);
}

/** The players of `playerIds` who have no slot rest. */
export function createRound(
  playerIds: readonly string[],
  slots: Slots,
): EventRound {
  const slotIds = slots.map(playerIndex => playerIds[playerIndex]);
  const games: EventRound['games'] = [];
  for (let start = 0; start < slots.length; start += PLAYERS_PER_COURT) {
    const [a1, a2, b1, b2] = slotIds.slice(start, start + PLAYERS_PER_COURT);
    games.push({pairA: [a1, a2], pairB: [b1, b2]});
  }
  return {games, restingIds: playerIds.filter(id => !slotIds.includes(id))};
}
