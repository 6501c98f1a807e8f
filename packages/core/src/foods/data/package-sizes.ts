/** One usual US supermarket package by canonical food name, as equivalent quantities by unit. */
export const PACKAGE_SIZES: Record<string, Record<string, number>> = {
  scallions: { bunch: 1, count: 7, cup: 1 },
};
