import { expect, test } from 'vitest';
import { applyRowChanges } from '../sync/scope-rows.ts';
import { createRecipe, TestList } from './test/test-list.ts';
import { transferGroceryRows } from './transfer-grocery-rows.ts';

function transferRows(source: TestList, target: TestList) {
  target.rows = applyRowChanges(
    target.rows,
    transferGroceryRows(source.rows, target.rows, source.now),
  );
}

test('purchases for one recipe and date in both scopes are both kept', () => {
  const [source, target] = [new TestList(), new TestList()];
  for (const list of [source, target]) {
    list.planRecipe(createRecipe('pie', ['3 apples']));
    list.checkAllItems();
  }
  transferRows(source, target);
  expect(target.describeItems()).toEqual(['[x] Apples, 6']);
});

test('a former member’s late check does not replace the household’s purchase', () => {
  const [source, target] = [new TestList(), new TestList()];
  const entryId = target.planIngredients(['3 apples']);
  const offlineDevice = target.clone();
  offlineDevice.checkAllItems();
  source.applyMutations(offlineDevice.appliedMutations);
  target.updateEntry(entryId, { servings: 8 });
  target.checkAllItems();
  transferRows(source, target);
  expect(target.describeItems()).toEqual(['[x] Apples, 6']);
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
