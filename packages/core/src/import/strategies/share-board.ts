import { findFood } from '../../foods/find-food.ts';
import type { Ingredient } from '../../ingredients/ingredient.ts';
import { getRawProtein } from '../../recipes/validation/raw-protein.ts';
import {
  addBoards,
  type BoardPlan,
  cutsOtherFood,
  listCutRawMeats,
  listPrepFoods,
} from './link-boards.ts';
import type { EquippedStep } from './link-equipment.ts';
import { isLongWait } from './schedule-steps.ts';
import { hasVerb, KNIFE_VERBS } from '../steps/step-verbs.ts';

const MAX_NAMED_FOOD_COUNT = 4;

function describeProduce(produce: Ingredient[]): string {
  const names = [...new Set(produce.map(({ name }) => findFood(name)?.name ?? name))];
  if (names.length > MAX_NAMED_FOOD_COUNT) return 'all the vegetables and herbs';
  return `the ${names.join(', ').replace(/, (?=[^,]*$)/, ' and ')}`;
}

function describeCuttingOrder(produce: Ingredient[], rawMeat: Ingredient): string {
  const meatName = `raw ${getRawProtein(rawMeat)}`;
  return produce.length === 0
    ? `Use the same board for the ${meatName}, and cut nothing on it afterward.`
    : `Use one board: cut ${describeProduce(produce)} first and set aside. Cut the ${meatName} last.`;
}

function createBoardStep(text: string, produce: Ingredient[]): EquippedStep {
  return {
    text,
    timerSeconds: null,
    verbs: ['chop'],
    ingredients: [],
    mentions: produce,
    cutFoods: produce,
    timedFoods: [],
    rawFoods: [],
    warmUpKind: null,
    equipmentUses: [],
  };
}

/**
 * Plans all cutting on one board, with the raw meat last. Returns null when that saves nothing,
 * when anything is cut after the meat, or when cut produce would sit through a long marinade.
 */
export function shareBoard(steps: EquippedStep[], ingredients: Ingredient[]): BoardPlan | null {
  const { produce, rawMeats } = listPrepFoods(ingredients);
  const isCutBeforehand = rawMeats.length > 0;
  const meatStep = steps.find((step) =>
    isCutBeforehand ? !step.warmUpKind : listCutRawMeats(step).length > 0,
  );
  const rawMeat = meatStep && (rawMeats[0] ?? listCutRawMeats(meatStep)[0]);
  if (!rawMeat) return null;

  const earlierSteps = steps.slice(0, steps.indexOf(meatStep));
  const laterSteps = steps.slice(earlierSteps.length + 1);
  if (cutsOtherFood(meatStep) || laterSteps.some((step) => hasVerb(step, KNIFE_VERBS))) return null;
  if (produce.length === 0 && !earlierSteps.some(cutsOtherFood)) return null;
  if (produce.length > 0 && steps.some((step) => isLongWait(step) && /marina/i.test(step.text)))
    return null;

  const uncutProduce = produce.filter(
    (food) => !earlierSteps.some(({ mentions }) => mentions.includes(food)),
  );
  const text = describeCuttingOrder(uncutProduce, rawMeat);
  const meatSteps =
    uncutProduce.length === 0
      ? [{ ...meatStep, text: `${meatStep.text} ${text}` }]
      : [createBoardStep(text, uncutProduce), meatStep];
  return {
    steps: [...earlierSteps, ...meatSteps, ...laterSteps].map((step) =>
      addBoards(step, 'cutting board'),
    ),
    prepBoards: [],
  };
}
