import { toBaseAmount } from '../quantities/units.ts';
import { buildWordPattern } from '../text/word-lists.ts';
import type { ParsedIngredient } from './ingredient.ts';

/** Less than about a cup coats the pan and is used up, so it grows with the servings. */
const MIN_FRYING_OIL_ML = 230;

export const OIL_PATTERN = buildWordPattern('oil');
const FRYING_PATTERN = buildWordPattern('fry frying');

/** True for oil that fills a pan to a depth, whose amount is the same at any servings. */
export function isFryingOil({ name, note, quantity, unit }: ParsedIngredient): boolean {
  if (quantity === null || !OIL_PATTERN.test(name)) return false;
  const amount = toBaseAmount({ quantity, unit });
  return (
    amount.unit === 'ml' &&
    amount.quantity >= MIN_FRYING_OIL_ML &&
    FRYING_PATTERN.test(`${name} ${note ?? ''}`)
  );
}
