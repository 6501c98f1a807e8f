import type { ClientState } from '@weeknight/client/client-state.ts';
import { applyDeclarations } from '@weeknight/core/diets/apply-declarations.ts';
import { getImportedRecipe } from '@weeknight/core/import/imported-recipe.ts';
import type { CatalogRecipe, Recipe } from '@weeknight/core/recipes/recipe.ts';
import { useMemo } from 'react';
import { useClientState } from './use-client.ts';
import { useAllImportedRecipes, useImportedRecipes } from './use-imported-recipes.ts';

function useCatalogAndImports(importedRecipes: Recipe[]): CatalogRecipe[] {
  const catalog = useClientState((state) => state.catalog);
  const declarations = useClientState((state) => state.sharedRows.foodDeclarations);
  return useMemo(
    () => [...catalog, ...importedRecipes.map((recipe) => applyDeclarations(recipe, declarations))],
    [catalog, importedRecipes, declarations],
  );
}

/** Returns the library, signature and imported recipes, with the household's food declarations. */
export function useRecipes(): CatalogRecipe[] {
  return useCatalogAndImports(useImportedRecipes());
}

/** Builds an index, so call it once per screen. A single row calls `useRecipe`. */
export function useRecipesById(): ReadonlyMap<string, CatalogRecipe> {
  const recipes = useCatalogAndImports(useAllImportedRecipes());
  return useMemo(() => new Map(recipes.map((recipe) => [recipe.id, recipe])), [recipes]);
}

export function useRecipe(recipeId: string): CatalogRecipe | undefined {
  const recipe = useClientState((state) => findRecipe(state, recipeId));
  const declarations = useClientState((state) => state.sharedRows.foodDeclarations);
  return useMemo(() => recipe && applyDeclarations(recipe, declarations), [recipe, declarations]);
}

function findRecipe(
  { catalog, sharedRows }: ClientState,
  recipeId: string,
): CatalogRecipe | undefined {
  const importedRow = sharedRows.importedRecipes.get(recipeId);
  if (importedRow && !importedRow.deleted) return getImportedRecipe(importedRow);
  return catalog.find((recipe) => recipe.id === recipeId);
}
