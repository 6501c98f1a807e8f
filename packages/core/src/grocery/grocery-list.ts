import { lruMemoize, weakMapMemoize } from 'reselect';
import { isUpcoming, listPlanGroups, type PlanGroup } from '../plan/plan-groups.ts';
import { hasSameElements } from '../rows/has-same-elements.ts';
import { listActiveRows } from '../rows/table.ts';
import { compareText } from '../text/compare-text.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import { getAisleOrder, sortByAisle } from './aisle-order.ts';
import { hasIngredients, isListedRecipe, listGroupNeeds, type RecipeResolver } from './demand.ts';
import {
  deriveFoodItems,
  getListDates,
  isManualItemShown,
  isPurchaseShown,
  type FoodState,
} from './derive-food-items.ts';
import type { FoodItems, GroceryList } from './grocery-item.ts';
import { DEFAULT_FOOD_SETTINGS, groupByFoodKey, type GroceryRows } from './grocery-rows.ts';
import { listDuplicateItems } from './list-duplicate-items.ts';
import { findTripDate, findTripTime } from './shopping-trip.ts';
import { getHistoryStartTime } from './stock.ts';

function hasSameState(left: FoodState, right: FoodState): boolean {
  return (
    left.settings === right.settings &&
    left.shoppingDate === right.shoppingDate &&
    (left.needs === right.needs || hasSameElements(left.needs, right.needs)) &&
    hasSameElements(left.purchases, right.purchases) &&
    hasSameElements(left.manualItems, right.manualItems)
  );
}

/** The selector derives only the foods that an edit affects. The other items keep their identity. */
function createRowsSelector(
  resolveRecipe: RecipeResolver,
  today: CalendarDate,
): (rows: GroceryRows) => GroceryList {
  const dates = getListDates(today);
  const resultsByFoodKey = new Map<string, { state: FoodState; foodItems: FoodItems }>();
  const selectNeeds = weakMapMemoize((group: PlanGroup) =>
    listGroupNeeds(group, resolveRecipe, today),
  );

  const selectPlan = lruMemoize((table: GroceryRows['planEntries'], historyStartTime: string) => {
    const groups = listPlanGroups(table).filter((group) => group.consumedAt >= historyStartTime);
    const upcomingGroups = groups.filter(
      (group) => isUpcoming(group, today) && isListedRecipe(group),
    );
    return {
      needsByFoodKey: groupByFoodKey(groups.flatMap((group) => selectNeeds(group))),
      listedGroups: upcomingGroups.filter((group) => hasIngredients(resolveRecipe(group))),
      unavailableGroups: upcomingGroups.filter((group) => !hasIngredients(resolveRecipe(group))),
    };
  });

  const selectPurchases = lruMemoize((table: GroceryRows['purchases']) => {
    const purchases = listActiveRows(table);
    return {
      purchasesByFoodKey: groupByFoodKey(purchases),
      shownPurchases: purchases.filter((purchase) => isPurchaseShown(purchase, dates)),
      historyStartTime: getHistoryStartTime(purchases, today),
      tripTime: findTripTime(purchases, today),
    };
  });

  const selectManualItems = lruMemoize((table: GroceryRows['manualItems']) => {
    const items = listActiveRows(table);
    const duplicates = listDuplicateItems(items);
    return items
      .filter((item) => isManualItemShown(item, dates) && !duplicates.includes(item))
      .sort((left, right) => left.createdAt - right.createdAt || compareText(left.id, right.id));
  });

  function selectFoodItems(foodKey: string, state: FoodState): FoodItems {
    const previous = resultsByFoodKey.get(foodKey);
    if (previous && hasSameState(previous.state, state)) return previous.foodItems;
    const foodItems = deriveFoodItems(foodKey, state, dates);
    resultsByFoodKey.set(foodKey, { state, foodItems });
    return foodItems;
  }

  return lruMemoize((rows: GroceryRows) => {
    const { purchasesByFoodKey, shownPurchases, historyStartTime, tripTime } = selectPurchases(
      rows.purchases,
    );
    const { needsByFoodKey, ...groups } = selectPlan(rows.planEntries, historyStartTime);
    const tripDate = findTripDate(tripTime, groups.listedGroups);
    const manualItems = selectManualItems(rows.manualItems);
    const manualItemsByFoodKey = groupByFoodKey(manualItems);
    const upcomingNeeds = groups.listedGroups.flatMap((group) => selectNeeds(group));
    const foodKeys = groupByFoodKey([...upcomingNeeds, ...manualItems, ...shownPurchases]).keys();
    const foods = Array.from(foodKeys, (foodKey) =>
      selectFoodItems(foodKey, {
        needs: needsByFoodKey.get(foodKey) ?? [],
        purchases: purchasesByFoodKey.get(foodKey) ?? [],
        manualItems: manualItemsByFoodKey.get(foodKey) ?? [],
        settings: rows.foodSettings.get(foodKey) ?? DEFAULT_FOOD_SETTINGS,
        shoppingDate: tripDate ?? today,
      }),
    );
    const aisleOrder = getAisleOrder(rows);
    const items = foods.flatMap((food) => food.items);
    const laterItems = foods.flatMap((food) => food.laterItems);
    const stockItems = foods.flatMap((food) => food.stockItems);
    return {
      ...groups,
      tripDate,
      items: sortByAisle(items, aisleOrder),
      laterItems: sortByAisle(laterItems, aisleOrder),
      stockItems: sortByAisle(stockItems, aisleOrder),
    };
  });
}

/** Derives the list once: the plan's demand minus the stock. */
export function deriveGroceryList(
  rows: GroceryRows,
  resolveRecipe: RecipeResolver,
  today: CalendarDate,
): GroceryList {
  return createRowsSelector(resolveRecipe, today)(rows);
}

/** Creates a `deriveGroceryList` that caches its work while `resolveRecipe` and `today` are unchanged. */
export function createGroceryListSelector(): typeof deriveGroceryList {
  const getRowsSelector = lruMemoize(createRowsSelector);
  return (rows, resolveRecipe, today) => getRowsSelector(resolveRecipe, today)(rows);
}
