import { findFoodByName } from '../foods/list-foods.ts';
import type { Product } from '../products/product.ts';
import { findStockAmount, groupByStockUnit } from '../products/stock-amount.ts';
import { getLatestEditTime } from '../rows/synced-row.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import type { UpcomingNeed } from './demand.ts';
import type { FoodDemand, GroceryItem } from './grocery-item.ts';
import type { FoodSettingsFields, ListedFood, ManualGroceryItem } from './grocery-rows.ts';
import { sumItemAmounts, type ItemAmount } from './item-amount.ts';
import { comparePurchaseTimes, type PurchasedLot, type StockLot } from './stock.ts';

export interface FoodContext {
  product: Product;
  settings: FoodSettingsFields;
  /** The food as the first upcoming recipe names it. */
  recipeFood: ListedFood | undefined;
  unexpiredLots: PurchasedLot[];
  firstDistantDate: CalendarDate;
}

/** The plan's share of an item is a lot, whether it has been bought or is still to buy. */
export type ItemPart = StockLot | ManualGroceryItem;

export function isLot(part: ItemPart): part is StockLot {
  return 'details' in part;
}

function getPartAmount(part: ItemPart): ItemAmount {
  return isLot(part) ? part.details : { ...part, isAmountTyped: true };
}

/** Gives a known food its one name, whatever a recipe calls it. */
export function applyLookupName({ foodKey, name, aisle }: ListedFood): ListedFood {
  return { foodKey, name: findFoodByName(foodKey)?.name ?? name, aisle };
}

export function buildFoodDemand(
  { foodKey, name, aisle }: ListedFood,
  needs: UpcomingNeed[],
  settings: FoodSettingsFields,
): FoodDemand {
  return {
    food: { foodKey, name, aisle },
    foodKey,
    name: settings.displayName ?? name,
    aisle: settings.aisle ?? aisle,
    needs,
    sourceRecipeIds: [...new Set(needs.flatMap((need) => need.group.recipeId ?? []))],
  };
}

/** Returns no item for a lot that is neither bought nor needed. */
function buildItem(parts: ItemPart[], checked: boolean, context: FoodContext): GroceryItem[] {
  const { product, settings, recipeFood, unexpiredLots, firstDistantDate } = context;
  const lots = parts.filter(isLot);
  const manualItems = parts.flatMap((part) => (isLot(part) ? [] : part));
  const purchases = lots.flatMap((lot) => lot.purchase ?? []);
  const needs = lots.flatMap((lot) => lot.needs);
  const plannedFood = purchases[0] ?? (needs[0] && recipeFood);
  // A user's own words precede the lookup's.
  const food = manualItems[0] ?? (plannedFood && applyLookupName(plannedFood));
  if (!food) return [];

  const firstDate = needs[0]?.group.date;
  const total = sumItemAmounts(parts.map(getPartAmount), product);
  const notes = new Set([settings.note, ...manualItems.map((item) => item.note)].filter(Boolean));
  const [latestRow] = [...manualItems, ...purchases].sort(
    (left, right) => getLatestEditTime(right) - getLatestEditTime(left),
  );
  const item = {
    ...buildFoodDemand(food, needs, settings),
    ...total,
    id: `${food.foodKey}:${findStockAmount(total, product)?.unit ?? 'count'}`,
    checked,
    plannedAmount: lots.length > 0 ? sumItemAmounts(lots.map(getPartAmount), product) : null,
    note: [...notes].join(', ') || null,
    manualItems,
    lots,
    earlierLots: unexpiredLots.filter((other) =>
      lots.some((lot) => !checked || comparePurchaseTimes(other, lot) < 0),
    ),
    distantDate: firstDate && firstDate >= firstDistantDate ? firstDate : null,
    updatedBy: latestRow?.updatedBy ?? null,
    updatedAt: latestRow ? getLatestEditTime(latestRow) : 0,
  };
  return [item];
}

/** Merges the `parts` of one food into one item for each stock unit. Its id is the food and that unit. */
export function buildItems(
  parts: ItemPart[],
  checked: boolean,
  context: FoodContext,
): GroceryItem[] {
  const { product } = context;
  const groups = groupByStockUnit(parts, (part) => findStockAmount(getPartAmount(part), product));
  return groups.flatMap((unitParts) => buildItem(unitParts, checked, context));
}
