import type { ClientState } from '@weeknight/client/client-state.ts';
import type { GroceryItem } from '@weeknight/core/grocery/grocery-item.ts';
import { mergeGroceryEntries } from '@weeknight/core/grocery/merge-grocery-entries.ts';
import type { ScopeRows } from '@weeknight/core/sync/scope-rows.ts';
import { useClientState } from '../../hooks/use-client.ts';

const itemsByRows = new WeakMap<ScopeRows, GroceryItem[]>();

/** Merges once per version of the rows, however many components subscribe. */
export function selectGroceryItems({ sharedRows }: ClientState): GroceryItem[] {
  const items = itemsByRows.get(sharedRows) ?? mergeGroceryEntries(sharedRows);
  itemsByRows.set(sharedRows, items);
  return items;
}

export function findGroceryItem(state: ClientState, itemId: string): GroceryItem | undefined {
  return selectGroceryItems(state).find((item) => item.id === itemId);
}

export function useGroceryItems(): GroceryItem[] {
  return useClientState(selectGroceryItems);
}
