import { getFoodKey } from '../foods/get-food-key.ts';
import type { Ingredient, ParsedIngredient } from './ingredient.ts';

/**
 * Keys each ingredient by its food, so that a key survives edits to quantities and to other lines.
 * Repeats of a food are numbered in order: `butter`, `butter#2`.
 */
export function assignIngredientKeys(ingredients: ParsedIngredient[]): Ingredient[] {
  const countsByFoodKey = new Map<string, number>();
  return ingredients.map((ingredient) => {
    const foodKey = getFoodKey(ingredient.name);
    const count = (countsByFoodKey.get(foodKey) ?? 0) + 1;
    countsByFoodKey.set(foodKey, count);
    return { ...ingredient, key: count === 1 ? foodKey : `${foodKey}#${count}` };
  });
}

/** Returns the food key of `ingredient` without parsing its name again. */
export function getIngredientFoodKey({ key }: Pick<Ingredient, 'key'>): string {
  return key.split('#', 1)[0] ?? key;
}
