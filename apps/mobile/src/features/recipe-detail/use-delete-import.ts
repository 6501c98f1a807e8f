import { buildRemoveMutations } from '@weeknight/core/plan/plan-edits.ts';
import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { listUpcomingRecipeGroups } from '@weeknight/core/plan/plan-queries.ts';
import { buildUndoMutations } from '@weeknight/core/plan/undo-mutations.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import { formatList } from '@weeknight/core/text/format-text.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useAccount } from '../../hooks/use-account.ts';
import { useClient } from '../../hooks/use-client.ts';
import { useConfirm } from '../../hooks/use-confirm.ts';
import { useToday } from '../../hooks/use-today.ts';
import { navigateBack } from '../../ui/navigate-back.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { formatDateName } from '../plan/format-plan-date.ts';
import { usePlanGroups } from '../plan/use-plan.ts';

function describePlanChange(groups: PlanGroup[], today: CalendarDate): string {
  const dateNames = groups.flatMap(({ date }) =>
    date === null ? [] : formatDateName(date, today),
  );
  const usage = dateNames.length > 0 ? `planned for ${formatList(dateNames)}` : 'in your plan';
  return `It’s ${usage}. Deleting it also takes it off the plan and the grocery list.`;
}

/** Returns a function that deletes an import with Undo. It asks first if that affects the plan or its author. */
export function useDeleteImport({ id, title }: Pick<Recipe, 'id' | 'title'>): () => Promise<void> {
  const client = useClient();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const today = useToday();
  const groups = usePlanGroups();
  const { user, household } = useAccount();

  return async () => {
    const upcomingGroups = listUpcomingRecipeGroups(groups, id, today);
    const { importedRecipes } = client.store.getState().sharedRows;
    const owner = household?.members.find(
      (member) => member.id === importedRecipes.get(id)?.ownerId,
    );
    const consequences: string[] = [];
    if (owner && owner.id !== user.id)
      consequences.push(
        `${owner.displayName} added it and keeps it. It’s removed from everyone else’s recipes.`,
      );
    if (upcomingGroups.length > 0) consequences.push(describePlanChange(upcomingGroups, today));
    const isConfirmed =
      consequences.length === 0 ||
      (await confirm({
        title: `Delete “${title}”?`,
        message: consequences.join('\n\n'),
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (!isConfirmed) return;

    const { planEntries } = client.store.getState().sharedRows;
    const planMutations = buildRemoveMutations(groups, upcomingGroups);
    function undoDeletion(): void {
      client.applyMutations([
        { type: 'setRecipeDeleted', id, deleted: false },
        ...buildUndoMutations(planEntries, planMutations),
      ]);
    }

    navigateBack();
    client.applyMutations([{ type: 'setRecipeDeleted', id, deleted: true }, ...planMutations]);
    showToast({ message: `Deleted “${title}”`, action: { label: 'Undo', onPress: undoDeletion } });
  };
}
