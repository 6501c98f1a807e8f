import { listActiveRows } from '../rows/table.ts';
import { isChecked } from './check-state.ts';
import { groupByFoodKey, type GroceryRows, type ManualItemFields } from './grocery-rows.ts';
import { listDuplicateItems } from './list-duplicate-items.ts';

/**
 * Lists the typed items that were bought and are not on the list again, the most frequent first.
 * Each food appears once, as it was last typed.
 */
export function listPastItems(manualItems: GroceryRows['manualItems']): ManualItemFields[] {
  const newestFirst = listActiveRows(manualItems).sort(
    (left, right) => right.createdAt - left.createdAt,
  );
  const duplicates = listDuplicateItems(newestFirst);
  return [...groupByFoodKey(newestFirst).values()]
    .filter((items) => items.every((item) => isChecked(item) || duplicates.includes(item)))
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
