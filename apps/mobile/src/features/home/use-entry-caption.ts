import { describeStartTime } from '@weeknight/core/plan/describe-start-time.ts';
import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { estimateTotalMinutes } from '@weeknight/core/recipes/total-minutes.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { getCalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import { formatDuration } from '@weeknight/core/time/format-duration.ts';
import { useAccount } from '../../hooks/use-account.ts';
import { useClockValue } from '../../hooks/use-clock-value.ts';
import { describeProgress } from '../cook/resume-cooking-card.tsx';
import { useCookValue } from '../cook/session/use-cook-session.ts';
import { isSessionOfGroup } from './is-session-of-group.ts';

/** The captions of entries without a recipe, by kind. */
const KIND_CAPTIONS: Partial<Record<PlanGroup['kind'], string>> = {
  recipe: 'It’s no longer in your recipes.',
  leftovers: 'Nothing to cook, nothing to buy.',
  eatingOut: 'The kitchen has the night off.',
};

function describeEntry(
  group: PlanGroup,
  recipe: CatalogRecipe | null,
  { dinnerTime, currentTime }: { dinnerTime: string; currentTime: number },
): string {
  if (!recipe) return KIND_CAPTIONS[group.kind] ?? 'No recipe needed.';

  const servingsText = formatCount(group.servings, 'serving');
  if (group.cookedAt !== null) return servingsText;
  if (recipe.requiresEntitlement) return 'Needs Weeknight Plus';
  const totalMinutes = estimateTotalMinutes(recipe, group.strategy, group.servings);
  if (totalMinutes === null) return servingsText;
  if (group.date === getCalendarDate(currentTime))
    return describeStartTime(totalMinutes, dinnerTime, currentTime);
  return `${formatDuration(totalMinutes * 60)} · ${servingsText}`;
}

/** Returns the line below the title of an entry's card. */
export function useEntryCaption(group: PlanGroup, recipe: CatalogRecipe | null): string {
  const { dinnerTime } = useAccount().user;
  const progressText = useCookValue((snapshot) =>
    isSessionOfGroup(snapshot.context, group) ? describeProgress(snapshot) : undefined,
  );
  const entryText = useClockValue(
    (currentTime) => describeEntry(group, recipe, { dinnerTime, currentTime }),
    MINUTE_MS,
  );
  return progressText ?? entryText;
}
