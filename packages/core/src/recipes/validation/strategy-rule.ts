import type { Ingredient } from '../../ingredients/ingredient.ts';
import type { Step } from '../recipe.ts';

/** Returns one message per problem in the `steps` of one strategy. */
export type StrategyRule = (
  steps: Step[],
  ingredients: Ingredient[],
  recipeServings: number,
) => string[];

export function describeStep({ order, label }: Step): string {
  return `step ${order} "${label}"`;
}

export function usesIngredient(
  step: Pick<Step, 'ingredients'>,
  { key }: Pick<Ingredient, 'key'>,
): boolean {
  return step.ingredients.some((reference) => reference.key === key);
}
