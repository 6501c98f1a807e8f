import type { Recipe } from '../recipes/recipe.ts';
import type { SyncedRow } from '../rows/synced-row.ts';

export interface ImportedRecipe extends SyncedRow {
  recipe: Recipe;
}
