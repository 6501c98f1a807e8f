import { selectEaters } from '@weeknight/client/account/select-eaters.ts';
import type { ClientState } from '@weeknight/client/context/client-state.ts';
import { applyDeclarations } from '@weeknight/core/diets/apply-declarations.ts';
import { adaptRecipe } from '@weeknight/core/eaters/adapt-recipe.ts';
import { getImportedRecipe } from '@weeknight/core/import/imported-recipe.ts';
import type { CatalogRecipe, Recipe, RecipesById } from '@weeknight/core/recipes/recipe.ts';
import {
  listSubstitutions,
  type Substitution,
} from '@weeknight/core/substitutions/substitution.ts';
import { useMemo } from 'react';
import { useClientState } from './use-client.ts';
import { useEaters } from './use-eaters.ts';
import { useAllImportedRecipes, useImportedRecipes } from './use-imported-recipes.ts';

function useDeclaredRecipes(importedRecipes: Recipe[]): CatalogRecipe[] {
  const catalog = useClientState((state) => state.catalog);
  const declarations = useClientState((state) => state.sharedRows.foodDeclarations);
  return useMemo(
    () => [...catalog, ...importedRecipes.map((recipe) => applyDeclarations(recipe, declarations))],
    [catalog, importedRecipes, declarations],
  );
}

/** Returns the library, signature and imported recipes, declared and adapted for the household. */
export function useRecipes(): CatalogRecipe[] {
  const recipes = useDeclaredRecipes(useImportedRecipes());
  const eaters = useEaters();
  return useMemo(() => recipes.map((recipe) => adaptRecipe(recipe, eaters)), [recipes, eaters]);
}

/** Builds an index, so call it once per screen. A single row calls `useRecipe`. */
export function useRecipesById(): RecipesById {
  const recipes = useDeclaredRecipes(useAllImportedRecipes());
  const eaters = useEaters();
  return useMemo(() => {
    const originalsById = new Map(recipes.map((recipe) => [recipe.id, recipe]));
    return {
      get(recipeId) {
        const original = originalsById.get(recipeId);
        return original && adaptRecipe(original, eaters);
      },
    };
  }, [recipes, eaters]);
}

export function useRecipe(recipeId: string): CatalogRecipe | undefined {
  const recipe = useClientState((state) => findRecipe(state, recipeId));
  const declarations = useClientState((state) => state.sharedRows.foodDeclarations);
  const eaters = useEaters();
  const declaredRecipe = useMemo(
    () => recipe && applyDeclarations(recipe, declarations),
    [recipe, declarations],
  );
  return declaredRecipe && adaptRecipe(declaredRecipe, eaters);
}

/** Returns the substitutions of the recipe that `useRecipe` returns. */
export function selectSubstitutions(state: ClientState, recipeId: string): Substitution[] {
  const recipe = findRecipe(state, recipeId);
  if (!recipe) return [];
  const declaredRecipe = applyDeclarations(recipe, state.sharedRows.foodDeclarations);
  return listSubstitutions(adaptRecipe(declaredRecipe, selectEaters(state)));
}

function findRecipe(
  { catalog, sharedRows }: ClientState,
  recipeId: string,
): CatalogRecipe | undefined {
  const importedRow = sharedRows.importedRecipes.get(recipeId);
  if (importedRow && !importedRow.deleted) return getImportedRecipe(importedRow);
  return catalog.find((recipe) => recipe.id === recipeId);
}
