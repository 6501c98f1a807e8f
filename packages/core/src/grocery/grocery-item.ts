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

/** The fields of an item that its text is formatted from. */
export interface ItemDescription {
  name: string;
  /** What users typed besides the name and amount, such as "large". */
  note: string | null;
  /** Exact for masses, volumes and typed amounts; other counts are rounded up. */
  amount: Amount | null;
  /** Whether a user typed `amount`, in which case it is neither converted nor rounded. */
  isAmountTyped: boolean;
  packageSize: Amount | null;
}

/** One line of the list, merged from the portions with the same `mergeKey` and checked state. */
export interface GroceryItem extends ItemDescription {
  /** Unique in the list. Checking an item keeps its id. */
  id: string;
  /** Identifies the food, base unit and package size. A checked and an unchecked item can share it. */
  mergeKey: string;
  foodKey: string;
  aisle: Aisle;
  checked: boolean;
  sourceRecipeIds: string[];
  /** The user and time of the latest edit of any of the item's entries. */
  updatedBy: string | null;
  updatedAt: number;
  portions: EntryPortion[];
}
