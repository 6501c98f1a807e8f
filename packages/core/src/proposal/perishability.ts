import { listRecipeNeeds, type RecipeNeed } from '../grocery/recipe-needs.ts';
import { listIngredientFoods } from '../ingredients/list-ingredient-foods.ts';
import { getProduct } from '../products/get-product.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';

/** Relative costs of keeping a fresh food for one more day. */
export const PERISHABILITY = { seafood: 1, softGreens: 0.2, meat: 0.05, none: 0 };
const MAX_RAW_SHELF_LIFE_DAYS = 3;
const MAX_SOFT_GREENS_SHELF_LIFE_DAYS = 7;

const perishabilitiesByRecipe = new WeakMap<CatalogRecipe, number>();

function getNeedPerishability({ food: { aisle, foodKey }, ingredient }: RecipeNeed): number {
  if (aisle === 'Produce') {
    const { purchaseUnit, shelfLifeDays } = getProduct(foodKey);
    if (purchaseUnit === 'bunch' && shelfLifeDays <= MAX_SOFT_GREENS_SHELF_LIFE_DAYS)
      return PERISHABILITY.softGreens;
  }
  if (aisle !== 'Meat and Seafood' || getProduct(foodKey).shelfLifeDays > MAX_RAW_SHELF_LIFE_DAYS)
    return PERISHABILITY.none;
  const isSeafood = listIngredientFoods(ingredient).some(
    ({ mainProtein }) => mainProtein === 'fish' || mainProtein === 'shellfish',
  );
  return isSeafood ? PERISHABILITY.seafood : PERISHABILITY.meat;
}

/** Returns the highest perishability among the foods of `recipe`. The result is cached. */
export function getPerishability(recipe: CatalogRecipe): number {
  const cachedPerishability = perishabilitiesByRecipe.get(recipe);
  if (cachedPerishability !== undefined) return cachedPerishability;
  const needs = recipe.requiresEntitlement ? [] : listRecipeNeeds(recipe);
  const perishability = Math.max(PERISHABILITY.none, ...needs.map(getNeedPerishability));
  perishabilitiesByRecipe.set(recipe, perishability);
  return perishability;
}
