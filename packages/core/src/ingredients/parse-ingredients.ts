import { splitFoodList } from '../import/split-food-list.ts';
import type { ParsedIngredient } from './ingredient.ts';
import { parseIngredientLine } from './parse-ingredient-line.ts';

/** Returns one ingredient for each food that `line` lists: "2 cups rice, 2 eggs" has two. */
export function parseIngredients(line: string): ParsedIngredient[] {
  return splitFoodList(line).map(parseIngredientLine);
}
