import { getSpareQuantity, type SpareStock } from '../grocery/spare-stock.ts';
import { QUANTITY_EPSILON } from '../products/stock-amount.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import { listFoodUses, type FoodUse } from './food-uses.ts';
import type { ScoringContext } from './scoring-context.ts';

/** A smaller remainder of meat is no reason to choose a recipe. */
const MIN_MEAT_SHARE = 0.5;

/** Whether the stock that no other slot uses covers `share` of `use`. */
function isCovered(
  { foodKey, quantityPerServing, unit }: FoodUse,
  { history, date, servings, usedQuantities }: ScoringContext,
  share: number,
): boolean {
  const food = history.context.stock.get(foodKey);
  if (!food) return false;
  const spareQuantity = getSpareQuantity(food, unit, date) - (usedQuantities.get(foodKey) ?? 0);
  return spareQuantity + QUANTITY_EPSILON >= share * quantityPerServing * servings;
}

export function findSpareMeat(recipe: CatalogRecipe, scoring: ScoringContext): FoodUse | undefined {
  return listFoodUses(recipe).find(
    (use) => use.isMeatOrSeafood && isCovered(use, scoring, MIN_MEAT_SHARE),
  );
}

export function isFullyInStock(recipe: CatalogRecipe, scoring: ScoringContext): boolean {
  const uses = listFoodUses(recipe);
  return uses.length > 0 && uses.every((use) => isCovered(use, scoring, 1));
}

/**
 * Returns the share of the ingredients that `stock` holds in any amount, plus 1 if it holds the meat.
 * It reads only keys, so it is fast enough for the whole catalog.
 */
export function estimateStockUse(recipe: CatalogRecipe, stock: SpareStock): number {
  if (recipe.requiresEntitlement) return 0;
  const stocked = recipe.ingredients.filter(({ key }) => stock.has(key));
  const hasMeat = stocked.some(({ aisle }) => aisle === 'Meat and Seafood');
  return stocked.length / recipe.ingredients.length + Number(hasMeat);
}
