import { expect, test } from 'vitest';
import { TestList } from '../grocery/test/test-list.ts';
import { applyRowChanges } from '../sync/scope-rows.ts';
import { convertListRows } from './convert-list-rows.ts';
import type { Format1GroceryEntry } from './list-rows.ts';

test.each([
  { changes: {}, expected: ['Lemons, 2'] },
  { changes: { checkedQuantity: 6 }, expected: ['[x] Lemons, 2'] },
  { changes: { deleted: true }, expected: [] },
])('planned lemon juice with $changes becomes $expected', ({ changes, expected }) => {
  const list = new TestList();
  const planEntryId = list.planIngredients(['6 tbsp lemon juice']);
  const planEntry = { ...list.rows.planEntries.get(planEntryId)!, date: '2027-03-02' };
  const groceryEntry: Format1GroceryEntry = {
    id: 'juice',
    deleted: false,
    updatedBy: null,
    createdAt: 0,
    editedAt: {},
    name: 'lemon juice',
    foodKey: 'lemon juice',
    aisle: 'Produce',
    unit: 'tbsp',
    packageSize: null,
    source: { type: 'plan', planEntryId, quantityPerServing: 1.5 },
    checkedQuantity: 0,
    clearedQuantity: 0,
    ...changes,
  };
  const rows = { planEntries: [planEntry], groceryEntries: [groceryEntry], aisleCorrections: [] };
  list.rows = applyRowChanges(list.rows, convertListRows(rows, list.now));
  expect(list.describeItems()).toEqual(expected);
});
