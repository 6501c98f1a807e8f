import type { Ingredient } from '../../ingredients/ingredient.ts';
import { EQUIPMENT, type EquipmentName } from '../equipment.ts';
import type { Step, StepIngredient } from '../recipe.ts';
import { getRawProtein } from './raw-protein.ts';
import { describeStep, usesIngredient } from './strategy-rule.ts';

const SEASONING_AISLES = new Set(['Spices', 'Oils and Condiments', 'Baking']);
const COOKING_VERB =
  /\b(?:cook|fry|sear|saut[eé]|simmer|boil|roast|bake|broil|grill|steam|poach|brown|char|sizzl|wilt|soften|scrambl|blister|toast|until)/i;

function isBoardOrBowl(name: EquipmentName): boolean {
  return EQUIPMENT[name].kind === 'board' || EQUIPMENT[name].kind === 'bowl';
}

/** A pan step without a timer or a cooking verb only garnishes or serves. */
function isCookingStep(step: Step): boolean {
  const usesHeat = !step.equipment.every(isBoardOrBowl);
  return usesHeat && (step.timerSeconds !== null || COOKING_VERB.test(step.text));
}

/** True if `step` handles meat, seafood or egg that no step has cooked yet. */
function handlesRawProtein(step: Step, steps: Step[], ingredients: Ingredient[]): boolean {
  return ingredients.some((ingredient) => {
    if (!usesIngredient(step, ingredient) || getRawProtein(ingredient) === null) return false;
    return !steps
      .slice(0, step.order)
      .some((other) => usesIngredient(other, ingredient) && isCookingStep(other));
  });
}

/**
 * Later steps name each food that is cut on a board, but they refer to a mixture as a whole ("the
 * sauce"). A mixed-in ingredient goes into the next cooking step unless a later step names it.
 */
function isCookedLater(
  { key, fraction }: StepIngredient,
  laterSteps: Step[],
  isMixedIn: boolean,
): boolean {
  const laterUses = laterSteps.filter((step) => usesIngredient(step, { key }));
  const followsMixture = isMixedIn && (fraction < 1 || laterUses.length === 0);
  return (followsMixture ? laterSteps : laterUses).some(isCookingStep);
}

function isSafeReuse(step: Step, steps: Step[], ingredients: Ingredient[]): boolean {
  if (isCookingStep(step)) return true;
  const laterSteps = steps.slice(step.order);
  if (!laterSteps.some(isCookingStep)) return false;
  const usesBoard = step.equipment.some((name) => EQUIPMENT[name].kind === 'board');
  return step.ingredients.every((reference) => {
    const isSeasoning = ingredients.some(
      ({ key, aisle }) => key === reference.key && SEASONING_AISLES.has(aisle),
    );
    return isCookedLater(reference, laterSteps, isSeasoning || !usesBoard);
  });
}

/** After a board or bowl has held raw meat, seafood or egg, all food on it must still be cooked. */
export function checkContamination(steps: Step[], ingredients: Ingredient[]): string[] {
  const problems: string[] = [];
  const rawStepsByEquipment = new Map<EquipmentName, Step>();
  for (const step of steps) {
    for (const name of step.equipment.filter(isBoardOrBowl)) {
      const rawStep = rawStepsByEquipment.get(name);
      if (handlesRawProtein(step, steps, ingredients)) {
        rawStepsByEquipment.set(name, step);
      } else if (rawStep && !isSafeReuse(step, steps, ingredients)) {
        problems.push(
          `${describeStep(step)}: the ${name} held raw meat, fish or egg in ${describeStep(rawStep)}, and this step's food is not cooked afterwards`,
        );
      }
    }
  }
  return problems;
}
