import { parseCalendarDate, type CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Produces "Jan 9", with the year if it is not that of `today`. */
export function formatCookedDate(cookedDate: CalendarDate, today: CalendarDate): string {
  const date = parseCalendarDate(cookedDate);
  return format(date, isSameYear(date, parseCalendarDate(today)) ? 'MMM d' : 'MMM d, yyyy');
}
