import { findFood } from '../foods/find-food.ts';
import type { Ingredient } from '../ingredients/ingredient.ts';
import { isFoodName } from '../ingredients/is-food-name.ts';
import type { Recipe } from '../recipes/recipe.ts';

/** A partial match does not count: "lavender salt" is not the staple "salt". */
export function isStaple({ name }: Ingredient): boolean {
  return isFoodName(name) && findFood(name)?.isStaple === true;
}

/** Lists the ingredients of `recipe` except water and ice. */
export function listPurchasableIngredients(recipe: Recipe): Ingredient[] {
  return recipe.ingredients.filter((ingredient) => !findFood(ingredient.name)?.isNeverListed);
}
