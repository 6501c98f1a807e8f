import type { DietaryRestrictions } from '../diets/diets.ts';
import { satisfiesRestrictions } from '../diets/restrictions.ts';
import type { RatingsById } from '../feedback/recipe-feedback.ts';
import { getEquipmentCount } from '../recipes/equipment.ts';
import type { MainProtein } from '../foods/main-protein.ts';
import { STRATEGY_NAMES, type CatalogRecipe, type StrategyName } from '../recipes/recipe.ts';
import { getScaledEquipment } from '../recipes/scale-strategy.ts';
import { getTotalMinutes } from '../recipes/total-minutes.ts';
import { isMild } from './exclusions.ts';

export interface RecipeFilters extends DietaryRestrictions {
  maxMinutes: number | null;
  /** The servings at which both limits must hold. Null is each recipe's own. */
  servings: number | null;
  maxEquipmentCount: number | null;
  /** A recipe needs any one of these. Empty allows all. */
  mainProteins: MainProtein[];
  isMild: boolean;
  isFavorite: boolean;
  isImported: boolean;
}

export const NO_FILTERS: RecipeFilters = {
  diets: [],
  allergens: [],
  maxMinutes: null,
  servings: null,
  maxEquipmentCount: null,
  mainProteins: [],
  isMild: false,
  isFavorite: false,
  isImported: false,
};

export interface RecipeMatch {
  recipe: CatalogRecipe;
  /** The first strategy that satisfies both `maxMinutes` and `maxEquipmentCount`. */
  strategyName: StrategyName;
}

/** A strategy with an unknown time satisfies no `maxMinutes`. */
function satisfiesTimeLimit(
  recipe: CatalogRecipe,
  strategyName: StrategyName,
  { maxMinutes, servings }: RecipeFilters,
): boolean {
  if (maxMinutes === null) return true;
  const minutes = getTotalMinutes(recipe, strategyName, servings ?? recipe.servings);
  return minutes !== null && minutes <= maxMinutes;
}

function satisfiesEquipmentLimit(
  recipe: CatalogRecipe,
  strategyName: StrategyName,
  { maxEquipmentCount, servings }: RecipeFilters,
): boolean {
  if (maxEquipmentCount === null) return true;
  const equipment = getScaledEquipment(recipe, strategyName, servings ?? recipe.servings);
  return getEquipmentCount(equipment) <= maxEquipmentCount;
}

function satisfiesAttributes(
  recipe: CatalogRecipe,
  filters: RecipeFilters,
  feedback: RatingsById,
): boolean {
  const { mainProteins } = filters;
  return (
    satisfiesRestrictions(recipe.dietaryProfile, filters) &&
    (mainProteins.length === 0 || mainProteins.some((protein) => protein === recipe.mainProtein)) &&
    (!filters.isMild || isMild(recipe)) &&
    (!filters.isFavorite || feedback.get(recipe.id)?.rating === 'loved') &&
    (!filters.isImported || recipe.source === 'import')
  );
}

/** Returns the recipes that satisfy `filters`, in their original order. */
export function filterRecipes(
  recipes: readonly CatalogRecipe[],
  filters: RecipeFilters,
  feedback: RatingsById = new Map(),
): RecipeMatch[] {
  const matches: RecipeMatch[] = [];
  for (const recipe of recipes) {
    if (!satisfiesAttributes(recipe, filters, feedback)) continue;
    const strategyName = STRATEGY_NAMES.find(
      (name) =>
        satisfiesTimeLimit(recipe, name, filters) && satisfiesEquipmentLimit(recipe, name, filters),
    );
    if (strategyName) matches.push({ recipe, strategyName });
  }
  return matches;
}
