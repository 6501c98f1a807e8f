import { describeStartTime } from '@weeknight/core/plan/describe-start-time.ts';
import type { PlanEntry } from '@weeknight/core/plan/plan-entry.ts';
import { STRATEGY_LABELS, type CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { getCalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import { formatClockTime } from '@weeknight/core/time/format-date.ts';
import { formatDuration } from '@weeknight/core/time/format-duration.ts';
import { useAccount } from '../../hooks/use-account.ts';
import { useCurrentTime } from '../../hooks/use-current-time.ts';
import { useRecipeCookingHistory } from '../cook/history/use-cooking-history.ts';
import { useActiveRecipeId } from '../cook/use-active-recipe-id.ts';

/** Returns the line below a planned dinner's title. */
export function useDinnerCaption(entry: PlanEntry, recipe: CatalogRecipe): string {
  const { dinnerTime } = useAccount().user;
  const currentTime = useCurrentTime(MINUTE_MS);
  const cookingRecord = useRecipeCookingHistory(recipe.id).find(
    (record) => getCalendarDate(record.finishedAt) === entry.date,
  );
  const isCooking = useActiveRecipeId() === recipe.id;
  const { totalMinutes } = recipe.strategies[entry.strategy];

  if (cookingRecord) return `Cooked at ${formatClockTime(cookingRecord.finishedAt)}`;
  if (recipe.requiresEntitlement) return 'Needs Weeknight Plus';
  const servingsText = formatCount(entry.servings, 'serving');
  if (totalMinutes === null) return servingsText;
  if (entry.date === getCalendarDate(currentTime) && !isCooking)
    return describeStartTime(totalMinutes, dinnerTime, currentTime);
  return `${formatDuration(totalMinutes * 60)} · ${servingsText} · ${STRATEGY_LABELS[entry.strategy]}`;
}
