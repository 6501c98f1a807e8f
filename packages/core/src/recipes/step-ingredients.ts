import type { Ingredient } from '../ingredients/ingredient.ts';
import { scaleIngredient } from '../ingredients/scale-ingredient.ts';
import { findProduct } from '../products/find-product.ts';
import { roundAmount } from '../quantities/round-amount.ts';
import {
  convertAmount,
  getUnitSystem,
  isMeasuringUnit,
  toBaseAmount,
} from '../quantities/units.ts';
import type { Recipe, Step } from './recipe.ts';

const SEASONING_AISLES = new Set(['Spices', 'Oils and Condiments', 'Baking']);

export function isSeasoning({ aisle }: Ingredient): boolean {
  return SEASONING_AISLES.has(aisle);
}

/** Returns `fraction` of `ingredient` in a practical unit: a quarter of ¼ cup is 1 tbsp. */
function getPortion(ingredient: Ingredient, fraction: number): Ingredient {
  const portion = scaleIngredient(ingredient, fraction);
  if (fraction === 1 || portion.quantity === null) return ingredient;
  const amount = { quantity: portion.quantity, unit: portion.unit };
  const [rounded] = roundAmount(amount, getUnitSystem(amount.unit) ?? 'us');
  // A pinch cannot be converted to.
  const { unit } = toBaseAmount(rounded).unit === toBaseAmount(amount).unit ? rounded : amount;
  // Ten figures drop the rounding error of `fraction`, so that two thirds of 1½ cups are 1 cup.
  const convertQuantity = (quantity: number): number =>
    Number(convertAmount({ ...amount, quantity }, unit).quantity.toPrecision(10));
  return {
    ...portion,
    unit,
    quantity: convertQuantity(portion.quantity),
    quantityMax: portion.quantityMax === null ? null : convertQuantity(portion.quantityMax),
  };
}

/** Returns the ingredients that `step` uses, with the step's share of each quantity. */
export function getStepIngredients(recipe: Pick<Recipe, 'ingredients'>, step: Step): Ingredient[] {
  return step.ingredients.flatMap(({ key, fraction }) => {
    const ingredient = recipe.ingredients.find((candidate) => candidate.key === key);
    return ingredient ? [getPortion(ingredient, fraction)] : [];
  });
}

/** Returns the approximate total weight, taking a milliliter for a gram and an unknown count for none. */
export function estimateGrams(ingredients: Ingredient[]): number {
  return ingredients.reduce((total, { name, quantity, unit, packageSize }) => {
    const unitSize = toBaseAmount(packageSize ?? { quantity: 1, unit });
    const unitGrams = isMeasuringUnit(unitSize.unit)
      ? unitSize.quantity
      : findProduct(name)?.gramsPerUnit[unit ?? 'count'];
    return total + (quantity ?? 0) * (unitGrams ?? 0);
  }, 0);
}
