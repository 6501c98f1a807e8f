import type { Food } from '../foods/food.ts';
import { findFoodByName } from '../foods/list-foods.ts';
import { listFoodTokens } from '../foods/tokenize-name.ts';
import { getIngredientFoodKey } from './assign-ingredient-keys.ts';
import type { Ingredient } from './ingredient.ts';

const foodsByKey = new Map<string, Food[]>();

/** Lists every food of the lookup that the name of `ingredient` has. The result is cached by key. */
export function listIngredientFoods(ingredient: Pick<Ingredient, 'key'>): Food[] {
  const cachedFoods = foodsByKey.get(ingredient.key);
  if (cachedFoods) return cachedFoods;
  const foodKey = getIngredientFoodKey(ingredient);
  const namedFood = findFoodByName(foodKey);
  const foods = namedFood ? [namedFood] : listFoodTokens(foodKey).map(({ food }) => food);
  foodsByKey.set(ingredient.key, foods);
  return foods;
}
