import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { buildSearchIndex, type SearchIndex } from '@weeknight/core/search/search-index.ts';
import { searchRecipes } from '@weeknight/core/search/search-recipes.ts';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useRecipes } from '../../hooks/use-recipes.ts';

/** Lets the screen's transition finish before indexing blocks the JavaScript thread. */
const INDEXING_DELAY_MS = 400;

const indexCache = new WeakMap<CatalogRecipe[], SearchIndex>();

function getSearchIndex(recipes: CatalogRecipe[]): SearchIndex {
  const index = indexCache.get(recipes) ?? buildSearchIndex(recipes);
  indexCache.set(recipes, index);
  return index;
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
