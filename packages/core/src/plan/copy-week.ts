import type { CatalogRecipe } from '../recipes/recipe.ts';
import { listWeekDates, type CalendarDate } from '../time/calendar-date.ts';
import { createManualEntry } from './plan-edits.ts';
import type { PlanEntryFields } from './plan-entry.ts';

interface CopyContext {
  entriesByDate: ReadonlyMap<CalendarDate, PlanEntryFields>;
  recipesById: ReadonlyMap<string, CatalogRecipe>;
  today: CalendarDate;
}

/** Lists the dates of up to `limit` weeks that have an entry before `weekStart`, newest first. */
export function listPlannedWeeks(
  entriesByDate: CopyContext['entriesByDate'],
  weekStart: CalendarDate,
  firstWeekday: number,
  limit: number,
): CalendarDate[][] {
  const dates = [...entriesByDate.keys()].filter((date) => date < weekStart);
  const weeks: CalendarDate[][] = [];
  for (const date of dates.sort().reverse()) {
    if (weeks.length === limit) break;
    if (!weeks.at(-1)?.includes(date)) weeks.push(listWeekDates(date, firstWeekday));
  }
  return weeks;
}

/**
 * Returns the entries of `sourceDates`, each moved to the same weekday of `targetDates`. It omits a
 * target date that is past or planned, and a recipe that is deleted or requires an entitlement.
 * The copies keep their source's id; the caller assigns new ones.
 */
export function listEntryCopies(
  { entriesByDate, recipesById, today }: CopyContext,
  sourceDates: CalendarDate[],
  targetDates: CalendarDate[],
): PlanEntryFields[] {
  return sourceDates.flatMap((sourceDate, index) => {
    const entry = entriesByDate.get(sourceDate);
    const date = targetDates[index];
    if (!entry || !date || date < today || entriesByDate.has(date)) return [];
    const isAvailable =
      entry.recipeId === null || recipesById.get(entry.recipeId)?.requiresEntitlement === false;
    return isAvailable ? [createManualEntry({ ...entry, date })] : [];
  });
}
