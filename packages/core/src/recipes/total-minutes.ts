import { listPrecutIngredients } from './precut-ingredients.ts';
import { type CatalogRecipe, type Recipe, type StrategyName } from './recipe.ts';
import { scaleSteps } from './scale-steps.ts';
import { getTimelineMinutes } from './timeline.ts';

/** The time that cutting one ingredient takes at the recipe's own servings. */
const CUTTING_MINUTES = 1;

/**
 * Returns the time from start to plate at `servings`, or null if it is unknown. An import keeps the
 * time that its source states, plus the change in its estimated timeline.
 */
export function getTotalMinutes(
  recipe: CatalogRecipe,
  strategyName: StrategyName,
  servings: number,
): number | null {
  const { totalMinutes, minutesByServings } = recipe.strategies[strategyName];
  if (totalMinutes === null || servings === recipe.servings) return totalMinutes;
  const minutes = minutesByServings?.[servings - 1];
  if (minutes !== undefined || recipe.requiresEntitlement) return minutes ?? totalMinutes;

  const { steps } = recipe.strategies[strategyName];
  const cuttingMinutes = listPrecutIngredients(recipe).length * CUTTING_MINUTES;
  const estimate = getTimelineMinutes(steps) + cuttingMinutes;
  const scaledEstimate =
    getTimelineMinutes(scaleSteps(steps, recipe.servings, servings)) +
    (cuttingMinutes * servings) / recipe.servings;
  // An estimate above the stated time is reduced to it, and its change in the same ratio.
  const weight = estimate > totalMinutes ? totalMinutes / estimate : 1;
  return totalMinutes + Math.ceil((scaledEstimate - estimate) * weight);
}

/** Like `getTotalMinutes`, but an unknown time is that of the timeline, if there are steps. */
export function estimateTotalMinutes(
  recipe: Recipe,
  strategyName: StrategyName,
  servings: number,
): number | null {
  const { steps } = recipe.strategies[strategyName];
  const totalMinutes = getTotalMinutes(recipe, strategyName, servings);
  if (totalMinutes !== null || steps.length === 0) return totalMinutes;
  return getTimelineMinutes(scaleSteps(steps, recipe.servings, servings));
}
