import { expect, test } from 'vitest';
import { isMainDish } from './is-main-dish.ts';
import { compileWithSteps } from './test/recipe-file.ts';

const RECIPE = compileWithSteps(['1 onion'], [{}]);

test.each([
  ['Chocolate Chip Cookies', 'egg', false],
  ['Carrot Cake with Cream Cheese Frosting', 'egg', false],
  ['Banana Bread Recipe (Easy!)', 'egg', false],
  ['Chicken Stock', 'chicken', false],
  ['Crab Cakes', 'shellfish', true],
  ['Gnocchi in Tomato Sauce', null, true],
  ['Grandma’s Minestrone', null, true],
] as const)('the import "%s" with %s is a main dish: %s', (title, mainProtein, expected) => {
  expect(isMainDish({ ...RECIPE, source: 'import', title, mainProtein })).toBe(expected);
});
