import type { Product } from '../products/product.ts';
import { addCalendarDays, type CalendarDate } from '../time/calendar-date.ts';
import { getDatePart, type LocalDateTime } from '../time/local-date-time.ts';
import type { Need } from './demand.ts';
import type { PurchaseDetails } from './grocery-rows.ts';
import type { ItemAmount } from './item-amount.ts';
import { allocateStock, createLot } from './stock.ts';

/** A purchase lasts at least this long after the last entry that it was bought for. */
const EXPIRY_MARGIN_DAYS = 2;

export function getExpiryDate(
  purchasedAt: LocalDateTime,
  lastNeededDate: CalendarDate,
  product: Product,
): CalendarDate {
  const minExpiryDate = addCalendarDays(lastNeededDate, EXPIRY_MARGIN_DAYS);
  const shelfLifeEndDate = addCalendarDays(getDatePart(purchasedAt), product.shelfLifeDays);
  return shelfLifeEndDate > minExpiryDate ? shelfLifeEndDate : minExpiryDate;
}

/** `needs` are what the purchase is for, by consumption time. */
export function buildPurchaseDetails(
  { amount, packageSize, isAmountTyped }: ItemAmount,
  needs: Need[],
  purchasedAt: LocalDateTime,
  product: Product,
): PurchaseDetails {
  const lastNeededDate = getDatePart(needs.at(-1)?.group.consumedAt ?? purchasedAt);
  const expiryDate = getExpiryDate(purchasedAt, lastNeededDate, product);
  const dates = { purchasedAt, lastNeededDate, expiryDate };
  return { origin: 'checked', amount, packageSize, isAmountTyped, ...dates };
}

export function coversNeeds(details: PurchaseDetails, needs: Need[], product: Product): boolean {
  return allocateStock(needs, [createLot(details, product)], product).length === 0;
}
