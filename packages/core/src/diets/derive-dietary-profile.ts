import type { ParsedIngredient } from '../ingredients/ingredient.ts';
import { analyzeIngredient } from './analyze-ingredient.ts';
import { buildDietaryProfile } from './derive-labels.ts';
import type { DietaryProfile } from './diets.ts';

export function deriveDietaryProfile(
  ingredients: readonly (Partial<ParsedIngredient> & { name: string })[],
): DietaryProfile {
  return buildDietaryProfile(
    ingredients
      .map(({ name, isOptional = false }) => ({ name, isOptional, ...analyzeIngredient(name) }))
      .filter(({ components, isKnown }) => components.length > 0 || !isKnown),
  );
}
