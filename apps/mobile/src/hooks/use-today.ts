import { getCalendarDate, type CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import { useClockValue } from './use-clock-value.ts';

/**
 * Returns the device's date, and renders again only when that changes. Every render reads the clock,
 * so components that share a memoized selector never keep different dates.
 */
export function useToday(): CalendarDate {
  return useClockValue(getCalendarDate, MINUTE_MS);
}
