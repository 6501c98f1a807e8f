import type { Step } from './recipe.ts';
import { getStepTraits } from './step-traits.ts';

/** Consecutive steps in one pan, which are all repeated for each batch: "sear", then "flip". */
export interface BatchGroup {
  steps: Step[];
  batchServings: number;
}

/** A large skillet holds four servings in a single layer. */
const DEFAULT_BATCH_SERVINGS = 4;
const FLIP_PATTERN = /^(?:\w+ly )?(?:flip|turn (?!.{0,12}\b(?:heat|off|on|to|down|up)\b))/i;

/** Returns the servings that the pan of `step` holds at once, or null if it sets no limit. */
export function getBatchServings(step: Step, recipeServings: number): number | null {
  if (step.batchServings) return step.batchServings;
  const { statedBatchCount, needsSingleLayer } = getStepTraits(step);
  if (statedBatchCount > 1) return recipeServings / statedBatchCount;
  return needsSingleLayer ? Math.max(recipeServings, DEFAULT_BATCH_SERVINGS) : null;
}

export function findPreviousStepInPan(step: Step, steps: Step[]): Step | undefined {
  const [pan] = step.equipment;
  return pan && steps.slice(0, step.order - 1).findLast(({ equipment }) => equipment.includes(pan));
}

/** A group that starts at a stated `batchServings` states its other steps too. */
function continuesGroup(step: Step, group: BatchGroup): boolean {
  return step.continuesBatch ?? (!group.steps[0]?.batchServings && FLIP_PATTERN.test(step.text));
}

export function findBatchGroups(steps: Step[], recipeServings: number): BatchGroup[] {
  const groups: BatchGroup[] = [];
  for (const step of steps) {
    const previousStep = findPreviousStepInPan(step, steps);
    const openGroup = groups.find((group) => group.steps.at(-1) === previousStep);
    const batchServings = getBatchServings(step, recipeServings);
    if (openGroup && continuesGroup(step, openGroup)) openGroup.steps.push(step);
    else if (batchServings !== null) groups.push({ steps: [step], batchServings });
  }
  return groups;
}
