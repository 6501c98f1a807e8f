import { selectGroceryList } from '@weeknight/client/grocery/select-grocery-list.ts';
import { useClientState } from '../../hooks/use-client.ts';
import { useToday } from '../../hooks/use-today.ts';

/** Counts the items to buy, without those under "Later". */
export function useUncheckedItemCount(): number {
  const today = useToday();
  return useClientState(
    (state) => selectGroceryList(state, today).items.filter((item) => !item.checked).length,
  );
}
