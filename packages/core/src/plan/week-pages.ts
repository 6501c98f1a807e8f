import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import {
  addCalendarDays,
  DAYS_PER_WEEK,
  listWeekDates,
  parseCalendarDate,
  type CalendarDate,
} from '../time/calendar-date.ts';

/** Lists `startDate` and the six dates after it. */
export function listWeekFrom(startDate: CalendarDate): CalendarDate[] {
  return listWeekDates(startDate, parseCalendarDate(startDate).getDay());
}

/**
 * Lists the dates of a page of the plan. Page 0 starts at `today` and page -1 ends the day before.
 * Pages from 1 on are calendar weeks. A proposal covers one page.
 */
export function listPageDates(
  pageIndex: number,
  today: CalendarDate,
  firstWeekday: number,
): CalendarDate[] {
  const date = addCalendarDays(today, pageIndex * DAYS_PER_WEEK);
  return pageIndex > 0 ? listWeekDates(date, firstWeekday) : listWeekFrom(date);
}

/** Returns the page of the calendar week of `date`, or 0 for a past `date`. */
export function getPageIndex(
  date: CalendarDate,
  today: CalendarDate,
  firstWeekday: number,
): number {
  const [weekStart = today] = listWeekDates(today, firstWeekday);
  const dayCount = differenceInCalendarDays(parseCalendarDate(date), parseCalendarDate(weekStart));
  return Math.max(0, Math.floor(dayCount / DAYS_PER_WEEK));
}
