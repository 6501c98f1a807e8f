import { boolean, number, object, string, type InferType, type StringSchema } from 'yup';
import {
  buildTextSchema,
  calendarDateSchema,
  keyListSchema,
  keySchema,
  nameSchema,
  quantitySchema,
  unitSchema,
} from '../api/field-schemas.ts';
import { LIMITS } from '../api/limits.ts';
import type { Aisle } from '../foods/aisles.ts';
import type { PlanEntry } from '../plan/plan-entry.ts';
import type { SyncedRow } from '../rows/synced-row.ts';
import type { Table } from '../rows/table.ts';
import { localDateTimeSchema, type LocalDateTime } from '../time/local-date-time.ts';
import type { CheckableRow } from './check-state.ts';

/** Accepts any name, because an edit repeats the aisles that it received from a newer server. */
export const aisleSchema = nameSchema as StringSchema<Aisle>;
const textSchema = buildTextSchema(LIMITS.itemNameLength);
const amountSchema = object({ quantity: quantitySchema.positive().required(), unit: unitSchema })
  // Without this, yup replaces an omitted object with an empty one.
  .default(undefined)
  .required();

export const listedFoodSchema = object({
  /** The result of `getFoodKey(name)`. */
  foodKey: keySchema,
  name: textSchema.required(),
  aisle: aisleSchema,
});
export type ListedFood = InferType<typeof listedFoodSchema>;

export const purchaseDetailsSchema = object({
  /** `owned` if a user said that the food is at home already. */
  origin: string()
    .oneOf(['checked', 'owned'] as const)
    .required(),
  /** Null for a food that was listed without an amount. */
  amount: amountSchema.nullable(),
  packageSize: amountSchema.nullable(),
  isAmountTyped: boolean().required(),
  purchasedAt: localDateTimeSchema,
  /** The first plan entry that the food was bought for. */
  entryId: keySchema.optional(),
  /** Equal for two devices that check one item, even if each has its own copy of its plan entry. */
  itemKey: keySchema.optional(),
  /** The date of the last plan entry that the food was bought for. */
  lastNeededDate: calendarDateSchema,
  expiryDate: calendarDateSchema,
  /** Entries that were cooked before the purchase, although another device's clock dated them later. */
  precedingEntryIds: keyListSchema.optional(),
  /** How many of the plan's items were to buy before this check. Without it, it is part of no trip. */
  uncheckedItemCount: number().integer().min(0),
});
export type PurchaseDetails = InferType<typeof purchaseDetailsSchema>;

/** One check of a food that the plan needs. It is void while no device has it checked. */
export interface Purchase extends ListedFood, CheckableRow<PurchaseDetails> {
  /** When a user reported that none of it is left. */
  depletedAt: LocalDateTime | null;
  /** When the purchase was copied from another scope. */
  transferredAt?: LocalDateTime;
}

export const manualItemSchema = listedFoodSchema.shape({
  id: keySchema,
  amount: amountSchema.nullable(),
  packageSize: amountSchema.nullable(),
  /** The rest of the typed text: the "large" of "6 large eggs". */
  note: textSchema.nullable().defined(),
});
export type ManualItemFields = InferType<typeof manualItemSchema>;

/** A typed item. The value of a check is its time. */
export interface ManualGroceryItem extends ManualItemFields, CheckableRow<LocalDateTime> {}

/** A null field uses the default. */
export const foodSettingsSchema = object({
  aisle: aisleSchema.nullable(),
  displayName: textSchema.min(1).nullable().defined(),
  note: textSchema.nullable().defined(),
  isAlwaysInStock: boolean().nullable().defined(),
  /** A typed amount. It applies while the plan needs the food, up to `lastNeededDate`. */
  minimumQuantity: object({
    amount: amountSchema,
    packageSize: amountSchema.nullable(),
    lastNeededDate: calendarDateSchema,
    /** The purchase that holds the rest of the need, if `amount` is below it. */
    remainderPurchaseId: keySchema.optional(),
  })
    .default(undefined)
    .nullable()
    .defined(),
});
export type FoodSettingsFields = InferType<typeof foodSettingsSchema>;

export const DEFAULT_FOOD_SETTINGS: FoodSettingsFields = {
  aisle: null,
  displayName: null,
  note: null,
  isAlwaysInStock: null,
  minimumQuantity: null,
};

/** The id is the food key. */
export interface FoodSettings extends FoodSettingsFields, SyncedRow {}

export const LIST_SETTINGS_ID = 'default';

export interface ListSettings extends SyncedRow {
  aisleOrder: Aisle[];
}

/** The tables that the list is derived from. */
export interface GroceryRows {
  planEntries: Table<PlanEntry>;
  purchases: Table<Purchase>;
  manualItems: Table<ManualGroceryItem>;
  foodSettings: Table<FoodSettings>;
  listSettings: Table<ListSettings>;
}

export function groupByFoodKey<Value extends { foodKey: string }>(
  values: Value[],
): Map<string, Value[]> {
  return Map.groupBy(values, (value) => value.foodKey);
}
