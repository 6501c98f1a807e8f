import { createHash } from 'node:crypto';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

/** Returns the next number of a seeded sequence, in [min, max). */
export type Random = (min: number, max: number) => number;

const STEP_COUNT = 2 ** 30;

/** Equal seeds give equal sequences. */
export function createRandom(seed: string): Random {
  const digest = createHash('sha256').update(seed).digest();
  const state = [0, 4, 8, 12].map((offset) => digest.readInt32BE(offset));
  const generator = xoroshiro128plus.fromState(state);
  return (min, max) =>
    min + (unsafeUniformIntDistribution(0, STEP_COUNT - 1, generator) / STEP_COUNT) * (max - min);
}

export function shuffleItems<Item>(items: Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, sortKey: random(0, 1) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
