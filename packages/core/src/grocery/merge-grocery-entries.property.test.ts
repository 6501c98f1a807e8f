import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { toBaseAmount } from '../quantities/units.ts';
import { buildAmountEditMutations } from './edit-amount.ts';
import type { GroceryItem } from './grocery-item.ts';
import { buildCheckMutation, buildRemovalMutations } from './item-mutations.ts';
import { mergeGroceryEntries } from './merge-grocery-entries.ts';
import { describeItem, TestList } from './test/test-list.ts';

fc.configureGlobal({ seed: 20_270_301, numRuns: 100 });

interface Action {
  type: 'plan' | 'add' | 'rescale' | 'toggle' | 'remove' | 'edit';
  line: string;
  quantity: number;
  /** Selects an item or a plan entry, modulo their count. */
  index: number;
}

const quantityArbitrary = fc.integer({ min: 1, max: 12 });
const lineArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.constantFrom('yogurt', 'leeks') },
  {
    weight: 6,
    arbitrary: fc
      .tuple(quantityArbitrary, fc.constantFrom('g yogurt', 'oz yogurt', 'tbsp yogurt', 'leeks'))
      .map((parts) => parts.join(' ')),
  },
);
const actionArbitrary = fc.record<Action>({
  type: fc.constantFrom('plan', 'add', 'rescale', 'toggle', 'remove', 'edit'),
  line: lineArbitrary,
  quantity: quantityArbitrary,
  index: fc.nat(),
});

const historyArbitrary = fc.array(actionArbitrary, { minLength: 5, maxLength: 25 });

function replayHistory(actions: Action[]) {
  const list = new TestList();
  list.addPlannedItems('4 leeks', '8 oz yogurt');
  for (const { type, line, quantity, index } of actions) {
    if (type === 'plan') list.addPlannedItems(line);
    if (type === 'add') list.addManualItems(line);
    if (type === 'rescale')
      list.setServings(`plan-${index % list.rows.planEntries.size}`, quantity);
    const item = selectItem(list, index);
    if (!item) continue;
    const amount = { quantity, unit: item.amount?.unit ?? null };
    if (type === 'toggle') list.applyMutations([buildCheckMutation(item, !item.checked)]);
    if (type === 'remove') list.applyMutations(buildRemovalMutations(item.portions).mutations);
    if (type === 'edit') list.applyMutations(buildAmountEditMutations(list.rows, item, amount));
  }
  return list;
}

function selectItem(list: TestList, index: number) {
  const items = list.listItems();
  return items[index % items.length];
}

/** Asserts `predicate` for a random item of a random list. */
async function assertForAnyItem(predicate: (list: TestList, item: GroceryItem) => void) {
  await fc.assert(
    fc.property(historyArbitrary, fc.nat(), (actions, index) => {
      const list = replayHistory(actions);
      const item = selectItem(list, index);
      fc.pre(item !== undefined);
      predicate(list, item);
    }),
  );
}

it('conserves the total mass of any entries', async () => {
  const amountArbitrary = fc.record({
    quantity: quantityArbitrary,
    unit: fc.constantFrom('g', 'kg', 'oz', 'lb'),
  });
  await fc.assert(
    fc.property(fc.array(amountArbitrary, { minLength: 1 }), (amounts) => {
      const list = new TestList();
      list.addManualItems(...amounts.map(({ quantity, unit }) => `${quantity} ${unit} rice`));
      const expectedGrams = amounts.reduce((sum, amount) => sum + toBaseAmount(amount).quantity, 0);
      const grams = list
        .listItems()
        .map((item) => item.amount && toBaseAmount(item.amount).quantity);
      expect(grams).toEqual([expect.closeTo(expectedGrams, 6)]);
    }),
  );
});

it('does not depend on the order of the rows', async () => {
  await fc.assert(
    fc.property(historyArbitrary, (actions) => {
      const { rows } = replayHistory(actions);
      const groceryEntries = new Map([...rows.groceryEntries].reverse());
      expect(mergeGroceryEntries({ ...rows, groceryEntries })).toEqual(mergeGroceryEntries(rows));
    }),
  );
});

it('gives every item a unique id', async () => {
  await assertForAnyItem((list, item) => {
    expect(list.listItems().filter(({ id }) => id === item.id)).toHaveLength(1);
  });
});

it('removes one item without changing the others', async () => {
  await assertForAnyItem((list, item) => {
    const otherItems = list.listItems().filter(({ id }) => id !== item.id);
    list.applyMutations(buildRemovalMutations(item.portions).mutations);
    expect(list.describeItems()).toEqual(otherItems.map((otherItem) => describeItem(otherItem)));
  });
});

it('restores the list when a removal is undone', async () => {
  await assertForAnyItem((list, item) => {
    const expected = list.describeItems();
    const { mutations, undoMutations } = buildRemovalMutations(item.portions);
    list.applyMutations([...mutations, ...undoMutations]);
    expect(list.describeItems()).toEqual(expected);
  });
});

it('shows an edited amount and keeps the checked state', async () => {
  await assertForAnyItem((list, item) => {
    const amount = { quantity: 2.5, unit: item.amount?.unit ?? null };
    list.applyMutations(buildAmountEditMutations(list.rows, item, amount));
    expect(list.listItems().find(({ id }) => id === item.id)).toMatchObject({
      amount,
      checked: item.checked,
    });
  });
});
