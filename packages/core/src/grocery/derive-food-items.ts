import { getProduct } from '../products/get-product.ts';
import { compareText } from '../text/compare-text.ts';
import { addCalendarDays, type CalendarDate } from '../time/calendar-date.ts';
import { getDatePart, getEndOfDate, type LocalDateTime } from '../time/local-date-time.ts';
import { listCheckValues } from './check-state.ts';
import type { Need, UpcomingNeed } from './demand.ts';
import type { FoodItems, GroceryItem, StockItem } from './grocery-item.ts';
import type { FoodSettingsFields, ManualGroceryItem, Purchase } from './grocery-rows.ts';
import { getAmountToBuy } from './item-amount.ts';
import {
  assignItemIds,
  buildFoodDemand,
  mergeItemParts,
  type FoodContext,
  type ItemPart,
} from './merge-item-parts.ts';
import {
  groupByStockUnit,
  QUANTITY_EPSILON,
  sumQuantities,
  toStockAmount,
} from '../products/stock-amount.ts';
import {
  allocateStock,
  buildPurchaseDetails,
  createLot,
  listPurchasedLots,
  type Allocation,
  type PurchasedLot,
} from './stock.ts';

const CHECKED_ITEM_LIFETIME_DAYS = 2;
const SHOPPING_HORIZON_DAYS = 9;

/** The dates that divide the list into its sections. */
export interface ListDates {
  today: CalendarDate;
  /** Checks before this date are no longer shown. */
  firstShownCheckDate: CalendarDate;
  /** Needs after this time belong to the "Later" section. */
  horizonTime: LocalDateTime;
}

/** Everything that the items of one food depend on. */
export interface FoodState {
  upcomingNeeds: UpcomingNeed[];
  consumedNeeds: Need[];
  purchases: Purchase[];
  /** The shown manual items, oldest first. */
  manualItems: ManualGroceryItem[];
  settings: FoodSettingsFields;
}

type Draws = Allocation<UpcomingNeed, PurchasedLot>['draws'];

export function getListDates(today: CalendarDate): ListDates {
  return {
    today,
    firstShownCheckDate: addCalendarDays(today, -CHECKED_ITEM_LIFETIME_DAYS),
    horizonTime: getEndOfDate(addCalendarDays(today, SHOPPING_HORIZON_DAYS)),
  };
}

function findCheckTime(item: ManualGroceryItem): LocalDateTime | undefined {
  return listCheckValues(item).sort().at(-1);
}

export function isManualItemShown(item: ManualGroceryItem, dates: ListDates): boolean {
  if (item.deleted || item.isCleared) return false;
  const checkTime = findCheckTime(item);
  return checkTime === undefined || checkTime >= dates.firstShownCheckDate;
}

export function isPurchaseShown(
  { deleted, isCleared, checks }: Purchase,
  dates: ListDates,
): boolean {
  if (deleted || isCleared) return false;
  return checks.some(
    ({ value }) => value !== null && value.purchasedAt >= dates.firstShownCheckDate,
  );
}

function buildManualPart(manualItem: ManualGroceryItem): ItemPart {
  const { amount, packageSize } = manualItem;
  const itemAmount = { amount, packageSize, isAmountTyped: true };
  return { food: manualItem, itemAmount, needs: [], manualItem };
}

function buildShortfallParts(shortfalls: UpcomingNeed[], { product }: FoodContext): ItemPart[] {
  return groupByStockUnit(shortfalls, (need) => need.amount).flatMap((needs) =>
    needs[0] ? { food: needs[0].food, itemAmount: getAmountToBuy(needs, product), needs } : [],
  );
}

/** Replaces the amount of `part` with the amount that a user typed, for as long as that is enough. */
function applyMinimum(
  part: ItemPart,
  { product, settings }: FoodContext,
  today: CalendarDate,
): ItemPart {
  if (!settings.minimumQuantity || settings.minimumQuantity.lastNeededDate < today) return part;
  const { amount, packageSize } = settings.minimumQuantity;
  const minimum = toStockAmount(amount, packageSize, product);
  const neededAmounts = part.needs.flatMap((need) => need.amount ?? []);
  const isEnough =
    neededAmounts.every(({ unit }) => unit === minimum.unit) &&
    sumQuantities(neededAmounts) <= minimum.quantity + QUANTITY_EPSILON;
  return isEnough ? { ...part, itemAmount: { amount, packageSize, isAmountTyped: true } } : part;
}

