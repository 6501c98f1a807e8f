import {
  addCalendarDays,
  DAYS_PER_WEEK,
  listWeekDates,
  type CalendarDate,
} from '@weeknight/core/time/calendar-date.ts';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useServices } from '../../services/services-provider.tsx';
import { playSelectionHaptic } from '../../ui/haptics.ts';
import { useDateParam } from '../plan/use-date-param.ts';
import type { Plan } from '../plan/use-plan.ts';
import type { WeekOffset } from '../plan/week-switcher.tsx';

export interface DateSelection {
  selectedDate: CalendarDate;
  weekDates: CalendarDate[];
  selectDate: (date: CalendarDate) => void;
  /** Selects today if the week contains it, else its first planned date, else its first date. */
  changeWeek: (weekOffset: WeekOffset) => void;
}

/**
 * A selection expires at midnight, so that an app left open shows the new day's dinner. Each new
 * `requestId` route parameter selects the `date` parameter once.
 */
export function useSelectedDate({ entriesByDate, today }: Plan): DateSelection {
  const { firstWeekday } = useServices().deviceLocale;
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  const requestedDate = useDateParam();
  const { requestId } = useLocalSearchParams<{ requestId?: string }>();
  const [handledRequestId, setHandledRequestId] = useState<string>();
  if (requestId !== undefined && requestId !== handledRequestId) {
    setHandledRequestId(requestId);
    setSelection({ date: requestedDate, selectedOn: today });
  }
  const selectedDate = selection.selectedOn === today ? selection.date : today;

  function selectDate(date: CalendarDate): void {
    playSelectionHaptic();
    setSelection({ date, selectedOn: today });
  }

  function changeWeek(weekOffset: WeekOffset): void {
    const dates = listWeekDates(
      addCalendarDays(selectedDate, weekOffset * DAYS_PER_WEEK),
      firstWeekday,
    );
    const firstDate = dates.find((date) => entriesByDate.has(date)) ?? dates[0] ?? today;
    selectDate(dates.includes(today) ? today : firstDate);
  }

  return {
    selectedDate,
    weekDates: listWeekDates(selectedDate, firstWeekday),
    selectDate,
    changeWeek,
  };
}
