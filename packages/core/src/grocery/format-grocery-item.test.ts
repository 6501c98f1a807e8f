import { beforeEach, expect, it } from 'vitest';
import { formatGroceryList } from './format-grocery-item.ts';
import { TestList } from './test/test-list.ts';

let list: TestList;
beforeEach(() => {
  list = new TestList();
});

it('formats the list as text with aisle headings', () => {
  list.addManualItems('2 lemons', 'apples', '6 large eggs');
  expect(formatGroceryList(list.listItems(), 'metric')).toBe(
    'Produce:\n- Apples\n- Lemons, 2\n\nDairy and Eggs:\n- Eggs (large), 6',
  );
});

it('omits checked items from the text', () => {
  list.addManualItems('apples', 'milk');
  list.toggleItem('Apples');
  expect(formatGroceryList(list.listItems(), 'metric')).toBe('Dairy and Eggs:\n- Milk');
});

it.each([
  ['56 oz squash', 'Squash, 1.6 kg'],
  ['1 1/2 lb turkey', 'Turkey, 680 g'],
])('shows "%s" from a recipe in a practical metric unit', (line, expected) => {
  list.addPlannedItems(line);
  expect(list.describeItems('metric')).toEqual([expected]);
});
