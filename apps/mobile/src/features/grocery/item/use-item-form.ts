import type { ItemEdit } from '@weeknight/core/grocery/edit-item.ts';
import { formatGroceryItem } from '@weeknight/core/grocery/format-grocery-item.ts';
import type { GroceryItem } from '@weeknight/core/grocery/grocery-item.ts';
import { parseAmountInput } from '@weeknight/core/grocery/parse-grocery-input.ts';
import type { Aisle } from '@weeknight/core/foods/aisles.ts';
import type { UnitSystem } from '@weeknight/core/quantities/amount.ts';
import { useState } from 'react';

interface FormValues {
  name: string;
  amountText: string;
  note: string;
  aisle: Aisle;
}

type FormErrors = Partial<Record<keyof FormValues, string>>;

interface ItemFormState {
  values: FormValues;
  errors: FormErrors;
  isEdited: boolean;
  changeValues: (changes: Partial<FormValues>) => void;
  /** Returns the changed fields, or sets `errors` and returns null. */
  validateEdit: () => ItemEdit | null;
}

function getFormValues(item: GroceryItem, unitSystem: UnitSystem): FormValues {
  const { name, amountText } = formatGroceryItem(item, unitSystem);
  return { name, amountText, note: item.note ?? '', aisle: item.aisle };
}

export function useItemForm(item: GroceryItem, unitSystem: UnitSystem): ItemFormState {
  const [initialValues] = useState(() => getFormValues(item, unitSystem));
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<FormErrors>({});
  const isChanged = (field: keyof FormValues): boolean =>
    values[field].trim() !== initialValues[field];

  function changeValues(changes: Partial<FormValues>): void {
    setValues((currentValues) => ({ ...currentValues, ...changes }));
    setErrors({});
  }

  function parseAmount(): { value?: ItemEdit['amount']; error?: string } {
    if (!isChanged('amountText')) return {};
    if (values.amountText.trim() === '' && !item.plannedAmount) return { value: null };
    return parseAmountInput(values.amountText, item, unitSystem);
  }

  function validateEdit(): ItemEdit | null {
    const name = values.name.trim();
    const { value: amount, error: amountError } = parseAmount();
    if (name === '' || amountError) {
      setErrors({ name: name === '' ? 'Enter a name.' : undefined, amountText: amountError });
      return null;
    }
    return {
      amount,
      ...(isChanged('name') && { name }),
      ...(isChanged('note') && { note: values.note.trim() || null, seenNote: initialValues.note }),
      ...(isChanged('aisle') && { aisle: values.aisle }),
    };
  }

  const isEdited = (['name', 'amountText', 'note', 'aisle'] as const).some(isChanged);
  return { values, errors, isEdited, changeValues, validateEdit };
}
