import { createManualItem } from '@weeknight/core/grocery/create-manual-item.ts';
import type { ManualItemFields } from '@weeknight/core/grocery/grocery-rows.ts';
import { parseItemsInput } from '@weeknight/core/grocery/parse-grocery-input.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { useEffect, useState } from 'react';
import { useServices } from '../../../services/services-provider.tsx';
import { playImpactHaptic } from '../../../ui/haptics.ts';
import { useShowToast } from '../../../ui/toast/toast-provider.tsx';

const CONFIRMATION_DURATION_MS = 4000;

interface FormState {
  text: string;
  error?: string;
  /** Names the item that was just added, whose row may be off the screen. */
  confirmation?: string;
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

  useEffect(() => {
    if (state.confirmation === undefined) return;
    const timeoutId = setTimeout(
      () => setState(({ text, error }) => ({ text, error })),
      CONFIRMATION_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [state]);

  function confirmItem({ name, foodKey, aisle }: ManualItemFields): void {
    const settings = client.store.getState().sharedRows.foodSettings.get(foodKey);
    setState({ text: '', confirmation: `Added ${name} to ${settings?.aisle ?? aisle}` });
  }

  function offerUndo(items: ManualItemFields[]): void {
    const ids = items.map(({ id }) => id);
    const deleteItems = (): void =>
      void client.applyMutations([{ type: 'updateManualItems', ids, changes: { deleted: true } }]);
    showToast({
      message: `${formatCount(ids.length, 'item')} added`,
      action: { label: 'Undo', onPress: deleteItems },
    });
  }

  function submitText(text: string): void {
    const result = parseItemsInput(text);
    if (result.error !== undefined) return setState({ text: text.trim(), error: result.error });
    setState({ text: '' });

    const items = result.value.map((ingredient) => createManualItem(generateId(), ingredient));
    const [firstItem] = items;
    if (!firstItem) return;
    client.applyMutations([{ type: 'addManualItems', items }]);
    playImpactHaptic();
    if (items.length === 1) confirmItem(firstItem);
    else offerUndo(items);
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
