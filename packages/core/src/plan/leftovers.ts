import { addCalendarDays, type CalendarDate } from '../time/calendar-date.ts';
import type { PlanGroup } from './plan-groups.ts';
import { listRecipeGroups } from './plan-queries.ts';

/** How long a cooked recipe keeps in the refrigerator. */
export const LEFTOVERS_SHELF_LIFE_DAYS = 4;

/** Returns the latest group, up to the date of `leftovers`, that cooks the recipe that it names. */
export function findLeftoversSource(
  groups: readonly PlanGroup[],
  { kind, recipeId, date }: Pick<PlanGroup, 'kind' | 'recipeId' | 'date'>,
): PlanGroup | undefined {
  if (kind !== 'leftovers' || recipeId === null || date === null) return undefined;
  return listRecipeGroups(groups, recipeId).findLast(
    (group) => group.date !== null && group.date <= date,
  );
}

export function listLeftovers(groups: readonly PlanGroup[], source: PlanGroup): PlanGroup[] {
  return groups.filter(
    (group) =>
      group.recipeId === source.recipeId && findLeftoversSource(groups, group)?.id === source.id,
  );
}

/** Lists the ids of the recipes whose leftovers still keep on `date`, latest first. */
export function listLeftoversRecipeIds(groups: readonly PlanGroup[], date: CalendarDate): string[] {
  const minDate = addCalendarDays(date, -LEFTOVERS_SHELF_LIFE_DAYS);
  const sources = groups.filter(
    (group) =>
      group.kind === 'recipe' && group.date !== null && group.date >= minDate && group.date < date,
  );
  return [...new Set(sources.reverse().flatMap((group) => group.recipeId ?? []))];
}
