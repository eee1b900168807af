import fc from 'fast-check';

import {findMinimumCostMatching} from './matching';

type GetCost = (first: number, second: number) => number;

function findMinimumByEnumeration(items: number[], getCost: GetCost): number {
  const [first, ...others] = items;
  const costs = others.map(
    second =>
      getCost(first, second) +
      findMinimumByEnumeration(
        others.filter(item => item !== second),
        getCost,
      ),
  );
  return items.length === 0 ? 0 : Math.min(...costs);
}

test('finds the same minimum as an enumeration of all matchings', () => {
  const items = [...Array(10).keys()];
  fc.assert(
    fc.property(
      fc.array(fc.nat(4), {minLength: 100, maxLength: 100}),
      costs => {
        const getCost: GetCost = (first, second) =>
          costs[10 * Math.min(first, second) + Math.max(first, second)];
        const pairs = findMinimumCostMatching(items, getCost);
        expect(pairs.reduce((sum, pair) => sum + getCost(...pair), 0)).toBe(
          findMinimumByEnumeration(items, getCost),
        );
      },
    ),
    {seed: 1, numRuns: 50},
  );
});

test('returns a complete matching when the step limit ends the search', () => {
  const items = [...Array(24).keys()];
  // Two free groups of odd size: the lower bound of 0 is never reached.
  const pairs = findMinimumCostMatching(items, (first, second) =>
    Number(first < 11 !== second < 11),
  );
  expect(new Set(pairs.flat()).size).toBe(24);
});
