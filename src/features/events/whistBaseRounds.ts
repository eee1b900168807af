/**
 * The base round for each player count that has a whist tournament: four player
 * indexes per game, partners adjacent. Printed by scripts/findWhistBaseRounds.ts.
 */
// prettier-ignore
export const WHIST_BASE_ROUNDS: Partial<Record<number, readonly number[]>> = {
  4: [3, 1, 2, 0],
  5: [4, 1, 2, 3],
  8: [2, 6, 1, 7, 4, 3, 5, 0],
  9: [3, 6, 7, 5, 2, 1, 8, 4],
  12: [4, 3, 11, 6, 9, 5, 10, 1, 2, 7, 0, 8],
  13: [5, 4, 7, 9, 12, 2, 1, 8, 10, 6, 11, 3],
  16: [2, 6, 13, 12, 7, 4, 10, 5, 9, 0, 15, 8, 3, 11, 14, 1],
  17: [3, 7, 14, 5, 13, 15, 10, 16, 8, 9, 1, 4, 11, 6, 12, 2],
  20: [13, 18, 16, 8, 7, 1, 10, 6, 14, 4, 3, 2, 9, 11, 17, 5, 15, 12, 0, 19],
  21: [9, 14, 1, 3, 2, 13, 4, 16, 5, 20, 10, 17, 7, 6, 8, 12, 11, 19, 15, 18],
  24: [14, 19, 17, 0, 18, 23, 4, 6, 9, 1, 11, 2, 7, 3, 20, 8, 5, 21, 13, 10, 15, 16, 22, 12],
};
