import { beforeEach, expect, it } from 'vitest';
import { formatManualItem } from './format-grocery-item.ts';
import { listPastItems } from './past-items.ts';
import { TestList } from './test/test-list.ts';

let list: TestList;
beforeEach(() => {
  list = new TestList();
});

function buyItems(...lines: string[]) {
  list.addManualItems(...lines);
  list.buyAllItems();
}

function describePastItems() {
  return listPastItems(list.rows.manualItems).map(formatManualItem);
}

it('lists the most frequent food first, as it was last typed', () => {
  buyItems('4 bananas');
  buyItems('6 bananas');
  buyItems('foil');
  expect(describePastItems()).toEqual(['6 bananas', 'foil']);
});

it('omits a food that is on the list again', () => {
  buyItems('bananas', 'foil');
  list.addManualItems('1 banana');
  expect(describePastItems()).toEqual(['foil']);
});

it('omits an item that was deleted without being bought', () => {
  list.addManualItems('fiol');
  list.deleteItem('Fiol');
  expect(describePastItems()).toEqual([]);
});
