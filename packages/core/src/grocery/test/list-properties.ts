import { expect } from 'vitest';
import { isUpcoming, listPlanGroups, type PlanGroup } from '../../plan/plan-groups.ts';
import { getProduct } from '../../products/get-product.ts';
import { sumQuantities } from '../../products/stock-amount.ts';
import type { Recipe } from '../../recipes/recipe.ts';
import { listActiveRows } from '../../rows/table.ts';
import { applyRowChanges, EMPTY_SCOPE_ROWS, listAllRows } from '../../sync/scope-rows.ts';
import { isUpcomingNeed, listGroupNeeds } from '../demand.ts';
import type { GroceryList } from '../grocery-item.ts';
import { groupByFoodKey } from '../grocery-rows.ts';
import { buildToggleMutations } from '../item-actions.ts';
import { listRecipeNeeds } from '../recipe-needs.ts';
import { allocateStock, listPurchasedLots } from '../stock.ts';
import type { TestList } from './test-list.ts';

const ROUNDING_ERROR = 1e-4;

/** Quantities by food and stock unit. A need without an amount has the quantity 0 and the unit `none`. */
type Quantities = Record<string, number>;

function sumByFood(
  needs: { foodKey: string; amount: { quantity: number; unit: string | null } | null }[],
) {
  const quantities: Quantities = {};
  for (const { foodKey, amount } of needs) {
    const key = `${foodKey} (${amount ? amount.unit : 'none'})`;
    quantities[key] = (quantities[key] ?? 0) + (amount?.quantity ?? 0);
  }
  return quantities;
}

function listItemsToBuy({ items, laterItems }: GroceryList) {
  return [...items, ...laterItems].filter((item) => !item.checked);
}

function listNeedsToBuy(device: TestList) {
  return listItemsToBuy(device.list).flatMap((item) => item.needs);
}

function listUpcomingGroups(device: TestList) {
  return listPlanGroups(device.rows.planEntries).filter((group) => isUpcoming(group, device.today));
}

function listExpectedNeeds({ servings, excludedFoodKeys }: PlanGroup, recipe: Recipe) {
  return listRecipeNeeds(recipe)
    .filter(({ food }) => !excludedFoodKeys.includes(food.foodKey))
    .map(({ food, amountPerServing }) => ({
      foodKey: food.foodKey,
      amount: amountPerServing && {
        ...amountPerServing,
        quantity: amountPerServing.quantity * servings,
      },
    }));
}

/**
 * Sums what upcoming needs draw on each lot beyond the quantity that consumed needs left in it
 * (`tolerated`), and what spoils in opened containers before they can draw it (`spoiled`).
 */
function sumStockDifferences({ rows, resolveRecipe, today }: TestList) {
  const groups = listPlanGroups(rows.planEntries);
  const needsByFoodKey = groupByFoodKey(
    groups.flatMap((group) => listGroupNeeds(group, resolveRecipe, today)),
  );
  const differences = [...groupByFoodKey(listActiveRows(rows.purchases))].flatMap(
    ([foodKey, purchases]) => {
      const needs = needsByFoodKey.get(foodKey) ?? [];
      const product = getProduct(foodKey);
      if (product.coversAnyAmount) return [];
      const lots = listPurchasedLots(purchases, product);
      allocateStock(
        needs.filter((need) => !isUpcomingNeed(need)),
        lots,
        product,
      );
      const currentQuantities = lots.map((lot) => lot.remainingQuantity);
      allocateStock(needs.filter(isUpcomingNeed), lots, product);
      return lots.map((lot, index) => {
        const drawnQuantity = sumQuantities(lot.needs.map((need) => need.amount));
        const quantity = drawnQuantity + lot.remainingQuantity - currentQuantities[index]!;
        expect(quantity).toBeLessThanOrEqual(0.04 * lot.quantity + ROUNDING_ERROR);
        const amount = { quantity: Math.abs(quantity), unit: lot.unit };
        return { foodKey, amount, isSpoiled: quantity < 0 };
      });
    },
  );
  return {
    tolerated: sumByFood(differences.filter(({ isSpoiled }) => !isSpoiled)),
    spoiled: sumByFood(differences.filter(({ isSpoiled }) => isSpoiled)),
  };
}

