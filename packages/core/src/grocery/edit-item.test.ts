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
