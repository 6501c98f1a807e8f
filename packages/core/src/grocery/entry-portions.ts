import type { PlanEntry } from '../plan/plan-entry.ts';
import type { GroceryEntry } from './grocery-entry.ts';
import type { EntryPortion } from './grocery-item.ts';

/** Remainders below this are floating-point error. */
export const QUANTITY_EPSILON = 1e-6;

/** Returns the entry's current quantity and recipe, or null if its plan entry no longer exists. */
export function resolveSource(
  { source }: GroceryEntry,
  planEntries: ReadonlyMap<string, PlanEntry>,
): Pick<EntryPortion, 'quantity' | 'recipeId'> | null {
  if (source.type !== 'plan')
    return {
      quantity: source.quantity,
      recipeId: source.type === 'recipe' ? source.recipeId : null,
    };
  const planEntry = planEntries.get(source.planEntryId);
  if (!planEntry || planEntry.deleted) return null;
  return {
    quantity:
      source.quantityPerServing === null ? null : source.quantityPerServing * planEntry.servings,
    recipeId: planEntry.recipeId,
  };
}

/** Splits `entry` into its checked part and its unchecked remainder, omitting what was cleared. */
export function listEntryPortions(
  entry: GroceryEntry,
  planEntries: ReadonlyMap<string, PlanEntry>,
): EntryPortion[] {
  const resolved = entry.deleted ? null : resolveSource(entry, planEntries);
  if (!resolved) return [];
  const { quantity, recipeId } = resolved;
  const { checkedQuantity, clearedQuantity } = entry;

  // A missing or negative quantity cannot be split, so it is checked and cleared as one unit.
  if (quantity === null || quantity <= 0) {
    return clearedQuantity > 0
      ? []
      : [{ entry, recipeId, quantity, checked: checkedQuantity > 0, cumulativeQuantity: 1 }];
  }

  const checkedEnd = Math.min(quantity, Math.max(checkedQuantity, clearedQuantity));
  const portions: EntryPortion[] = [];
  if (checkedEnd - clearedQuantity > QUANTITY_EPSILON) {
    portions.push({
      entry,
      recipeId,
      checked: true,
      quantity: checkedEnd - clearedQuantity,
      cumulativeQuantity: checkedEnd,
    });
  }
  if (quantity - checkedEnd > QUANTITY_EPSILON) {
    portions.push({
      entry,
      recipeId,
      checked: false,
      quantity: quantity - checkedEnd,
      cumulativeQuantity: quantity,
    });
  }
  return portions;
}
