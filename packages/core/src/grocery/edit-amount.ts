import { inflectName } from '../ingredients/inflect-name.ts';
import type { Amount } from '../quantities/amount.ts';
import { toBaseAmount } from '../quantities/units.ts';
import type { Mutation } from '../sync/mutation.ts';
import type { ScopeRows } from '../sync/scope-rows.ts';
import { QUANTITY_EPSILON } from './entry-portions.ts';
import type { GroceryEntryFields } from './grocery-entry.ts';
import type { EntryPortion, GroceryItem } from './grocery-item.ts';
import { omitEmptyMutations } from './item-mutations.ts';
import { getBaseUnit } from './merge-key.ts';
import { sumBaseQuantities } from './sum-portions.ts';

function isConvertible({ entry, quantity }: EntryPortion, unit: string | null): boolean {
  return quantity === null || getBaseUnit(entry.unit) === getBaseUnit(unit);
}

/** A quantity from a recipe follows its servings, so its item accepts only convertible units. */
export function canEditInUnit(item: GroceryItem, unit: string | null): boolean {
  return item.portions.every(
    (portion) => portion.recipeId === null || isConvertible(portion, unit),
  );
}

/** An adjustment that was partly bought is kept, because another item depends on its quantity. */
function isReplaceable(portion: EntryPortion): boolean {
  const { source } = portion.entry;
  return source.type === 'adjustment' && source.quantity === portion.quantity;
}

/** Devices with the same rows derive the same id, so their edits overwrite instead of adding up. */
function deriveAdjustmentId(rows: ScopeRows, mergeKey: string): string {
  let generation = 1;
  while (rows.groceryEntries.has(`adjustment/${generation}/${mergeKey}`)) generation += 1;
  return `adjustment/${generation}/${mergeKey}`;
}

/** Removes a manual entry's quantity, after which the entry takes the unit of its adjustment. */
function removeQuantity({ entry }: EntryPortion): GroceryEntryFields {
  const { id, name, foodKey, aisle, source } = entry;
  const note = source.type === 'manual' ? source.note : null;
  return {
    id,
    name,
    foodKey,
    aisle,
    unit: null,
    packageSize: null,
    source: { type: 'manual', quantity: null, note },
  };
}

function describeAdjustment(
  item: GroceryItem,
  amount: Amount,
): Omit<GroceryEntryFields, 'id' | 'source'> {
  const unit = getBaseUnit(amount.unit);
  const keepsUnit = item.amount !== null && getBaseUnit(item.amount.unit) === unit;
  return {
    name: keepsUnit && unit === null ? inflectName(item.name, amount.quantity) : item.name,
    foodKey: item.foodKey,
    aisle: item.aisle,
    unit,
    packageSize: keepsUnit ? item.packageSize : null,
  };
}

function getDifference(amount: Amount, portions: EntryPortion[]): number {
  const convertiblePortions = portions.filter((portion) => isConvertible(portion, amount.unit));
  const difference = toBaseAmount(amount).quantity - sumBaseQuantities(convertiblePortions);
  return Math.abs(difference) <= QUANTITY_EPSILON ? 0 : difference;
}

/**
 * Sets the total of `item` to `typedAmount` by writing the item's single adjustment entry. The item
 * keeps its sources and checked state. `canEditInUnit` must be true for the amount's unit.
 */
export function buildAmountEditMutations(
  rows: ScopeRows,
  item: GroceryItem,
  typedAmount: Amount,
): Mutation[] {
  const [reusedId, ...obsoleteIds] = item.portions
    .filter(isReplaceable)
    .map(({ entry }) => entry.id);
  const id = reusedId ?? deriveAdjustmentId(rows, item.mergeKey);
  const keptPortions = item.portions.filter((portion) => !isReplaceable(portion));
  const adjustedEntryIds = keptPortions.map(({ entry }) => entry.id);
  const quantity = getDifference(typedAmount, keptPortions);
  const adjustment: GroceryEntryFields = {
    id,
    ...describeAdjustment(item, typedAmount),
    source: { type: 'adjustment', adjustedEntryIds, quantity, typedAmount },
  };
  const inconvertibleEntries = keptPortions
    .filter((portion) => !isConvertible(portion, typedAmount.unit))
    .map(removeQuantity);

  return omitEmptyMutations([
    { type: 'setGroceryEntriesDeleted', ids: obsoleteIds, deleted: true },
    { type: 'addGroceryEntries', entries: [adjustment, ...inconvertibleEntries] },
    {
      type: 'setGroceryEntriesChecked',
      entries: item.checked ? [{ id, checkedQuantity: quantity > 0 ? quantity : 1 }] : [],
    },
  ]);
}
