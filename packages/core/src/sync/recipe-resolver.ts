import { applySubstitutions } from '../eaters/apply-substitutions.ts';
import type { RecipeResolver } from '../grocery/demand.ts';
import { getImportedRecipe, type ImportedRecipe } from '../import/imported-recipe.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import type { Table } from '../rows/table.ts';

export function createRecipeResolver(
  catalog: CatalogRecipe[],
  importedRecipes: Table<ImportedRecipe>,
): RecipeResolver {
  const catalogById = new Map(catalog.map((recipe) => [recipe.id, recipe]));
  return ({ recipeId, substitutions }) => {
    if (recipeId === null) return undefined;
    const row = importedRecipes.get(recipeId);
    const recipe = row && !row.deleted ? getImportedRecipe(row) : catalogById.get(recipeId);
    return recipe && applySubstitutions(recipe, substitutions);
  };
}
