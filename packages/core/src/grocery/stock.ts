import type { PlanGroup } from '../plan/plan-groups.ts';
import type { Product } from '../products/product.ts';
import { findStockAmount, QUANTITY_EPSILON } from '../products/stock-amount.ts';
import { isMeasuringUnit } from '../quantities/units.ts';
import { compareText } from '../text/compare-text.ts';
import { addCalendarDays, type CalendarDate } from '../time/calendar-date.ts';
import { getDatePart, getEndOfDate, type LocalDateTime } from '../time/local-date-time.ts';
import { isChecked, listCheckValues } from './check-state.ts';
import { isUpcomingNeed, type Need, type UpcomingNeed } from './demand.ts';
import type { Purchase, PurchaseDetails } from './grocery-rows.ts';

/** A need that empties a lot is covered if it then lacks at most this share of what was bought. */
const STOCK_TOLERANCE = 0.04;

/** An amount of a food that is bought at once. */
export interface StockLot {
  details: PurchaseDetails;
  /** Undefined while the lot is still to buy. */
  purchase?: Purchase;
  /** Other devices' purchases of the same item, which add no stock. */
  duplicates?: Purchase[];
  /** When the lot came from another scope. Set by `allocateStock`. */
  transferredAt?: LocalDateTime;
  /** The latest consumption time at which the lot can be used. */
  availableUntil: LocalDateTime;
  /** The stock unit of both quantities. They are 0 for a purchase without an amount. */
  unit: string | null;
  quantity: number;
  remainingQuantity: number;
  /** The part of each upcoming need that the lot covers. */
  needs: UpcomingNeed[];
}

export interface PurchasedLot extends StockLot {
  purchase: Purchase;
}

export function createLot(details: PurchaseDetails, product: Product): StockLot {
  const { quantity = 0, unit = null } = findStockAmount(details, product) ?? {};
  const availableUntil = getEndOfDate(details.expiryDate);
  return { details, availableUntil, unit, quantity, remainingQuantity: quantity, needs: [] };
}

/** Purchases have one key if they are checks of one item that were made in one scope. */
function getDuplicateKey(purchase: Purchase): string {
  return `${purchase.transferredAt}/${listCheckValues(purchase)[0]?.itemKey ?? purchase.id}`;
}

/** Of several devices' checks of one item, the largest counts, and then the latest. */
function selectCountedLot(left: PurchasedLot, right: PurchasedLot): PurchasedLot {
  const order =
    left.quantity - right.quantity ||
    comparePurchaseTimes(left, right) ||
    compareText(left.purchase.id, right.purchase.id);
  return order >= 0 ? left : right;
}

/** An undated recipe has one `itemKey` each time that it is listed, so only concurrent checks match. */
function isConcurrentCheck(left: PurchaseDetails, right: PurchaseDetails): boolean {
  return (
    getDatePart(left.purchasedAt) <= right.lastNeededDate &&
    getDatePart(right.purchasedAt) <= left.lastNeededDate
  );
}

/** "Need it" ends a lot through its own purchase, or through a duplicate once the lot was bought. */
function getEndTime(lot: PurchasedLot, duplicates: Purchase[]): LocalDateTime {
  const depletionTimes = duplicates
    .flatMap(({ depletedAt }) => depletedAt ?? [])
    .filter((time) => time >= lot.details.purchasedAt)
    .concat(lot.purchase.depletedAt ?? []);
  return depletionTimes.reduce((left, right) => (left < right ? left : right), lot.availableUntil);
}

/** Builds one lot for each set of concurrent `purchases`, which are checked and have one key. */
function mergePurchases(purchases: Purchase[], product: Product): PurchasedLot[] {
  if (purchases.length === 0) return [];
  const lot = purchases
    .flatMap((purchase) =>
      listCheckValues(purchase).map((details) => ({ ...createLot(details, product), purchase })),
    )
    .reduce(selectCountedLot);
  const otherPurchases = purchases.filter((purchase) => purchase !== lot.purchase);
  const duplicates = otherPurchases.filter((purchase) =>
    listCheckValues(purchase).some((details) => isConcurrentCheck(details, lot.details)),
  );
  const remainingPurchases = otherPurchases.filter((purchase) => !duplicates.includes(purchase));
  return [
    { ...lot, duplicates, availableUntil: getEndTime(lot, duplicates) },
    ...mergePurchases(remainingPurchases, product),
  ];
}

export function comparePurchaseTimes(left: StockLot, right: StockLot): number {
  return compareText(left.details.purchasedAt, right.details.purchasedAt);
}

/**
 * Lists the lots of one food, earliest expiry first. A food that spoils once it is opened goes by
 * `lastNeededDate` alone, which determines when its opened containers expire.
 */
