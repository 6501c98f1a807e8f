import { beforeEach, describe, expect, it } from 'vitest';
import { buildAmountEditMutations } from './edit-amount.ts';
import { TestList } from './test/test-list.ts';

let list: TestList;
beforeEach(() => {
  list = new TestList();
});

describe('with 8 planned tortillas', () => {
  let planEntryId: string;
  beforeEach(() => {
    planEntryId = list.addPlannedItems('8 tortillas');
  });

  it('reduces the quantity and keeps the source', () => {
    list.editAmount('Tortillas, 8', 3);
    expect(list.getItem('Tortillas, 3').sourceRecipeIds).toEqual(['recipe-0']);
  });

  it('overwrites the adjustment entry on a second edit', () => {
    list.editAmount('Tortillas, 8', 3);
    list.editAmount('Tortillas, 3', 10);
    expect(list.getItem('Tortillas, 10').portions.map((portion) => portion.quantity)).toEqual([
      2, 8,
    ]);
  });

  it('keeps the later of two offline edits instead of applying both', () => {
    const item = list.getItem('Tortillas, 8');
    const earlierEdit = buildAmountEditMutations(list.rows, item, { quantity: 3, unit: null });
    const laterEdit = buildAmountEditMutations(list.rows, item, { quantity: 5, unit: null });
    list.applyMutations(laterEdit, { deviceId: 'device-b', editedAt: 200 });
    list.applyMutations(earlierEdit, { editedAt: 100 });
    expect(list.describeItems()).toEqual(['Tortillas, 5']);
  });

  it('still follows the servings', () => {
    list.editAmount('Tortillas, 8', 3);
    list.setServings(planEntryId, 8);
    expect(list.describeItems()).toEqual(['Tortillas, 11']);
  });

  it('hides the item when the reduction covers all that is needed', () => {
    list.editAmount('Tortillas, 8', 3);
    list.setServings(planEntryId, 2);
    expect(list.describeItems()).toEqual([]);
  });

  it('does not subtract from an entry that was added later', () => {
    list.editAmount('Tortillas, 8', 3);
    list.deletePlanEntry(planEntryId);
    list.addPlannedItems('6 tortillas');
    expect(list.describeItems()).toEqual(['Tortillas, 6']);
  });

  it.each([3, 12])('keeps the item checked when it is edited to %i', (quantity) => {
    list.toggleItem('Tortillas, 8');
    list.editAmount('[x] Tortillas, 8', quantity);
    expect(list.describeItems()).toEqual([`[x] Tortillas, ${quantity}`]);
  });

  it('writes a new adjustment once the earlier one was bought', () => {
    list.editAmount('Tortillas, 8', 3);
    list.toggleItem('Tortillas, 3');
    list.addPlannedItems('6 tortillas');
    list.editAmount('Tortillas, 6', 4);
    expect(list.describeItems()).toEqual(['Tortillas, 4', '[x] Tortillas, 3']);
  });

  it('shows an increase as a remainder if another device checked the earlier amount', () => {
    list.editAmount('Tortillas, 8', 10);
    const delayedEdit = buildAmountEditMutations(list.rows, list.getItem('Tortillas, 10'), {
      quantity: 14,
      unit: null,
    });
    list.toggleItem('Tortillas, 10');
    list.applyMutations(delayedEdit, { deviceId: 'device-b' });
    expect(list.describeItems()).toEqual(['Tortillas, 4', '[x] Tortillas, 10']);
  });
});

it('shows the edited amount as typed', () => {
  list.addPlannedItems('1 lb rice');
  list.editAmount('Rice, 450 g', 375, 'g');
  expect(list.describeItems('us')).toEqual(['Rice, 375 g']);
});

it('inflects the name for the new count', () => {
  list.addPlannedItems('1 leek');
  list.editAmount('Leek, 1', 3);
  expect(list.describeItems()).toEqual(['Leeks, 3']);
});

it('changes a manual item to a unit that does not convert', () => {
  list.addManualItems('2 milk');
  list.editAmount('Milk, 2', 1.5, 'l');
  expect(list.describeItems()).toEqual(['Milk, 1.5 l']);
});

describe('an item without a quantity', () => {
  it('takes an amount in any unit and keeps its source', () => {
    list.addPlannedItems('parsley');
    list.editAmount('Parsley', 2, 'bunch');
    expect(list.listItems()).toMatchObject([
      { amount: { quantity: 2, unit: 'bunch' }, sourceRecipeIds: ['recipe-0'] },
    ]);
  });

  it('merges with later entries in the new unit', () => {
    list.addManualItems('milk');
    list.editAmount('Milk', 1, 'l');
    list.addPlannedItems('500 ml milk');
    expect(list.describeItems()).toEqual(['Milk, 1.5 l']);
  });
});
