import { isUpcoming, listPlanGroups, type PlanGroup } from '../../plan/plan-groups.ts';
import type { Recipe } from '../../recipes/recipe.ts';
import { applyRowChanges, EMPTY_SCOPE_ROWS, listAllRows } from '../../sync/scope-rows.ts';
import { expect } from 'vitest';
import type { GroceryList } from '../grocery-item.ts';
import { buildToggleMutations } from '../item-actions.ts';
import { listRecipeNeeds } from '../recipe-needs.ts';
import type { TestList } from './test-list.ts';

const TOLERANCE = 1e-4;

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

function listGroupNeeds({ servings, excludedFoodKeys }: PlanGroup, recipe: Recipe) {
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

function expectAtMost(actual: Quantities, limits: Quantities) {
  const excess = Object.entries(actual).filter(
    ([key, quantity]) => quantity > (limits[key] ?? -1) + TOLERANCE,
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
    for (const group of device.list.listedGroups) {
      const replacedNeeds = sumByFood(listGroupNeeds(group, device.resolveRecipe(group) as Recipe));
      const limits = sumByFood(listNeedsToBuy(device));
      for (const [key, quantity] of Object.entries(sumByFood(listGroupNeeds(group, otherRecipe))))
        limits[key] = (limits[key] ?? 0) + Math.max(0, quantity - (replacedNeeds[key] ?? 0));

      const copy = device.clone();
      copy.setRecipe('replacement', otherRecipe);
      copy.updateEntry(group.id, { recipeId: 'replacement' });
      expectAtMost(sumByFood(listNeedsToBuy(copy).filter((need) => need.amount)), limits);
    }
  },

  'every upcoming need that is not excluded is to buy, checked or in stock'(device) {
    const { items, laterItems, stockItems } = device.list;
    const shown = sumByFood([...items, ...laterItems, ...stockItems].flatMap((item) => item.needs));
    const expected = sumByFood(
      listUpcomingGroups(device)
        .filter((group) => group.kind === 'recipe' && group.isListed)
        .flatMap((group) => listGroupNeeds(group, device.resolveRecipe(group) as Recipe)),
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
