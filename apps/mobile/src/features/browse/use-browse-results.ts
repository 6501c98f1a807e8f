import { adaptRecipe } from '@weeknight/core/eaters/adapt-recipe.ts';
import { NO_PREFERENCES, type EaterPreferences } from '@weeknight/core/eaters/eater-profile.ts';
import {
  filterRecipes,
  NO_FILTERS,
  type RecipeFilters,
  type RecipeMatch,
} from '@weeknight/core/search/filter-recipes.ts';
import { extractDiets } from '@weeknight/core/search/parse-query.ts';
import { filterByExcludedLabels } from '@weeknight/core/search/search-recipes.ts';
import { useMemo } from 'react';
import { useDelayedValue } from '../../hooks/use-delayed-value.ts';
import { useBrowseFilters } from './browse-filters-provider.tsx';
import { useRecipeSearch } from './use-recipe-search.ts';
import { useRecommendationContext } from './use-recommendation-context.ts';

export interface BrowseResults {
  matches: RecipeMatch[];
  /** Number of recipes that only the household's allergens exclude. */
  hiddenCount: number;
  /** Number of matches that clearing the filters would give. */
  unfilteredCount: number;
  /** Number of recipes that match the query, whatever their allergens. */
  queryMatchCount: number;
  /** True if no filter other than a diet narrows `matches`. */
  hasOnlyDietFilters: boolean;
}

function getFilterPreferences({ diets, isMild }: RecipeFilters): EaterPreferences {
  return { ...NO_PREFERENCES, diets, ...(isMild && { maxSpiceLevel: 0 }) };
}

/** A recipe is adapted to the filters and to the diets in `query` before they can exclude it. */
export function useBrowseResults(query: string): BrowseResults {
  const { diets, remainingQuery } = useMemo(() => extractDiets(query), [query]);
  const searchResults = useRecipeSearch(remainingQuery);
  // A chip shows its new state before the catalog is adapted and the grid renders.
  const { filters, activeFilterCount } = useDelayedValue(useBrowseFilters());
  const { eaters, feedback } = useRecommendationContext();
  return useMemo(() => {
    const queryFilters = { ...NO_FILTERS, diets };
    const preferences = [...eaters, ...[filters, queryFilters].map(getFilterPreferences)];
    const adaptedRecipes = filterByExcludedLabels(
      searchResults.map((recipe) => adaptRecipe(recipe, preferences)),
      remainingQuery,
    );
    const recipes = filterRecipes(adaptedRecipes, queryFilters).map(({ recipe }) => recipe);
    const matches = filterRecipes(recipes, filters, feedback);
    return {
      matches,
      hiddenCount:
        filterRecipes(recipes, { ...filters, allergens: [] }, feedback).length - matches.length,
      unfilteredCount: filterRecipes(recipes, { ...NO_FILTERS, allergens: filters.allergens })
        .length,
      queryMatchCount: recipes.length,
      hasOnlyDietFilters: activeFilterCount === filters.diets.length,
    };
  }, [searchResults, remainingQuery, diets, filters, activeFilterCount, eaters, feedback]);
}
