import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { listUpcomingRecipeGroups } from '@weeknight/core/plan/plan-queries.ts';
import { useToday } from '../../hooks/use-today.ts';
import { useEntryParam } from './use-entry-param.ts';
import { usePlanGroups } from './use-plan.ts';

/** Returns the group that the route names, or else the next upcoming one of `recipeId`. */
export function useRecipeEntry(recipeId: string): PlanGroup | null {
  const groups = usePlanGroups();
  const today = useToday();
  return useEntryParam() ?? listUpcomingRecipeGroups(groups, recipeId, today)[0] ?? null;
}
