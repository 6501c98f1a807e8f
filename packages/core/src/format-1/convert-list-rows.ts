import { listCheckValues } from '../grocery/check-state.ts';
import {
  DEFAULT_FOOD_SETTINGS,
  type FoodSettings,
  type FoodSettingsFields,
  type ManualGroceryItem,
  type Purchase,
} from '../grocery/grocery-rows.ts';
import { getListedFood } from '../grocery/recipe-needs.ts';
import type { PlanEntry } from '../plan/plan-entry.ts';
import { findSourceFood } from '../products/find-source-food.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import { getEndOfDate, getStartOfDate } from '../time/local-date-time.ts';
import {
  convertGroceryItem,
  type ConvertedItem,
  type ListConversion,
} from './convert-grocery-item.ts';
import { groupPortionsByItem } from './list-portions.ts';
import type { Format1GroceryEntry, Format1ListRows, Format1PlanEntry } from './list-rows.ts';

/** Format 1 left these off the list unless a user selected them. They are not always in stock in format 2. */
const DESELECTED_FOOD_KEYS = ['all-purpose flour', 'sugar', 'butter', 'salted butter'];

export interface ConvertedListRows {
  planEntries: PlanEntry[];
  purchases: Purchase[];
  manualItems: ManualGroceryItem[];
  foodSettings: FoodSettings[];
}

/** Format 2 lists a recipe's lemon juice as lemons, so its checks and deletions must name those. */
function toSourceFoodEntry(entry: Format1GroceryEntry): Format1GroceryEntry {
  const { source } = entry;
  const sourceFood = findSourceFood(entry.name, entry.unit);
  if (!sourceFood || source.type !== 'plan') return entry;
  const { name, aisle, piecesPerUnit } = sourceFood;
  const quantityPerServing = source.quantityPerServing && source.quantityPerServing * piecesPerUnit;
  return {
    ...entry,
    name,
    foodKey: name,
    aisle,
    unit: null,
    packageSize: null,
    source: { ...source, quantityPerServing },
    checkedQuantity: entry.checkedQuantity * piecesPerUnit,
    clearedQuantity: entry.clearedQuantity * piecesPerUnit,
  };
}

function listExcludedFoodKeys(groceryEntries: Format1GroceryEntry[]): string[] {
  if (groceryEntries.length === 0) return [];
  const entriesByFoodKey = Map.groupBy(groceryEntries, (entry) => getListedFood(entry).foodKey);
  return [...new Set([...entriesByFoodKey.keys(), ...DESELECTED_FOOD_KEYS])].filter((foodKey) =>
    (entriesByFoodKey.get(foodKey) ?? []).every((entry) => entry.deleted),
  );
}

function convertPlanEntry(
  entry: Format1PlanEntry,
  groceryEntries: Format1GroceryEntry[],
  today: CalendarDate,
): PlanEntry {
  const { id, date, kind, recipeId, strategy, servings, nightLoad, locked } = entry;
  const { deleted, updatedBy, createdAt, editedAt } = entry;
  return {
    ...{ id, date, kind, recipeId, strategy, servings, nightLoad, locked },
    ...{ deleted, updatedBy, createdAt, editedAt },
    text: null,
    isListed: groceryEntries.length > 0,
    excludedFoodKeys: listExcludedFoodKeys(groceryEntries),
    substitutions: [],
    plannedAt: date < today ? getEndOfDate(date) : getStartOfDate(today),
    cookedAt: null,
  };
}

function convertFoodSettings(
  { aisleCorrections, groceryEntries }: Format1ListRows,
  items: ConvertedItem[],
): FoodSettings[] {
  const settingsByFoodKey = new Map<string, FoodSettings>();
  function updateSettings(id: string, changes: Partial<FoodSettingsFields>): void {
    const defaults = {
      id,
      ...DEFAULT_FOOD_SETTINGS,
      deleted: false,
      updatedBy: null,
      createdAt: 0,
      editedAt: {},
    };
    settingsByFoodKey.set(id, { ...defaults, ...settingsByFoodKey.get(id), ...changes });
  }

  for (const { id, aisle } of aisleCorrections) {
    // The lookup may give the food's name another key than it did in format 1.
    const entry = groceryEntries.find(({ foodKey }) => foodKey === id);
    updateSettings(entry ? getListedFood(entry).foodKey : id, { aisle });
  }
  for (const { foodKey, minimumQuantity } of items)
    if (minimumQuantity) updateSettings(foodKey, { minimumQuantity });
  return [...settingsByFoodKey.values()];
}

/**
 * Stores the pending items as tombstones, for a device to restore if `today` is past in its time zone.
 * A food that was bought for a later entry needs none: today's draws on it, and the later one lacks it.
 */
function listPendingTombstones(items: ConvertedItem[], today: CalendarDate): ManualGroceryItem[] {
  const stockedFoodKeys = items
    .flatMap((item) => item.purchases)
    .filter((purchase) => listCheckValues(purchase).some((value) => value.lastNeededDate > today))
    .map((purchase) => purchase.foodKey);
  return items
    .filter((item) => !stockedFoodKeys.includes(item.foodKey))
    .flatMap((item) => item.pendingItems)
    .map((row) => ({ ...row, deleted: true }));
}

/**
 * Converts the plan and the list. Every purchase and check is dated at the start of `today`, so past
 * entries draw on none of them, and an entry that has been cooked today does. Ids do not depend on
 * `today`, so a device and the server derive the same ones.
 */
export function convertListRows(
  rows: Format1ListRows,
  conversion: ListConversion,
): ConvertedListRows {
  const { today } = conversion;
  const groceryEntries = rows.groceryEntries.map(toSourceFoodEntry);
  const entriesByPlanEntryId = Map.groupBy(groceryEntries, ({ source }) =>
    source.type === 'plan' ? source.planEntryId : null,
  );
  const items = [...groupPortionsByItem({ ...rows, groceryEntries })].flatMap(
    ([itemKey, [firstPortion, ...otherPortions]]) =>
      firstPortion ? convertGroceryItem(itemKey, [firstPortion, ...otherPortions], conversion) : [],
  );
  return {
    planEntries: rows.planEntries.map((entry) =>
      convertPlanEntry(entry, entriesByPlanEntryId.get(entry.id) ?? [], today),
    ),
    purchases: items.flatMap((item) => item.purchases),
    manualItems: [
      ...items.flatMap((item) => item.manualItems),
      ...listPendingTombstones(items, today),
    ],
    foodSettings: convertFoodSettings(rows, items),
  };
}
