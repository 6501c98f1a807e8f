import { listUpcomingPlanEntries } from '@weeknight/core/grocery/upcoming-plan-entries.ts';
import {
  addCalendarDays,
  DAYS_PER_WEEK,
  listWeekDates,
} from '@weeknight/core/time/calendar-date.ts';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useClientState } from '../../../hooks/use-client.ts';
import { useToday } from '../../../hooks/use-today.ts';
import { useServices } from '../../../services/services-provider.tsx';
import type { Action } from '../../../ui/inline-action.tsx';

/** Returns the action that reviews the next seven nights, or next week if they have no recipe. */
export function useWeekReviewAction(): Action | null {
  const today = useToday();
  const { firstWeekday } = useServices().deviceLocale;
  const planEntries = useClientState((state) => state.sharedRows.planEntries);

  return useMemo(() => {
    const [currentWeekStart = today] = listWeekDates(today, firstWeekday);
    const week = [
      { label: 'Add this week', weekStart: currentWeekStart },
      { label: 'Add next week', weekStart: addCalendarDays(currentWeekStart, DAYS_PER_WEEK) },
    ].find(({ weekStart }) => listUpcomingPlanEntries(planEntries, weekStart, today).length > 0);
    if (!week) return null;
    const { label, weekStart } = week;
    return {
      label,
      onPress: () => router.push({ pathname: '/grocery-review', params: { weekStart } }),
    };
  }, [planEntries, today, firstWeekday]);
}
