import { isUpcoming, listPlanGroups } from '../plan/plan-groups.ts';
import { getProduct } from '../products/get-product.ts';
import { getLatestEditTime } from '../rows/synced-row.ts';
import { listActiveRows } from '../rows/table.ts';
import { addCalendarDays, getCalendarDate, type CalendarDate } from '../time/calendar-date.ts';
import { isChecked, listCheckValues } from './check-state.ts';
import { listGroupNeeds, type Need, type RecipeResolver } from './demand.ts';
import {
  groupByFoodKey,
  type GroceryRows,
  type ManualGroceryItem,
  type Purchase,
} from './grocery-rows.ts';
import { listDuplicateItems } from './list-duplicate-items.ts';
import { allocateStock, listPurchasedLots } from './stock.ts';

/** A purge must not change the stock of this many past days, which users may still correct. */
const PRESERVED_STOCK_DAYS = 30;

/** Serializes what is left, after `needs`, of the lots that last until `date` or longer. */
function serializeStock(
  foodKey: string,
  purchases: Purchase[],
  needs: Need[],
  date: CalendarDate,
): string {
  const product = getProduct(foodKey);
  const lots = listPurchasedLots(purchases, product);
  allocateStock(needs, lots, product);
  return lots
    .filter((lot) => lot.availableUntil >= date)
    .map((lot) => lot.remainingQuantity.toFixed(3))
    .join();
}

/**
 * Selects the purchases that expired and were last edited before `cutoffTime`. Those of a food are
 * kept for as long as past entries would, without them, draw on its current stock instead.
 */
export function selectObsoletePurchases(
  rows: GroceryRows,
  resolveRecipe: RecipeResolver,
  cutoffTime: number,
  today: CalendarDate,
): Purchase[] {
  const cutoffDate = getCalendarDate(cutoffTime);
  const preservedDate = addCalendarDays(today, -PRESERVED_STOCK_DAYS);

  function isExpired(purchase: Purchase): boolean {
    return (
      getLatestEditTime(purchase) < cutoffTime &&
      listCheckValues(purchase).every((details) => details.expiryDate < cutoffDate)
    );
  }

  const allPurchases = listActiveRows(rows.purchases);
  if (!allPurchases.some(isExpired)) return [];
  const groups = listPlanGroups(rows.planEntries).filter((group) => !isUpcoming(group, today));
  const needsByFoodKey = groupByFoodKey(
    groups.flatMap((group) => listGroupNeeds(group, resolveRecipe, today)),
  );
  return [...groupByFoodKey(allPurchases)].flatMap(([foodKey, purchases]) => {
    const needs = needsByFoodKey.get(foodKey) ?? [];
    const keptPurchases = purchases.filter((purchase) => !isExpired(purchase));
    const isStockUnchanged =
      serializeStock(foodKey, purchases, needs, preservedDate) ===
      serializeStock(foodKey, keptPurchases, needs, preservedDate);
    return isStockUnchanged ? purchases.filter(isExpired) : [];
  });
}

/** Selects the bought items that were last edited before `cutoffTime`. */
export function selectObsoleteManualItems(
  { manualItems }: GroceryRows,
  cutoffTime: number,
): ManualGroceryItem[] {
  const items = listActiveRows(manualItems);
  const duplicates = listDuplicateItems(items);
  return items
    .filter((item) => item.isCleared || isChecked(item) || duplicates.includes(item))
    .filter((item) => getLatestEditTime(item) < cutoffTime);
}
