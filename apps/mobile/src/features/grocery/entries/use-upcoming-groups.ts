import { isUpcoming, listPlanGroups, type PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { useMemo } from 'react';
import { useClientState } from '../../../hooks/use-client.ts';
import { useToday } from '../../../hooks/use-today.ts';

/** Returns the upcoming groups that cook a recipe, whether or not they are listed. */
export function useUpcomingGroups(): PlanGroup[] {
  const planEntries = useClientState((state) => state.sharedRows.planEntries);
  const today = useToday();
  return useMemo(
    () =>
      listPlanGroups(planEntries).filter(
        (group) => group.kind === 'recipe' && isUpcoming(group, today),
      ),
    [planEntries, today],
  );
}
