/** A shop's package is uniformly distributed between these multiples of the usual size. */
const MIN_SIZE = 0.75;
const MAX_SIZE = 1.25;
const SIZE_RANGE = MAX_SIZE - MIN_SIZE;
const MEAN_INVERSE_SIZE = Math.log(MAX_SIZE / MIN_SIZE) / SIZE_RANGE;
/** From here on, every remainder is about equally likely. */
const MAX_EXACT_PACKAGES = 4;

/**
 * Returns the mean unused part of the last package, for a need of `usedPackages` usual packages, which
 * is above 0. A need of exactly one package wastes much, since every smaller package makes it two.
 */
export function getExpectedWaste(usedPackages: number): number {
  if (usedPackages > MAX_EXACT_PACKAGES) return 0.5;
  let boughtPackages = 1;
  // Adds the probability that `count` packages are not enough.
  for (let count = 1; count * MIN_SIZE < usedPackages; count++)
    boughtPackages += Math.min(1, (usedPackages / count - MIN_SIZE) / SIZE_RANGE);
  return boughtPackages - usedPackages * MEAN_INVERSE_SIZE;
}
