import { beforeEach, expect, it } from 'vitest';
import { buildItemEditMutations, type ItemEdit } from './edit-item.ts';
import { TestList } from './test/test-list.ts';

let list: TestList;
beforeEach(() => {
  list = new TestList();
});

function editItem(description: string, edit: ItemEdit) {
  list.applyMutations(buildItemEditMutations(list.getItem(description), edit, list));
}

it('applies every field of an edit that makes a typed item another food', () => {
  list.addManualItems('6 large eggs');
  const edit = {
    name: 'Zorblax',
    amount: { quantity: 2, unit: 'box' },
    note: 'family size',
    aisle: 'Frozen',
  } as const;
  editItem('Eggs, 6', edit);
  expect(list.list.items).toMatchObject([edit]);
});

it('shows the new name of a planned food as typed', () => {
  list.planIngredients(['2 onions']);
  editItem('Onions, 2', { name: 'Vidalia' });
  expect(list.describeItems()).toEqual(['Vidalia, 2']);
});

it('removes the amount of a typed item', () => {
  list.addManualItems('2 (15 oz) cans chickpeas');
  editItem('Chickpeas, 2 cans', { amount: null });
  expect(list.list.items).toMatchObject([{ amount: null, packageSize: null }]);
});

it('keeps the new name, note and aisle of a planned food the next week', () => {
  const edit = { name: 'risoni', note: 'the blue box', aisle: 'Other' } as const;
  list.planIngredients(['200 g orzo']);
  editItem('Orzo, 200 g', edit);
  list.advanceDays(7);
  list.planIngredients(['300 g orzo']);
  expect(list.list.items).toMatchObject([edit]);
});

it('merges a misspelled typed item with its food once it is renamed', () => {
  list.planIngredients(['2 lemons']);
  list.addManualItems('3 lmeons');
  editItem('Lmeons, 3', { name: 'lemons' });
  expect(list.describeItems()).toEqual(['Lemons, 5']);
});

it('applies an earlier edit of another setting that arrives later', () => {
  list.planIngredients(['200 g orzo']);
  const noteEdit = buildItemEditMutations(
    list.getItem('Orzo, 200 g'),
    { note: 'the blue box' },
    list,
  );
  editItem('Orzo, 200 g', { aisle: 'Other' });
  list.applyMutations(noteEdit, { editedAt: 1 });
  expect(list.list.items).toMatchObject([{ note: 'the blue box', aisle: 'Other' }]);
});

it('keeps the part of a note that the editing device has not seen', () => {
  list.addManualItems('milk');
  editItem('Milk', { note: 'whole' });
  editItem('Milk', { note: 'whole, lactose-free', seenNote: 'whole' });
  editItem('Milk', { note: 'skim', seenNote: 'whole' });
  expect(list.getItem('Milk').note).toBe('lactose-free, skim');
});

it.each(['skim', null])('replaces all of a note that the device has seen with %s', (note) => {
  list.addManualItems('milk');
  editItem('Milk', { note: 'whole, lactose-free' });
  editItem('Milk', { note, seenNote: 'whole, lactose-free' });
  expect(list.getItem('Milk').note).toBe(note);
});
