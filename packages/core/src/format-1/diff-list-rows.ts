import { listCheckValues } from '../grocery/check-state.ts';
import type { GroceryMutation } from '../grocery/grocery-mutations.ts';
import {
  DEFAULT_FOOD_SETTINGS,
  manualItemSchema,
  type FoodSettings,
  type ManualGroceryItem,
  type Purchase,
} from '../grocery/grocery-rows.ts';
import { planEntrySchema, type PlanEntry } from '../plan/plan-entry.ts';
import type { SyncedRow } from '../rows/synced-row.ts';
import type { ConvertedListRows } from './convert-list-rows.ts';

/** Returns the fields of `after` that are named in `fieldNames` and differ from `before`, or null if none does. */
function findChanges<Row, Name extends keyof Row>(
  before: Pick<Row, Name>,
  after: Row,
  fieldNames: Name[],
): Partial<Pick<Row, Name>> | null {
  const changedNames = fieldNames.filter(
    (name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]),
  );
  if (changedNames.length === 0) return null;
  return Object.fromEntries(changedNames.map((name) => [name, after[name]])) as Partial<
    Pick<Row, Name>
  >;
}

function diffPlanEntry(id: string, before?: PlanEntry, after?: PlanEntry): GroceryMutation[] {
  if (!after) return [];
  if (!before)
    return [{ type: 'addPlanEntry', entry: planEntrySchema.cast(after, { stripUnknown: true }) }];
  const changes = findChanges(before, after, [
    'date',
    'strategy',
    'servings',
    'nightLoad',
    'locked',
    'isListed',
    'deleted',
  ]);
  const mutations: GroceryMutation[] = changes
    ? [{ type: 'updatePlanEntries', ids: [id], changes }]
    : [];
  for (const foodKey of new Set([...before.excludedFoodKeys, ...after.excludedFoodKeys])) {
    const isExcluded = after.excludedFoodKeys.includes(foodKey);
    if (isExcluded !== before.excludedFoodKeys.includes(foodKey))
      mutations.push({ type: 'setFoodExcluded', ids: [id], foodKey, isExcluded });
  }
  return mutations;
}

function diffPurchase(id: string, before?: Purchase, after?: Purchase): GroceryMutation[] {
  if (before && after && !findChanges(before, after, ['checks'])) return [];
  const mutations: GroceryMutation[] = before ? [{ type: 'voidPurchases', ids: [id] }] : [];
  if (!after) return mutations;
  const { foodKey, name, aisle, isCleared } = after;
  for (const details of listCheckValues(after))
    mutations.push({
      type: 'recordPurchase',
      id,
      food: { foodKey, name, aisle },
      details,
      isCleared,
    });
  return mutations;
}

function diffManualItem(
  id: string,
  before?: ManualGroceryItem,
  after?: ManualGroceryItem,
): GroceryMutation[] {
  if (!after) return [{ type: 'updateManualItems', ids: [id], changes: { deleted: true } }];
  // An item that is new here may be a tombstone of an earlier queued deletion.
  const previous = before ?? { ...after, checks: [], isCleared: false, deleted: true };
  const isToggled = findChanges(previous, after, ['checks']) !== null;
  const mutations: GroceryMutation[] = [];
  // The server lacks the item of an entry that was not yet past when it converted the list.
  if (!before || isToggled)
    mutations.push({
      type: 'addManualItems',
      items: [manualItemSchema.cast(after, { stripUnknown: true })],
    });
  if (isToggled)
    mutations.push({
      type: 'setManualItemsChecked',
      ids: [id],
      checkedAt: listCheckValues(after)[0] ?? null,
    });
  const changes = findChanges(previous, after, ['amount', 'packageSize', 'isCleared', 'deleted']);
  return changes ? [...mutations, { type: 'updateManualItems', ids: [id], changes }] : mutations;
}

function diffFoodSettings(
  foodKey: string,
  before?: FoodSettings,
  after?: FoodSettings,
): GroceryMutation[] {
  const changes = findChanges(before ?? DEFAULT_FOOD_SETTINGS, after ?? DEFAULT_FOOD_SETTINGS, [
    'aisle',
    'minimumQuantity',
  ]);
  return changes ? [{ type: 'updateFoodSettings', foodKey, changes }] : [];
}

function diffRows<Row extends SyncedRow>(
  before: Row[],
  after: Row[],
  diffRow: (id: string, before?: Row, after?: Row) => GroceryMutation[],
): GroceryMutation[] {
  const beforeById = new Map(before.map((row) => [row.id, row]));
  const afterById = new Map(after.map((row) => [row.id, row]));
  const ids = new Set([...beforeById.keys(), ...afterById.keys()]);
  return [...ids].flatMap((id) => diffRow(id, beforeById.get(id), afterById.get(id)));
}

/** Builds the mutations that turn `before` into `after`. */
export function diffListRows(
  before: ConvertedListRows,
  after: ConvertedListRows,
): GroceryMutation[] {
  return [
    ...diffRows(before.planEntries, after.planEntries, diffPlanEntry),
    ...diffRows(before.purchases, after.purchases, diffPurchase),
    ...diffRows(before.manualItems, after.manualItems, diffManualItem),
    ...diffRows(before.foodSettings, after.foodSettings, diffFoodSettings),
  ];
}
