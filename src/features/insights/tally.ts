/** A statistic with its denominator. */
export type Tally = {wonCount: number; totalCount: number};

export function createTally<Item>(
  items: readonly Item[],
  isWon: (item: Item) => boolean,
): Tally {
  return {wonCount: items.filter(isWon).length, totalCount: items.length};
}

export function sumTallies(tallies: readonly Tally[]): Tally {
  return tallies.reduce(
    (sum, tally) => ({
      wonCount: sum.wonCount + tally.wonCount,
      totalCount: sum.totalCount + tally.totalCount,
    }),
    {wonCount: 0, totalCount: 0},
  );
}

/** From 0 to 1; null when `totalCount` is 0. */
export function getWinRate({wonCount, totalCount}: Tally): number | null {
  return totalCount === 0 ? null : wonCount / totalCount;
}

/** The difference of the rounded percentages, so that it agrees with the displayed values. */
export function getPercentageChange(
  previous: Tally,
  current: Tally,
): number | null {
  const previousRate = getWinRate(previous);
  const currentRate = getWinRate(current);
  return previousRate === null || currentRate === null
    ? null
    : Math.round(currentRate * 100) - Math.round(previousRate * 100);
}
