import { expect, test } from 'vitest';
import { suggestFoods } from './suggest-foods.ts';

function suggestNames(prefix: string, limit: number) {
  return suggestFoods(prefix, limit).map((suggestion) => suggestion.name);
}

test('returns the name and aisle of a match', () => {
  expect(suggestFoods('Mil', 1)).toEqual([{ name: 'milk', aisle: 'Dairy and Eggs' }]);
});

test('ranks common purchases first', () => {
  expect(suggestNames('to', 3)).toEqual(['tomatoes', 'toothpaste', 'toilet paper']);
});

test('ranks an exact match above common purchases', () => {
  expect(suggestNames('cream', 2)).toEqual(['cream', 'cream cheese']);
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
  expect(suggestNames('jalapen', 5)).toEqual([
    'jalapeños',
    'jalapeño poppers',
    'pickled jalapeños',
  ]);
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
