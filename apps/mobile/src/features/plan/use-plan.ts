import { listPlanGroups, type PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { indexGroupsByDate, type GroupsByDate } from '@weeknight/core/plan/plan-queries.ts';
import type { RecipesById } from '@weeknight/core/recipes/recipe.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useMemo } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useClientState } from '../../hooks/use-client.ts';
import { useRecipesById } from '../../hooks/use-recipes.ts';
import { useToday } from '../../hooks/use-today.ts';

export interface Plan {
  groups: readonly PlanGroup[];
  groupsByDate: GroupsByDate;
  recipesById: RecipesById;
  defaultServings: number;
  today: CalendarDate;
}

export function usePlanGroups(): readonly PlanGroup[] {
  return useClientState((state) => listPlanGroups(state.sharedRows.planEntries));
}

/** Builds indexes, so call it once per screen. */
export function usePlan(): Plan {
  const groups = usePlanGroups();
  const recipesById = useRecipesById();
  const { defaultServings } = useAccount().user;
  const today = useToday();
  return useMemo(
    () => ({
      groups,
      groupsByDate: indexGroupsByDate(groups),
      recipesById,
      defaultServings,
      today,
    }),
    [groups, recipesById, defaultServings, today],
  );
}

/** False until the entries and the catalog have been loaded from the cache or the server. */
export function useHasLoadedPlan(): boolean {
  return useClientState((state) => state.hasLoadedRows && state.catalogStatus === 'ready');
}
