import type { Ingredient } from '../ingredients/ingredient.ts';
import { scaleIngredient } from '../ingredients/scale-ingredient.ts';
import { roundAmount } from '../quantities/round-amount.ts';
import { convertAmount, getUnitSystem, toBaseAmount } from '../quantities/units.ts';
import type { Recipe, Step } from './recipe.ts';

/** Returns `fraction` of `ingredient` in a practical unit: a quarter of ¼ cup is 1 tbsp. */
function getPortion(ingredient: Ingredient, fraction: number): Ingredient {
  const portion = scaleIngredient(ingredient, fraction);
  if (fraction === 1 || portion.quantity === null) return ingredient;
  const amount = { quantity: portion.quantity, unit: portion.unit };
  const [rounded] = roundAmount(amount, getUnitSystem(amount.unit) ?? 'us');
  // A pinch cannot be converted to.
  const { unit } = toBaseAmount(rounded).unit === toBaseAmount(amount).unit ? rounded : amount;
  const convertQuantity = (quantity: number): number =>
    convertAmount({ ...amount, quantity }, unit).quantity;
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
