import { QUANTITY_EPSILON } from '../products/stock-amount.ts';
import { toBaseAmount } from '../quantities/units.ts';
import { compareText } from '../text/compare-text.ts';
import type { Format1GroceryEntry, Format1ListRows, Format1PlanEntry } from './list-rows.ts';

/** The part of a format 1 entry that is in one state. */
export interface Portion {
  entry: Format1GroceryEntry;
  planEntry: Format1PlanEntry | undefined;
  state: 'unchecked' | 'checked' | 'cleared';
  /** In the entry's unit. Negative for an adjustment that subtracts. */
  quantity: number | null;
}

function getQuantity(
  { source }: Format1GroceryEntry,
  planEntry: Format1PlanEntry | undefined,
): number | null {
  if (source.type !== 'plan') return source.quantity;
  return source.quantityPerServing && source.quantityPerServing * (planEntry?.servings ?? 0);
}

function splitEntry(
  entry: Format1GroceryEntry,
  planEntry: Format1PlanEntry | undefined,
): Portion[] {
  const { checkedQuantity, clearedQuantity } = entry;
  const quantity = getQuantity(entry, planEntry);
  // A missing or negative quantity was checked and cleared as one unit.
  if (quantity === null || quantity <= 0) {
    if (clearedQuantity > 0) return [{ entry, planEntry, state: 'cleared', quantity }];
    return [{ entry, planEntry, state: checkedQuantity > 0 ? 'checked' : 'unchecked', quantity }];
  }
  const boughtQuantity = Math.max(checkedQuantity, clearedQuantity);
  const portions = [
    { entry, planEntry, state: 'cleared', quantity: clearedQuantity },
    { entry, planEntry, state: 'checked', quantity: boughtQuantity - clearedQuantity },
    { entry, planEntry, state: 'unchecked', quantity: quantity - boughtQuantity },
  ] as const;
  return portions.filter((portion) => portion.quantity > QUANTITY_EPSILON);
}

function getItemKey({ entry: { foodKey, unit, packageSize }, state }: Portion): string {
  const baseUnit = toBaseAmount({ quantity: 1, unit }).unit;
  return [foodKey, baseUnit, packageSize?.quantity, packageSize?.unit, state].join('/');
}

/** Groups the portions as format 1 merged them into items. */
export function groupPortionsByItem({
  planEntries,
  groceryEntries,
}: Format1ListRows): Map<string, Portion[]> {
  const planEntriesById = new Map(
    planEntries.filter((entry) => !entry.deleted).map((entry) => [entry.id, entry]),
  );
  const portions = groceryEntries
    .filter((entry) => !entry.deleted)
    .sort((left, right) => left.createdAt - right.createdAt || compareText(left.id, right.id))
    .flatMap((entry) => {
      if (entry.source.type !== 'plan') return splitEntry(entry, undefined);
      const planEntry = planEntriesById.get(entry.source.planEntryId);
      return planEntry ? splitEntry(entry, planEntry) : [];
    });
  return Map.groupBy(portions, getItemKey);
}
