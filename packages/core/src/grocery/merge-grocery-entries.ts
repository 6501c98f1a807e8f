import type { ScopeRows } from '../sync/scope-rows.ts';
import { arrangeItems } from './aisle-order.ts';
import { listEntryPortions } from './entry-portions.ts';
import type { GroceryItem } from './grocery-item.ts';
import { mergePortions } from './merge-portions.ts';

/** Derives the list's items from its entries and the live plan, in display order. */
export function mergeGroceryEntries(rows: ScopeRows): GroceryItem[] {
  const portions = Array.from(rows.groceryEntries.values()).flatMap((entry) =>
    listEntryPortions(entry, rows.planEntries),
  );
  const uncheckedItems = mergePortions(portions.filter((portion) => !portion.checked));
  const uncheckedIds = new Set(uncheckedItems.map((item) => item.id));
  const checkedItems = mergePortions(portions.filter((portion) => portion.checked)).map((item) =>
    uncheckedIds.has(item.id) ? { ...item, id: `${item.id}:checked` } : item,
  );
  return arrangeItems([...uncheckedItems, ...checkedItems], rows);
}
