import { expect, test } from 'vitest';
import { buildCreateRecipe } from '../../../../test/support/imported-recipes.ts';
import { LIMITS } from '../api/limits.ts';
import { TestList } from '../grocery/test/test-list.ts';
import { buildTestImport } from '../import/test/build-test-import.ts';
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

test.each(ACCEPTED_LINES)('a typed item with %s can be checked', (_description, line) => {
  const list = new TestList();
  list.addManualItems(line);
  list.checkAllItems();
  expect(list.list.items).toMatchObject([{ checked: true }]);
});

test.each(ACCEPTED_LINES)('an import with %s is valid', (_description, line) => {
  expect(parseMutation(buildCreateRecipe({ ingredients: [line] }))).not.toBeNull();
});

test.each(ACCEPTED_LINES)('a planned ingredient with %s can be checked', (_description, line) => {
  const list = new TestList();
  list.planRecipe(buildTestImport({ ingredientLines: [line] }));
  list.checkAllItems();
  expect(list.list.items).toMatchObject([{ checked: true }]);
});

test('every property of an import is kept', () => {
  const mutation = buildCreateRecipe();
  expect(parseMutation(mutation)).toEqual(mutation);
});

test('unknown properties are dropped', () => {
  expect(
    parseMutation({
      type: 'updatePlanEntries',
      ids: ['a'],
      changes: { servings: 2, color: 'red' },
    }),
  ).toEqual({ type: 'updatePlanEntries', ids: ['a'], changes: { servings: 2 } });
});

test('an aisle order may repeat an aisle from a newer server', () => {
  const mutation = { type: 'setAisleOrder', aisleOrder: ['Farm Stand', 'Produce'] };
  expect(parseMutation(mutation)).toEqual(mutation);
});

test('a food declaration may repeat a component from a newer server', () => {
  const mutation = { type: 'declareFood', id: 'rub', name: 'rub', components: ['lupin', 'soy'] };
  expect(parseMutation(mutation)).toEqual(mutation);
});
