import type { Ingredient } from '../../ingredients/ingredient.ts';
import { getRawProtein } from '../../recipes/validation/raw-protein.ts';
import type { LinkedStep } from './link-ingredients.ts';
import { hasVerb, OVEN_VERBS, STOVE_VERBS } from './step-verbs.ts';

export interface TrackedStep extends LinkedStep {
  /** The meat, fish and egg that the step handles and that no earlier step has cooked. */
  rawFoods: Ingredient[];
}

const COOKING_VERBS = [...STOVE_VERBS, ...OVEN_VERBS, 'grill'].filter((verb) => verb !== 'heat');

/** Heating oil cooks nothing, and "meanwhile" brings in food that is not in the pan. */
function cooksFood(step: LinkedStep): boolean {
  const hasEnd = step.timerSeconds !== null || /\buntil\b/i.test(step.text);
  return hasEnd && hasVerb(step, COOKING_VERBS) && !/while\b/i.test(step.text);
}

/** "Sear for 3 minutes" continues with `handledFoods`, and "Bake for 30" cooks the whole dish. */
function listHeatedFoods(
  earlierSteps: LinkedStep[],
  step: LinkedStep,
  handledFoods: Ingredient[],
): Ingredient[] {
  if (step.mentions.length > 0) return step.mentions;
  return hasVerb(step, OVEN_VERBS)
    ? earlierSteps.flatMap(({ mentions }) => mentions)
    : handledFoods;
}

export function trackRawProtein(steps: LinkedStep[]): TrackedStep[] {
  const cookedFoods = new Set<Ingredient>();
  let handledFoods: Ingredient[] = [];
  return steps.map((step, index) => {
    // A step such as "Cut it into strips" continues with the previous step's food.
    const isContinuation = step.mentions.length === 0 || /\b(?:it|them)\b/i.test(step.text);
    handledFoods = [...new Set([...(isContinuation ? handledFoods : []), ...step.mentions])];
    const rawFoods = handledFoods.filter(
      (food) => !cookedFoods.has(food) && getRawProtein(food) !== null,
    );
    if (cooksFood(step))
      listHeatedFoods(steps.slice(0, index), step, handledFoods).forEach((food) =>
        cookedFoods.add(food),
      );
    return { ...step, rawFoods };
  });
}
