import type { PlanGroup } from '../plan/plan-groups.ts';
import { getProduct } from '../products/get-product.ts';
import { addCalendarDays, DAYS_PER_WEEK, type CalendarDate } from '../time/calendar-date.ts';
import { getDatePart, getEndOfDate, type LocalDateTime } from '../time/local-date-time.ts';
import { listCheckValues } from './check-state.ts';
import type { Need, UpcomingNeed } from './demand.ts';
import type { GroceryItem, GroceryList } from './grocery-item.ts';
import type { Purchase, PurchaseDetails } from './grocery-rows.ts';

/** A need leaves "Later" as many days before its date as its food keeps, within these bounds. */
const MIN_LEAD_DAYS = 6;
const MAX_LEAD_DAYS = 9;

/** It is at most `MIN_LEAD_DAYS`, so that a deferred need still leaves "Later" before its date. */
const DEFERRAL_DAYS = MIN_LEAD_DAYS;

/** Fewer checks are a top-up, which must not hide items from the trip that follows it. */
const MIN_TRIP_CHECK_COUNT = 5;

/** The `checks` of one date are a trip if they outnumber the items that they left to buy. */
function isTrip(checks: PurchaseDetails[]): boolean {
  if (checks.length < MIN_TRIP_CHECK_COUNT) return false;
  return checks.some(({ uncheckedItemCount = Infinity }) => uncheckedItemCount <= checks.length);
}

/** Returns the time of the last check of the latest trip, unless that is `DEFERRAL_DAYS` old. */
export function findTripTime(
  purchases: Purchase[],
  today: CalendarDate,
): LocalDateTime | undefined {
  const startTime = getEndOfDate(addCalendarDays(today, -DEFERRAL_DAYS));
  const endTime = getEndOfDate(today);
  const checks = purchases
    .flatMap(listCheckValues)
    .filter(({ purchasedAt }) => purchasedAt > startTime && purchasedAt <= endTime)
    .filter(({ uncheckedItemCount }) => uncheckedItemCount !== undefined);
  return [...Map.groupBy(checks, (check) => getDatePart(check.purchasedAt)).values()]
    .filter(isTrip)
    .flatMap((tripChecks) => tripChecks.map((check) => check.purchasedAt))
    .sort()
    .at(-1);
}

/** Returns the date of `tripTime` if one of `groups` was then planned a week or more ahead. */
export function findTripDate(
  tripTime: LocalDateTime | undefined,
  groups: PlanGroup[],
): CalendarDate | null {
  if (!tripTime) return null;
  const tripDate = getDatePart(tripTime);
  const nextWeekDate = addCalendarDays(tripDate, DAYS_PER_WEEK);
  const wasPlannedAhead = groups.some(
    ({ date, plannedAt }) => date !== null && date >= nextWeekDate && plannedAt <= tripTime,
  );
  return wasPlannedAhead ? tripDate : null;
}

/**
 * Returns the date on which a need leaves "Later", or null if it is undated and so never there. One
 * that would leave within `DEFERRAL_DAYS` of `tripDate` waits for their end, because items that
 * arrive every morning after a trip look like lost purchases.
 */
export function getListingDate(
  { foodKey, group: { date, plannedAt } }: Need,
  tripDate: CalendarDate | null,
): CalendarDate | null {
  if (date === null) return null;
  const { shelfLifeDays } = getProduct(foodKey);
  const leadDays = Math.min(Math.max(shelfLifeDays, MIN_LEAD_DAYS), MAX_LEAD_DAYS);
  const listingDate = addCalendarDays(date, -leadDays);
  if (!tripDate || listingDate <= tripDate || listingDate <= plannedAt) return listingDate;
  const deferredDate = addCalendarDays(tripDate, DEFERRAL_DAYS);
  return listingDate < deferredDate ? deferredDate : listingDate;
}

/** Lists the `needs` of one food up to the last that is due, since earlier ones draw on its purchase. */
export function listDueNeeds(
  needs: UpcomingNeed[],
  tripDate: CalendarDate,
  today: CalendarDate,
): UpcomingNeed[] {
  const lastIndex = needs.findLastIndex(
    (need) => (getListingDate(need, tripDate) ?? today) <= today,
  );
  return needs.slice(0, lastIndex + 1);
}

/**
 * Returns the `uncheckedItemCount` of a check of `item` at `now`. After `tripDate`, only checks of
 * the deferred items have one, since a top-up that counted as a trip would defer them again.
 */
export function getUncheckedItemCount(
  item: GroceryItem,
  { items, laterItems, tripDate }: GroceryList,
  now: LocalDateTime,
): number | undefined {
  if (!tripDate || tripDate >= getDatePart(now))
    return items.filter(({ checked, plannedAmount }) => !checked && plannedAmount).length;
  const deferredDate = addCalendarDays(tripDate, DEFERRAL_DAYS);
  const deferredItems = laterItems.filter(({ needs }) =>
    needs.some((need) => getListingDate(need, tripDate) === deferredDate),
  );
  return deferredItems.some(({ id }) => id === item.id) ? deferredItems.length : undefined;
}
