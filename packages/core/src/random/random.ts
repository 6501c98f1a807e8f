import { mersenne, unsafeUniformIntDistribution } from 'pure-rand';

const VALUE_COUNT = 2 ** 32;

/** Returns the next value of a pseudorandom sequence, at least 0 and below 1. */
export type Random = () => number;

/** Uses the Mersenne Twister, whose first values are uncorrelated for adjacent seeds. */
export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  // In pure-rand, "unsafe" means that the call advances `generator` in place.
  return () => unsafeUniformIntDistribution(0, VALUE_COUNT - 1, generator) / VALUE_COUNT;
}

/** Returns up to `count` distinct elements of `items` in random order. */
export function sampleItems<Item>(items: readonly Item[], count: number, random: Random): Item[] {
  const remainingItems = [...items];
  const sample: Item[] = [];
  while (sample.length < count && remainingItems.length > 0) {
    sample.push(...remainingItems.splice(Math.floor(random() * remainingItems.length), 1));
  }
  return sample;
}
