import type { PlanEntry } from '../plan/plan-entry.ts';
import { listActiveRows } from '../sync/scope-rows.ts';
import { addCalendarDays, DAYS_PER_WEEK, type CalendarDate } from '../time/calendar-date.ts';

/** Lists the week's plan entries that still need groceries: recipes from `today` on, by date. */
export function listUpcomingPlanEntries(
  planEntries: ReadonlyMap<string, PlanEntry>,
  weekStart: CalendarDate,
  today: CalendarDate,
): PlanEntry[] {
  const nextWeekStart = addCalendarDays(weekStart, DAYS_PER_WEEK);
  return listActiveRows(planEntries)
    .filter(
      ({ kind, date }) =>
        kind === 'recipe' && date >= today && date >= weekStart && date < nextWeekStart,
    )
    .sort((left, right) => (left.date < right.date ? -1 : 1));
}
