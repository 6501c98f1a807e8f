import { selectGroceryList } from '@weeknight/client/grocery/select-grocery-list.ts';
import type { GroceryList } from '@weeknight/core/grocery/grocery-item.ts';
import { useClientState } from '../../hooks/use-client.ts';
import { useToday } from '../../hooks/use-today.ts';

/** Subscribes to a part of the list. `select` must not create a new object or array. */
export function useGroceryListValue<Value>(select: (list: GroceryList) => Value): Value {
  const today = useToday();
  return useClientState((state) => select(selectGroceryList(state, today)));
}

export function useGroceryList(): GroceryList {
  return useGroceryListValue((list) => list);
}
