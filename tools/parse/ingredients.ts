import { parseIngredientLine } from '@weeknight/core/ingredients/parse-ingredient-line.ts';

export function parseRow({ text }: { text: string }): object {
  const { name, quantity, unit, aisle } = parseIngredientLine(text);
  return { name, quantity, unit, aisle };
}
