import { sumNeeds } from '@weeknight/core/grocery/item-amount.ts';
import { listRecipeNeeds } from '@weeknight/core/grocery/recipe-needs.ts';
import { groupByStockUnit } from '@weeknight/core/products/stock-amount.ts';
import { getProduct } from '@weeknight/core/products/get-product.ts';
import { scaleAmount } from '@weeknight/core/quantities/scale.ts';
import { toBaseAmount } from '@weeknight/core/quantities/units.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';

interface Grocery {
  name: string;
  quantity: number | null;
  unit: string | null;
}

/** Lists the merged need of `recipe` at its own servings, before rounding to packages. */
export function listGroceries(recipe: Recipe): Grocery[] {
  const needs = listRecipeNeeds(recipe).map(({ food, ingredient, amountPerServing }) => ({
    foodKey: food.foodKey,
    ingredient,
    amount: amountPerServing && scaleAmount(amountPerServing, recipe.servings),
  }));
  return [...Map.groupBy(needs, (need) => need.foodKey)].flatMap(([name, foodNeeds]) =>
    groupByStockUnit(foodNeeds, (need) => need.amount).map((unitNeeds) => {
      const amount = sumNeeds(unitNeeds, getProduct(name));
      return { name, ...(amount ? toBaseAmount(amount) : { quantity: null, unit: null }) };
    }),
  );
}
