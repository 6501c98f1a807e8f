import type { Ingredient } from '../../ingredients/ingredient.ts';
import { countEquipmentByKind } from '../../recipes/equipment.ts';
import type { Recipe, Strategy } from '../../recipes/recipe.ts';
import { buildStrategy } from '../../recipes/timeline.ts';
import type { TimedStep } from '../steps/timed-steps.ts';
import { type BoardPlan, linkBoards } from './link-boards.ts';
import { type EquippedStep, linkEquipment } from './link-equipment.ts';
import { linkIngredients } from './link-ingredients.ts';
import { preventContamination } from './prevent-contamination.ts';
import { reuseEquipment } from './reuse-equipment.ts';
import { moveWarmUpsFirst, scheduleSteps } from './schedule-steps.ts';
import { shareBoard } from './share-board.ts';
import { skipColander } from './skip-colander.ts';
import { trackRawProtein } from './track-raw-protein.ts';

function estimateMinutes(steps: EquippedStep[]): number {
  return buildStrategy(scheduleSteps(steps)).totalMinutes;
}

function completeStrategy(
  plan: BoardPlan,
  ingredients: Ingredient[],
  totalMinutes: number | null,
): Strategy {
  const steps = scheduleSteps(preventContamination(plan.steps, ingredients));
  const names = [...plan.prepBoards, ...steps.flatMap((step) => step.equipment)];
  return { steps, totalMinutes, equipment: countEquipmentByKind(names) };
}

/**
 * Builds both strategies. The timeline of an import is an estimate, so Quickest takes the stated
 * `totalMinutes`, and Dish Saver adds to it only the time spent waiting for reused equipment.
 */
export function buildStrategies(
  steps: TimedStep[],
  ingredients: Ingredient[],
  totalMinutes: number | null,
): Recipe['strategies'] {
  const equippedSteps = linkEquipment(linkIngredients(steps, ingredients));
  const quickestSteps = moveWarmUpsFirst(trackRawProtein(equippedSteps, ingredients));
  const dishSaverSteps = skipColander(reuseEquipment(quickestSteps));
  const extraMinutes = Math.max(
    0,
    estimateMinutes(dishSaverSteps) - estimateMinutes(quickestSteps),
  );
  return {
    quickest: completeStrategy(linkBoards(quickestSteps, ingredients), ingredients, totalMinutes),
    dishSaver: completeStrategy(
      shareBoard(dishSaverSteps, ingredients) ?? linkBoards(dishSaverSteps, ingredients),
      ingredients,
      totalMinutes === null ? null : totalMinutes + extraMinutes,
    ),
  };
}
