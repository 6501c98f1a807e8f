import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { buildSearchIndex, type SearchIndex } from '@weeknight/core/search/search-index.ts';
import { searchRecipes } from '@weeknight/core/search/search-recipes.ts';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useRecipes } from '../../hooks/use-recipes.ts';

/** Lets the screen's transition finish before indexing blocks the JavaScript thread. */
const INDEXING_DELAY_MS = 400;

let cachedIndex: SearchIndex | undefined;

function coversRecipes(index: SearchIndex, recipes: CatalogRecipe[]): boolean {
  return (
    index.recipes.length === recipes.length &&
    recipes.every((recipe, recipeIndex) => recipe === index.recipes[recipeIndex])
  );
}

/** Every screen shares one index, which is rebuilt only when a recipe changes. */
function getSearchIndex(recipes: CatalogRecipe[]): SearchIndex {
  if (!cachedIndex || !coversRecipes(cachedIndex, recipes)) cachedIndex = buildSearchIndex(recipes);
  return cachedIndex;
}

/** Returns the recipes that match `query`, best first. The index is built once the screen shows. */
export function useRecipeSearch(query: string): CatalogRecipe[] {
  const recipes = useRecipes();

  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => getSearchIndex(recipes), INDEXING_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }, [recipes]),
  );

  return useMemo(
    () => (query === '' ? recipes : searchRecipes(getSearchIndex(recipes), query)),
    [recipes, query],
  );
}