function expectAtMost(actual: Quantities, limits: Quantities) {
  const excess = Object.entries(actual).filter(
    ([key, quantity]) => quantity > (limits[key] ?? -1) + ROUNDING_ERROR,
  );
  expect(excess).toEqual([]);
}

/** The properties of the model. Each acts on a copy of `device`, and may plan `otherRecipe`. */
export const LIST_PROPERTIES: Record<string, (device: TestList, otherRecipe: Recipe) => void> = {
  'nothing is left to buy after everything is checked'(device) {
    const copy = device.clone();
    copy.applyMutations(
      listItemsToBuy(copy.list).flatMap((item) => buildToggleMutations(item, copy)),
    );
    expect(listItemsToBuy(copy.list).map((item) => item.id)).toEqual([]);
  },

  'checking the items outside "Later" lists no others'(device) {
    const copy = device.clone();
    copy.checkAllItems();
    expect(copy.describeItemsToBuy()).toEqual([]);
  },

  'time passing adds nothing to buy'(device) {
    const copy = device.clone();
    for (const dayCount of [1, 1, 1, 2, 4, 8]) {
      const limits = sumByFood(listNeedsToBuy(copy));
      copy.advanceDays(dayCount);
      expectAtMost(sumByFood(listNeedsToBuy(copy)), limits);
    }
  },

  'removing an entry adds nothing to buy'(device) {
    for (const group of listPlanGroups(device.rows.planEntries)) {
      const copy = device.clone();
      copy.updateEntry(group.id, { deleted: true });
      expectAtMost(sumByFood(listNeedsToBuy(copy)), sumByFood(listNeedsToBuy(device)));
    }
  },

  'a replacement asks for at most its need minus the stock that the replaced entry freed'(
    device,
    otherRecipe,
  ) {
    const { tolerated, spoiled } = sumStockDifferences(device);
    for (const group of device.list.listedGroups) {
      const replacedNeeds = sumByFood(
        listExpectedNeeds(group, device.resolveRecipe(group) as Recipe),
      );
      const limits = sumByFood(listNeedsToBuy(device));
      for (const [key, quantity] of Object.entries(
        sumByFood(listExpectedNeeds(group, otherRecipe)),
      )) {
        const increase = quantity - (replacedNeeds[key] ?? 0);
        // A need that grows beyond the tolerance asks for the tolerated part too.
        limits[key] = (limits[key] ?? 0) + (increase > 0 ? increase + (tolerated[key] ?? 0) : 0);
      }

      const copy = device.clone();
      copy.setRecipe('replacement', otherRecipe);
      copy.updateEntry(group.id, { recipeId: 'replacement' });
      // The replacement can open a container whose remainder spoils before a later need.
      for (const [key, quantity] of Object.entries(sumStockDifferences(copy).spoiled))
        limits[key] = (limits[key] ?? 0) + Math.max(0, quantity - (spoiled[key] ?? 0));
      expectAtMost(sumByFood(listNeedsToBuy(copy).filter((need) => need.amount)), limits);
    }
  },

  'every upcoming need that is not excluded is to buy, checked or in stock'(device) {
    const { items, laterItems, stockItems } = device.list;
    const shown = sumByFood([...items, ...laterItems, ...stockItems].flatMap((item) => item.needs));
    const expected = sumByFood(
      listUpcomingGroups(device)
        .filter((group) => group.kind === 'recipe' && group.isListed)
        .flatMap((group) => listExpectedNeeds(group, device.resolveRecipe(group) as Recipe)),
    );
    expectAtMost(expected, shown);
    expectAtMost(shown, expected);
  },

  'a device that received the same rows in reverse order shows the same list'(device) {
    const copy = device.clone();
    const tables = Object.entries(listAllRows(device.rows)).map(([name, rows]) => [
      name,
      structuredClone(rows).reverse(),
    ]);
    copy.rows = applyRowChanges(EMPTY_SCOPE_ROWS, Object.fromEntries(tables));
    expect(copy.list).toEqual(device.list);
  },
};
