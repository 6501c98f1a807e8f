import { adjustForBoilOff, type BoilOffAdjustment } from './boil-off.ts';
import { type Cleanup, planCleanups } from './cleanup.ts';
import { getEquipmentReleases } from './equipment-release.ts';
import { type EquipmentCounts, getEquipmentCount } from './equipment.ts';
import { countPans } from './pan-count.ts';
import type { CatalogRecipe, Recipe, StrategyName, StrategySummary } from './recipe.ts';
import { type ScaledStep, scaleSteps } from './scale-steps.ts';
import { getTotalMinutes } from './total-minutes.ts';

export interface CookStep extends ScaledStep, BoilOffAdjustment {
  /** How many of its first item of equipment the step fills at the same time. */
  panCount: number;
}

/** A strategy at the chosen servings, as Recipe Detail and Cook Mode show it. */
export interface ScaledStrategy {
  steps: CookStep[];
  totalMinutes: number | null;
  equipment: EquipmentCounts;
  cleanups: Cleanup[];
}

function countExtraPans(steps: Pick<CookStep, 'equipment' | 'panCount'>[]): number {
  const countsByPan = new Map<string | undefined, number>();
  for (const { equipment, panCount } of steps) {
    countsByPan.set(equipment[0], Math.max(countsByPan.get(equipment[0]) ?? 0, panCount - 1));
  }
  return [...countsByPan.values()].reduce((total, count) => total + count, 0);
}

export function scaleStrategy(
  recipe: Recipe,
  strategyName: StrategyName,
  servings: number,
): ScaledStrategy {
  const strategy = recipe.strategies[strategyName];
  const scaledSteps = scaleSteps(strategy.steps, recipe.servings, servings);
  const steps = scaledSteps.map((step) => {
    const sourceStep = strategy.steps[step.sourceOrder - 1] ?? step;
    return {
      ...step,
      ...adjustForBoilOff(recipe, strategy.steps, sourceStep, step.scaleFactor),
      panCount: countPans(recipe, scaledSteps, step),
    };
  });
  return {
    steps,
    totalMinutes: getTotalMinutes(recipe, strategyName, servings),
    equipment: { ...strategy.equipment, pans: strategy.equipment.pans + countExtraPans(steps) },
    cleanups: planCleanups(steps, getEquipmentReleases(recipe, strategy)),
  };
}

export function getScaledEquipment(
  recipe: CatalogRecipe,
  strategyName: StrategyName,
  servings: number,
): EquipmentCounts {
  const { equipment, pansByServings } = recipe.strategies[strategyName];
  const pans = pansByServings?.[servings - 1];
  if (pans !== undefined) return { ...equipment, pans };
  if (recipe.requiresEntitlement || servings <= recipe.servings) return equipment;
  const steps = scaleSteps(recipe.strategies[strategyName].steps, recipe.servings, servings);
  const panUses = steps.map((step) => ({
    equipment: step.equipment,
    panCount: countPans(recipe, steps, step),
  }));
  return { ...equipment, pans: equipment.pans + countExtraPans(panUses) };
}

export function getStrategySummary(
  recipe: CatalogRecipe,
  strategyName: StrategyName,
  servings: number,
): StrategySummary {
  return {
    equipment: getScaledEquipment(recipe, strategyName, servings),
    totalMinutes: getTotalMinutes(recipe, strategyName, servings),
  };
}

/** Returns how many items remain to wash after every cleanup. */
export function countRemainingEquipment({ equipment, cleanups }: ScaledStrategy): number {
  return getEquipmentCount(equipment) - cleanups.flatMap((cleanup) => cleanup.equipment).length;
}
