import { useGroceryListValue } from './use-grocery-list.ts';

/** Counts the items to buy, without those under "Later". */
export function useUncheckedItemCount(): number {
  return useGroceryListValue(({ items }) => items.filter((item) => !item.checked).length);
}
