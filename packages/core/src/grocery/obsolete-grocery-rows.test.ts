import { expect, test } from 'vitest';
import { DAY_MS } from '../time/durations.ts';
import { selectObsoletePurchases } from './obsolete-grocery-rows.ts';
import { TestList } from './test/test-list.ts';

function countObsoletePurchases({ rows, resolveRecipe, time, today }: TestList) {
  return selectObsoletePurchases(rows, resolveRecipe, time - 90 * DAY_MS, today).length;
}

test.each([
  { dayCount: 90, expected: 0 },
  { dayCount: 110, expected: 1 },
])(
  '$dayCount days after basil was bought, $expected purchases are obsolete',
  ({ dayCount, expected }) => {
    const list = new TestList();
    list.planIngredients(['1 bunch basil']);
    list.buyAllItems();
    list.advanceDays(dayCount);
    expect(countObsoletePurchases(list)).toBe(expected);
  },
);

/** A past entry drew 400 g from an expired purchase, and 100 g from one that has 400 g left. */
function createOverlappingPurchases() {
  const list = new TestList();
  list.planIngredients(['100 g orzo']);
  list.editAmount('Orzo, 100 g', 500, 'g');
  list.buyAllItems();
  list.advanceDays(170);
  list.planIngredients(['500 g orzo']);
  list.editAmount('Orzo, 100 g', 500, 'g');
  list.buyAllItems();
  list.advanceDays(120);
  return list;
}

test('an expired purchase is kept while an entry that drew on it would use the current stock instead', () => {
  expect(countObsoletePurchases(createOverlappingPurchases())).toBe(0);
});

test('it is also kept when an upcoming entry needs all of the current stock', () => {
  const list = createOverlappingPurchases();
  list.planIngredients(['400 g orzo']);
  expect(countObsoletePurchases(list)).toBe(0);
});
