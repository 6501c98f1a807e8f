import { getPageIndex, listPageDates } from '@weeknight/core/plan/week-pages.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useServices } from '../../services/services-provider.tsx';
import { playSelectionHaptic } from '../../ui/haptics.ts';
import { useDateParam } from '../plan/use-date-param.ts';
import type { Plan } from '../plan/use-plan.ts';
import type { WeekOffset } from '../plan/week-switcher.tsx';

export interface DateSelection {
  selectedDate: CalendarDate;
  /** 0 for the seven dates from today, and negative for past weeks. */
  pageIndex: number;
  weekDates: CalendarDate[];
  /** `date` is one of `weekDates`. */
  selectDate: (date: CalendarDate) => void;
  selectToday: () => void;
  changeWeek: (weekOffset: WeekOffset) => void;
}

/**
 * A selection expires at midnight, so that an app left open shows the new date's entries. Each new
 * `requestId` route parameter opens the page of the `date` parameter once.
 */
export function useSelectedDate({ groupsByDate, today }: Plan): DateSelection {
  const { firstWeekday } = useServices().deviceLocale;
  const todaySelection = { date: today, pageIndex: 0, selectedOn: today };
  const [selection, setSelection] = useState(todaySelection);
  const requestedDate = useDateParam();
  const { requestId } = useLocalSearchParams<{ requestId?: string }>();
  const [handledRequestId, setHandledRequestId] = useState<string>();

  /** Returns today for its page, and for another the planned date that is nearest to today. */
  function getInitialDate(index: number): CalendarDate {
    if (index === 0) return today;
    const dates = listPageDates(index, today, firstWeekday);
    if (index < 0) dates.reverse();
    return dates.find((date) => groupsByDate.has(date)) ?? dates[0] ?? today;
  }

  if (requestId !== undefined && requestId !== handledRequestId) {
    const requestedIndex = getPageIndex(requestedDate, today, firstWeekday);
    setHandledRequestId(requestId);
    setSelection({
      date: getInitialDate(requestedIndex),
      pageIndex: requestedIndex,
      selectedOn: today,
    });
  }
  const { date: selectedDate, pageIndex } =
    selection.selectedOn === today ? selection : todaySelection;

  function updateSelection(date: CalendarDate, nextPageIndex: number): void {
    playSelectionHaptic();
    setSelection({ date, pageIndex: nextPageIndex, selectedOn: today });
  }

  function changeWeek(weekOffset: WeekOffset): void {
    const nextPageIndex = pageIndex + weekOffset;
    updateSelection(getInitialDate(nextPageIndex), nextPageIndex);
  }

  return {
    selectedDate,
    pageIndex,
    weekDates: listPageDates(pageIndex, today, firstWeekday),
    selectDate: (date) => updateSelection(date, pageIndex),
    selectToday: () => updateSelection(today, 0),
    changeWeek,
  };
}
