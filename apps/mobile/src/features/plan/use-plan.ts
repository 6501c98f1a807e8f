import { combineRestrictions } from '@weeknight/core/diets/restrictions.ts';
import { indexPlanEntriesByDate, type PlanEntry } from '@weeknight/core/plan/plan-entry.ts';
import type { ProposalContext } from '@weeknight/core/plan/proposal/proposal.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useMemo } from 'react';
import { useAccount, useMembers } from '../../hooks/use-account.ts';
import { useClientState } from '../../hooks/use-client.ts';
import { useRecipesById } from '../../hooks/use-recipes.ts';
import { useToday } from '../../hooks/use-today.ts';

export interface Plan extends ProposalContext {
  entriesByDate: ReadonlyMap<CalendarDate, PlanEntry>;
}

/** Builds indexes, so call it once per screen. */
export function usePlan(): Plan {
  const planEntries = useClientState((state) => state.sharedRows.planEntries);
  const recipesById = useRecipesById();
  const members = useMembers();
  const { defaultServings } = useAccount().user;
  const today = useToday();
  return useMemo(
    () => ({
      entriesByDate: indexPlanEntriesByDate(planEntries),
      restrictions: combineRestrictions(members),
      recipesById,
      defaultServings,
      today,
    }),
    [planEntries, members, recipesById, defaultServings, today],
  );
}

/** False until the entries and the catalog have been loaded from the cache or the server. */
export function useHasLoadedPlan(): boolean {
  return useClientState((state) => state.hasLoadedRows && state.catalogStatus === 'ready');
}
