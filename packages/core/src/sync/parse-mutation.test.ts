import { expect, test } from 'vitest';
import { buildCreateRecipe } from '../../../../test/support/imported-recipes.ts';
import { LIMITS } from '../api/limits.ts';
import {
  createManualGroceryEntry,
  createPlanGroceryEntry,
} from '../grocery/create-grocery-entries.ts';
import { buildTestImport } from '../import/test/build-test-import.ts';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line.ts';
import { parseMutation } from './parse-mutation.ts';

/** Lines that the forms accept. The last two grow when they are normalized to a food key. */
const ACCEPTED_LINES = [
  ['an amount only', '2 cups'],
  ['punctuation only', '...'],
  ['an emoji', '🌮'],
  ['a division by zero', '1/0 cup milk'],
  ['a long Korean name', '닭'.repeat(LIMITS.itemNameLength)],
  ['many ampersands', '&'.repeat(LIMITS.itemNameLength)],
];

test.each(ACCEPTED_LINES)('a typed item with %s is valid', (_description, line) => {
  const entries = [createManualGroceryEntry('id', parseIngredientLine(line))];
  expect(parseMutation({ type: 'addGroceryEntries', entries })).not.toBeNull();
});

test.each(ACCEPTED_LINES)('an import with %s is valid', (_description, line) => {
  expect(parseMutation(buildCreateRecipe({ ingredients: [line] }))).not.toBeNull();
});

test.each(ACCEPTED_LINES)('a planned ingredient with %s is valid', (_description, line) => {
  const recipe = buildTestImport({ ingredientLines: [line] });
  const entries = [createPlanGroceryEntry(crypto.randomUUID(), recipe, recipe.ingredients[0]!)];
  expect(parseMutation({ type: 'addGroceryEntries', entries })).not.toBeNull();
});

test('every property of an import is kept', () => {
  const mutation = buildCreateRecipe();
  expect(parseMutation(mutation)).toEqual(mutation);
});

test('unknown properties are dropped', () => {
  expect(
    parseMutation({
      type: 'updatePlanEntry',
      id: 'a',
      changes: { servings: 2, date: '2027-03-10' },
    }),
  ).toEqual({ type: 'updatePlanEntry', id: 'a', changes: { servings: 2 } });
});
