/** The circle method: `playerCount - 1` perfect matchings, with the last player at the centre. */
function listCirclePairs(playerCount: number): number[] {
  const order = playerCount - 1;
  const sequence: number[] = [];
  for (let shift = 0; shift < order; shift++) {
    sequence.push(order, shift);
    for (let offset = 1; offset < playerCount / 2; offset++) {
      sequence.push((shift + offset) % order, (shift - offset + order) % order);
    }
  }
  return sequence;
}

/** Walecki's Hamiltonian cycle number `shift`: the centre, then shift, shift + 1, shift - 1, and so on. */
function createWaleckiCycle(playerCount: number, shift: number): number[] {
  const order = playerCount - 1;
  const path = Array.from({length: order}, (_item, step) => {
    const offset = step % 2 === 1 ? (step + 1) / 2 : -step / 2;
    return (shift + offset + order) % order;
  });
  return [order, ...path];
}

/** A cycle of odd length, listed twice and cut into pairs, yields each of its edges once. */
function listWaleckiPairs(playerCount: number): number[] {
  return Array.from({length: (playerCount - 1) / 2}, (_item, shift) =>
    createWaleckiCycle(playerCount, shift),
  ).flatMap(cycle => [...cycle, ...cycle]);
}

/**
 * Returns `length` player indexes, in which each two consecutive ones are partners.
 * Every pair occurs before any repeats, no round-sized section holds a player
 * twice, and the players' counts differ by at most 1 in every prefix.
 */
export function createPairSequence(
  playerCount: number,
  length: number,
): number[] {
  const isEven = playerCount % 2 === 0;
  let allPairs = (isEven ? listCirclePairs : listWaleckiPairs)(playerCount);
  const sequence: number[] = [];
  while (sequence.length < length) {
    sequence.push(...allPairs);
    if (!isEven) {
      // Relabelled to start in the order of the last cycle; otherwise the boundary round holds a player twice.
      const firstCycle = allPairs.slice(0, playerCount);
      const lastCycle = allPairs.slice(-playerCount);
      allPairs = allPairs.map(player => lastCycle[firstCycle.indexOf(player)]);
    }
  }
  return sequence.slice(0, length);
}
