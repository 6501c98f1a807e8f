import type { Ingredient } from '../ingredients/ingredient.ts';
import { scaleIngredient } from '../ingredients/scale-ingredient.ts';
import { selectPracticalUnit } from '../quantities/practical-unit.ts';
import { convertAmount, getUnitSystem } from '../quantities/units.ts';
import type { Recipe, Step } from './recipe.ts';

/** Returns `fraction` of `ingredient` in a practical unit: a quarter of ¼ cup is 1 tbsp. */
function getPortion(ingredient: Ingredient, fraction: number): Ingredient {
  const portion = scaleIngredient(ingredient, fraction);
  if (fraction === 1 || portion.quantity === null) return ingredient;
  const amount = { quantity: portion.quantity, unit: portion.unit };
  const unit = selectPracticalUnit(amount, getUnitSystem(amount.unit) ?? 'us');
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
