import { useClientState } from '../../hooks/use-client.ts';
import { selectGroceryItems } from './use-grocery-items.ts';

export function useUncheckedItemCount(): number {
  return useClientState(
    (state) => selectGroceryItems(state).filter((item) => !item.checked).length,
  );
}
