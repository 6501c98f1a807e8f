import { calendarDateSchema } from '@weeknight/core/api/field-schemas.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useLocalSearchParams } from 'expo-router';
import { useToday } from '../../hooks/use-today.ts';

/** Returns the route's `date` parameter, or today if it is missing or invalid. */
export function useDateParam(): CalendarDate {
  const { date } = useLocalSearchParams<{ date?: string }>();
  const today = useToday();
  return calendarDateSchema.isValidSync(date) ? date : today;
}
