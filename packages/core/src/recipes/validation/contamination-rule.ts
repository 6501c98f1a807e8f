import type { Ingredient } from '../../ingredients/ingredient.ts';
import { EQUIPMENT, type EquipmentName } from '../equipment.ts';
import type { Step, StepIngredient } from '../recipe.ts';
import { isSeasoning } from '../step-ingredients.ts';
import {
  COOKING_VERB_PATTERN,
  type HandlingStep,
  isBoardOrBowl,
  isCookingStep,
  listRawProteins,
} from './raw-protein.ts';
import { describeStep, usesIngredient } from './strategy-rule.ts';

/** `step` puts food that is not cooked afterward into the item that `rawStep` used for raw food. */
interface Contamination<StepType> {
  equipmentName: EquipmentName;
  rawStep: StepType;
  step: StepType;
}

/**
 * Later steps name each food that is cut on a board, but they refer to a mixture as a whole ("the
 * sauce"). A mixed-in ingredient goes into the next cooking step unless a later step names it.
 */
function isCookedLater(
  { key, fraction }: StepIngredient,
  laterSteps: HandlingStep[],
  isMixedIn: boolean,
): boolean {
  const laterUses = laterSteps.filter((step) => usesIngredient(step, { key }));
  const followsMixture = isMixedIn && (fraction < 1 || laterUses.length === 0);
  return (followsMixture ? laterSteps : laterUses).some(isCookingStep);
}

function isSafeReuse(
  step: HandlingStep,
  laterSteps: HandlingStep[],
  ingredients: Ingredient[],
): boolean {
  if (isCookingStep(step)) return true;
  if (!laterSteps.some(isCookingStep)) return false;
  const usesBoard = step.equipment.some((name) => EQUIPMENT[name].kind === 'board');
  return step.ingredients.every((reference) => {
    const isMixedIn =
      !usesBoard || ingredients.some((food) => food.key === reference.key && isSeasoning(food));
    return isCookedLater(reference, laterSteps, isMixedIn);
  });
}

/** True for "Toss it in a bowl, then grill it", and false for "Fry it, then move it to a bowl". */
function isUsedBeforeCooking(step: HandlingStep, name: EquipmentName): boolean {
  const verbIndex = Math.max(step.text.search(COOKING_VERB_PATTERN), 0);
  return !isCookingStep(step) || step.text.slice(0, verbIndex).includes(EQUIPMENT[name].kind);
}

/** The start of a step that cleans the item before it uses it. */
export function describeWashing(name: EquipmentName): string {
  return `Wash the ${name}`;
}

/** After a board or bowl has held raw meat, seafood or egg, all food on it must still be cooked. */
export function findContaminations<StepType extends HandlingStep>(
  steps: StepType[],
  ingredients: Ingredient[],
): Contamination<StepType>[] {
  const contaminations: Contamination<StepType>[] = [];
  const rawProteins = listRawProteins(steps, ingredients);
  const rawStepsByEquipment = new Map<EquipmentName, StepType>();
  for (const [index, step] of steps.entries()) {
    for (const equipmentName of step.equipment.filter(isBoardOrBowl)) {
      if (step.text.includes(describeWashing(equipmentName)))
        rawStepsByEquipment.delete(equipmentName);
      const rawStep = rawStepsByEquipment.get(equipmentName);
      if (rawProteins[index]?.length && isUsedBeforeCooking(step, equipmentName))
        rawStepsByEquipment.set(equipmentName, step);
      else if (rawStep && !isSafeReuse(step, steps.slice(index + 1), ingredients))
        contaminations.push({ equipmentName, rawStep, step });
    }
  }
  return contaminations;
}

export function checkContamination(steps: Step[], ingredients: Ingredient[]): string[] {
  return findContaminations(steps, ingredients).map(
    ({ equipmentName, rawStep, step }) =>
      `${describeStep(step)}: the ${equipmentName} held raw meat, fish or egg in ${describeStep(rawStep)}, and this step's food is not cooked afterwards`,
  );
}
