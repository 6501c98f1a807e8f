import { inflectName } from '../ingredients/inflect-name.ts';
import type { UnitSystem } from '../quantities/amount.ts';
import {
  formatAmount,
  formatExactAmount,
  formatScaledAmount,
} from '../quantities/format-amount.ts';
import type { GroceryItem, ItemDescription } from './grocery-item.ts';

export interface FormattedItem {
  name: string;
  /** Empty for an item without a quantity. */
  amountText: string;
  /** The package size and the note, such as "15 oz each, low sodium". Empty if there is neither. */
  detailText: string;
}

function formatName({ name, amount, isAmountTyped }: ItemDescription): string {
  const isDerivedCount = amount?.unit === null && !isAmountTyped;
  const text = isDerivedCount ? inflectName(name, amount.quantity) : name;
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatItemAmount(
  { amount, isAmountTyped }: ItemDescription,
  unitSystem: UnitSystem,
): string {
  if (!amount) return '';
  return isAmountTyped ? formatExactAmount(amount) : formatAmount(amount, unitSystem);
}

function formatPackageSize({ packageSize }: ItemDescription, unitSystem: UnitSystem): string {
  return packageSize
    ? `${formatScaledAmount(packageSize, { scaleFactor: 1, unitSystem })} each`
    : '';
}

export function formatGroceryItem(item: ItemDescription, unitSystem: UnitSystem): FormattedItem {
  return {
    name: formatName(item),
    amountText: formatItemAmount(item, unitSystem),
    detailText: [formatPackageSize(item, unitSystem), item.note].filter(Boolean).join(', '),
  };
}

/** Joins the parts into one line: "Eggs (large), 6". */
export function joinItemText({ name, amountText, detailText }: FormattedItem): string {
  const description = detailText ? `${name} (${detailText})` : name;
  return amountText ? `${description}, ${amountText}` : description;
}

/** Formats the unchecked `items`, which are in display order, as plain text with aisle headings. */
export function formatGroceryList(items: GroceryItem[], unitSystem: UnitSystem): string {
  return items
    .filter((item) => !item.checked)
    .map((item, index, uncheckedItems) => {
      const heading = item.aisle === uncheckedItems[index - 1]?.aisle ? '' : `\n${item.aisle}:\n`;
      return `${heading}- ${joinItemText(formatGroceryItem(item, unitSystem))}`;
    })
    .join('\n')
    .trim();
}
