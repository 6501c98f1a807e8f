import type { ClientState } from '@weeknight/client/client-state.ts';
import { getImportedRecipe } from '@weeknight/core/import/imported-recipe.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { useMemo } from 'react';
import { useClientState } from './use-client.ts';
import { useImportedRecipes } from './use-imported-recipes.ts';

/** Returns the library, signature and imported recipes. */
export function useRecipes(): CatalogRecipe[] {
  const catalog = useClientState((state) => state.catalog);
  const importedRecipes = useImportedRecipes();
  return useMemo(() => [...catalog, ...importedRecipes], [catalog, importedRecipes]);
}

/** Builds an index, so call it once per screen. A single row calls `useRecipe`. */
export function useRecipesById(): ReadonlyMap<string, CatalogRecipe> {
  const recipes = useRecipes();
  return useMemo(() => new Map(recipes.map((recipe) => [recipe.id, recipe])), [recipes]);
}

export function useRecipe(recipeId: string): CatalogRecipe | undefined {
  return useClientState((state) => findRecipe(state, recipeId));
}

function findRecipe(
  { catalog, sharedRows }: ClientState,
  recipeId: string,
): CatalogRecipe | undefined {
  const importedRow = sharedRows.importedRecipes.get(recipeId);
  if (importedRow && !importedRow.deleted) return getImportedRecipe(importedRow);
  return catalog.find((recipe) => recipe.id === recipeId);
}
