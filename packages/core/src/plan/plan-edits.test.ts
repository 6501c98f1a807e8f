import { expect, test } from 'vitest';
import { createPlanGroceryEntry } from '../grocery/create-grocery-entries.ts';
import {
  buildAddEntryMutations,
  buildRestoreEntryMutation,
  createManualEntry,
} from './plan-edits.ts';
import {
  applyMutations,
  createEntry,
  createRecipe,
  createRows,
  getEntry,
  MONDAY,
} from './test/plan-fixtures.ts';

const soup = createRecipe('soup', { lines: ['2 leeks'] });
const listedRows = applyMutations(createRows(createEntry({ id: 'old' })), [
  {
    type: 'addGroceryEntries',
    entries: [createPlanGroceryEntry('old', soup, soup.ingredients[0]!)],
  },
]);

test('a dinner that the user picked is locked', () => {
  expect(createManualEntry(createEntry({ locked: false })).locked).toBe(true);
});

test('replacing a listed dinner lists the new one', () => {
  const dal = createRecipe('dal', { lines: ['150 g lentils'] });
  const mutations = buildAddEntryMutations(
    listedRows,
    createEntry({ id: 'new', recipeId: 'dal' }),
    dal,
  );
  expect(mutations).toMatchObject([
    { type: 'addPlanEntry', replacedEntryId: 'old' },
    { type: 'addGroceryEntries', entries: [{ name: 'lentils' }] },
  ]);
});

test('a Leftovers night adds no groceries', () => {
  const leftovers = createEntry({ id: 'new', kind: 'leftovers', recipeId: null });
  expect(buildAddEntryMutations(listedRows, leftovers, null)).toMatchObject([
    { type: 'addPlanEntry' },
  ]);
});

test('restoring a removed entry keeps its id and settings', () => {
  const entry = createEntry({ id: 'old', servings: 7, strategy: 'dishSaver', nightLoad: 'busy' });
  const rows = applyMutations(createRows(entry), [
    { type: 'deletePlanEntry', id: 'old' },
    buildRestoreEntryMutation(entry, null),
  ]);
  expect(getEntry(rows, MONDAY)).toMatchObject(entry);
});
