import { selectRecipeResolver } from '@weeknight/client/grocery/select-grocery-list.ts';
import { listShoppedEntryIds } from '@weeknight/core/grocery/list-shopped-entry-ids.ts';
import { useMemo } from 'react';
import { useClientState } from '../../hooks/use-client.ts';
import { usePlan, type Plan } from '../plan/use-plan.ts';

/** Returns the plan with `shoppedEntryIds`, which no other screen needs. */
export function useProposalPlan(): Plan {
  const plan = usePlan();
  const rows = useClientState((state) => state.sharedRows);
  const resolveRecipe = useClientState(selectRecipeResolver);
  return useMemo(
    () => ({ ...plan, shoppedEntryIds: listShoppedEntryIds(rows, resolveRecipe, plan.today) }),
    [plan, rows, resolveRecipe],
  );
}
