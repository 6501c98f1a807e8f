import { expect, test } from 'vitest';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line.ts';
import { applyRowChanges } from '../sync/scope-rows.ts';
import { createManualItem } from './create-manual-item.ts';
import { TestList } from './test/test-list.ts';
import { transferGroceryRows } from './transfer-grocery-rows.ts';

function transferRows(source: TestList, target: TestList) {
  const transfer = { sourceScopeId: 'source', transferredAt: source.now };
  target.rows = applyRowChanges(
    target.rows,
    transferGroceryRows(source.rows, target.rows, transfer),
  );
}

function createListWithItem(id: string, line: string) {
  const list = new TestList();
  const item = createManualItem(id, parseIngredientLine(line));
  list.applyMutations([{ type: 'addManualItems', items: [item] }]);
  return list;
}

test('manual items with one id in both scopes are both kept', () => {
  const target = createListWithItem('apple-pie/apples', '3 apples');
  transferRows(createListWithItem('apple-pie/apples', '12 apples'), target);
  expect(target.describeItems()).toEqual(['Apples, 15']);
});

test('a purchase does not replace one with its id from an earlier transfer', () => {
  const [source, target] = [new TestList(), new TestList()];
  source.planIngredients(['3 apples']);
  source.buyAllItems();
  transferRows(source, target);
  transferRows(source, target);
  expect(target.rows.purchases.size).toBe(2);
});

test('an entry that is past only on the joining device can still be bought for', () => {
  const [source, target] = [new TestList(), new TestList()];
  source.planIngredients(['3 apples'], 0);
  source.advanceDays(1);
  target.resolveRecipe = source.resolveRecipe;
  transferRows(source, target);
  target.checkAllItems();
  expect(target.describeItems()).toEqual(['[x] Apples, 3']);
});
