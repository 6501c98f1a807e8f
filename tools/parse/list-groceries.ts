import { getFoodKey } from '@weeknight/core/foods/get-food-key.ts';
import { getBaseUnit, getMergeKey } from '@weeknight/core/grocery/merge-key.ts';
import { listPurchasableIngredients } from '@weeknight/core/grocery/purchasable-ingredients.ts';
import { toBaseAmount } from '@weeknight/core/quantities/units.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';

interface Grocery {
  name: string;
  quantity: number | null;
  unit: string | null;
}

/** Lists the merged need of `recipe` at its own servings, before rounding to packages. */
export function listGroceries(recipe: Recipe): Grocery[] {
  const groceriesByMergeKey = new Map<string, Grocery>();
  for (const ingredient of listPurchasableIngredients(recipe)) {
    const { unit, packageSize } = ingredient;
    const foodKey = getFoodKey(ingredient.name);
    const mergeKey = getMergeKey({ foodKey, unit, packageSize });
    const grocery = groceriesByMergeKey.get(mergeKey) ?? {
      name: foodKey,
      quantity: null,
      unit: getBaseUnit(unit),
    };
    const quantity = ingredient.quantityMax ?? ingredient.quantity;
    if (quantity !== null)
      grocery.quantity = (grocery.quantity ?? 0) + toBaseAmount({ quantity, unit }).quantity;
    groceriesByMergeKey.set(mergeKey, grocery);
  }
  return [...groceriesByMergeKey.values()];
}
