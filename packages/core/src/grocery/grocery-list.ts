import { lruMemoize } from 'reselect';
import { isUpcoming, listPlanGroups, type PlanGroup } from '../plan/plan-groups.ts';
import { hasSameElements } from '../rows/has-same-elements.ts';
import { listActiveRows } from '../rows/table.ts';
import { compareText } from '../text/compare-text.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import { getAisleOrder, sortByAisle } from './aisle-order.ts';
import {
  deriveDemand,
  type Demand,
  type Need,
  type RecipeResolver,
  type UpcomingNeed,
} from './demand.ts';
import {
  deriveFoodItems,
  getListDates,
  isManualItemShown,
  isPurchaseShown,
  type FoodState,
  type ListDates,
} from './derive-food-items.ts';
import type { FoodItems, GroceryList } from './grocery-item.ts';
import {
  DEFAULT_FOOD_SETTINGS,
  type GroceryRows,
  type ManualGroceryItem,
  type Purchase,
} from './grocery-rows.ts';
import { getHistoryStartTime } from './stock.ts';

export type GroceryListSelector = (
  rows: GroceryRows,
  resolveRecipe: RecipeResolver,
  today: CalendarDate,
) => GroceryList;

interface PurchaseIndex {
  purchasesByFoodKey: Map<string, Purchase[]>;
  shownFoodKeys: string[];
  historyStartTime: string;
}

interface DemandIndex extends Pick<Demand, 'listedGroups' | 'unavailableGroups'> {
  upcomingNeedsByFoodKey: Map<string, UpcomingNeed[]>;
}

interface HistoryIndex {
  consumedNeedsByFoodKey: Map<string, Need[]>;
  /** The last result for each food, which is valid for as long as this history is. */
  resultsByFoodKey: Map<string, { state: FoodState; foodItems: FoodItems }>;
}

function groupByFoodKey<Value extends { foodKey: string }>(values: Value[]): Map<string, Value[]> {
  return Map.groupBy(values, (value) => value.foodKey);
}

function indexPurchases(table: GroceryRows['purchases'], dates: ListDates): PurchaseIndex {
  const purchases = listActiveRows(table);
  return {
    purchasesByFoodKey: groupByFoodKey(purchases),
    shownFoodKeys: purchases
      .filter((purchase) => isPurchaseShown(purchase, dates))
      .map(({ foodKey }) => foodKey),
    historyStartTime: getHistoryStartTime(purchases, dates.today),
  };
}

function indexManualItems(
  table: GroceryRows['manualItems'],
  dates: ListDates,
): Map<string, ManualGroceryItem[]> {
  const items = Array.from(table.values())
    .filter((item) => isManualItemShown(item, dates))
    .sort((left, right) => left.createdAt - right.createdAt || compareText(left.id, right.id));
  return groupByFoodKey(items);
}

function indexDemand(
  planEntries: GroceryRows['planEntries'],
  resolveRecipe: RecipeResolver,
  today: CalendarDate,
): DemandIndex {
  const groups = listPlanGroups(planEntries).filter((group) => isUpcoming(group, today));
  const { upcomingNeeds, listedGroups, unavailableGroups } = deriveDemand(
    groups,
    resolveRecipe,
    today,
  );
  return { listedGroups, unavailableGroups, upcomingNeedsByFoodKey: groupByFoodKey(upcomingNeeds) };
}

function listConsumedGroups(
  planEntries: GroceryRows['planEntries'],
  today: CalendarDate,
  historyStartTime: string,
): PlanGroup[] {
  return listPlanGroups(planEntries).filter(
    (group) => group.consumedAt >= historyStartTime && !isUpcoming(group, today),
  );
}

function indexHistory(
  consumedGroups: PlanGroup[],
  resolveRecipe: RecipeResolver,
  today: CalendarDate,
): HistoryIndex {
  const { consumedNeeds } = deriveDemand(consumedGroups, resolveRecipe, today);
  return { consumedNeedsByFoodKey: groupByFoodKey(consumedNeeds), resultsByFoodKey: new Map() };
}

/** Within one `HistoryIndex` the recipes are the same, so the same groups have the same needs. */
function hasSameState(left: FoodState, right: FoodState): boolean {
  return (
    left.settings === right.settings &&
    left.upcomingNeeds.length === right.upcomingNeeds.length &&
    left.upcomingNeeds.every((need, index) => need.group === right.upcomingNeeds[index]?.group) &&
    hasSameElements(left.purchases, right.purchases) &&
    hasSameElements(left.manualItems, right.manualItems)
  );
}

/**
 * Creates a function that derives the list. While the consumed entries, `resolveRecipe` and the date
 * are unchanged, it derives only the foods that an edit affects. The other items keep their identity.
 */
export function createGroceryListSelector(): GroceryListSelector {
  const selectDates = lruMemoize(getListDates);
  const selectPurchases = lruMemoize(indexPurchases);
  const selectManualItems = lruMemoize(indexManualItems);
  const selectDemand = lruMemoize(indexDemand);
  const selectConsumedGroups = lruMemoize(listConsumedGroups, {
    resultEqualityCheck: hasSameElements,
  });
  const selectHistory = lruMemoize(indexHistory);

  return lruMemoize<GroceryListSelector>((rows, resolveRecipe, today) => {
    const dates = selectDates(today);
    const { purchasesByFoodKey, shownFoodKeys, historyStartTime } = selectPurchases(
      rows.purchases,
      dates,
    );
    const manualItemsByFoodKey = selectManualItems(rows.manualItems, dates);
    const demand = selectDemand(rows.planEntries, resolveRecipe, today);
    const consumedGroups = selectConsumedGroups(rows.planEntries, today, historyStartTime);
    const history = selectHistory(consumedGroups, resolveRecipe, today);

    function selectFoodItems(foodKey: string): FoodItems {
      const state = {
        upcomingNeeds: demand.upcomingNeedsByFoodKey.get(foodKey) ?? [],
        consumedNeeds: history.consumedNeedsByFoodKey.get(foodKey) ?? [],
        purchases: purchasesByFoodKey.get(foodKey) ?? [],
        manualItems: manualItemsByFoodKey.get(foodKey) ?? [],
        settings: rows.foodSettings.get(foodKey) ?? DEFAULT_FOOD_SETTINGS,
      };
      const previous = history.resultsByFoodKey.get(foodKey);
      if (previous && hasSameState(previous.state, state)) return previous.foodItems;
      const foodItems = deriveFoodItems(foodKey, state, dates);
      history.resultsByFoodKey.set(foodKey, { state, foodItems });
      return foodItems;
    }

    const foodKeys = new Set([
      ...demand.upcomingNeedsByFoodKey.keys(),
      ...manualItemsByFoodKey.keys(),
      ...shownFoodKeys,
    ]);
    const foods = Array.from(foodKeys, selectFoodItems);
    const aisleOrder = getAisleOrder(rows);
    return {
      items: sortByAisle(
        foods.flatMap((food) => food.items),
        aisleOrder,
      ),
      laterItems: sortByAisle(
        foods.flatMap((food) => food.laterItems),
        aisleOrder,
      ),
      stockItems: sortByAisle(
        foods.flatMap((food) => food.stockItems),
        aisleOrder,
      ),
      listedGroups: demand.listedGroups,
      unavailableGroups: demand.unavailableGroups,
    };
  });
}

/** Derives the list once: the plan's demand minus the stock. */
export function deriveGroceryList(
  rows: GroceryRows,
  resolveRecipe: RecipeResolver,
  today: CalendarDate,
): GroceryList {
  return createGroceryListSelector()(rows, resolveRecipe, today);
}
