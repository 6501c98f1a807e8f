import type { Aisle } from '../ingredients/aisles.ts';
import type { Amount } from '../quantities/amount.ts';
import type { GroceryEntry } from './grocery-entry.ts';

/** The checked or the unchecked part of one entry. */
export interface EntryPortion {
  entry: GroceryEntry;
  /** The recipe that the entry came from, directly or through its plan entry. */
  recipeId: string | null;
  checked: boolean;
  /** The size of this part in the entry's unit. Negative for an adjustment that subtracts. */
  quantity: number | null;
  /** The value that `checkedQuantity` or `clearedQuantity` must have to cover this part. */
  cumulativeQuantity: number;
}

/** One line of the list, merged from the portions with the same food, unit family and checked state. */
export interface GroceryItem {
  /** Identifies the food and unit family. A checked and an unchecked item can share it. */
  mergeKey: string;
  foodKey: string;
  name: string;
  /** Exact for masses and volumes; counts are rounded up. */
  amount: Amount | null;
  packageSize: Amount | null;
  aisle: Aisle;
  checked: boolean;
  sourceRecipeIds: string[];
  portions: EntryPortion[];
}