/** Builds one item for each check, oldest first. */
function buildCheckedItems(
  lots: PurchasedLot[],
  draws: Draws,
  manualItems: ManualGroceryItem[],
  context: FoodContext,
): Omit<GroceryItem, 'id'>[] {
  const lotParts = lots.map((lot) => ({
    food: lot.purchase,
    itemAmount: lot.details,
    needs: draws.filter((draw) => draw.lot === lot).map((draw) => draw.need),
    lot,
    checkTime: lot.details.purchasedAt,
  }));
  const manualParts = manualItems.flatMap((item) => {
    const checkTime = findCheckTime(item);
    return checkTime ? { ...buildManualPart(item), checkTime } : [];
  });
  const parts = [...lotParts, ...manualParts].sort((left, right) =>
    compareText(left.checkTime, right.checkTime),
  );
  return [...Map.groupBy(parts, (part) => part.checkTime).values()].flatMap((group) =>
    mergeItemParts(group, true, context),
  );
}

function buildUncheckedItems(
  shortfalls: UpcomingNeed[],
  manualItems: ManualGroceryItem[],
  context: FoodContext,
  { today, horizonTime }: ListDates,
): Record<'items' | 'laterItems', Omit<GroceryItem, 'id'>[]> {
  const { product } = context;
  const currentNeeds = shortfalls.filter((need) => need.group.consumedAt <= horizonTime);
  const laterNeeds = shortfalls.filter((need) => need.group.consumedAt > horizonTime);
  const plannedLots = buildShortfallParts(currentNeeds, context)
    .map((part) => applyMinimum(part, context, today))
    .map((part) => ({
      ...createLot(buildPurchaseDetails(part.itemAmount, part.needs, today, product), product),
      part,
    }));
  // What will be left of the current items also serves later entries.
  allocateStock(currentNeeds, plannedLots, product);
  const laterAllocation = allocateStock(laterNeeds, plannedLots, product);
  for (const { lot, need } of laterAllocation.draws) lot.part.needs.push(need);

  const manualParts = manualItems.filter((item) => !findCheckTime(item)).map(buildManualPart);
  return {
    items: mergeItemParts([...plannedLots.map((lot) => lot.part), ...manualParts], false, context),
    laterItems: mergeItemParts(
      buildShortfallParts(laterAllocation.shortfalls, context),
      false,
      context,
    ),
  };
}

function buildStockItems(lots: PurchasedLot[], draws: Draws, context: FoodContext): StockItem[] {
  const lotDraws = draws.filter((draw) => lots.includes(draw.lot));
  const needs = lotDraws.map((draw) => draw.need);
  const [latestDetails] = lotDraws
    .map((draw) => draw.lot.details)
    .sort((left, right) => compareText(right.purchasedAt, left.purchasedAt));
  if (!needs[0] || !latestDetails) return [];
  return [
    {
      ...buildFoodDemand(needs[0].food, needs, context),
      isAlwaysInStock: false,
      purchaseDate: getDatePart(latestDetails.purchasedAt),
      origin: latestDetails.origin,
      purchaseIds: lots.map((lot) => lot.purchase.id),
    },
  ];
}

/** A manual item means that the food has run out, so it is then on the list instead. */
function buildAlwaysInStockItems(
  { upcomingNeeds, manualItems }: FoodState,
  context: FoodContext,
): StockItem[] {
  if (!upcomingNeeds[0] || manualItems.length > 0) return [];
  const demand = buildFoodDemand(upcomingNeeds[0].food, upcomingNeeds, context);
  return [{ ...demand, isAlwaysInStock: true, purchaseDate: null, origin: null, purchaseIds: [] }];
}

/** Subtracts the stock of one food from its demand. */
export function deriveFoodItems(foodKey: string, state: FoodState, dates: ListDates): FoodItems {
  const { upcomingNeeds, consumedNeeds, purchases, manualItems, settings } = state;
  const product = getProduct(foodKey);
  const context = { product, settings };
  const isAlwaysInStock = settings.isAlwaysInStock ?? product.isAlwaysInStock ?? false;

  const lots = listPurchasedLots(purchases, product);
  allocateStock(consumedNeeds, lots, product);
  const { draws, shortfalls } = allocateStock(isAlwaysInStock ? [] : upcomingNeeds, lots, product);

  const shownLots = lots.filter((lot) => isPurchaseShown(lot.purchase, dates));
  const hiddenLots = lots.filter(
    (lot) =>
      !shownLots.includes(lot) &&
      lot.purchase.depletedAt === null &&
      lot.availableUntil > dates.today,
  );
  const checkedItems = buildCheckedItems(shownLots, draws, manualItems, context);
  const { items, laterItems } = buildUncheckedItems(shortfalls, manualItems, context, dates);
  return {
    items: assignItemIds([...checkedItems, ...items], foodKey, product),
    laterItems: assignItemIds(laterItems, `${foodKey}:later`, product),
    stockItems: isAlwaysInStock
      ? buildAlwaysInStockItems(state, context)
      : buildStockItems(hiddenLots, draws, context),
  };
}
