import { combineRestrictions } from '@weeknight/core/diets/restrictions.ts';
import { NO_FILTERS, type RecipeFilters } from '@weeknight/core/search/filter-recipes.ts';
import { useMemo } from 'react';
import { useAccount } from '../../hooks/use-account.ts';

/** Returns filters for the user's diets and the allergens of every household member. */
export function useDefaultFilters(): RecipeFilters {
  const { user, household } = useAccount();
  return useMemo(() => {
    const { allergens } = combineRestrictions([user, ...(household?.members ?? [])]);
    return { ...NO_FILTERS, diets: user.diets, allergens };
  }, [user, household]);
}
