import { analyzeIngredient } from '../diets/analyze-ingredient.ts';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line.ts';

/** An amount, or words that offer a choice rather than list several foods. */
const SINGLE_INGREDIENT = /[\d¼-¾⅐-⅞]|\b(?:or|such as|like|e\.g|etc|choice)\b/i;
const ITEM_SEPARATOR = /, (?:and )?| \+ | \(|\)/;

function isFoodItem(text: string): boolean {
  const { name, quantity } = parseIngredientLine(text);
  return (
    quantity === null && !/^(?:for|from|in|with|on) /i.test(text) && analyzeIngredient(name).isKnown
  );
}

/**
 * Splits "Cilantro, peanuts, lime, to serve" into one line per food. As one line, all but the first
 * food would be a note, which neither the allergen check nor the grocery list reads.
 */
export function splitFoodList(line: string): string[] {
  if (SINGLE_INGREDIENT.test(line) || !/,| \+ /.test(line)) return [line];
  const [firstPart = '', ...otherParts] = line
    .split(ITEM_SEPARATOR)
    .filter((part) => part.trim() !== '');
  if (!isFoodItem(firstPart) || !otherParts.some(isFoodItem)) return [line];
  const items = [firstPart];
  for (const part of otherParts) items.push(isFoodItem(part) ? part : `${items.pop()}, ${part}`);
  return items;
}
