import { getCalendarDate, type CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import { useCurrentTime } from './use-current-time.ts';

/** Returns the device's date, which follows midnight while the screen is open. */
export function useToday(): CalendarDate {
  return getCalendarDate(useCurrentTime(MINUTE_MS));
}
