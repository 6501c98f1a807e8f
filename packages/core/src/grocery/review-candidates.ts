import type { Ingredient } from '../ingredients/ingredient.ts';
import type { Recipe } from '../recipes/recipe.ts';
import type { ScopeRows } from '../sync/scope-rows.ts';
import { createRecipeGroceryEntry, scalePurchaseQuantity } from './create-grocery-entries.ts';
import { QUANTITY_EPSILON, resolveSource } from './entry-portions.ts';
import type { GroceryEntryFields } from './grocery-entry.ts';
import { isStaple, listPurchasableIngredients } from './purchasable-ingredients.ts';
import { deriveRecipeEntryId, resolvePlanGroceryEntries } from './recipe-entries.ts';

/** A recipe to add to the list. Without `planEntryId` its quantities are fixed at `servings`. */
export interface ReviewSource {
  recipe: Recipe;
  servings: number;
  planEntryId: string | null;
}

/** In display order. `excluded` was deselected or deleted before; `listed` includes what was bought. */
export const REVIEW_STATUSES = ['needed', 'staple', 'excluded', 'listed'] as const;
export type ReviewStatus = (typeof REVIEW_STATUSES)[number];

/** The entry that one ingredient of one source would add. */
export interface ReviewCandidate {
  fields: GroceryEntryFields;
  recipeId: string;
  quantity: number | null;
  status: ReviewStatus;
}

/** An entry that is listed with another quantity than the reviewed `quantity` is needed again. */
function getStatus(
  rows: ScopeRows,
  entryId: string,
  ingredient: Ingredient,
  quantity: number | null,
): ReviewStatus {
  const existingEntry = rows.groceryEntries.get(entryId);
  if (existingEntry && !existingEntry.deleted) {
    const listedQuantity = resolveSource(existingEntry, rows.planEntries)?.quantity ?? 0;
    return Math.abs(listedQuantity - (quantity ?? 0)) > QUANTITY_EPSILON ? 'needed' : 'listed';
  }
  if (isStaple(ingredient)) return 'staple';
  return existingEntry ? 'excluded' : 'needed';
}

function listSourceCandidates(
  rows: ScopeRows,
  { recipe, servings, planEntryId }: ReviewSource,
): ReviewCandidate[] {
  const entries = planEntryId
    ? resolvePlanGroceryEntries(rows, planEntryId, recipe)
    : listPurchasableIngredients(recipe).map((ingredient) => {
        const id = deriveRecipeEntryId(rows, recipe, ingredient);
        return { ingredient, fields: createRecipeGroceryEntry(id, recipe, ingredient, servings) };
      });
  return entries.map(({ ingredient, fields }) => {
    const quantity = scalePurchaseQuantity(ingredient, servings / recipe.servings);
    const status = getStatus(rows, fields.id, ingredient, quantity);
    return { fields, recipeId: recipe.id, quantity, status };
  });
}

/**
 * Lists a candidate per ingredient of each source. An unplanned listing of a recipe, such as one
 * from an offline device, counts for its first plan entry without grocery entries.
 */
export function listReviewCandidates(rows: ScopeRows, sources: ReviewSource[]): ReviewCandidate[] {
  const listedRecipeIds = new Set<string>();
  const reviewedPlanEntryIds = new Set<string | null>();
  for (const { source, deleted, clearedQuantity } of rows.groceryEntries.values()) {
    if (source.type === 'plan') reviewedPlanEntryIds.add(source.planEntryId);
    if (source.type === 'recipe' && !deleted && clearedQuantity === 0)
      listedRecipeIds.add(source.recipeId);
  }

  return sources.flatMap((source) => {
    if (reviewedPlanEntryIds.has(source.planEntryId) || !listedRecipeIds.has(source.recipe.id)) {
      return listSourceCandidates(rows, source);
    }
    listedRecipeIds.delete(source.recipe.id);
    return listSourceCandidates(rows, { ...source, planEntryId: null });
  });
}
