import { describe, expect, it } from 'vitest';

import { findUnit } from './unit-names.ts';
import { convertAmount, toBaseAmount } from './units.ts';

describe('toBaseAmount', () => {
  it('converts a cup to 236.588 ml', () => {
    expect(toBaseAmount({ quantity: 1, unit: 'cup' })).toEqual({ quantity: 236.588, unit: 'ml' });
  });

  it('treats an ounce as a mass', () => {
    expect(toBaseAmount({ quantity: 1, unit: 'oz' })).toEqual({
      quantity: expect.closeTo(28.35),
      unit: 'g',
    });
  });

  it('treats a fluid ounce as a volume', () => {
    expect(toBaseAmount({ quantity: 1, unit: 'fl oz' })).toEqual({
      quantity: expect.closeTo(29.574),
      unit: 'ml',
    });
  });

  it.each(['clove', 'can', null])('keeps the count unit %s', (unit) => {
    expect(toBaseAmount({ quantity: 3, unit })).toEqual({ quantity: 3, unit });
  });
});

describe('convertAmount', () => {
  it('converts within a unit family', () => {
    expect(convertAmount({ quantity: 2, unit: 'tbsp' }, 'tsp').quantity).toBeCloseTo(6, 10);
  });

  it('rejects a conversion from mass to volume', () => {
    expect(() => convertAmount({ quantity: 90, unit: 'g' }, 'tbsp')).toThrow(
      'Cannot convert unit "g" to unit "tbsp".',
    );
  });
});

describe('findUnit', () => {
  it.each([
    ['Tablespoons', 'tbsp'],
    ['T', 'tbsp'],
    ['t', 'tsp'],
    ['lbs.', 'lb'],
    ['fl. oz.', 'fl oz'],
    ['litres', 'l'],
    ['tins', 'can'],
    ['bunches', 'bunch'],
    ['limes', null],
    ['canes', null],
    ['constructor', null],
  ])('maps "%s" to %s', (word, expected) => {
    expect(findUnit(word)).toBe(expected);
  });
});
