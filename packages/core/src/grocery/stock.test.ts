import { expect, test } from 'vitest';
import { buildToggleMutations } from './item-actions.ts';
import { TestList } from './test/test-list.ts';

/** Buys `line` for an entry that is then removed. */
function createStockedList(line: string) {
  const list = new TestList();
  const id = list.planIngredients([line]);
  list.buyAllItems();
  list.updateEntry(id, { deleted: true });
  return list;
}

test.each([
  { stock: '450 g cod', needs: ['1 lb cod'], expected: [] },
  { stock: '430 g cod', needs: ['1 lb cod'], expected: ['Cod, 24 g'] },
  { stock: '450 g cod', needs: ['1 lb cod', '300 g cod'], expected: ['Cod, 300 g'] },
  { stock: '1 (14.5 oz) can chickpeas', needs: ['1 (15 oz) can chickpeas'], expected: [] },
  {
    stock: '2 (14.5 oz) cans chickpeas',
    needs: ['1 (15 oz) can chickpeas', '1 (15 oz) can chickpeas'],
    expected: [],
  },
  { stock: '24 eggs', needs: ['25 eggs'], expected: ['Egg, 1'] },
  { stock: '500 g orzo', needs: ['500 g orzo', '10 g orzo'], expected: ['Orzo, 10 g'] },
  { stock: '500 g orzo', needs: ['510 g orzo', '5 g orzo'], expected: ['Orzo, 5 g'] },
])('$stock in stock and a need of $needs leave $expected to buy', ({ stock, needs, expected }) => {
  const list = createStockedList(stock);
  for (const line of needs) list.planIngredients([line]);
  expect(list.describeItems()).toEqual(expected);
});

test('a tolerated shortfall is not taken from the next purchase', () => {
  const list = createStockedList('450 g orzo');
  list.planIngredients(['1 lb orzo']);
  list.planIngredients(['20 g orzo']);
  list.checkAllItems();
  expect(list.describeItems()).toEqual(['[x] Orzo, 20 g']);
});

test('the tolerance of purchases that were used up does not become stock', () => {
  const list = new TestList();
  for (let weekIndex = 0; weekIndex < 10; weekIndex++) {
    list.planIngredients(['500 g orzo']);
    list.buyAllItems();
    list.advanceDays(7);
  }
  list.planIngredients(['100 g orzo']);
  expect(list.describeItems()).toEqual(['Orzo, 100 g']);
});

test('a can that was bought first for a later entry is not opened for an earlier one', () => {
  const list = new TestList();
  list.planIngredients(['1 (28 oz) can crushed tomatoes'], 1);
  list.planIngredients(['1 (15 oz) can crushed tomatoes'], 12);
  list.applyMutations(buildToggleMutations(list.list.laterItems[0]!, list));
  list.checkAllItems();
  expect(list.list.laterItems).toEqual([]);
});

test('an older can that was bought for a later entry is not opened for an earlier one', () => {
  const list = new TestList();
  list.planIngredients(['1 (28 oz) can crushed tomatoes'], 2);
  list.planIngredients(['1 (15 oz) can crushed tomatoes'], 12);
  const offlineCheck = buildToggleMutations(list.list.laterItems[0]!, list);
  list.advanceDays(1);
  list.checkAllItems();
  list.applyMutations(offlineCheck, { deviceId: 'device-b' });
  expect(list.list.laterItems).toEqual([]);
});

test('a purchase that expires first is not used up by a tolerated shortfall', () => {
  const list = new TestList();
  const id = list.planIngredients(['450 g spinach'], 6);
  list.buyAllItems();
  list.updateEntry(id, { deleted: true });
  list.planIngredients(['465 g spinach'], 1);
  list.planIngredients(['10 g spinach'], 2);
  list.checkAllItems();
  expect(list.describeItems()).toEqual(['[x] Spinach, 10 g']);
});
