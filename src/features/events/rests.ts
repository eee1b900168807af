import {shuffleItems, type Random} from 'features/random';

import {listGamePlayerIds} from './games';
import {PLAYERS_PER_COURT, type EventRound} from './schemas';

/** The rest counts after some rounds, and who took part in the last of them. */
export type RestHistory = {
  restCounts: ReadonlyMap<string, number>;
  lastPresentIds: readonly string[];
  lastRestingIds: readonly string[];
};

export const EMPTY_REST_HISTORY: RestHistory = {
  restCounts: new Map(),
  lastPresentIds: [],
  lastRestingIds: [],
};

/** A player who was absent from the last round starts at the highest rest count of those present. */
function getRestCounts(
  {restCounts, lastPresentIds}: RestHistory,
  presentIds: readonly string[],
): Map<string, number> {
  const countsOfStaying = presentIds.map(playerId =>
    lastPresentIds.includes(playerId) ? restCounts.get(playerId) : undefined,
  );
  const highestCount = Math.max(...countsOfStaying.map(count => count ?? 0));
  return new Map(
    presentIds.map((playerId, index) => [
      playerId,
      countsOfStaying[index] ?? highestCount,
    ]),
  );
}

export function addRoundRests(
  history: RestHistory,
  {games, restingIds}: EventRound,
): RestHistory {
  const presentIds = [...games.flatMap(listGamePlayerIds), ...restingIds];
  const restCounts = getRestCounts(history, presentIds);
  for (const playerId of restingIds) {
    restCounts.set(playerId, (restCounts.get(playerId) ?? 0) + 1);
  }
  return {restCounts, lastPresentIds: presentIds, lastRestingIds: restingIds};
}

/**
 * Returns the players of the next round, in random order. The fewest rests rest;
 * among equals, a new arrival plays first, then whoever rested last.
 */
export function pickPlayingIds(
  history: RestHistory,
  playerIds: readonly string[],
  courtCount: number,
  random: Random,
): string[] {
  const slotCount = courtCount * PLAYERS_PER_COURT;
  const restCounts = getRestCounts(history, playerIds);
  // When exactly half rest, strict alternation would form two groups that never meet.
  const shouldAlternate = playerIds.length !== 2 * slotCount;
  const getPriority = (playerId: string): number =>
    4 * (restCounts.get(playerId) ?? 0) +
    2 * Number(!history.lastPresentIds.includes(playerId)) +
    Number(shouldAlternate && history.lastRestingIds.includes(playerId));

  const playingIds = shuffleItems(playerIds, random)
    .map(playerId => ({playerId, priority: getPriority(playerId)}))
    .sort((first, second) => second.priority - first.priority)
    .slice(0, slotCount)
    .map(({playerId}) => playerId);
  return shuffleItems(playingIds, random);
}
