import type { Account } from '@weeknight/core/account/account.ts';
import { LIMITS } from '@weeknight/core/api/limits.ts';
import { buildAmountEditMutations } from '@weeknight/core/grocery/edit-amount.ts';
import { formatGroceryItem } from '@weeknight/core/grocery/format-grocery-item.ts';
import type { GroceryItem } from '@weeknight/core/grocery/grocery-item.ts';
import { parseAmountInput } from '@weeknight/core/grocery/parse-grocery-input.ts';
import type { ScopeRows } from '@weeknight/core/sync/scope-rows.ts';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../../hooks/use-account.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { useCloseSheet } from '../../../hooks/use-close-sheet.ts';
import { Button } from '../../../ui/button.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { useRemoveItems } from '../use-remove-items.ts';
import { AislePicker } from './aisle-picker.tsx';
import { ItemSources } from './item-sources.tsx';

interface ItemFormProps {
  item: GroceryItem;
  /** The rows that `item` was merged from. */
  rows: ScopeRows;
}

function describeLatestEdit({ updatedBy }: GroceryItem, { user, household }: Account): string {
  const editor = household?.members.find((member) => member.id === updatedBy);
  if (!editor) return '';
  return `Last changed by ${editor.id === user.id ? 'you' : editor.displayName}`;
}

export function ItemForm({ item, rows }: ItemFormProps): ReactElement {
  const client = useClient();
  const account = useAccount();
  const removeItems = useRemoveItems();
  const text = formatGroceryItem(item, account.user.units);
  const [amountText, setAmountText] = useState(text.amountText);
  const [aisle, setAisle] = useState(item.aisle);
  const [error, setError] = useState<string | null>(null);
  const isAmountEdited = amountText.trim() !== text.amountText;
  const closeSheet = useCloseSheet(isAmountEdited || aisle !== item.aisle);

  function changeAmountText(value: string): void {
    setAmountText(value);
    setError(null);
  }

  function saveChanges(): void {
    if (isAmountEdited) {
      const result = parseAmountInput(amountText, item, account.user.units);
      if (result.error !== undefined) return setError(result.error);
      client.applyMutations(buildAmountEditMutations(rows, item, result.value));
    }
    if (aisle !== item.aisle) {
      client.applyMutations([{ type: 'setFoodAisle', foodKey: item.foodKey, aisle }]);
    }
    closeSheet();
  }

  function deleteItem(): void {
    removeItems([item], `${text.name} deleted`);
    closeSheet();
  }

  return (
    <Sheet
      title={text.name}
      subtitle={
        [text.detailText, describeLatestEdit(item, account)].filter(Boolean).join(' · ') ||
        undefined
      }
      footer={
        <View style={styles.buttons}>
          <Button
            label="Delete"
            variant="destructive"
            icon={Trash2}
            style={styles.deleteButton}
            onPress={deleteItem}
          />
          <Button label="Save" style={styles.saveButton} onPress={saveChanges} />
        </View>
      }
    >
      <TextField
        label="Amount"
        placeholder="Like “2” or “500 g”"
        hint={
          item.sourceRecipeIds.length > 0
            ? 'Have some at home? Enter what’s left to buy.'
            : undefined
        }
        error={error}
        value={amountText}
        maxLength={LIMITS.nameLength}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={changeAmountText}
        onSubmitEditing={saveChanges}
      />
      <AislePicker value={aisle} onChange={setAisle} />
      {item.sourceRecipeIds.length > 0 && <ItemSources item={item} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  deleteButton: { flexGrow: 1 },
  saveButton: { flexGrow: 12 },
});
