import type { PlanGroup } from '../plan/plan-groups.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import type { UpcomingNeed } from './demand.ts';
import type { ListedFood, ManualGroceryItem, Purchase, PurchaseDetails } from './grocery-rows.ts';
import type { ItemAmount } from './item-amount.ts';
import type { PurchasedLot, StockLot } from './stock.ts';

/** `name` and `aisle` include the household's changes. */
export interface FoodDemand extends ListedFood {
  /** The food as its manual item, the lookup or else its recipe names it. */
  food: ListedFood;
  /** The upcoming needs that this item is for, by consumption time. */
  needs: UpcomingNeed[];
  sourceRecipeIds: string[];
}

/** One line of the list. A checked line is the result of one check. */
export interface GroceryItem extends FoodDemand, ItemAmount {
  /** Unique in the list. Checking an item keeps its id. */
  id: string;
  checked: boolean;
  /** What users wrote about the food, such as a brand. */
  note: string | null;
  /** The part of the amount that is for the plan. Null if the item has only manual items. */
  plannedAmount: ItemAmount | null;
  manualItems: ManualGroceryItem[];
  /** The lots of `plannedAmount`. They have a purchase if the item is checked. */
  lots: StockLot[];
  /** The unexpired lots of the food that were bought before `lots`. */
  earlierLots: PurchasedLot[];
  /** The date of the first need, if that is a week or more away or under "Later". */
  distantDate: CalendarDate | null;
  /** The user and time of the latest edit of the item's rows. Null and 0 if it has none. */
  updatedBy: string | null;
  updatedAt: number;
}

/** A food that upcoming entries need and that the household should already have. */
export interface StockItem extends FoodDemand {
  isAlwaysInStock: boolean;
  /** The latest purchase that `needs` draw on. Null if the food is always in stock. */
  latestPurchase: PurchaseDetails | null;
  /** The purchases that "Need it" marks as depleted. */
  purchaseIds: string[];
}

export interface FoodItems {
  /** The items to buy and the checked items. */
  items: GroceryItem[];
  /** The items for needs that are not due yet. */
  laterItems: GroceryItem[];
  /** The needs that stock covers, other than those on a checked item. */
  stockItems: StockItem[];
}

/** Items are in display order, and groups in order of consumption. */
export interface GroceryList extends FoodItems {
  listedGroups: PlanGroup[];
  /** The upcoming groups whose ingredients are unavailable. */
  unavailableGroups: PlanGroup[];
  /** The date of the shopping trip that defers `laterItems`, if one does. */
  tripDate: CalendarDate | null;
}

export function listManualItemIds(item: GroceryItem): string[] {
  return item.manualItems.map(({ id }) => id);
}

export function listItemPurchases({ lots }: GroceryItem): Purchase[] {
  return lots.flatMap(({ purchase, duplicates = [] }) =>
    purchase ? [purchase, ...duplicates] : [],
  );
}

export function listPurchaseIds(item: GroceryItem): string[] {
  return listItemPurchases(item).map(({ id }) => id);
}
