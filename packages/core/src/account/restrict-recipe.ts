import { listPossibleLabels } from '../eaters/adapt-recipe.ts';
import type { CatalogRecipe, Strategy, StrategySummary } from '../recipes/recipe.ts';

function summarizeStrategy({ steps, ...summary }: Strategy): StrategySummary {
  return summary;
}

/** Returns `recipe` as a user without paid access may read it. */
export function restrictRecipe(recipe: CatalogRecipe): CatalogRecipe {
  if (recipe.source !== 'signature' || recipe.requiresEntitlement) return recipe;
  const { ingredients, technique, strategies, ...summary } = recipe;
  return {
    ...summary,
    requiresEntitlement: true,
    dietaryProfile: { ...summary.dietaryProfile, mentions: [] },
    possibleLabels: listPossibleLabels(recipe),
    strategies: {
      quickest: summarizeStrategy(strategies.quickest),
      dishSaver: summarizeStrategy(strategies.dishSaver),
    },
  };
}
