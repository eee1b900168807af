/**
 * A whist tournament is one base round shifted by each element of a group.
 * With 4k + 1 players the elements are the players. With 4k, the last player is outside the group and stays fixed.
 */
export function getGroupOrder(playerCount: number): number {
  return playerCount % 2 === 0 ? playerCount - 1 : playerCount;
}

/** Adds in the cyclic group of `order`, except that order 9 uses Z3 × Z3, because Z9 has no base round. */
export function addGroupElements(
  order: number,
  first: number,
  second: number,
): number {
  if (order === 9) {
    const row = (Math.floor(first / 3) + Math.floor(second / 3)) % 3;
    return 3 * row + ((first + second) % 3);
  }
  return (first + second) % order;
}
