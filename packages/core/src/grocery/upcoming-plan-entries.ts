import type { PlanEntry } from '../plan/plan-entry.ts';
import { listUpcomingDates } from '../plan/upcoming-dates.ts';
import { listActiveRows } from '../rows/table.ts';
import type { CalendarDate } from '../time/calendar-date.ts';

/** Lists the week's plan entries that still need groceries: its upcoming recipes, by date. */
export function listUpcomingPlanEntries(
  planEntries: ReadonlyMap<string, PlanEntry>,
  weekStart: CalendarDate,
  today: CalendarDate,
): PlanEntry[] {
  const dates = new Set(listUpcomingDates(weekStart, today));
  return listActiveRows(planEntries)
    .filter(({ kind, date }) => kind === 'recipe' && dates.has(date))
    .sort((left, right) => (left.date < right.date ? -1 : 1));
}
