import type { DietaryRestrictions } from '../diets/diets.ts';
import { satisfiesRestrictions } from '../diets/restrictions.ts';
import { getEquipmentCount } from '../recipes/equipment.ts';
import {
  STRATEGY_NAMES,
  type CatalogRecipe,
  type StrategyName,
  type StrategySummary,
} from '../recipes/recipe.ts';

export interface RecipeFilters extends DietaryRestrictions {
  maxMinutes: number | null;
  maxEquipmentCount: number | null;
}

export const NO_FILTERS: RecipeFilters = {
  diets: [],
  allergens: [],
  maxMinutes: null,
  maxEquipmentCount: null,
};

export interface RecipeMatch {
  recipe: CatalogRecipe;
  /** The first strategy that satisfies both `maxMinutes` and `maxEquipmentCount`. */
  strategyName: StrategyName;
}

/** A strategy with an unknown time satisfies no `maxMinutes`. */
function satisfiesLimits(
  strategy: StrategySummary,
  { maxMinutes, maxEquipmentCount }: RecipeFilters,
): boolean {
  return (
    (maxMinutes === null || (strategy.totalMinutes ?? Infinity) <= maxMinutes) &&
    (maxEquipmentCount === null || getEquipmentCount(strategy.equipment) <= maxEquipmentCount)
  );
}

/** Returns the recipes that satisfy `filters`, in their original order. */
export function filterRecipes(
  recipes: readonly CatalogRecipe[],
  filters: RecipeFilters,
): RecipeMatch[] {
  const matches: RecipeMatch[] = [];
  for (const recipe of recipes) {
    if (!satisfiesRestrictions(recipe.dietaryProfile, filters)) continue;
    const strategyName = STRATEGY_NAMES.find((name) =>
      satisfiesLimits(recipe.strategies[name], filters),
    );
    if (strategyName) matches.push({ recipe, strategyName });
  }
  return matches;
}
