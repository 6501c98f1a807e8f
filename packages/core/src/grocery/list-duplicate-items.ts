import { getLatestEditTime } from '../rows/synced-row.ts';
import { isChecked } from './check-state.ts';
import type { ManualGroceryItem } from './grocery-rows.ts';

function isCheckedAfter({ checks }: ManualGroceryItem, time: number): boolean {
  return checks.some(({ value, editedAt }) => value !== null && editedAt > time);
}

/**
 * Lists the unchecked `items` that only name a food of which another was bought after they were
 * typed. Two members asked for the same thing, one of them offline, so these count as bought.
 */
export function listDuplicateItems(items: ManualGroceryItem[]): ManualGroceryItem[] {
  return items
    .filter((item) => !isChecked(item) && item.amount === null && item.note === null)
    .filter((item) =>
      items.some(
        (other) => other.foodKey === item.foodKey && isCheckedAfter(other, getLatestEditTime(item)),
      ),
    );
}
