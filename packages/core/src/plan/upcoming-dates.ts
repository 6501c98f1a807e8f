import { addCalendarDays, DAYS_PER_WEEK, type CalendarDate } from '../time/calendar-date.ts';

/** Lists the dates of a future week, seven from `today` for the current one, and none for a past one. */
export function listUpcomingDates(weekStart: CalendarDate, today: CalendarDate): CalendarDate[] {
  if (addCalendarDays(weekStart, DAYS_PER_WEEK) <= today) return [];
  const firstDate = weekStart > today ? weekStart : today;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addCalendarDays(firstDate, index));
}
