import { selectGroceryList } from '@weeknight/client/grocery/select-grocery-list.ts';
import type { GroceryList } from '@weeknight/core/grocery/grocery-item.ts';
import { useClientState } from '../../hooks/use-client.ts';
import { useToday } from '../../hooks/use-today.ts';

export function useGroceryList(): GroceryList {
  const today = useToday();
  return useClientState((state) => selectGroceryList(state, today));
}
