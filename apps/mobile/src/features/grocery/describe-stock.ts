import { formatNeeds } from '@weeknight/core/grocery/format-grocery-item.ts';
import type { StockItem } from '@weeknight/core/grocery/grocery-item.ts';
import type { UnitSystem } from '@weeknight/core/quantities/amount.ts';
import { addCalendarDays, type CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import { getDatePart } from '@weeknight/core/time/local-date-time.ts';

function formatPastDate(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'today';
  return date === addCalendarDays(today, -1)
    ? 'yesterday'
    : formatCalendarDate(date, 'monthAndDay');
}

function describeOrigin({ latestPurchase }: StockItem, today: CalendarDate): string {
  if (!latestPurchase) return 'Always at home';
  const dateText = formatPastDate(getDatePart(latestPurchase.purchasedAt), today);
  return `${latestPurchase.origin === 'owned' ? 'You had it' : 'Bought'} ${dateText}`;
}

/** Example: "Bought Jan 2 · uses 6 cloves". */
export function describeStock(
  item: StockItem,
  today: CalendarDate,
  unitSystem: UnitSystem,
): string {
  const originText = describeOrigin(item, today);
  const needText = formatNeeds(item.needs, unitSystem);
  return needText ? `${originText} · uses ${needText}` : originText;
}
