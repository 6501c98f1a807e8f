import type { CatalogRecipe } from '../recipes/recipe.ts';
import { listWeekDates, parseCalendarDate, type CalendarDate } from '../time/calendar-date.ts';
import type { NewEntry } from './plan-edits.ts';
import type { PlanGroup } from './plan-groups.ts';
import { listDateGroups, type GroupsByDate } from './plan-queries.ts';

interface CopyContext {
  groupsByDate: GroupsByDate;
  recipesById: ReadonlyMap<string, CatalogRecipe>;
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
function canCopyGroup({ recipesById }: CopyContext, { kind, recipeId }: PlanGroup): boolean {
  if (kind === 'recipe') return recipesById.get(recipeId ?? '')?.requiresEntitlement === false;
  return ['leftovers', 'eatingOut', 'text'].includes(kind);
}

/**
 * Returns the entries of `sourceDates`, each moved to the same index of `targetDates`. It omits a
 * target date that is past or planned, and a recipe that is deleted or requires an entitlement.
 * Leftovers name their recipe only if that is copied too.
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
      .map(({ kind, recipeId, text, strategy, servings }) => ({
        date,
        kind,
        recipeId,
        text: kind === 'text' ? text : null,
        strategy,
        servings,
      }));
  });
  const recipeIds = copies.filter(({ kind }) => kind === 'recipe').map(({ recipeId }) => recipeId);
  return copies.map((copy) =>
    recipeIds.includes(copy.recipeId) ? copy : { ...copy, recipeId: null },
  );
}
