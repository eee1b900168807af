import {listGamePlayerIds, type EventRound} from 'features/events';

export type GridCell = {playerCount: number; courtCount: number};

/** 4 to 24 players at every court count: 66 cells. */
export const EVENT_GRID: GridCell[] = Array.from(
  {length: 21},
  (_item, index) => index + 4,
).flatMap(playerCount =>
  Array.from({length: Math.floor(playerCount / 4)}, (_item, index) => ({
    playerCount,
    courtCount: index + 1,
  })),
);

export const WHIST_CELLS = EVENT_GRID.filter(
  ({playerCount, courtCount}) => playerCount - 4 * courtCount <= 1,
);

/** 'P1', 'P2' and so on. */
export function buildPlayerIds(playerCount: number): string[] {
  return Array.from({length: playerCount}, (_item, index) => `P${index + 1}`);
}

export function getPairCount(playerCount: number): number {
  return (playerCount * (playerCount - 1)) / 2;
}

export function getSpread(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

export function countRests(
  rounds: EventRound[],
  playerIds: string[],
): number[] {
  return playerIds.map(
    playerId =>
      rounds.filter(round => round.restingIds.includes(playerId)).length,
  );
}

/** One count per pair of `playerIds`, zeros included. */
export function countMeetings(
  rounds: EventRound[],
  playerIds: string[],
  relation: 'partners' | 'opponents',
): number[] {
  const counts = new Map<string, number>();
  const getKey = (pair: string[]) => [...pair].sort().join();
  for (const {pairA, pairB} of rounds.flatMap(round => round.games)) {
    const pairs =
      relation === 'partners'
        ? [pairA, pairB]
        : pairA.flatMap(first => pairB.map(second => [first, second]));
    for (const key of pairs.map(getKey)) {
      counts.set(key, (counts.get(key) ?? 0) + 1);
    }
  }
  return playerIds.flatMap((first, index) =>
    playerIds
      .slice(index + 1)
      .map(second => counts.get(getKey([first, second])) ?? 0),
  );
}

export function countRepeatedPartnerships(rounds: EventRound[]): number {
  const keys = rounds
    .flatMap(round => round.games)
    .flatMap(({pairA, pairB}) => [pairA, pairB])
    .map(pair => [...pair].sort().join());
  return keys.length - new Set(keys).size;
}

export function getRepeatLowerBound(
  {playerCount, courtCount}: GridCell,
  roundCount: number,
): number {
  return Math.max(0, 2 * courtCount * roundCount - getPairCount(playerCount));
}

/** True if more players rest twice in a row than the `2 × resting − players` who must. */
export function hasAvoidableDoubleRest(
  rounds: EventRound[],
  playerCount: number,
): boolean {
  return rounds.slice(1).some(({restingIds}, index) => {
    const repeatedIds = restingIds.filter(id =>
      rounds[index].restingIds.includes(id),
    );
    return (
      repeatedIds.length > Math.max(0, 2 * restingIds.length - playerCount)
    );
  });
}

/** Everyone on a court or resting, sorted. */
export function listRoundPlayerIds({games, restingIds}: EventRound): string[] {
  return [...games.flatMap(listGamePlayerIds), ...restingIds].sort();
}
