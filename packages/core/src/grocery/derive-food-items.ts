import { getProduct } from '../products/get-product.ts';
import type { Product } from '../products/product.ts';
import { groupByStockUnit } from '../products/stock-amount.ts';
import { compareText } from '../text/compare-text.ts';
import { addCalendarDays, DAYS_PER_WEEK, type CalendarDate } from '../time/calendar-date.ts';
import type { LocalDateTime } from '../time/local-date-time.ts';
import {
  applyLookupName,
  buildFoodDemand,
  buildItems,
  isLot,
  type FoodContext,
  type ItemPart,
} from './build-items.ts';
import { isChecked, listCheckValues } from './check-state.ts';
import { isUpcomingNeed, type Need, type UpcomingNeed } from './demand.ts';
import type { FoodItems, GroceryItem, StockItem } from './grocery-item.ts';
import type { FoodSettingsFields, ManualGroceryItem, Purchase } from './grocery-rows.ts';
import { getAmountToBuy } from './item-amount.ts';
import { buildPurchaseDetails, coversNeeds } from './purchase-details.ts';
import { listDueNeeds } from './shopping-trip.ts';
import {
  allocateStock,
  comparePurchaseTimes,
  createLot,
  listPurchasedLots,
  type PurchasedLot,
  type StockLot,
} from './stock.ts';

const CHECKED_ITEM_LIFETIME_DAYS = 2;

export interface ListDates {
  today: CalendarDate;
  /** Checks before this date are no longer shown. */
  firstShownCheckDate: CalendarDate;
  /** An item that no entry before this date needs says when it is for. */
  firstDistantDate: CalendarDate;
}

/** Everything that the items of one food depend on. */
export interface FoodState {
  /** By consumption time. */
  needs: Need[];
  purchases: Purchase[];
  /** The shown manual items, oldest first. */
  manualItems: ManualGroceryItem[];
  settings: FoodSettingsFields;
  /** The list's `tripDate`, or else today, so that a trip changes no item on its own date. */
  shoppingDate: CalendarDate;
}

export function getListDates(today: CalendarDate): ListDates {
  return {
    today,
    firstShownCheckDate: addCalendarDays(today, -CHECKED_ITEM_LIFETIME_DAYS),
    firstDistantDate: addCalendarDays(today, DAYS_PER_WEEK),
  };
}

function getCheckTime(part: ItemPart): LocalDateTime {
  return isLot(part) ? part.details.purchasedAt : (listCheckValues(part).sort().at(-1) ?? '');
}

export function isManualItemShown(item: ManualGroceryItem, dates: ListDates): boolean {
  return !item.isCleared && (!isChecked(item) || getCheckTime(item) >= dates.firstShownCheckDate);
}

export function isPurchaseShown({ isCleared, checks }: Purchase, dates: ListDates): boolean {
  if (isCleared) return false;
  return checks.some(({ value }) => value && value.purchasedAt >= dates.firstShownCheckDate);
}

/** Builds one item for each check, oldest first. */
function buildCheckedItems(parts: ItemPart[], context: FoodContext): GroceryItem[] {
  return [...Map.groupBy(parts, getCheckTime)]
    .sort(([leftTime], [rightTime]) => compareText(leftTime, rightTime))
    .flatMap(([, checkParts]) => buildItems(checkParts, true, context));
}

/** Lists one lot for each stock unit of `needs`. It has the typed `minimum`, for as long as that is enough. */
function listLotsToBuy(
  needs: UpcomingNeed[],
  minimum: FoodSettingsFields['minimumQuantity'],
  product: Product,
  today: CalendarDate,
): StockLot[] {
  return groupByStockUnit(needs, (need) => need.amount).map((unitNeeds) => {
    const itemAmount = getAmountToBuy(unitNeeds, product);
    const details = buildPurchaseDetails(itemAmount, unitNeeds, today, product);
    if (!minimum || minimum.lastNeededDate < today) return createLot(details, product);
    const { amount, packageSize } = minimum;
    const typedDetails = { ...details, amount, packageSize, isAmountTyped: true };
    const isEnough = coversNeeds(typedDetails, unitNeeds, product);
    return createLot(isEnough ? typedDetails : details, product);
  });
}

/** Numbers the `items` that have one id in order, so the id of the last is the same once it is checked. */
function numberItems(items: GroceryItem[], sectionName: string): GroceryItem[] {
  return [...Map.groupBy(items, (item) => item.id).values()].flatMap((equalItems) =>
    equalItems.map((item, index) => ({ ...item, id: `${item.id}:${sectionName}:${index}` })),
  );
}

/** `needs` draw on `lots`. If they draw on none, the food is always in stock. */
function buildStockItems(
  needs: UpcomingNeed[],
  lots: PurchasedLot[],
  { recipeFood, settings }: FoodContext,
): StockItem[] {
  if (!recipeFood || needs.length === 0) return [];
  const usedLots = lots.filter((lot) => lot.needs.length > 0).sort(comparePurchaseTimes);
  const item = {
    ...buildFoodDemand(applyLookupName(recipeFood), needs, settings),
    isAlwaysInStock: usedLots.length === 0,
    latestPurchase: usedLots.at(-1)?.details ?? null,
    purchaseIds: lots.flatMap(({ purchase }) => (purchase.depletedAt === null ? purchase.id : [])),
  };
  return [item];
}

/** Subtracts the stock of one food from its demand. */
export function deriveFoodItems(foodKey: string, state: FoodState, dates: ListDates): FoodItems {
  const { needs, purchases, manualItems, settings, shoppingDate } = state;
  const { today, firstDistantDate } = dates;
  const product = getProduct(foodKey);
  const isAlwaysInStock = settings.isAlwaysInStock ?? product.isAlwaysInStock ?? false;

  // A need draws on what was bought, then on what is to buy now, then on what is to buy later.
  const lots = listPurchasedLots(purchases, product);
  const shortfalls = isAlwaysInStock ? [] : allocateStock(needs, lots, product);
  const currentShortfalls = listDueNeeds(shortfalls, shoppingDate, today);
  const currentLots = listLotsToBuy(currentShortfalls, settings.minimumQuantity, product, today);
  const laterShortfalls = allocateStock(shortfalls, currentLots, product);
  const laterLots = listLotsToBuy(laterShortfalls, null, product, today);
  allocateStock(laterShortfalls, laterLots, product);

  const shownLots = lots.filter((lot) => isPurchaseShown(lot.purchase, dates));
  const unexpiredLots = lots.filter((lot) => lot.availableUntil > today);
  const hiddenLots = unexpiredLots.filter((lot) => !shownLots.includes(lot));
  const upcomingNeeds = needs.filter(isUpcomingNeed);
  // A manual item means that a food which is always in stock has run out.
  const stockNeeds =
    isAlwaysInStock && manualItems.length === 0
      ? upcomingNeeds
      : hiddenLots.flatMap((lot) => lot.needs);
  const recipeFood = upcomingNeeds[0]?.food;
  const context = { product, settings, recipeFood, unexpiredLots, firstDistantDate };
  const uncheckedManualItems = manualItems.filter((item) => !isChecked(item));
  const items = [
    ...buildCheckedItems([...shownLots, ...manualItems.filter(isChecked)], context),
    ...buildItems([...currentLots, ...uncheckedManualItems], false, context),
  ];
  const laterItems = buildItems(laterLots, false, { ...context, firstDistantDate: today });
  return {
    items: numberItems(items, 'current'),
    laterItems: numberItems(laterItems, 'later'),
    stockItems: buildStockItems(stockNeeds, hiddenLots, context),
  };
}
