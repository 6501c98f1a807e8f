import type { Step } from '../../recipes/recipe.ts';
import { WARM_UP_SECONDS } from '../steps/warm-up.ts';
import { buildStepLabel } from './build-step-label.ts';
import type { EquippedStep } from './link-equipment.ts';
import { hasVerb, KNIFE_VERBS, OVEN_VERBS } from '../steps/step-verbs.ts';

const SECONDS_PER_ACTION = 20;
const SECONDS_PER_CHOPPED_FOOD = 60;
/** An oven is not left on through a wait longer than this, such as marinating. */
const MAX_IDLE_SECONDS = 30 * 60;
export const CONCURRENT_STEP_PATTERN =
  /^(?:[^.:]{1,40}: )?(?:meanwhile|in the meantime|while|whilst|as the|as \w+ (?:cook|bake|roast)s?)\b/i;

export function isLongWait(step: EquippedStep): boolean {
  return (step.timerSeconds ?? 0) > MAX_IDLE_SECONDS || /\bovernight\b/i.test(step.text);
}

/** Moves the first preheating and the first pot of water to the start, or to the last long wait. */
export function moveWarmUpsFirst(authorSteps: EquippedStep[]): EquippedStep[] {
  const steps = [...authorSteps];
  for (const kind of ['water', 'oven']) {
    const index = steps.findIndex((step) => step.warmUpKind === kind);
    if (index < 0) continue;
    const targetIndex = steps.slice(0, index).map(isLongWait).lastIndexOf(true) + 1;
    steps.splice(targetIndex, 0, ...steps.splice(index, 1));
  }
  return steps;
}

function estimateActiveSeconds(step: EquippedStep): number {
  const choppedCount = hasVerb(step, KNIFE_VERBS)
    ? Math.min(Math.max(step.cutFoods.length, 1), 5)
    : 0;
  return (
    Math.max(step.verbs.length, 1) * SECONDS_PER_ACTION + choppedCount * SECONDS_PER_CHOPPED_FOOD
  );
}

/** Waiting for equipment is left to the timeline, which also covers a pot of water. */
function mustWaitFor(step: EquippedStep, earlierStep: EquippedStep, isAdjacent: boolean): boolean {
  if (earlierStep.warmUpKind === 'oven')
    return hasVerb(step, OVEN_VERBS) || /\bthe oven\b/i.test(step.text);
  if (
    earlierStep.warmUpKind ||
    earlierStep.timerSeconds === null ||
    CONCURRENT_STEP_PATTERN.test(step.text)
  )
    return false;
  return (
    isAdjacent ||
    earlierStep.mentions.some(
      (ingredient) => ingredient.quantity !== null && step.mentions.includes(ingredient),
    )
  );
}

/** Completes the steps for the timeline. The last step waits for every timer. */
export function scheduleSteps(steps: EquippedStep[]): Step[] {
  return steps.map((step, index) => ({
    order: index + 1,
    label: buildStepLabel(step, steps.slice(0, index)),
    text: step.text,
    activeSeconds: estimateActiveSeconds(step),
    timerSeconds: step.timerSeconds ?? (step.warmUpKind && WARM_UP_SECONDS[step.warmUpKind]),
    equipment: [...new Set(step.equipmentUses.map((use) => use.name))].slice(
      0,
      step.warmUpKind ? 1 : undefined,
    ),
    ingredients: step.ingredients,
    dependsOn: steps.slice(0, index).flatMap((earlierStep, earlierIndex) => {
      const endsRecipe =
        index === steps.length - 1 &&
        earlierStep.timerSeconds !== null &&
        !CONCURRENT_STEP_PATTERN.test(step.text);
      return endsRecipe || mustWaitFor(step, earlierStep, earlierIndex === index - 1)
        ? [earlierIndex + 1]
        : [];
    }),
  }));
}
