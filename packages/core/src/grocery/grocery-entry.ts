import type { Aisle } from '../ingredients/aisles.ts';
import type { Amount } from '../quantities/amount.ts';
import type { SyncedRow } from '../rows/synced-row.ts';

/** Where an entry's amount comes from. A null quantity is an item without one, such as "foil". */
export type GrocerySource =
  | { type: 'plan'; planEntryId: string; ingredientKey: string; quantityPerServing: number | null }
  | { type: 'recipe'; recipeId: string; quantity: number | null }
  /** `note` is the rest of the typed text: the "large" of "6 large eggs". */
  | { type: 'manual'; quantity: number | null; note: string | null }
  /**
   * The signed difference that made an item's total equal `typedAmount`. A negative one subtracts
   * only from `adjustedEntryIds`.
   */
  | { type: 'adjustment'; adjustedEntryIds: string[]; quantity: number; typedAmount: Amount };

export interface GroceryEntryFields {
  id: string;
  name: string;
  /** The result of `getFoodKey(name)`, stored so that merging does not load the lookup. */
  foodKey: string;
  aisle: Aisle;
  unit: string | null;
  packageSize: Amount | null;
  source: GrocerySource;
}

/** A device's latest check or uncheck. An uncheck has a `checkedQuantity` of 0. */
export interface DeviceCheck {
  deviceId: string;
  checkedQuantity: number;
  editedAt: number;
}

/** One amount from one source. `mergeGroceryEntries` derives the list's items from these. */
export interface GroceryEntry extends GroceryEntryFields, SyncedRow {
  checks: DeviceCheck[];
  /** Resolved from `checks`. It includes `clearedQuantity`. */
  checkedQuantity: number;
  clearedQuantity: number;
}

/** Returns the fields of `entry` that `addGroceryEntries` writes. */
export function getEntryFields(entry: GroceryEntry): GroceryEntryFields {
  const { id, name, foodKey, aisle, unit, packageSize, source } = entry;
  return { id, name, foodKey, aisle, unit, packageSize, source };
}

/** The aisle that the list uses for a food in place of the lookup's. The id is the food key. */
export interface AisleCorrection extends SyncedRow {
  aisle: Aisle;
}

export const LIST_SETTINGS_ID = 'default';

export interface ListSettings extends SyncedRow {
  aisleOrder: Aisle[];
}
