import { getIngredientFoodKey } from '../ingredients/assign-ingredient-keys.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';

const starchesByRecipe = new WeakMap<CatalogRecipe, string | null>();

/** Returns the last word of the first pasta or grain, so that every kind of rice is "rice". */
export function getMainStarch(recipe: CatalogRecipe): string | null {
  const cachedStarch = starchesByRecipe.get(recipe);
  if (cachedStarch !== undefined) return cachedStarch;
  const ingredients = recipe.requiresEntitlement ? [] : recipe.ingredients;
  const ingredient = ingredients.find(({ aisle }) => aisle === 'Pasta and Grains');
  const starch = (ingredient && getIngredientFoodKey(ingredient).split(' ').at(-1)) ?? null;
  starchesByRecipe.set(recipe, starch);
  return starch;
}
