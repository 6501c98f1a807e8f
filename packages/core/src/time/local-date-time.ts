import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { string } from 'yup';
import type { CalendarDate } from './calendar-date.ts';

/** A time as `YYYY-MM-DDTHH:mm:ss`, without a time zone. Such strings sort chronologically. */
export type LocalDateTime = string;

/** Returns `time` in the device's time zone. */
export function getLocalDateTime(time: number | Date): LocalDateTime {
  return lightFormat(time, "yyyy-MM-dd'T'HH:mm:ss");
}

export function getDatePart(dateTime: LocalDateTime): CalendarDate {
  return dateTime.slice(0, 'YYYY-MM-DD'.length);
}

export function getStartOfDate(date: CalendarDate): LocalDateTime {
  return `${date}T00:00:00`;
}

export function getEndOfDate(date: CalendarDate): LocalDateTime {
  return `${date}T23:59:59`;
}

export const localDateTimeSchema = string()
  .required()
  .matches(/^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}$/)
  .test({
    name: 'exists',
    message: '${path} is not an existing time',
    skipAbsent: true,
    test: (dateTime) => isValid(parseISO(dateTime)),
  });
