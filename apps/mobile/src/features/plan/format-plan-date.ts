import {
  addCalendarDays,
  DAYS_PER_WEEK,
  type CalendarDate,
} from '@weeknight/core/time/calendar-date.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';

export const UNDATED_LABEL = 'No night yet';

/** Names `date` inside a sentence: "tonight", a weekday within the next six days, or else in full. */
export function formatDateName(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'tonight';
  const isWithinWeek = date > today && date < addCalendarDays(today, DAYS_PER_WEEK);
  return formatCalendarDate(date, isWithinWeek ? 'weekday' : 'full');
}

/** Like `formatDateName`, for a label that stands alone. */
export function formatDateLabel(date: CalendarDate | null, today: CalendarDate): string {
  if (date === null) return UNDATED_LABEL;
  return date === today ? 'Tonight' : formatDateName(date, today);
}
