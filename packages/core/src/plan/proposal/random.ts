/** Returns the next value of a pseudorandom sequence, at least 0 and below 1. */
export type Random = () => number;

/** A Weyl sequence passed through an integer hash, so that adjacent seeds are uncorrelated. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;
  return () => {
    state = (state + 0x9e3779b9) >>> 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
  };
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
