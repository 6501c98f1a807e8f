import type { RecipeResolver } from '../grocery/demand.ts';
import { getImportedRecipe, type ImportedRecipe } from '../import/imported-recipe.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import type { Table } from '../rows/table.ts';

export function createRecipeResolver(
  catalog: CatalogRecipe[],
  importedRecipes: Table<ImportedRecipe>,
): RecipeResolver {
  const catalogById = new Map(catalog.map((recipe) => [recipe.id, recipe]));
  return ({ recipeId }) => {
    if (recipeId === null) return undefined;
    const row = importedRecipes.get(recipeId);
    return row && !row.deleted ? getImportedRecipe(row) : catalogById.get(recipeId);
  };
}
