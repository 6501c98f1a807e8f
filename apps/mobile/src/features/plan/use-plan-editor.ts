import {
  buildAddMutations,
  buildUpdateMutation,
  type EntryChanges,
  type NewEntry,
  type PlanEditContext,
} from '@weeknight/core/plan/plan-edits.ts';
import { listPlanGroups, type PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import type { PlanMutation } from '@weeknight/core/plan/plan-mutations.ts';
import { buildUndoMutations } from '@weeknight/core/plan/undo-mutations.ts';
import { getCalendarDate, type CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { getLocalDateTime } from '@weeknight/core/time/local-date-time.ts';
import { useAccount } from '../../hooks/use-account.ts';
import { selectSubstitutions } from '../../hooks/use-recipes.ts';
import { useServices } from '../../services/services-provider.tsx';
import { playImpactHaptic } from '../../ui/haptics.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { formatDateName } from './format-plan-date.ts';

interface PlanEditor {
  /** Applies one user action, and returns a function that undoes it. With `message`, a toast offers Undo. */
  applyEdit: (
    buildMutations: (context: PlanEditContext) => PlanMutation[],
    message?: string,
  ) => () => void;
  addEntry: (entry: NewEntry & { date: CalendarDate }, replacedGroups?: PlanGroup[]) => void;
  /** For a setting whose control shows the result, so there is no toast. */
  updateGroup: (group: PlanGroup, changes: EntryChanges) => void;
}

export function usePlanEditor(): PlanEditor {
  const { client, clock, generateId } = useServices();
  const { defaultServings } = useAccount().user;
  const showToast = useShowToast();

  const applyEdit: PlanEditor['applyEdit'] = (buildMutations, message) => {
    const state = client.store.getState();
    const { planEntries } = state.sharedRows;
    const now = getLocalDateTime(clock.getTime());
    const groups = listPlanGroups(planEntries);
    const mutations = buildMutations({
      groups,
      now,
      defaultServings,
      generateId,
      getSubstitutions: (recipeId) => selectSubstitutions(state, recipeId),
    });
    if (mutations.length === 0) return () => undefined;
    client.applyMutations(mutations);
    const undoEdit = (): void =>
      void client.applyMutations(buildUndoMutations(planEntries, mutations));
    if (message !== undefined) {
      playImpactHaptic();
      showToast({ message, action: { label: 'Undo', onPress: undoEdit } });
    }
    return undoEdit;
  };

  return {
    applyEdit,
    addEntry: (entry, replacedGroups = []) =>
      applyEdit(
        (context) => buildAddMutations(context, entry, replacedGroups),
        `Planned for ${formatDateName(entry.date, getCalendarDate(clock.getTime()))}`,
      ),
    updateGroup: (group, changes) => applyEdit(() => [buildUpdateMutation(group, changes)]),
  };
}
