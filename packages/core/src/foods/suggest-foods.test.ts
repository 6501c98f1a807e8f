import { expect, test } from 'vitest';
import { suggestFoods } from './suggest-foods.ts';

function suggestNames(prefix: string, limit: number) {
  return suggestFoods(prefix, limit).map((suggestion) => suggestion.name);
}

test('ranks the shortest name that starts with the prefix first', () => {
  expect(suggestFoods('Mil', 1)).toEqual([{ name: 'milk', aisle: 'Dairy and Eggs' }]);
});

test('matches the start of a later word', () => {
  expect(suggestNames('thig', 1)).toEqual(['chicken thighs']);
});

test('does not match inside a word', () => {
  expect(suggestNames('ilk', 5)).toEqual([]);
});

test('suggests an alias in the words that were typed', () => {
  expect(suggestNames('auberg', 5)).toEqual(['aubergines']);
});

test('suggests a food once when several of its names match', () => {
  expect(suggestNames('jalapen', 5)).toEqual(['jalapeños', 'pickled jalapeños']);
});

test('matches a singular name from its plural', () => {
  expect(suggestNames('eggplants', 1)).toEqual(['eggplant']);
});

test('omits foods that are never listed', () => {
  expect(suggestNames('water', 20)).not.toContain('water');
});

test('returns nothing for a blank prefix', () => {
  expect(suggestNames('  ', 5)).toEqual([]);
});
