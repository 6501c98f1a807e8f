import { expect, test } from 'vitest';
import { listShoppedEntryIds } from './list-shopped-entry-ids.ts';
import { TestList } from './test/test-list.ts';

function listIds(list: TestList) {
  return listShoppedEntryIds(list.rows, list.resolveRecipe, list.today);
}

test('only the entry whose food was bought is shopped for', () => {
  const list = new TestList();
  const orzoEntryId = list.planIngredients(['200 g orzo']);
  list.buyAllItems();
  list.planIngredients(['2 leeks'], 2);
  expect(listIds(list)).toEqual([orzoEntryId]);
});

test('an entry that draws on earlier stock is not shopped for', () => {
  const list = new TestList();
  const firstEntryId = list.planIngredients(['1 tbsp soy sauce'], 5);
  list.buyAllItems();
  list.advanceDays(1);
  list.planIngredients(['2 tbsp soy sauce'], 1);
  expect(listIds(list)).toEqual([firstEntryId]);
});