export function listPurchasedLots(purchases: Purchase[], product: Product): PurchasedLot[] {
  return [...Map.groupBy(purchases.filter(isChecked), getDuplicateKey).values()]
    .flatMap((itemPurchases) => mergePurchases(itemPurchases, product))
    .sort(
      (left, right) =>
        (product.openedShelfLifeDays
          ? 0
          : compareText(left.availableUntil, right.availableUntil)) ||
        compareText(left.details.lastNeededDate, right.details.lastNeededDate) ||
        comparePurchaseTimes(left, right) ||
        compareText(left.purchase.id, right.purchase.id),
    );
}

/** An entry that was consumed before the returned time drew on none of `purchases`. */
export function getHistoryStartTime(purchases: Purchase[], today: CalendarDate): string {
  let historyStartTime = today;
  for (const { checks } of purchases)
    for (const { value } of checks)
      if (value && value.purchasedAt < historyStartTime) historyStartTime = value.purchasedAt;
  return historyStartTime;
}

/** A purchase that was still queued on a device during a transfer has the time of its entry. */
function findTransferTime(
  { purchase, details }: StockLot,
  needs: Need[],
): LocalDateTime | undefined {
  const need = needs.find(({ group }) => group.ids.includes(details.entryId ?? ''));
  return purchase?.transferredAt ?? need?.group.transferredAt;
}

/** An entry that was consumed before two scopes merged did not use the other scope's purchases. */
function isFromSameScope(lot: StockLot, { transferredAt, consumedAt }: PlanGroup): boolean {
  if (lot.transferredAt === transferredAt) return true;
  return consumedAt > (lot.transferredAt ?? '') && consumedAt > (transferredAt ?? '');
}

function isAvailable(lot: StockLot, need: Need): boolean {
  const { group } = need;
  return (
    group.consumedAt <= lot.availableUntil &&
    lot.details.purchasedAt <= group.consumedAt &&
    !lot.details.precedingEntryIds?.includes(group.id) &&
    (isUpcomingNeed(need) || isFromSameScope(lot, group))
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
  const { amount, lastNeededDate } = lot.details;
  if (!product.openedShelfLifeDays || !amount || isMeasuringUnit(amount.unit)) return;
  if (date <= addCalendarDays(lastNeededDate, product.openedShelfLifeDays)) return;
  const containerSize = lot.quantity / amount.quantity;
  lot.remainingQuantity =
    Math.floor(lot.remainingQuantity / containerSize + QUANTITY_EPSILON) * containerSize;
}

function coversQuantity(lot: StockLot, quantity: number): boolean {
  return quantity <= lot.remainingQuantity + lot.quantity * STOCK_TOLERANCE;
}

/** A `quantity` that would empty all `lots` draws on only one if the tolerance of that one covers it. */
function selectLots(lots: StockLot[], quantity: number): StockLot[] {
  const totalQuantity = lots.reduce((sum, lot) => sum + lot.remainingQuantity, 0);
  const soleLot = quantity >= totalQuantity && lots.find((lot) => coversQuantity(lot, quantity));
  return soleLot ? [soleLot] : lots;
}

/** Takes `need` out of `lots`. Returns the part of it that they do not cover, if there is one. */
function drawNeed<Drawn extends Need>(need: Drawn, lots: StockLot[], product: Product): Drawn[] {
  const availableLots = lots.filter((lot) => isAvailable(lot, need));
  if (!need.amount || product.coversAnyAmount) {
    const lot = availableLots.find((candidate) => coversUnmeasuredNeed(candidate, need));
    if (isUpcomingNeed(need)) lot?.needs.push(need);
    return lot ? [] : [need];
  }

  const { unit } = need.amount;
  for (const lot of availableLots)
    discardSpoiledRemainder(lot, getDatePart(need.group.consumedAt), product);
  const usableLots = availableLots.filter(
    (lot) => lot.unit === unit && lot.remainingQuantity > QUANTITY_EPSILON,
  );
  let missingQuantity = need.amount.quantity;
  for (const lot of selectLots(usableLots, missingQuantity)) {
    const isCovered = coversQuantity(lot, missingQuantity);
    const quantity = isCovered ? missingQuantity : lot.remainingQuantity;
    lot.remainingQuantity = Math.max(0, lot.remainingQuantity - quantity);
    if (isUpcomingNeed(need)) lot.needs.push({ ...need, amount: { quantity, unit } });
    if (isCovered) return [];
    missingQuantity -= quantity;
  }
  return [{ ...need, amount: { quantity: missingQuantity, unit } }];
}

/**
 * Lets the `needs` of one food draw on its `lots`, whose `remainingQuantity` and `needs` it updates.
 * Returns what upcoming needs still lack. Consumed needs draw first, whichever clock dated them.
 */
export function allocateStock(needs: Need[], lots: StockLot[], product: Product): UpcomingNeed[] {
  const transferredNeeds = needs.filter(({ group }) => group.transferredAt);
  for (const lot of lots) lot.transferredAt = findTransferTime(lot, transferredNeeds);
  for (const need of needs) if (!isUpcomingNeed(need)) drawNeed(need, lots, product);
  return needs.filter(isUpcomingNeed).flatMap((need) => drawNeed(need, lots, product));
}
