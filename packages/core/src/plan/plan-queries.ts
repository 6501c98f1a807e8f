import { applySubstitutions } from '../eaters/apply-substitutions.ts';
import type { CatalogRecipe, RecipesById } from '../recipes/recipe.ts';
import { addCalendarDays, type CalendarDate } from '../time/calendar-date.ts';
import { isUpcoming, type PlanGroup } from './plan-groups.ts';

/** The groups of each planned date. The first one is the date's main group. */
export type GroupsByDate = ReadonlyMap<CalendarDate, readonly PlanGroup[]>;

/** Uncooked recipes come first, then cooked ones, then the other kinds. */
function getDisplayRank({ kind, cookedAt }: PlanGroup): number {
  if (kind !== 'recipe') return 2;
  return cookedAt === null ? 0 : 1;
}

export function indexGroupsByDate(groups: readonly PlanGroup[]): GroupsByDate {
  const groupsByDate = new Map<CalendarDate, PlanGroup[]>();
  for (const group of groups) {
    if (group.date === null) continue;
    const dateGroups = [...(groupsByDate.get(group.date) ?? []), group];
    dateGroups.sort((left, right) => getDisplayRank(left) - getDisplayRank(right));
    groupsByDate.set(group.date, dateGroups);
  }
  return groupsByDate;
}

export function listDateGroups(
  { groupsByDate }: { groupsByDate: GroupsByDate },
  date: CalendarDate,
): readonly PlanGroup[] {
  return groupsByDate.get(date) ?? [];
}

/** Returns the recipe as `group` cooks it, whatever the eaters need now. */
export function findGroupRecipe(
  recipesById: RecipesById,
  { recipeId, substitutions }: PlanGroup,
): CatalogRecipe | undefined {
  const recipe = recipesById.get(recipeId ?? '');
  return recipe && applySubstitutions(recipe, substitutions);
}

/** Lists the groups that cook `recipeId`. Its leftovers are not among them. */
export function listRecipeGroups(
  groups: readonly PlanGroup[],
  recipeId: string | null,
): PlanGroup[] {
  return groups.filter((group) => group.kind === 'recipe' && group.recipeId === recipeId);
}

export function listUpcomingRecipeGroups(
  groups: readonly PlanGroup[],
  recipeId: string,
  today: CalendarDate,
): PlanGroup[] {
  return listRecipeGroups(groups, recipeId).filter((group) => isUpcoming(group, today));
}

/** Returns the upcoming group of `recipeId` that is on `date` or has no date. */
export function findReusableGroup(
  groups: readonly PlanGroup[],
  { recipeId, date }: { recipeId: string; date: CalendarDate | null },
  today: CalendarDate,
): PlanGroup | undefined {
  return listUpcomingRecipeGroups(groups, recipeId, today).find(
    (group) => group.date === null || group.date === date,
  );
}

export function listUndatedGroups(groups: readonly PlanGroup[], today: CalendarDate): PlanGroup[] {
  return groups.filter((group) => group.date === null && isUpcoming(group, today));
}

/** Returns the first date from `startDate` on that none of `groups` has. */
export function findFirstEmptyDate(
  groups: readonly Pick<PlanGroup, 'date'>[],
  startDate: CalendarDate,
): CalendarDate {
  const plannedDates = new Set(groups.map((group) => group.date));
  let date = startDate;
  while (plannedDates.has(date)) date = addCalendarDays(date, 1);
  return date;
}
