import { createHash } from 'node:crypto';

/** Returns the next number of a seeded sequence, in [min, max). */
export type Random = (min: number, max: number) => number;

/** Creates a linear congruential generator. Equal seeds give equal sequences. */
export function createRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();
  return (min, max) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
}

export function shuffleItems<Item>(items: Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, sortKey: random(0, 1) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
