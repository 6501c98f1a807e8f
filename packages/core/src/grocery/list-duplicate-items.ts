import { getLatestEditTime } from '../rows/synced-row.ts';
import { isChecked } from './check-state.ts';
import { groupByFoodKey, type ManualGroceryItem } from './grocery-rows.ts';

function isCheckedAfter({ checks }: ManualGroceryItem, time: number): boolean {
  return checks.some(({ value, editedAt }) => value !== null && editedAt > time);
}

/**
 * Lists the unchecked `items` that only name a food of which another was bought after they were
 * typed. Two members asked for the same thing, one of them offline, so these count as bought.
 */
export function listDuplicateItems(items: ManualGroceryItem[]): ManualGroceryItem[] {
  const checkedItemsByFoodKey = groupByFoodKey(items.filter(isChecked));
  return items
    .filter((item) => !isChecked(item) && item.amount === null && item.note === null)
    .filter((item) => {
      const checkedItems = checkedItemsByFoodKey.get(item.foodKey) ?? [];
      return checkedItems.some((other) => isCheckedAfter(other, getLatestEditTime(item)));
    });
}
