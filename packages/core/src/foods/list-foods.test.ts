import { expect, test } from 'vitest';
import { COMMON_PURCHASES } from './data/common-purchases.ts';
import { getFoodKey } from './get-food-key.ts';
import { listFoods } from './list-foods.ts';

test('every name and alias resolves to its own food', () => {
  const shadowedNames = listFoods().flatMap((food) =>
    [food.name, ...food.aliases].filter((name) => getFoodKey(name) !== food.name),
  );
  expect(shadowedNames).toEqual([]);
});

test('canonical names are unique', () => {
  const names = listFoods().map((food) => food.name);
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

test('every common purchase is a canonical name', () => {
  const names = new Set(listFoods().map((food) => food.name));
  expect([...COMMON_PURCHASES].filter((name) => !names.has(name))).toEqual([]);
});
