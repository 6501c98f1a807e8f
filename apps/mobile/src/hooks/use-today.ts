import { getCalendarDate, type CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/services-provider.tsx';

function subscribeToTime(listener: () => void): () => void {
  const intervalId = setInterval(listener, MINUTE_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/**
 * Returns the device's date, and renders again only when that changes. Every render reads the clock,
 * so components that share a memoized selector never keep different dates.
 */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTime, () => getCalendarDate(clock.getTime()));
}
