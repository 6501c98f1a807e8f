import { combineRestrictions } from '@weeknight/core/diets/restrictions.ts';
import { NO_FILTERS, type RecipeFilters } from '@weeknight/core/search/filter-recipes.ts';
import { useMemo } from 'react';
import { useAccount, useMembers } from '../../hooks/use-account.ts';

/** Returns filters for the user's diets and the allergens of every household member. */
export function useDefaultFilters(): RecipeFilters {
  const { diets } = useAccount().user;
  const members = useMembers();
  return useMemo(
    () => ({ ...NO_FILTERS, diets, allergens: combineRestrictions(members).allergens }),
    [diets, members],
  );
}
