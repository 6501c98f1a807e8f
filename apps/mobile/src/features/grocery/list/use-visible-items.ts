import type { GroceryItem } from '@weeknight/core/grocery/grocery-item.ts';
import { useEffect, useState } from 'react';
import { useHidesCheckedItems } from '../use-hides-checked-items.ts';

/** Checked rows stay until the list has been unchanged for this long, so a run of taps hits its rows. */
const HIDE_DELAY_MS = 3000;

function getCheckedIds(items: GroceryItem[]): Set<string> {
  return new Set(items.filter((item) => item.checked).map((item) => item.id));
}

/** Applies "Hide checked items" to `items`. */
export function useVisibleItems(items: GroceryItem[]): GroceryItem[] {
  const [hidesCheckedItems] = useHidesCheckedItems();
  const [debouncedCheckedIds, setDebouncedCheckedIds] = useState(() => getCheckedIds(items));

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedCheckedIds(getCheckedIds(items)), HIDE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [items]);

  if (!hidesCheckedItems) return items;
  return items.filter((item) => !item.checked || !debouncedCheckedIds.has(item.id));
}
