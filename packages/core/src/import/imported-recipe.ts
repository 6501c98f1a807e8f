import type { Recipe } from '../recipes/recipe.ts';
import type { SyncedRow } from '../rows/synced-row.ts';
import { buildImportedRecipe } from './build-imported-recipe.ts';
import type { RecipeContent } from './recipe-content.ts';

export interface ImportedRecipe extends SyncedRow, RecipeContent {
  /** The user who created it. Null after their account is deleted. */
  ownerId: string | null;
  /** True after another member removed it. Only its owner still finds it; plans and collections keep it. */
  isOwnerOnly?: boolean;
}

/** Returns whether `row` is among the recipes that `userId` can browse and export. */
export function isVisibleToUser(row: ImportedRecipe, userId: string | undefined): boolean {
  return !row.deleted && (!row.isOwnerOnly || row.ownerId === userId);
}

const recipesByRow = new WeakMap<ImportedRecipe, Recipe>();

/** Derives the recipe once per `row`. That takes milliseconds, so never call it for a whole table. */
export function getImportedRecipe(row: ImportedRecipe): Recipe {
  const recipe = recipesByRow.get(row) ?? buildImportedRecipe(row);
  recipesByRow.set(row, recipe);
  return recipe;
}
