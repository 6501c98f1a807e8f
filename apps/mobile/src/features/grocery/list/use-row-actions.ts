import { buildCheckMutation } from '@weeknight/core/grocery/item-mutations.ts';
import { router } from 'expo-router';
import { useClient } from '../../../hooks/use-client.ts';
import { playImpactHaptic } from '../../../ui/haptics.ts';
import { findGroceryItem } from '../use-grocery-items.ts';
import { useRemoveItems } from '../use-remove-items.ts';

interface RowActions {
  setChecked: (checked: boolean) => void;
  deleteItem: () => void;
  openSheet: () => void;
}

/** The actions read the item from the store, because a memoized row does not hold its entries. */
export function useRowActions(itemId: string, itemName: string): RowActions {
  const client = useClient();
  const removeItems = useRemoveItems();
  return {
    setChecked(checked) {
      const item = findGroceryItem(client.store.getState(), itemId);
      playImpactHaptic();
      if (item) client.applyMutations([buildCheckMutation(item, checked)]);
    },
    deleteItem() {
      const item = findGroceryItem(client.store.getState(), itemId);
      playImpactHaptic();
      if (item) removeItems([item], `${itemName} deleted`);
    },
    openSheet() {
      router.push({ pathname: '/grocery-item', params: { itemId } });
    },
  };
}
