import { buildListRecipeMutations, type ListedRecipe } from '@weeknight/core/plan/plan-edits.ts';
import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { listUpcomingRecipeGroups } from '@weeknight/core/plan/plan-queries.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { router } from 'expo-router';
import { useToday } from '../../hooks/use-today.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { formatDateName } from './format-plan-date.ts';
import { usePlanEditor } from './use-plan-editor.ts';
import { usePlanGroups } from './use-plan.ts';

/** Returns the handler of "Add to grocery list". Its toast says what the list holds of the recipe. */
export function useListRecipe(): (listedRecipe: ListedRecipe) => void {
  const groups = usePlanGroups();
  const today = useToday();
  const { applyEdit } = usePlanEditor();
  const showToast = useShowToast();

  function describeEntry({ servings, date }: Pick<PlanGroup, 'servings' | 'date'>): string {
    const servingsText = formatCount(servings, 'serving');
    return date === null ? servingsText : `${servingsText} for ${formatDateName(date, today)}`;
  }

  return (listedRecipe) => {
    const upcomingGroups = listUpcomingRecipeGroups(groups, listedRecipe.recipeId, today);
    const listedGroup = upcomingGroups.find((group) => group.isListed);
    if (listedGroup) {
      showToast({
        message: `Already on your list: ${describeEntry(listedGroup)}`,
        action: { label: 'View', onPress: () => router.dismissTo('/groceries') },
      });
      return;
    }
    applyEdit(
      (context) => buildListRecipeMutations(context, listedRecipe),
      `Added to your list: ${describeEntry(upcomingGroups[0] ?? { ...listedRecipe, date: null })}`,
    );
  };
}
