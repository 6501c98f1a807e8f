import { buildWordPattern } from '../text/word-lists.ts';
import { type EquipmentName, isOvenPan } from './equipment.ts';
import type { Recipe } from './recipe.ts';
import type { ScaledStep } from './scale-steps.ts';
import { estimateGrams, getStepIngredients } from './step-ingredients.ts';

/** A pot comes in any size, but an ordinary kitchen has no larger version of these. */
const CAPACITY_GRAMS: Partial<Record<EquipmentName, number>> = {
  'large skillet': 3000,
  'second skillet': 3000,
  wok: 3000,
  'baking dish': 2500,
  'sheet pan': 1800,
  'second sheet pan': 1800,
};
/** A pan holds this multiple of what the recipe as written puts in it, whatever the estimate says. */
const MIN_CAPACITY_FACTOR = 1.25;
/** Beyond two skillets, a cook takes a pot. */
const MAX_STOVE_PAN_COUNT = 2;

const REMOVAL_PATTERN = buildWordPattern('plates? wipe rest-the remove transfer divide set-aside');

/** Returns the steps whose food is in `pan` together with that of the step at `stepIndex`. */
function listSharingSteps(
  steps: ScaledStep[],
  stepIndex: number,
  pan: EquipmentName,
): ScaledStep[] {
  const usesPan = ({ equipment }: ScaledStep): boolean => equipment.includes(pan);
  if (isOvenPan(pan)) {
    const panSteps = steps.filter(usesPan);
    // Batches share one pan, but a timed step outside them cooks all the food at once.
    const hasBatches = panSteps.some(({ batchCount }) => batchCount > 1);
    return hasBatches && steps[stepIndex]?.timerSeconds === null ? [] : panSteps;
  }
  const panSteps = steps.slice(0, stepIndex + 1).filter(usesPan);
  return panSteps.slice(panSteps.findLastIndex(({ text }) => REMOVAL_PATTERN.test(text)) + 1);
}

/** Returns how many of its pan `step`, one of `steps`, fills at the same time. */
export function countPans(recipe: Recipe, steps: ScaledStep[], step: ScaledStep): number {
  const [pan] = step.equipment;
  const capacityGrams = pan && CAPACITY_GRAMS[pan];
  if (!capacityGrams || step.batchCount > 1 || step.scaleFactor <= MIN_CAPACITY_FACTOR) return 1;
  const ingredients = listSharingSteps(steps, step.order - 1, pan).flatMap((sharingStep) =>
    getStepIngredients(recipe, sharingStep),
  );
  const grams = estimateGrams([...new Map(ingredients.map((item) => [item.key, item])).values()]);
  const count = Math.ceil(
    (grams * step.scaleFactor) / Math.max(capacityGrams, grams * MIN_CAPACITY_FACTOR),
  );
  return Math.max(1, isOvenPan(pan) ? count : Math.min(count, MAX_STOVE_PAN_COUNT));
}
