import { type BatchGroup, findBatchGroups } from './batch-groups.ts';
import type { Step } from './recipe.ts';
import { getStepTraits, STATED_BATCHES_PATTERN } from './step-traits.ts';
import { isPrerequisite, scheduleStep, type TimelineEntry } from './timeline.ts';

/** A step at the chosen servings. Its `order` and `dependsOn` count the repeated steps too. */
export interface ScaledStep extends Step {
  /** The `order` of the step in the recipe. */
  sourceOrder: number;
  /** The factor for the amounts in `text` and `ingredients`. A repeated step has its batch's share. */
  scaleFactor: number;
  batchCount: number;
  /** The one-based batch of a repeated step. Null if the step covers every batch. */
  batchNumber: number | null;
}

/** The share of a proportional timer that heats the food. The rest heats the pan. */
const PROPORTIONAL_TIMER_SHARE = 0.7;
const TIMER_INTERVAL_SECONDS = 15;
/** Keeps the floating-point error of `servings / batchServings` from adding a batch. */
const EPSILON = 1e-9;

function scaleTimer(step: Step, scaleFactor: number): number | null {
  const { timerSeconds } = step;
  if (!timerSeconds || scaleFactor === 1 || !getStepTraits(step).isTimerProportional)
    return timerSeconds;
  const seconds = timerSeconds * (1 + PROPORTIONAL_TIMER_SHARE * (scaleFactor - 1));
  return Math.ceil(seconds / TIMER_INTERVAL_SECONDS) * TIMER_INTERVAL_SECONDS;
}

function countBatches(group: BatchGroup | undefined, servings: number): number {
  return group ? Math.ceil(servings / group.batchServings - EPSILON) : 1;
}

/** Returns `step` once for each batch, or only once if it needs no timer and no second step. */
function scaleStep(
  step: Step,
  group: BatchGroup | undefined,
  recipeServings: number,
  servings: number,
): ScaledStep[] {
  const batchCount = countBatches(group, servings);
  const batchFactor = batchCount / countBatches(group, recipeServings);
  const isRepeated = batchFactor > 1 && (step.timerSeconds !== null || group?.steps.length !== 1);
  const copyCount = isRepeated ? batchCount : 1;
  const scaleFactor = servings / recipeServings / copyCount;
  const { prepSeconds } = getStepTraits(step);
  const fixedSeconds = ((step.activeSeconds - prepSeconds) * batchFactor) / copyCount;
  const batchText = batchCount === 1 ? 'one batch' : `${batchCount} batches`;
  return Array.from({ length: copyCount }, (_, index) => ({
    ...step,
    sourceOrder: step.order,
    text: batchFactor === 1 ? step.text : step.text.replace(STATED_BATCHES_PATTERN, batchText),
    activeSeconds: Math.round(fixedSeconds + prepSeconds * scaleFactor),
    timerSeconds: scaleTimer(step, scaleFactor),
    scaleFactor,
    batchCount,
    batchNumber: isRepeated ? index + 1 : null,
  }));
}

/** Returns the steps of the second and later batches, given the copies of each step of a group. */
function listLaterBatches(copiesByStep: ScaledStep[][]): ScaledStep[] {
  return copiesByStep
    .flatMap((copies) => copies.slice(1))
    .sort((first, second) => (first.batchNumber ?? 0) - (second.batchNumber ?? 0));
}

function renumberSteps(steps: ScaledStep[]): ScaledStep[] {
  const latestOrders = new Map<number, number>();
  return steps.map((step, index) => {
    const dependsOn = step.dependsOn.flatMap((order) => latestOrders.get(order) ?? []);
    latestOrders.set(step.order, index + 1);
    return { ...step, order: index + 1, dependsOn };
  });
}

/**
 * Returns the `steps` of a recipe for `recipeServings` as they are cooked for `servings`. While a
 * batch occupies its pan, the cook continues with the steps that do not need it.
 */
export function scaleSteps(steps: Step[], recipeServings: number, servings: number): ScaledStep[] {
  const groups = findBatchGroups(steps, recipeServings);
  const scaledSteps: ScaledStep[] = [];
  const entries: TimelineEntry[] = [];
  const pendingSteps: ScaledStep[] = [];
  const appendSteps = (newSteps: ScaledStep[]): void => {
    scaledSteps.push(...newSteps);
    for (const step of newSteps) entries.push(scheduleStep(step, entries));
  };
  const isPendingStepFirst = (step: Step): boolean =>
    pendingSteps[0] !== undefined &&
    (step === steps.at(-1) ||
      // Later steps do not list an untimed step in `dependsOn`, so they may all need it.
      pendingSteps.at(-1)?.timerSeconds === null ||
      pendingSteps.some((pendingStep) => isPrerequisite(pendingStep, step)) ||
      scheduleStep(pendingSteps[0], entries).startSeconds <=
        scheduleStep(step, entries).startSeconds);

  for (const step of steps) {
    const group = groups.find((candidate) => candidate.steps.includes(step));
    const listCopies = (source: Step): ScaledStep[] =>
      scaleStep(source, group, recipeServings, servings);
    while (isPendingStepFirst(step)) appendSteps(pendingSteps.splice(0, 1));
    appendSteps(listCopies(step).slice(0, 1));
    if (group?.steps.at(-1) === step)
      pendingSteps.push(...listLaterBatches(group.steps.map(listCopies)));
  }
  return renumberSteps([...scaledSteps, ...pendingSteps]);
}
