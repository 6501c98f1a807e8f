import { expect, test } from 'vitest';
import { parseYield } from './parse-yield.ts';

test.each([
  ['6', 6],
  ['Serves 4-6', 4],
  ['Yield: 4 to 6', 4],
  ['4 generous portions', 4],
  ['2 quarts (8 servings)', 8],
  ['Serves 4 (makes 20 meatballs)', 4],
  ['Makes 12, serves 4', 4],
  ['4 serving(s)', 4],
  ['2 as a main', 2],
])('"%s" states %i servings', (text, servings) => {
  expect(parseYield(text)).toEqual({ servings, isServingsGuessed: false, yieldText: '' });
});

test.each([
  ['40 meatballs', 6],
  ['12 tacos', 4],
  ['6 burgers', 6],
  ['2 dozen cookies', 12],
  ['1 loaf', 8],
  ['One 9-inch pie', 4],
  ['30 pieces', 4],
])('"%s" is kept, with a guess of %i servings', (yieldText, servings) => {
  expect(parseYield(yieldText)).toEqual({ servings, isServingsGuessed: true, yieldText });
});

test('"Makes 36" counts pieces, not servings', () => {
  expect(parseYield('Makes 36')).toEqual({ servings: 4, isServingsGuessed: true, yieldText: '36' });
});
