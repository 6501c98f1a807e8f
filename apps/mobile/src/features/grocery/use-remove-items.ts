import type { GroceryItem } from '@weeknight/core/grocery/grocery-item.ts';
import { buildRemovalMutations } from '@weeknight/core/grocery/item-mutations.ts';
import { useClient } from '../../hooks/use-client.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';

/** Returns a function that removes `items` from the list and shows `message` with Undo. */
export function useRemoveItems(): (items: GroceryItem[], message: string) => void {
  const client = useClient();
  const showToast = useShowToast();
  return (items, message) => {
    const { mutations, undoMutations } = buildRemovalMutations(
      items.flatMap((item) => item.portions),
    );
    client.applyMutations(mutations);
    showToast({
      message,
      action: { label: 'Undo', onPress: () => client.applyMutations(undoMutations) },
    });
  };
}
