import { listActiveRows } from '../rows/table.ts';
import { listCheckValues } from './check-state.ts';
import type { GroceryRows, ManualGroceryItem, ManualItemFields } from './grocery-rows.ts';

function isPurchased(item: ManualGroceryItem): boolean {
  return listCheckValues(item).length > 0;
}

/**
 * Lists the typed items that were bought and are not on the list again, the most frequent first.
 * Each food appears once, as it was last typed.
 */
export function listPastItems(manualItems: GroceryRows['manualItems']): ManualItemFields[] {
  const newestFirst = listActiveRows(manualItems).sort(
    (left, right) => right.createdAt - left.createdAt,
  );
  return [...Map.groupBy(newestFirst, (item) => item.foodKey).values()]
    .filter((items) => items.every(isPurchased))
    .sort((left, right) => right.length - left.length)
    .flatMap((items) => items.slice(0, 1))
    .map(({ id, foodKey, name, aisle, amount, packageSize, note }) => ({
      id,
      foodKey,
      name,
      aisle,
      amount,
      packageSize,
      note,
    }));
}
