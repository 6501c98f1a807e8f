import { selectGroceryList } from '@weeknight/client/grocery/select-grocery-list.ts';
import { buildItemEditMutations, type ItemEdit } from '@weeknight/core/grocery/edit-item.ts';
import { formatFoodName } from '@weeknight/core/grocery/format-grocery-item.ts';
import type { GroceryItem, StockItem } from '@weeknight/core/grocery/grocery-item.ts';
import {
  buildClearMutations,
  buildDeleteMutations,
  buildInStockMutations,
  buildOutOfStockMutations,
  buildSettingsMutation,
  buildToggleMutations,
  type CheckContext,
  type UndoableMutations,
} from '@weeknight/core/grocery/item-actions.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { getDatePart, getLocalDateTime } from '@weeknight/core/time/local-date-time.ts';
import { useServices } from '../../services/services-provider.tsx';
import { playImpactHaptic } from '../../ui/haptics.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';

interface ItemActions {
  toggleItem: (item: GroceryItem) => void;
  editItem: (item: GroceryItem, edit: ItemEdit) => void;
  deleteItem: (item: GroceryItem) => void;
  clearCheckedItems: (items: GroceryItem[]) => void;
  markInStock: (item: GroceryItem) => void;
  markOutOfStock: (item: StockItem) => void;
  markAlwaysInStock: (item: GroceryItem) => void;
}

/** Every action that takes a row out of its section says where it went, and offers Undo. */
export function useItemActions(): ItemActions {
  const { client, clock, generateId } = useServices();
  const showToast = useShowToast();

  function getContext(): CheckContext {
    const state = client.store.getState();
    const now = getLocalDateTime(clock.getTime());
    return { rows: state.sharedRows, now, list: selectGroceryList(state, getDatePart(now)) };
  }

  function applyWithUndo({ mutations, undoMutations }: UndoableMutations, message: string): void {
    playImpactHaptic();
    client.applyMutations(mutations);
    showToast({
      message,
      action: { label: 'Undo', onPress: () => client.applyMutations(undoMutations) },
    });
  }

  return {
    toggleItem(item) {
      playImpactHaptic();
      client.applyMutations(buildToggleMutations(item, getContext()));
    },
    editItem(item, edit) {
      client.applyMutations(buildItemEditMutations(item, edit, getContext()));
    },
    deleteItem(item) {
      applyWithUndo(buildDeleteMutations(item, getContext()), `${formatFoodName(item)} deleted`);
    },
    clearCheckedItems(items) {
      const checkedCount = items.filter((item) => item.checked).length;
      applyWithUndo(buildClearMutations(items), `${formatCount(checkedCount, 'item')} cleared`);
    },
    markInStock(item) {
      applyWithUndo(
        buildInStockMutations(item, getContext()),
        `${formatFoodName(item)} moved to At home`,
      );
    },
    markOutOfStock(item) {
      applyWithUndo(
        buildOutOfStockMutations(item, generateId(), getContext()),
        `${formatFoodName(item)} added to the list`,
      );
    },
    markAlwaysInStock(item) {
      applyWithUndo(
        {
          mutations: [buildSettingsMutation(item, { isAlwaysInStock: true })],
          undoMutations: [buildSettingsMutation(item, { isAlwaysInStock: false })],
        },
        `${formatFoodName(item)} will stay off the list`,
      );
    },
  };
}
