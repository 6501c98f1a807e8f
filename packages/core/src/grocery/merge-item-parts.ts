import type { Product } from '../products/product.ts';
import { getLatestEditTime } from '../rows/synced-row.ts';
import type { UpcomingNeed } from './demand.ts';
import type { FoodDemand, GroceryItem } from './grocery-item.ts';
import type { FoodSettingsFields, ListedFood, ManualGroceryItem } from './grocery-rows.ts';
import { sumItemAmounts, sumNeeds, type ItemAmount } from './item-amount.ts';
import { findStockAmount, groupByStockUnit } from '../products/stock-amount.ts';
import type { PurchasedLot } from './stock.ts';

export interface FoodContext {
  product: Product;
  settings: FoodSettingsFields;
}

/** One contribution to an item: a manual item, a purchase, or needs that stock does not cover. */
export interface ItemPart {
  food: ListedFood;
  itemAmount: ItemAmount;
  needs: UpcomingNeed[];
  manualItem?: ManualGroceryItem;
  lot?: PurchasedLot;
}

export function buildFoodDemand(
  { foodKey, name, aisle }: ListedFood,
  needs: UpcomingNeed[],
  { product, settings }: FoodContext,
): FoodDemand {
  const [summableNeeds = [], ...otherNeeds] = groupByStockUnit(needs, (need) => need.amount);
  return {
    food: { foodKey, name, aisle },
    foodKey,
    name: settings.displayName ?? name,
    aisle: settings.aisle ?? aisle,
    needs,
    neededAmount: otherNeeds.length === 0 ? sumNeeds(summableNeeds, product) : null,
    sourceRecipeIds: [...new Set(needs.flatMap((need) => need.group.recipeId ?? []))],
  };
}

function buildItem(parts: ItemPart[], context: FoodContext): Omit<GroceryItem, 'id' | 'checked'>[] {
  const { product, settings } = context;
  const manualItems = parts.flatMap((part) => part.manualItem ?? []);
  const lots = parts.flatMap((part) => part.lot ?? []);
  const plannedAmounts = parts.filter((part) => !part.manualItem).map((part) => part.itemAmount);
  const notes = new Set([settings.note, ...manualItems.map((item) => item.note)].filter(Boolean));
  const [latestRow] = [...manualItems, ...lots.map((lot) => lot.purchase)].sort(
    (left, right) => getLatestEditTime(right) - getLatestEditTime(left),
  );
  // A user's own words precede a recipe's.
  const food = manualItems[0] ?? parts[0]?.food;
  if (!food) return [];
  return [
    {
      ...buildFoodDemand(
        food,
        parts.flatMap((part) => part.needs),
        context,
      ),
      ...sumItemAmounts(
        parts.map((part) => part.itemAmount),
        product,
      ),
      plannedAmount: plannedAmounts.length > 0 ? sumItemAmounts(plannedAmounts, product) : null,
      note: [...notes].join(', ') || null,
      manualItems,
      lots,
      updatedBy: latestRow?.updatedBy ?? null,
      updatedAt: latestRow ? getLatestEditTime(latestRow) : 0,
    },
  ];
}

/** Merges the `parts` of one food into one item for each stock unit. */
export function mergeItemParts(
  parts: ItemPart[],
  checked: boolean,
  context: FoodContext,
): Omit<GroceryItem, 'id'>[] {
  return groupByStockUnit(parts, (part) => findStockAmount(part.itemAmount, context.product))
    .flatMap((group) => buildItem(group, context))
    .map((item) => ({ ...item, checked }));
}

/** Numbers the `items` of each stock unit in order, so the id of the last is the same once it is checked. */
export function assignItemIds(
  items: Omit<GroceryItem, 'id'>[],
  idPrefix: string,
  product: Product,
): GroceryItem[] {
  const itemsByUnit = Map.groupBy(items, (item) => findStockAmount(item, product)?.unit ?? 'count');
  return [...itemsByUnit].flatMap(([unit, unitItems]) =>
    unitItems.map((item, index) => ({ ...item, id: `${idPrefix}:${unit}:${index}` })),
  );
}
