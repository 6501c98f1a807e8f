import { expect, test } from 'vitest';
import { getExpectedWaste } from './expected-waste.ts';

const SIZES = Array.from({ length: 1001 }, (_, index) => 0.75 + index / 2000);

test.each([0.1, 0.75, 1, 1.5, 2.2, 4])(
  'equals the mean over package sizes for %s packages',
  (usedPackages) => {
    const wastes = SIZES.map((size) => Math.ceil(usedPackages / size) - usedPackages / size);
    const expected = wastes.reduce((sum, waste) => sum + waste) / SIZES.length;
    expect(getExpectedWaste(usedPackages)).toBeCloseTo(expected);
  },
);
