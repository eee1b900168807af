/** Bounds the time for 24 items. Past it, the cheapest matching found so far is returned. */
const MAX_STEP_COUNT = 1000;

/**
 * Splits an even number of `items` into pairs with the minimum total cost, by
 * branch and bound. `getCost` is symmetric and returns a non-negative integer.
 */
export function findMinimumCostMatching<Item>(
  items: readonly Item[],
  getCost: (first: Item, second: Item) => number,
): [Item, Item][] {
  const indexes = [...items.keys()];
  const costs = items.map(first => items.map(second => getCost(first, second)));
  const candidates = indexes.map(first =>
    indexes
      .filter(second => second !== first)
      .sort((left, right) => costs[first][left] - costs[first][right]),
  );
  const minCosts = indexes.map(index => costs[index][candidates[index][0]]);
  const cheapestCounts = indexes.map(
    index => costs[index].filter(cost => cost === minCosts[index]).length,
  );
  // Matching the items with the fewest cheap candidates first prunes the most.
  const searchOrder = [...indexes].sort(
    (left, right) => cheapestCounts[left] - cheapestCounts[right],
  );

  const isMatched = items.map(() => false);
  const pairs: [Item, Item][] = [];
  let best = {pairs, cost: Infinity};
  let stepCount = 0;

  /** `minCostSum` covers the unmatched items; half of it is a lower bound of their cost. */
  function extendMatching(cost: number, minCostSum: number): void {
    stepCount += 1;
    const first = searchOrder.find(index => !isMatched[index]);
    if (first === undefined) {
      best = {pairs: [...pairs], cost};
      return;
    }
    isMatched[first] = true;
    for (const second of candidates[first]) {
      if (isMatched[second] || stepCount > MAX_STEP_COUNT) {
        continue;
      }
      const nextCost = cost + costs[first][second];
      const nextSum = minCostSum - minCosts[first] - minCosts[second];
      if (nextCost + Math.ceil(nextSum / 2) < best.cost) {
        isMatched[second] = true;
        pairs.push([items[first], items[second]]);
        extendMatching(nextCost, nextSum);
        pairs.pop();
        isMatched[second] = false;
      }
    }
    isMatched[first] = false;
  }

  extendMatching(
    0,
    minCosts.reduce((sum, cost) => sum + cost, 0),
  );
  return best.pairs;
}
