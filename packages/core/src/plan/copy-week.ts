import type { RatingsById } from '../feedback/recipe-feedback.ts';
import type { RecipesById } from '../recipes/recipe.ts';
import { listWeekDates, parseCalendarDate, type CalendarDate } from '../time/calendar-date.ts';
import { findLeftoversSource, listLeftovers } from './leftovers.ts';
import type { NewEntry } from './plan-edits.ts';
import type { PlanGroup } from './plan-groups.ts';
import { listDateGroups, type GroupsByDate } from './plan-queries.ts';

interface CopyContext {
  groups: readonly PlanGroup[];
  groupsByDate: GroupsByDate;
  feedback: RatingsById;
  recipesById: RecipesById;
  today: CalendarDate;
}

/**
 * Lists the dates of up to `limit` weeks that have an entry before `weekStart`, newest first. Each
 * starts on the weekday of `weekStart`.
 */
export function listPlannedWeeks(
  groupsByDate: GroupsByDate,
  weekStart: CalendarDate,
  limit: number,
): CalendarDate[][] {
  const firstWeekday = parseCalendarDate(weekStart).getDay();
  const dates = [...groupsByDate.keys()].filter((date) => date < weekStart);
  const weeks: CalendarDate[][] = [];
  for (const date of dates.sort().reverse()) {
    if (weeks.length === limit) break;
    if (!weeks.at(-1)?.includes(date)) weeks.push(listWeekDates(date, firstWeekday));
  }
  return weeks;
}

/** A kind that only a newer server knows is not copied, since it may have fields of its own. */
function canCopyGroup(
  { recipesById, feedback }: CopyContext,
  { kind, recipeId }: PlanGroup,
): boolean {
  if (feedback.get(recipeId ?? '')?.rating === 'never') return false;
  if (kind === 'recipe') return recipesById.get(recipeId ?? '')?.requiresEntitlement === false;
  return ['leftovers', 'eatingOut', 'text'].includes(kind);
}

/** Leftovers name their recipe, and a recipe includes their servings, only if both are copied. */
function copyGroup(
  { groups }: CopyContext,
  group: PlanGroup,
  date: CalendarDate,
  isCopied: (other: PlanGroup) => boolean,
): NewEntry {
  const { kind, recipeId, text, strategy, servings } = group;
  const source = kind === 'recipe' ? group : findLeftoversSource(groups, group);
  const leftovers = listLeftovers(groups, group);
  return {
    date,
    kind,
    recipeId: source && isCopied(source) ? recipeId : null,
    text: kind === 'text' ? text : null,
    strategy,
    servings: leftovers.some(isCopied)
      ? servings
      : Math.min(servings, ...leftovers.map((other) => other.servings)),
  };
}

/**
 * Returns the entries of `sourceDates`, each moved to the same index of `targetDates`. It omits a
 * target date that is past or planned, and a recipe that is deleted, is rated `never` or requires an
 * entitlement.
 */
export function listEntryCopies(
  context: CopyContext,
  sourceDates: CalendarDate[],
  targetDates: CalendarDate[],
): NewEntry[] {
  const copies = sourceDates.flatMap((sourceDate, index) => {
    const date = targetDates[index];
    if (!date || date < context.today || context.groupsByDate.has(date)) return [];
    return listDateGroups(context, sourceDate)
      .filter((group) => canCopyGroup(context, group))
      .map((group) => ({ group, date }));
  });
  const isCopied = ({ id }: PlanGroup): boolean => copies.some(({ group }) => group.id === id);
  return copies.map(({ group, date }) => copyGroup(context, group, date, isCopied));
}
