import { scaleAmount } from '../quantities/scale.ts';
import { inflectName } from './inflect-name.ts';
import type { ParsedIngredient } from './ingredient.ts';

/** Keeps the author's spelling unless scaling changes the grammatical number. */
function getScaledName(
  { name, quantity, quantityMax, unit }: ParsedIngredient,
  scaleFactor: number,
): string {
  const count = quantityMax ?? quantity;
  if (unit !== null || count === null) return name;
  const scaledCount = count * scaleFactor;
  const wasPlural = count > 1;
  const isPlural = scaledCount > 1;
  return wasPlural === isPlural ? name : inflectName(name, scaledCount);
}

/** Multiplies the quantities without rounding. A null quantity and the package size are kept. */
export function scaleIngredient<T extends ParsedIngredient>(ingredient: T, scaleFactor: number): T {
  const { quantity, quantityMax, alternativeAmount } = ingredient;
  return {
    ...ingredient,
    name: getScaledName(ingredient, scaleFactor),
    quantity: quantity === null ? null : quantity * scaleFactor,
    quantityMax: quantityMax === null ? null : quantityMax * scaleFactor,
    alternativeAmount: alternativeAmount && scaleAmount(alternativeAmount, scaleFactor),
  };
}
