import { expect, test } from 'vitest';
import { countBoughtPackages, sumUsedPackages } from './food-uses.ts';
import { createRecipe } from '../plan/test/plan-fixtures.ts';

function getUsedPackages(lines: string[], servings = 4) {
  return Object.fromEntries(sumUsedPackages([{ recipe: createRecipe('a', { lines }), servings }]));
}

test('converts a volume to a part of the usual package', () => {
  expect(getUsedPackages(['1/2 cup cilantro'])).toEqual({ cilantro: expect.closeTo(1 / 3) });
});

test('scales with the servings', () => {
  expect(getUsedPackages(['4 oz feta'], 6)).toEqual({ feta: expect.closeTo(0.75) });
});

test('adds two amounts of one food in different units', () => {
  expect(getUsedPackages(['1/2 bunch mint', '1/4 cup mint'])).toEqual({
    mint: expect.closeTo(0.75),
  });
});

test('uses the stated package size when the lookup lacks the unit', () => {
  expect(getUsedPackages(['1 (10 oz) bag spinach'])).toEqual({ spinach: expect.closeTo(2) });
});

test('counts a can that is used in part, and not one that is used whole', () => {
  expect(getUsedPackages(['3 oz tomato paste', '1 (15 oz) can chickpeas'])).toEqual({
    'tomato paste': expect.closeTo(0.5),
  });
});

test('ignores foods that are not perishables', () => {
  expect(getUsedPackages(['200 g spaghetti'])).toEqual({});
});

test('a sum that exceeds one package by floating-point error is one package', () => {
  expect(countBoughtPackages(1 + Number.EPSILON)).toBe(1);
});
