import type { PlanGroup } from '../plan/plan-groups.ts';
import type { Product } from '../products/product.ts';
import { isMeasuringUnit } from '../quantities/units.ts';
import { compareText } from '../text/compare-text.ts';
import { addCalendarDays, type CalendarDate } from '../time/calendar-date.ts';
import { getDatePart, getEndOfDate, type LocalDateTime } from '../time/local-date-time.ts';
import { listCheckValues } from './check-state.ts';
import type { Need } from './demand.ts';
import type { Purchase, PurchaseDetails } from './grocery-rows.ts';
import type { ItemAmount } from './item-amount.ts';
import { findStockAmount, QUANTITY_EPSILON, toStockAmount } from '../products/stock-amount.ts';

/** A purchase lasts at least this long after the last entry that it was bought for. */
const EXPIRY_MARGIN_DAYS = 2;

/** An amount of a food that is bought at once, with the part of it that no need has drawn. */
export interface StockLot {
  details: PurchaseDetails;
  /** The latest consumption time at which the lot can be used. */
  availableUntil: LocalDateTime;
  transferredAt?: LocalDateTime;
  stockUnit: string | null;
  /** In `stockUnit`. It is 0 for a purchase without an amount. */
  remainingQuantity: number;
}

export interface PurchasedLot extends StockLot {
  purchase: Purchase;
}

export interface Allocation<AllocatedNeed extends Need, Lot extends StockLot> {
  /** The covered part of each need, once for each lot that it draws on. */
  draws: { lot: Lot; need: AllocatedNeed }[];
  /** The part of each need that no lot covers. */
  shortfalls: AllocatedNeed[];
}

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
  needs: Pick<Need, 'group'>[],
  purchasedAt: LocalDateTime,
  product: Product,
): PurchaseDetails {
  const lastNeededDate = getDatePart(needs.at(-1)?.group.consumedAt ?? purchasedAt);
  const expiryDate = getExpiryDate(purchasedAt, lastNeededDate, product);
  return {
    origin: 'checked',
    amount,
    packageSize,
    isAmountTyped,
    purchasedAt,
    lastNeededDate,
    expiryDate,
  };
}

export function createLot(details: PurchaseDetails, product: Product): StockLot {
  const amount = findStockAmount(details, product);
  return {
    details,
    availableUntil: getEndOfDate(details.expiryDate),
    stockUnit: amount?.unit ?? null,
    remainingQuantity: amount?.quantity ?? 0,
  };
}

/** Returns no lot for a void purchase. Of several devices' checks, the largest counts, and then the latest. */
function listPurchaseLots(purchase: Purchase, product: Product): PurchasedLot[] {
  const [lot] = listCheckValues(purchase)
    .map((details) => createLot(details, product))
    .sort(
      (left, right) =>
        right.remainingQuantity - left.remainingQuantity ||
        compareText(right.details.purchasedAt, left.details.purchasedAt),
    );
  if (!lot) return [];
  const { depletedAt, transferredAt } = purchase;
  const availableUntil =
    depletedAt !== null && depletedAt < lot.availableUntil ? depletedAt : lot.availableUntil;
  return [{ ...lot, availableUntil, transferredAt, purchase }];
}

/** An entry that was consumed before the returned time drew on none of `purchases`. */
export function getHistoryStartTime(purchases: Purchase[], today: CalendarDate): string {
  let historyStartTime = today;
  for (const { checks } of purchases)
    for (const { value } of checks)
      if (value && value.purchasedAt < historyStartTime) historyStartTime = value.purchasedAt;
  return historyStartTime;
}

/** Lists the lots of one food, earliest expiry first. */
export function listPurchasedLots(purchases: Purchase[], product: Product): PurchasedLot[] {
  return purchases
    .flatMap((purchase) => listPurchaseLots(purchase, product))
    .sort(
      (left, right) =>
        compareText(left.availableUntil, right.availableUntil) ||
        compareText(left.purchase.id, right.purchase.id),
    );
}

/** An entry that was consumed before two scopes merged did not use the other scope's purchases. */
function isFromSameScope({ transferredAt = '' }: StockLot, group: PlanGroup): boolean {
  const groupTransferredAt = group.transferredAt ?? '';
  return (
    transferredAt === groupTransferredAt ||
    (group.consumedAt > transferredAt && group.consumedAt > groupTransferredAt)
  );
}

function isAvailable(lot: StockLot, group: PlanGroup): boolean {
  return (
    group.consumedAt <= lot.availableUntil &&
    lot.details.purchasedAt <= group.consumedAt &&
    !lot.details.precedingEntryIds?.includes(group.id) &&
    isFromSameScope(lot, group)
  );
}

/** A need without an amount is covered by a lot that has something left or was bought for its date. */
function coversUnmeasuredNeed({ remainingQuantity, details }: StockLot, { group }: Need): boolean {
  return (
    remainingQuantity > QUANTITY_EPSILON ||
    details.amount === null ||
    group.consumedAt <= getEndOfDate(details.lastNeededDate)
  );
}

/** Discards the rest of an opened container if it has spoiled by `date`. Sealed containers remain. */
export function discardSpoiledRemainder(lot: StockLot, date: CalendarDate, product: Product): void {
  const { amount, packageSize, lastNeededDate } = lot.details;
  if (!product.openedShelfLifeDays || !amount || isMeasuringUnit(amount.unit)) return;
  if (date <= addCalendarDays(lastNeededDate, product.openedShelfLifeDays)) return;
  const containerSize = toStockAmount({ ...amount, quantity: 1 }, packageSize, product).quantity;
  lot.remainingQuantity =
    Math.floor(lot.remainingQuantity / containerSize + QUANTITY_EPSILON) * containerSize;
}

/**
 * Lets each of `needs`, in order, draw on the `lots` of its food that are available at its
 * consumption time. It reduces their `remainingQuantity`.
 */
export function allocateStock<AllocatedNeed extends Need, Lot extends StockLot>(
  needs: AllocatedNeed[],
  lots: Lot[],
  product: Product,
): Allocation<AllocatedNeed, Lot> {
  const { draws, shortfalls }: Allocation<AllocatedNeed, Lot> = { draws: [], shortfalls: [] };
  for (const need of needs) {
    const availableLots = lots.filter((lot) => isAvailable(lot, need.group));
    if (!need.amount || product.coversAnyAmount) {
      const lot = availableLots.find((candidate) => coversUnmeasuredNeed(candidate, need));
      if (lot) draws.push({ lot, need });
      else shortfalls.push(need);
      continue;
    }

    const { unit } = need.amount;
    let missingQuantity = need.amount.quantity;
    for (const lot of availableLots) {
      if (lot.remainingQuantity <= QUANTITY_EPSILON) continue;
      discardSpoiledRemainder(lot, getDatePart(need.group.consumedAt), product);
      const quantity =
        lot.stockUnit === unit ? Math.min(missingQuantity, lot.remainingQuantity) : 0;
      if (quantity <= QUANTITY_EPSILON) continue;
      lot.remainingQuantity -= quantity;
      missingQuantity -= quantity;
      draws.push({ lot, need: { ...need, amount: { quantity, unit } } });
    }
    if (missingQuantity > QUANTITY_EPSILON)
      shortfalls.push({ ...need, amount: { quantity: missingQuantity, unit } });
  }
  return { draws, shortfalls };
}
