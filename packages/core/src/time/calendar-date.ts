import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A date as `YYYY-MM-DD`, without a time zone. Such strings sort chronologically. */
export type CalendarDate = string;

export const DAYS_PER_WEEK = 7;

/** Returns the date of `time` in the device's time zone. */
export function getCalendarDate(time: number | Date): CalendarDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the device's time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** Returns the epoch milliseconds of `timeOfDay` (`HH:mm`) on `date` in the device's time zone. */
export function getLocalTime(date: CalendarDate, timeOfDay: string): number {
  return parseISO(`${date}T${timeOfDay}`).getTime();
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** Lists the seven dates of the week that contains `date`. `firstWeekday` is 0 for Sunday. */
export function listWeekDates(date: CalendarDate, firstWeekday: number): CalendarDate[] {
  const dateIndex =
    (parseCalendarDate(date).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addCalendarDays(date, index - dateIndex),
  );
}
