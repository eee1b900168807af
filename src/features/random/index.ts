import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {mersenne} from 'pure-rand/generator/mersenne';

/** Returns a number from 0 up to, but excluding, 1. */
export type Random = () => number;

/** The same `seed` always yields the same sequence. */
export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

export function pickRandomIndex(random: Random, length: number): number {
  return Math.floor(random() * length);
}

export function shuffleItems<Item>(
  items: readonly Item[],
  random: Random,
): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index--) {
    const otherIndex = pickRandomIndex(random, index + 1);
    [shuffled[index], shuffled[otherIndex]] = [
      shuffled[otherIndex],
      shuffled[index],
    ];
  }
  return shuffled;
}
