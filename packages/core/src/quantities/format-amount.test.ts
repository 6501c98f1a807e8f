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
    [6, 'cup', '1.4 l'],
    [8, 'fl oz', '240 ml'],
  ])('formats %d %s in metric as "%s"', (quantity, unit, expected) => {
    expect(formatAmount({ quantity, unit }, 'metric')).toBe(expected);
  });

  it.each([
    [200, 'g', '7.1 oz'],
    [680, 'g', '1.5 lb'],
    [0.375, 'lb', '6 oz'],
    [240, 'ml', '1 cup'],
    [1.1, 'cup', '1⅛ cups'],
    [0.66, 'cup', '⅔ cup'],
    [1.97, 'cup', '2 cups'],
    [0.125, 'cup', '2 tbsp'],
    [5, 'ml', '1 tsp'],
    [3785, 'ml', '1 gallon'],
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
    [1, 'clove', '1 clove'],
    [0.5, 'bunch', '½ bunch'],
    [2, 'bunch', '2 bunches'],
    [2, 'loaf', '2 loaves'],
  ])('formats the count %d %s as "%s"', (quantity, unit, expected) => {
    expect(formatAmount({ quantity, unit }, 'metric')).toBe(expected);
  });

  it('never rounds a small quantity to zero', () => {
    expect(formatAmount({ quantity: 1 / 32, unit: 'tsp' }, 'us')).toBe('1/32 tsp');
  });

  it('formats both bounds of a range in one unit', () => {
    expect(formatAmount({ quantity: 2, quantityMax: 3, unit: 'lb' }, 'metric')).toBe('910–1400 g');
  });
});
