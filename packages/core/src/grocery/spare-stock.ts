import { isUpcoming, listPlanGroups } from '../plan/plan-groups.ts';
import { getProduct } from '../products/get-product.ts';
import type { Product } from '../products/product.ts';
import { QUANTITY_EPSILON } from '../products/stock-amount.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import { listActiveRows } from '../rows/table.ts';
import { compareText } from '../text/compare-text.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import { getEndOfDate, type LocalDateTime } from '../time/local-date-time.ts';
import { listGroupNeeds, type Need, type RecipeResolver } from './demand.ts';
import { groupByFoodKey, type GroceryRows, type Purchase } from './grocery-rows.ts';
import { listRecipeNeeds } from './recipe-needs.ts';
import {
  allocateStock,
  discardSpoiledRemainder,
  getHistoryStartTime,
  listPurchasedLots,
} from './stock.ts';

/** The rest of a food that keeps for longer is not wasted. */
export const MAX_PERISHABLE_DAYS = 28;

/** What remains of a purchased food once the plan has drawn on it. */
export interface SpareFood {
  name: string;
  /** In `unit`. It is Infinity if the purchase covers any amount. */
  quantity: number;
  unit: string | null;
  availableUntil: LocalDateTime;
  isPerishable: boolean;
}

/** By food key. */
export type SpareStock = ReadonlyMap<string, SpareFood>;

/** Earlier lots are used first, so the last one has the remainder. */
function findSpareFood(
  purchases: Purchase[],
  needs: Need[],
  product: Product,
  today: CalendarDate,
): SpareFood | null {
  const lots = listPurchasedLots(purchases, product);
  const lot = lots.at(-1);
  if (!lot || lot.availableUntil < getEndOfDate(today)) return null;
  allocateStock(needs, lots, product);
  discardSpoiledRemainder(lot, today, product);
  const quantity = product.coversAnyAmount ? Infinity : lot.remainingQuantity;
  if (quantity <= QUANTITY_EPSILON) return null;
  return {
    name: lot.purchase.name,
    quantity,
    unit: lot.unit,
    availableUntil: lot.availableUntil,
    isPerishable: product.shelfLifeDays <= MAX_PERISHABLE_DAYS,
  };
}

/** Derives the stock that no entry needs. The upcoming entries on `ignoredDates` reserve none. */
export function deriveSpareStock(
  { planEntries, purchases }: Pick<GroceryRows, 'planEntries' | 'purchases'>,
  resolveRecipe: RecipeResolver,
  today: CalendarDate,
  ignoredDates: readonly (CalendarDate | null)[] = [],
): SpareStock {
  const activePurchases = listActiveRows(purchases);
  const historyStartTime = getHistoryStartTime(activePurchases, today);
  const groups = listPlanGroups(planEntries)
    .filter((group) => group.consumedAt >= historyStartTime)
    .filter((group) => !(ignoredDates.includes(group.date) && isUpcoming(group, today)));
  const needsByFoodKey = groupByFoodKey(
    groups.flatMap((group) => listGroupNeeds(group, resolveRecipe, today)),
  );
  const stock = new Map<string, SpareFood>();
  for (const [foodKey, foodPurchases] of groupByFoodKey(activePurchases)) {
    const needs = needsByFoodKey.get(foodKey) ?? [];
    const food = findSpareFood(foodPurchases, needs, getProduct(foodKey), today);
    if (food) stock.set(foodKey, food);
  }
  return stock;
}

/** Returns the quantity of `food` in `unit` that a recipe can use on `date`. */
export function getSpareQuantity(food: SpareFood, unit: string | null, date: CalendarDate): number {
  if (food.availableUntil < date) return 0;
  return food.unit === unit || food.quantity === Infinity ? food.quantity : 0;
}

/** Lists the perishables in `stock` that cover a need of `recipe` on `date`, earliest expiry first. */
export function listUsedSpareFoods(
  stock: SpareStock,
  recipe: CatalogRecipe,
  servings: number,
  date: CalendarDate,
): SpareFood[] {
  if (stock.size === 0 || recipe.requiresEntitlement) return [];
  const foods = listRecipeNeeds(recipe).flatMap(({ food: { foodKey }, amountPerServing }) => {
    const food = stock.get(foodKey);
    if (!food?.isPerishable || !amountPerServing) return [];
    const spareQuantity = getSpareQuantity(food, amountPerServing.unit, date);
    return spareQuantity + QUANTITY_EPSILON >= amountPerServing.quantity * servings ? food : [];
  });
  return [...new Set(foods)].sort((left, right) =>
    compareText(left.availableUntil, right.availableUntil),
  );
}
