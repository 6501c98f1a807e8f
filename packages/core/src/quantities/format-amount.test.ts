import { describe, expect, it } from 'vitest';

import { formatAmount } from './format-amount.ts';

describe('formatAmount', () => {
  it.each([
    [486.588, 'ml', '490 ml'],
    [56, 'oz', '1.6 kg'],
    [1.5, 'lb', '680 g'],
    [998, 'g', '1 kg'],
    [1150, 'g', '1.2 kg'],
    [0.25, 'kg', '250 g'],
    [6, 'cup', '1.4 L'],
    [8, 'fl oz', '240 ml'],
  ])('formats %d %s in metric as "%s"', (quantity, unit, expected) => {
    expect(formatAmount({ quantity, unit }, 'metric')).toBe(expected);
  });

  it.each([
    [200, 'g', '7.1 oz'],
    [680, 'g', '1½ lb'],
    [500, 'g', '18 oz'],
    [1, 'kg', '2¼ lb'],
    [0.375, 'lb', '6 oz'],
    [240, 'ml', '1 cup'],
    [3.375, 'cup', '3⅓ cups'],
    [0.375, 'cup', '6 tbsp'],
    [24, 'tbsp', '1½ cups'],
    [1 / 3, 'tsp', '¼ tsp'],
    [0.375, 'oz', '½ oz'],
    [2, 'g', '2 g'],
    [0.66, 'cup', '⅔ cup'],
    [1.97, 'cup', '2 cups'],
    [0.125, 'cup', '2 tbsp'],
    [5, 'ml', '1 tsp'],
    [18, 'cup', '18 cups'],
    [0.25, 'pint', '½ cup'],
    [2, 'pint', '2 pints'],
  ])('formats %d %s in US units as "%s"', (quantity, unit, expected) => {
    expect(formatAmount({ quantity, unit }, 'us')).toBe(expected);
  });

  it.each([
    [2, 'tbsp', '2 tbsp'],
    [3, 'tsp', '1 tbsp'],
    [4, 'tsp', '4 tsp'],
    [4.5, 'tsp', '1½ tbsp'],
    [0.25, 'tbsp', '¾ tsp'],
  ])('keeps %d %s in spoons in metric, as "%s"', (quantity, unit, expected) => {
    expect(formatAmount({ quantity, unit }, 'metric')).toBe(expected);
  });

  it.each([
    [1.5, null, '1½'],
    [1 / 16, null, '¼'],
    [4 / 3, 'can', '1⅓ cans'],
    [8 / 3, 'can', '2⅔ cans'],
    [7.5, 'clove', '8 cloves'],
    [0.75, 'sprig', '1 sprig'],
    [1, 'clove', '1 clove'],
    [0.5, 'bunch', '½ bunch'],
    [2, 'bunch', '2 bunches'],
    [2, 'loaf', '2 loaves'],
  ])('formats the count %d %s as "%s"', (quantity, unit, expected) => {
    expect(formatAmount({ quantity, unit }, 'metric')).toBe(expected);
  });

  it.each([
    [1 / 32, 'tsp', 'us', { consistency: 'solid' }, '1 pinch'],
    [1 / 32, 'tsp', 'us', { consistency: 'liquid' }, '1 dash'],
    [1.5, null, 'us', { isIndivisible: true }, '2'],
    [1.125, 'cup', 'us', { isRatioSensitive: true }, '1 cup + 2 tbsp'],
    [18, 'cup', 'us', { consistency: 'liquid' }, '4½ quarts'],
    [2, 'quart', 'us', { consistency: 'solid' }, '8 cups'],
    [0.2, 'oz', 'us', { gramsPerCup: 90 }, '1 tbsp'],
    [4.5, 'cup', 'metric', { consistency: 'solid', gramsPerCup: 60 }, '270 g'],
    [4.5, 'cup', 'metric', { consistency: 'solid' }, '4½ cups'],
    [12, 'tbsp', 'metric', { consistency: 'liquid' }, '180 ml'],
  ] as const)(
    'formats %d %s in %s units of %o as "%s"',
    (quantity, unit, system, food, expected) => {
      expect(formatAmount({ quantity, unit }, system, food)).toBe(expected);
    },
  );

  it('formats both bounds of a range in their own units', () => {
    expect(formatAmount({ quantity: 2, quantityMax: 3, unit: 'lb' }, 'metric')).toBe(
      '910 g–1.4 kg',
    );
  });
});
