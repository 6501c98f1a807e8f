import { createManualGroceryEntry } from '@weeknight/core/grocery/create-grocery-entries.ts';
import { parseIngredientLine } from '@weeknight/core/ingredients/parse-ingredient-line.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import { buildCreateRecipe } from './imported-recipes.ts';
import type { TestDevice } from './test-device.ts';

/** Adds a manual grocery entry whose id is `line`. */
export function buildAddItem(line: string): Mutation {
  return {
    type: 'addGroceryEntries',
    entries: [createManualGroceryEntry(line, parseIngredientLine(line))],
  };
}

export function buildCheckItem(id: string, checkedQuantity = 1): Mutation {
  return { type: 'setGroceryEntriesChecked', entries: [{ id, checkedQuantity }] };
}

export function buildClearItem(id: string): Mutation {
  return { type: 'setGroceryEntriesCleared', entries: [{ id, clearedQuantity: 1 }] };
}

export function buildDeleteItem(id: string): Mutation {
  return { type: 'setGroceryEntriesDeleted', ids: [id], deleted: true };
}

/** Adds a plan entry whose id is `recipeId`. */
export function buildAddPlanEntry(
  recipeId: string,
  date: string,
  replacedEntryId: string | null = null,
): Mutation {
  return {
    type: 'addPlanEntry',
    entry: {
      id: recipeId,
      date,
      kind: 'recipe',
      recipeId,
      strategy: 'quickest',
      servings: 4,
      nightLoad: 'manual',
      locked: true,
    },
    replacedEntryId,
    isProposed: false,
  };
}

/** Creates a collection whose id is `name`. */
export function buildCreateCollection(name: string): Mutation {
  return { type: 'createCollection', id: name, name, recipeIds: [] };
}

export function buildSaveRecipe(title: string, id?: string) {
  return buildCreateRecipe({ title }, id);
}

/** Lists the ids of the grocery entries that are neither deleted nor cleared, sorted. */
export function listItemIds(device: TestDevice) {
  const entries = listActiveRows(device.state.sharedRows.groceryEntries);
  return entries
    .filter((entry) => entry.clearedQuantity === 0)
    .map((entry) => entry.id)
    .sort();
}

export function isItemChecked(device: TestDevice, id: string) {
  return (device.state.sharedRows.groceryEntries.get(id)?.checkedQuantity ?? 0) > 0;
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
