import { createManualItem } from '@weeknight/core/grocery/create-manual-item.ts';
import type { ManualItemFields } from '@weeknight/core/grocery/grocery-rows.ts';
import { parseItemsInput } from '@weeknight/core/grocery/parse-grocery-input.ts';
import { useState } from 'react';
import { useServices } from '../../../services/services-provider.tsx';
import { playImpactHaptic } from '../../../ui/haptics.ts';
import { useShowToast } from '../../../ui/toast/toast-provider.tsx';

interface FormState {
  text: string;
  error?: string;
}

interface AddItemForm extends FormState {
  changeText: (text: string) => void;
  submitText: (text: string) => void;
  restoreText: (text: string) => void;
}

export function useAddItemForm(): AddItemForm {
  const { client, generateId } = useServices();
  const showToast = useShowToast();
  const [state, setState] = useState<FormState>({ text: '' });

  /** Names the aisle of a single item, whose row may be off the screen. */
  function describeAddition(items: ManualItemFields[]): string {
    const [firstItem] = items;
    if (!firstItem || items.length > 1) return `${items.length} items added`;
    const settings = client.store.getState().sharedRows.foodSettings.get(firstItem.foodKey);
    return `Added ${firstItem.name} under ${settings?.aisle ?? firstItem.aisle}`;
  }

  function addItems(items: ManualItemFields[]): void {
    const ids = items.map(({ id }) => id);
    const deleteItems = (): void =>
      void client.applyMutations([{ type: 'updateManualItems', ids, changes: { deleted: true } }]);
    client.applyMutations([{ type: 'addManualItems', items }]);
    playImpactHaptic();
    showToast({
      message: describeAddition(items),
      action: { label: 'Undo', onPress: deleteItems },
    });
  }

  function submitText(text: string): void {
    const result = parseItemsInput(text);
    if (result.error !== undefined) return setState({ text: text.trim(), error: result.error });
    setState({ text: '' });

    const items = result.value.map((ingredient) => createManualItem(generateId(), ingredient));
    if (items.length > 0) addItems(items);
  }

  /** Pasted lines are submitted at once, except while the user is correcting a rejected paste. */
  function changeText(text: string): void {
    if (text.includes('\n') && !state.text.includes('\n')) submitText(text);
    else setState({ text });
  }

  return {
    ...state,
    changeText,
    submitText,
    restoreText: (text) => setState({ text }),
  };
}
