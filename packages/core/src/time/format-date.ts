import { format } from 'date-fns/format';
import { parseCalendarDate, type CalendarDate } from './calendar-date.ts';

const DATE_PATTERNS = {
  day: 'd',
  shortWeekday: 'EEE',
  weekday: 'EEEE',
  weekdayAndDay: 'EEE d',
  month: 'MMMM',
  monthAndDay: 'MMM d',
  full: 'EEEE, MMM d',
};

export function formatCalendarDate(date: CalendarDate, style: keyof typeof DATE_PATTERNS): string {
  return format(parseCalendarDate(date), DATE_PATTERNS[style]);
}

/** Formats the first and last of `dates`: "Jan 11 – 17" or "Jan 31 – Feb 6". */
export function formatDateRange(dates: readonly CalendarDate[]): string {
  const [firstDate = '', lastDate = ''] = [dates[0], dates.at(-1)];
  const isSameMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7);
  const lastText = formatCalendarDate(lastDate, isSameMonth ? 'day' : 'monthAndDay');
  return `${formatCalendarDate(firstDate, 'monthAndDay')} – ${lastText}`;
}

/** Formats epoch milliseconds for the device's locale: "6:10 PM" or "18:10". */
export function formatTimeOfDay(time: number): string {
  return new Date(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** Like `formatTimeOfDay`, without the "PM" that the context implies: "6:10" or "18:10". */
export function formatClockTime(time: number): string {
  return formatTimeOfDay(time).replace(/\sPM$/i, '');
}
