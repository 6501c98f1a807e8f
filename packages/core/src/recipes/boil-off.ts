import { findMeasuredWater } from '../ingredients/format-step-text.ts';
import { toBaseAmount } from '../quantities/units.ts';
import { buildWordPattern } from '../text/word-lists.ts';
import { getEquipment } from './equipment.ts';
import type { Recipe, Step } from './recipe.ts';
import { estimateGrams, getStepIngredients } from './step-ingredients.ts';

/** The correction of a step's liquid for evaporation, which depends on the pan more than on the food. */
export interface BoilOffAdjustment {
  /** Replaces the scale factor for the water in the step's text. */
  waterScaleFactor?: number;
  /** Water to add where the step's only liquid is an ingredient, which stays as it is listed. */
  extraWaterMl?: number;
}

const ML_PER_MINUTE = { covered: 6, uncovered: 20 };
const MIN_EXTRA_WATER_ML = 40;

const LID_PATTERN = /\bcover/i;
const COOKING_LIQUID_PATTERN = buildWordPattern('broth stock coconut-milk');
const REDUCTION_PATTERN = buildWordPattern('reduced? syrupy curdled');

function getWaterMl({ text }: Step): number {
  const amount = findMeasuredWater(text)?.amount;
  return amount ? toBaseAmount(amount).quantity : 0;
}

/** Returns the volume that evaporates until more water is added to the pan that `step` fills. */
function estimateBoilOffMl(step: Step, steps: Step[]): number {
  const firstStep = step.equipment.includes('kettle')
    ? steps.find(({ dependsOn }) => dependsOn.includes(step.order))
    : step;
  const pan = firstStep?.equipment.find((name) => getEquipment(name).kind === 'pan');
  if (!firstStep || !pan) return 0;
  let boilOffMl = 0;
  for (const laterStep of steps.slice(firstStep.order - 1)) {
    if (!laterStep.equipment.includes(pan)) continue;
    if (laterStep !== firstStep && getWaterMl(laterStep) > 0) break;
    const mlPerMinute = ML_PER_MINUTE[LID_PATTERN.test(laterStep.text) ? 'covered' : 'uncovered'];
    boilOffMl += (mlPerMinute * (laterStep.timerSeconds ?? 0)) / 60;
  }
  return boilOffMl;
}

/**
 * A cook takes a smaller or larger pan for other servings, but not in proportion, so the liquid that
 * boils off scales by the square root of `scaleFactor`.
 */
export function adjustForBoilOff(
  recipe: Recipe,
  steps: Step[],
  step: Step,
  scaleFactor: number,
): BoilOffAdjustment {
  if (scaleFactor === 1) return {};
  const waterMl = getWaterMl(step);
  const liquids = getStepIngredients(recipe, step).filter(
    ({ name }) => scaleFactor < 1 && COOKING_LIQUID_PATTERN.test(name),
  );
  const liquidMl = waterMl + estimateGrams(liquids);
  if (liquidMl === 0) return {};
  const boilOffMl = Math.min(liquidMl, estimateBoilOffMl(step, steps));
  const extraWaterMl = boilOffMl * (Math.sqrt(scaleFactor) - scaleFactor);
  if (waterMl > 0) return { waterScaleFactor: scaleFactor + extraWaterMl / waterMl };
  return extraWaterMl < MIN_EXTRA_WATER_ML || REDUCTION_PATTERN.test(step.text)
    ? {}
    : { extraWaterMl };
}
