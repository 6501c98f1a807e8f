import {
  filterRecipes,
  NO_FILTERS,
  type RecipeMatch,
} from '@weeknight/core/search/filter-recipes.ts';
import { useMemo } from 'react';
import { useBrowseFilters } from './browse-filters-provider.tsx';
import { useRecipeSearch } from './use-recipe-search.ts';

export interface BrowseResults {
  matches: RecipeMatch[];
  /** Number of recipes that only the household's allergens exclude. */
  hiddenCount: number;
  /** Number of matches that clearing the filters would give. */
  unfilteredCount: number;
  /** Number of recipes that match the query, whatever their allergens. */
  queryMatchCount: number;
}

export function useBrowseResults(query: string): BrowseResults {
  const recipes = useRecipeSearch(query);
  const { filters } = useBrowseFilters();
  return useMemo(() => {
    const matches = filterRecipes(recipes, filters);
    return {
      matches,
      hiddenCount: filterRecipes(recipes, { ...filters, allergens: [] }).length - matches.length,
      unfilteredCount: filterRecipes(recipes, { ...NO_FILTERS, allergens: filters.allergens })
        .length,
      queryMatchCount: recipes.length,
    };
  }, [recipes, filters]);
}
