import { combineRestrictions } from '@weeknight/core/diets/restrictions.ts';
import { NO_FILTERS, type RecipeFilters } from '@weeknight/core/search/filter-recipes.ts';
import { useMemo } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useEaters } from '../../hooks/use-eaters.ts';

/** Returns filters for the user's diets and servings, and the allergens of every eater. */
export function useDefaultFilters(): RecipeFilters {
  const { diets, defaultServings: servings } = useAccount().user;
  const eaters = useEaters();
  return useMemo(
    () => ({ ...NO_FILTERS, diets, servings, allergens: combineRestrictions(eaters).allergens }),
    [diets, servings, eaters],
  );
}
