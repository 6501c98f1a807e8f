import { createManualGroceryEntry } from '@weeknight/core/grocery/create-grocery-entries.ts';
import type { GroceryEntryFields } from '@weeknight/core/grocery/grocery-entry.ts';
import { parseItemsInput } from '@weeknight/core/grocery/parse-grocery-input.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { useState } from 'react';
import { useServices } from '../../../services/services-provider.tsx';
import { playImpactHaptic } from '../../../ui/haptics.ts';
import { useShowToast } from '../../../ui/toast/toast-provider.tsx';

interface FormState {
  text: string;
  error?: string;
  /** Names the item that was just added, whose row may be off the screen. */
  confirmation?: string;
}

interface AddItemForm extends FormState {
  changeText: (text: string) => void;
  submitText: (text: string) => void;
  clearConfirmation: () => void;
}

export function useAddItemForm(): AddItemForm {
  const { client, generateId } = useServices();
  const showToast = useShowToast();
  const [state, setState] = useState<FormState>({ text: '' });

  function confirmEntry({ name, foodKey, aisle }: GroceryEntryFields): void {
    const correction = client.store.getState().sharedRows.aisleCorrections.get(foodKey);
    setState({ text: '', confirmation: `Added ${name} to ${correction?.aisle ?? aisle}` });
  }

  function offerUndo(entries: GroceryEntryFields[]): void {
    const ids = entries.map(({ id }) => id);
    const deleteEntries = (): void =>
      void client.applyMutations([{ type: 'setGroceryEntriesDeleted', ids, deleted: true }]);
    showToast({
      message: `${formatCount(ids.length, 'item')} added`,
      action: { label: 'Undo', onPress: deleteEntries },
    });
  }

  function submitText(text: string): void {
    const result = parseItemsInput(text);
    if (result.error !== undefined) return setState({ text: text.trim(), error: result.error });
    setState({ text: '' });

    const entries = result.value.map((ingredient) =>
      createManualGroceryEntry(generateId(), ingredient),
    );
    const [firstEntry] = entries;
    if (!firstEntry) return;
    client.applyMutations([{ type: 'addGroceryEntries', entries }]);
    playImpactHaptic();
    if (entries.length === 1) confirmEntry(firstEntry);
    else offerUndo(entries);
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
    clearConfirmation: () => setState(({ text, error }) => ({ text, error })),
  };
}
