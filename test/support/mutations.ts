import { listCheckValues } from '@weeknight/core/grocery/check-state.ts';
import { createManualItem } from '@weeknight/core/grocery/create-manual-item.ts';
import { getLocalDateTime } from '@weeknight/core/time/local-date-time.ts';
import { parseIngredientLine } from '@weeknight/core/ingredients/parse-ingredient-line.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import { buildCreateRecipe } from './imported-recipes.ts';
import type { TestDevice } from './test-device.ts';

/** Adds a manual item whose id is `line`. */
export function buildAddItem(line: string): Mutation {
  return { type: 'addManualItems', items: [createManualItem(line, parseIngredientLine(line))] };
}

export function buildCheckItem(id: string, isChecked = true): Mutation {
  return {
    type: 'setManualItemsChecked',
    ids: [id],
    checkedAt: isChecked ? getLocalDateTime(Date.now()) : null,
  };
}

export function buildClearItem(id: string): Mutation {
  return { type: 'updateManualItems', ids: [id], changes: { isCleared: true } };
}

export function buildDeleteItem(id: string): Mutation {
  return { type: 'updateManualItems', ids: [id], changes: { deleted: true } };
}

/** Checks `quantity` lemons. */
export function buildPurchase(id: string, quantity = 2): Mutation {
  return {
    type: 'recordPurchase',
    id,
    food: { foodKey: 'lemons', name: 'lemons', aisle: 'Produce' },
    details: {
      origin: 'checked',
      amount: { quantity, unit: null },
      packageSize: null,
      isAmountTyped: false,
      purchasedAt: '2027-01-09T10:00:00',
      lastNeededDate: '2027-01-14',
      expiryDate: '2027-01-23',
    },
    isCleared: false,
  };
}

export function buildAddPlanEntry(recipeId: string, date: string | null, id = recipeId): Mutation {
  return {
    type: 'addPlanEntry',
    entry: {
      id,
      date,
      kind: 'recipe',
      recipeId,
      text: null,
      strategy: 'quickest',
      servings: 4,
      nightLoad: 'manual',
      locked: true,
      isListed: true,
      excludedFoodKeys: [],
      substitutions: [],
      plannedAt: getLocalDateTime(Date.now()),
      cookedAt: null,
    },
  };
}

/** Creates a collection whose id is `name`. */
export function buildCreateCollection(name: string): Mutation {
  return { type: 'createCollection', id: name, name, recipeIds: [] };
}

export function buildSaveRecipe(title: string, id?: string) {
  return buildCreateRecipe({ title }, id);
}

/** Lists the ids of the manual items that are neither deleted nor cleared, sorted. */
export function listItemIds(device: TestDevice) {
  return listActiveRows(device.state.sharedRows.manualItems)
    .filter((item) => !item.isCleared)
    .map((item) => item.id)
    .sort();
}

export function isItemChecked(device: TestDevice, id: string) {
  const item = device.state.sharedRows.manualItems.get(id);
  return item !== undefined && listCheckValues(item).length > 0;
}

export function getRecipeIdsByDate(device: TestDevice) {
  return Object.fromEntries(
    listActiveRows(device.state.sharedRows.planEntries).map((entry) => [
      entry.date,
      entry.recipeId,
    ]),
  );
}

export function listImportTitles(device: TestDevice) {
  return listActiveRows(device.state.sharedRows.importedRecipes)
    .map((row) => row.title)
    .sort();
}
