import type { Ingredient } from '../ingredients/ingredient.ts';
import type { Recipe } from '../recipes/recipe.ts';
import type { Mutation } from '../sync/mutation.ts';
import type { ScopeRows } from '../sync/scope-rows.ts';
import { createPlanGroceryEntry } from './create-grocery-entries.ts';
import { getEntryFields, type GroceryEntry, type GroceryEntryFields } from './grocery-entry.ts';
import { omitEmptyMutations } from './item-mutations.ts';
import { listPurchasableIngredients } from './purchasable-ingredients.ts';

/** The id is the same until the entry is cleared or planned, after which it can be added again. */
export function deriveRecipeEntryId(rows: ScopeRows, recipe: Recipe, { key }: Ingredient): string {
  for (let generation = 1; ; generation += 1) {
    const id = `${recipe.id}/${generation}/${key}`;
    const entry = rows.groceryEntries.get(id);
    if (!entry || (entry.source.type === 'recipe' && entry.clearedQuantity === 0)) return id;
  }
}

/** Creates an entry per ingredient of a planned `recipe`. One that was linked keeps its id. */
export function resolvePlanGroceryEntries(
  rows: ScopeRows,
  planEntryId: string,
  recipe: Recipe,
): { ingredient: Ingredient; fields: GroceryEntryFields }[] {
  const idsByIngredientKey = new Map<string, string>();
  for (const { id, source } of rows.groceryEntries.values()) {
    if (source.type === 'plan' && source.planEntryId === planEntryId)
      idsByIngredientKey.set(source.ingredientKey, id);
  }
  return listPurchasableIngredients(recipe).map((ingredient) => {
    const fields = createPlanGroceryEntry(planEntryId, recipe, ingredient);
    const id = idsByIngredientKey.get(ingredient.key) ?? fields.id;
    return { ingredient, fields: { ...fields, id } };
  });
}

/** Rewrites the entries of an unplanned `recipe`, if any is on the list. Deleted ones stay deleted. */
function rewriteRecipeEntries(
  rows: ScopeRows,
  recipe: Recipe,
  getFields: (entry: GroceryEntry, ingredient: Ingredient) => GroceryEntryFields,
): Mutation[] {
  const entries: GroceryEntryFields[] = [];
  const deletedIds: string[] = [];
  for (const ingredient of recipe.ingredients) {
    const entry = rows.groceryEntries.get(deriveRecipeEntryId(rows, recipe, ingredient));
    // After an edit of the recipe's unit, `checkedQuantity` would be misread.
    if (!entry || entry.unit !== ingredient.unit) continue;
    entries.push(getFields(entry, ingredient));
    if (entry.deleted) deletedIds.push(entry.id);
  }
  if (entries.length === deletedIds.length) return [];
  return omitEmptyMutations([
    { type: 'addGroceryEntries', entries },
    { type: 'setGroceryEntriesDeleted', ids: deletedIds, deleted: true },
  ]);
}

/**
 * Makes a `recipe` that was listed before it was planned follow its new plan entry. The entries keep
 * their ids, and with them their checks and amount edits.
 */
export function buildLinkMutations(
  rows: ScopeRows,
  planEntryId: string,
  recipe: Recipe,
): Mutation[] {
  return rewriteRecipeEntries(rows, recipe, ({ id }, ingredient) => ({
    ...createPlanGroceryEntry(planEntryId, recipe, ingredient),
    id,
  }));
}

/** Undoes `buildLinkMutations`, given the same `rows`. */
export function buildUnlinkMutations(rows: ScopeRows, recipe: Recipe): Mutation[] {
  return rewriteRecipeEntries(rows, recipe, getEntryFields);
}
