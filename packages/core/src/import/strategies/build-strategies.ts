import type { Ingredient } from '../../ingredients/ingredient.ts';
import type { Recipe } from '../../recipes/recipe.ts';
import { buildStrategy } from '../../recipes/timeline.ts';
import type { RecipeDraft } from '../recipe-draft.ts';
import { linkEquipment } from './link-equipment.ts';
import { linkIngredients } from './link-ingredients.ts';
import { reuseEquipment } from './reuse-equipment.ts';
import { moveWarmUpsFirst, scheduleSteps } from './schedule-steps.ts';

/**
 * Builds both strategies. The timeline of an import is an estimate, so Quickest takes the draft's
 * total time, and Dish Saver adds to it only the time spent waiting for reused equipment.
 */
export function buildStrategies(
  { steps: draftSteps, totalMinutes }: RecipeDraft,
  ingredients: Ingredient[],
): Recipe['strategies'] {
  const steps = moveWarmUpsFirst(linkEquipment(linkIngredients(draftSteps, ingredients)));
  const quickest = buildStrategy(scheduleSteps(steps));
  const dishSaver = buildStrategy(scheduleSteps(reuseEquipment(steps)));
  const extraMinutes = Math.max(0, dishSaver.totalMinutes - quickest.totalMinutes);
  return {
    quickest: { ...quickest, totalMinutes },
    dishSaver: {
      ...dishSaver,
      totalMinutes: totalMinutes === null ? null : totalMinutes + extraMinutes,
    },
  };
}
