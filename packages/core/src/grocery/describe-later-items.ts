import { formatCount } from '../text/format-text.ts';
import { addCalendarDays, DAYS_PER_WEEK, type CalendarDate } from '../time/calendar-date.ts';
import { formatCalendarDate } from '../time/format-date.ts';
import type { GroceryList } from './grocery-item.ts';
import { getListingDate } from './shopping-trip.ts';

function formatFutureDate(date: CalendarDate, today: CalendarDate): string {
  if (date === addCalendarDays(today, 1)) return 'tomorrow';
  const isWithinWeek = date < addCalendarDays(today, DAYS_PER_WEEK);
  return `on ${formatCalendarDate(date, isWithinWeek ? 'weekday' : 'monthAndDay')}`;
}

/** Example: "12 items for dinners from Jan 17. They start joining your list on Saturday." */
export function describeLaterItems(
  { laterItems, tripDate }: GroceryList,
  today: CalendarDate,
): string {
  const firstNeeds = laterItems.flatMap((item) => item.needs.slice(0, 1));
  const [neededDate] = firstNeeds.flatMap((need) => need.group.date ?? []).sort();
  const listingDates = firstNeeds.flatMap((need) => getListingDate(need, tripDate) ?? []).sort();
  const [listingDate] = listingDates;
  if (!neededDate || !listingDate) return '';

  const pluralText = listingDate === listingDates.at(-1) ? 'They join' : 'They start joining';
  const joinText = laterItems.length === 1 ? 'It joins' : pluralText;
  const countText = formatCount(laterItems.length, 'item');
  return [
    `${countText} for dinners from ${formatCalendarDate(neededDate, 'monthAndDay')}.`,
    `${joinText} your list ${formatFutureDate(listingDate, today)}.`,
  ].join(' ');
}
