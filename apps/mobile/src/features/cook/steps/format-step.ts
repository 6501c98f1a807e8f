import {
  highlightIngredients,
  type TextSegment,
} from '@weeknight/core/cooking/highlight-ingredients.ts';
import { formatIngredient } from '@weeknight/core/ingredients/format-ingredient.ts';
import type { DisplayOptions } from '@weeknight/core/quantities/scale.ts';
import { formatStepText } from '@weeknight/core/ingredients/format-step-text.ts';
import type { Recipe, Step } from '@weeknight/core/recipes/recipe.ts';
import { getStepIngredients } from '@weeknight/core/recipes/step-ingredients.ts';

export interface FormattedStep {
  text: string;
  segments: TextSegment[];
  /** One "500 g cherry tomatoes" per ingredient that the step uses. */
  amounts: string[];
}

export function formatStep(recipe: Recipe, step: Step, options: DisplayOptions): FormattedStep {
  const text = formatStepText(step.text, options);
  const ingredients = getStepIngredients(recipe, step).map((ingredient) =>
    formatIngredient(ingredient, options),
  );
  return {
    text,
    segments: highlightIngredients(
      text,
      ingredients.map(({ name }) => name),
    ),
    amounts: ingredients.map(({ amountText, name }) => `${amountText} ${name}`.trim()),
  };
}
