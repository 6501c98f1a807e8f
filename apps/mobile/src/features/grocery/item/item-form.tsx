import type { Account } from '@weeknight/core/account/account.ts';
import { LIMITS } from '@weeknight/core/api/limits.ts';
import { formatGroceryItem } from '@weeknight/core/grocery/format-grocery-item.ts';
import type { GroceryItem } from '@weeknight/core/grocery/grocery-item.ts';
import House from 'lucide-react-native/icons/house';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../../hooks/use-account.ts';
import { useCloseSheet } from '../../../hooks/use-close-sheet.ts';
import { Button } from '../../../ui/button.tsx';
import { Chip, ChipGroup } from '../../../ui/chip.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { useItemActions } from '../use-item-actions.ts';
import { AislePicker } from './aisle-picker.tsx';
import { ItemSources } from './item-sources.tsx';
import { useItemForm } from './use-item-form.ts';

function describeLatestEdit({ updatedBy }: GroceryItem, { user, household }: Account): string {
  const editor = household?.members.find((member) => member.id === updatedBy);
  if (!editor) return '';
  return `Last changed by ${editor.id === user.id ? 'you' : editor.displayName}`;
}

interface ItemFormProps {
  item: GroceryItem;
  canEditAmount: boolean;
}

export function ItemForm({ item, canEditAmount }: ItemFormProps): ReactElement {
  const account = useAccount();
  const actions = useItemActions();
  const { name, detailText } = formatGroceryItem(item, account.user.units);
  const { values, errors, isEdited, changeValues, validateEdit } = useItemForm(
    item,
    account.user.units,
  );
  const closeSheet = useCloseSheet(isEdited);
  const canMarkInStock = !item.checked && item.plannedAmount !== null;

  function saveChanges(): void {
    const edit = validateEdit();
    if (!edit) return;
    if (isEdited) actions.editItem(item, edit);
    closeSheet();
  }

  /** Keeps a typed name, note or aisle. An amount to buy no longer applies. */
  function moveToStock(markItem: (item: GroceryItem) => void): void {
    const edit = validateEdit();
    if (!edit) return;
    if (isEdited) actions.editItem(item, { ...edit, amount: undefined });
    markItem(item);
    closeSheet();
  }

  function deleteItem(): void {
    actions.deleteItem(item);
    closeSheet();
  }

  return (
    <Sheet
      title={name}
      subtitle={
        [detailText, describeLatestEdit(item, account)].filter(Boolean).join(' · ') || undefined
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
      {canMarkInStock && (
        <ChipGroup>
          <Chip label="I have this" icon={House} onPress={() => moveToStock(actions.markInStock)} />
          <Chip
            label="I always have this"
            icon={InfinityIcon}
            onPress={() => moveToStock(actions.markAlwaysInStock)}
          />
        </ChipGroup>
      )}
      {canEditAmount && (
        <TextField
          label="Amount"
          placeholder="Like “2” or “500 g”"
          hint={canMarkInStock ? 'Have some at home? Enter what’s left to buy.' : undefined}
          error={errors.amountText}
          value={values.amountText}
          maxLength={LIMITS.nameLength}
          keyboardType="numbers-and-punctuation"
          enterKeyHint="done"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          onChangeText={(amountText) => changeValues({ amountText })}
          onSubmitEditing={saveChanges}
        />
      )}
      {item.needs.length > 0 && <ItemSources needs={item.needs} manualItems={item.manualItems} />}
      <TextField
        label="Name"
        error={errors.name}
        value={values.name}
        maxLength={LIMITS.itemNameLength}
        enterKeyHint="done"
        onChangeText={(text) => changeValues({ name: text })}
        onSubmitEditing={saveChanges}
      />
      <TextField
        label="Note"
        placeholder="A brand or a size"
        value={values.note}
        maxLength={LIMITS.itemNameLength}
        enterKeyHint="done"
        onChangeText={(note) => changeValues({ note })}
        onSubmitEditing={saveChanges}
      />
      <AislePicker value={values.aisle} onChange={(aisle) => changeValues({ aisle })} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  deleteButton: { flexGrow: 1 },
  saveButton: { flexGrow: 12 },
});
