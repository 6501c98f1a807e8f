import { expect, test } from 'vitest';
import { COMMON_PURCHASES } from './data/common-purchases.ts';
import { getFoodKey } from './get-food-key.ts';
import { listFoods } from './list-foods.ts';
import { normalizeWords } from './normalize-words.ts';

test('every name and alias resolves to its own food', () => {
  const shadowedNames = listFoods().flatMap((food) =>
    [food.name, ...food.aliases].filter((name) => getFoodKey(name) !== food.name),
  );
  expect(shadowedNames).toEqual([]);
});

test('normalizing keeps the first three letters of every name, by which the trie loads it', () => {
  const names = listFoods().flatMap((food) => [food.name, ...food.aliases]);
  const changedNames = names.filter(
    (name) =>
      /^[a-z]{4}(?!s\b)/.test(name) && !normalizeWords(name)[0]?.startsWith(name.slice(0, 3)),
  );
  expect(changedNames).toEqual([]);
});

test('canonical names are unique', () => {
  const names = listFoods().map((food) => food.name);
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

test('every common purchase is a canonical name', () => {
  const names = new Set(listFoods().map((food) => food.name));
  expect([...COMMON_PURCHASES].filter((name) => !names.has(name))).toEqual([]);
});
