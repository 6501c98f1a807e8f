import { array, boolean, object } from 'yup';
import { buildTextSchema, keyListSchema, keySchema } from '../api/field-schemas.ts';
import { LIMITS } from '../api/limits.ts';
import type { PlanMutation } from '../plan/plan-mutations.ts';
import { defineMutation, type InferMutation } from '../rows/define-mutation.ts';
import { createRow, updateRow } from '../rows/synced-row.ts';
import { listRowsByIds, type Table } from '../rows/table.ts';
import { replaceSeenParts } from '../text/replace-seen-parts.ts';
import { localDateTimeSchema } from '../time/local-date-time.ts';
import { recordCheck } from './check-state.ts';
import {
  aisleSchema,
  DEFAULT_FOOD_SETTINGS,
  foodSettingsSchema,
  LIST_SETTINGS_ID,
  listedFoodSchema,
  manualItemSchema,
  purchaseDetailsSchema,
  type FoodSettings,
  type ListSettings,
  type ManualGroceryItem,
  type Purchase,
} from './grocery-rows.ts';

/** An item's note joins those of several members and manual items. */
const MAX_SEEN_NOTE_LENGTH = 50 * LIMITS.itemNameLength;

export const GROCERY_MUTATIONS = {
  recordPurchase: defineMutation({
    tableName: 'purchases',
    schema: object({
      id: keySchema,
      food: listedFoodSchema,
      details: purchaseDetailsSchema,
      isCleared: boolean().required(),
    }),
    listTargetIds: ({ id }) => [id],
    apply(purchases: Table<Purchase>, { id, food, details, isCleared }, context) {
      const purchase: Purchase =
        purchases.get(id) ??
        createRow({ id, ...food, checks: [], isCleared, depletedAt: null }, context);
      const changes = { depletedAt: null, ...(isCleared && { isCleared }) };
      return [updateRow(recordCheck(purchase, details, context), changes, context)];
    },
  }),

  voidPurchases: defineMutation({
    tableName: 'purchases',
    schema: object({ ids: keyListSchema, seenDeviceIds: keyListSchema.optional() }),
    listTargetIds: ({ ids }) => ids,
    apply: (purchases: Table<Purchase>, { ids, seenDeviceIds }, context) =>
      listRowsByIds(purchases, ids).map((purchase) =>
        recordCheck(purchase, null, context, seenDeviceIds),
      ),
  }),

  updatePurchases: defineMutation({
    tableName: 'purchases',
    schema: object({
      ids: keyListSchema,
      changes: object({
        isCleared: boolean(),
        depletedAt: localDateTimeSchema.nullable().optional(),
      }),
    }),
    listTargetIds: ({ ids }) => ids,
    apply: (purchases: Table<Purchase>, { ids, changes }, context) =>
      listRowsByIds(purchases, ids).map((purchase) => updateRow(purchase, changes, context)),
  }),

  addManualItems: defineMutation({
    tableName: 'manualItems',
    schema: object({ items: array(manualItemSchema).max(LIMITS.entriesPerMutation).required() }),
    listTargetIds: ({ items }) => items.map(({ id }) => id),
    apply: (manualItems: Table<ManualGroceryItem>, { items }, context): ManualGroceryItem[] =>
      items
        .filter(({ id }) => !manualItems.has(id))
        .map((item) => createRow({ ...item, checks: [], isCleared: false }, context)),
  }),

  /** A null `checkedAt` unchecks the items. */
  setManualItemsChecked: defineMutation({
    tableName: 'manualItems',
    schema: object({
      ids: keyListSchema,
      checkedAt: localDateTimeSchema.nullable(),
      seenDeviceIds: keyListSchema.optional(),
    }),
    listTargetIds: ({ ids }) => ids,
    apply: (manualItems: Table<ManualGroceryItem>, { ids, checkedAt, seenDeviceIds }, context) =>
      listRowsByIds(manualItems, ids).map((item) =>
        recordCheck(item, checkedAt, context, seenDeviceIds),
      ),
  }),

  updateManualItems: defineMutation({
    tableName: 'manualItems',
    schema: object({
      ids: keyListSchema,
      changes: manualItemSchema
        .omit(['id'])
        .partial()
        .shape({ isCleared: boolean(), deleted: boolean() }),
    }),
    listTargetIds: ({ ids }) => ids,
    apply: (manualItems: Table<ManualGroceryItem>, { ids, changes }, context) =>
      listRowsByIds(manualItems, ids).map((item) => updateRow(item, changes, context)),
  }),

  updateFoodSettings: defineMutation({
    tableName: 'foodSettings',
    schema: object({
      foodKey: keySchema,
      changes: foodSettingsSchema.partial(),
      /** The note that the user edited. */
      seenNote: buildTextSchema(MAX_SEEN_NOTE_LENGTH),
    }),
    listTargetIds: ({ foodKey }) => [foodKey],
    apply(foodSettings: Table<FoodSettings>, { foodKey, changes, seenNote = '' }, context) {
      // The defaults have time 0, so that an earlier edit of another field applies if it arrives later.
      const settings =
        foodSettings.get(foodKey) ??
        createRow({ id: foodKey, ...DEFAULT_FOOD_SETTINGS }, { ...context, editedAt: 0 });
      const { note, ...otherChanges } = changes;
      const row = updateRow(settings, otherChanges, context);
      if (note === undefined) return [row];
      const edit = { seenText: seenNote, newText: note ?? '' };
      return [{ ...row, note: replaceSeenParts(row.note, edit, ', ') }];
    },
  }),

  setAisleOrder: defineMutation({
    tableName: 'listSettings',
    schema: object({ aisleOrder: array(aisleSchema).max(LIMITS.entriesPerMutation).required() }),
    listTargetIds: () => [LIST_SETTINGS_ID],
    apply(listSettings: Table<ListSettings>, { aisleOrder }, context) {
      const settings =
        listSettings.get(LIST_SETTINGS_ID) ??
        createRow({ id: LIST_SETTINGS_ID, aisleOrder }, context);
      return [updateRow(settings, { aisleOrder }, context)];
    },
  }),
};

/** A mutation of any table that the list is derived from. */
export type GroceryMutation = InferMutation<typeof GROCERY_MUTATIONS> | PlanMutation;

/** Omits the mutations whose `ids` is empty. */
export function omitEmptyMutations(mutations: GroceryMutation[]): GroceryMutation[] {
  return mutations.filter((mutation) => !('ids' in mutation) || mutation.ids.length > 0);
}
