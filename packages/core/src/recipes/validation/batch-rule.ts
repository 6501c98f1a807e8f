import type { Ingredient } from '../../ingredients/ingredient.ts';
import { findPreviousStepInPan } from '../batch-groups.ts';
import type { Step } from '../recipe.ts';
import { getStepTraits } from '../step-traits.ts';
import { describeStep } from './strategy-rule.ts';

function isMarked(step: Step): boolean {
  return (
    step.batchServings !== undefined ||
    step.continuesBatch === true ||
    getStepTraits(step).statedBatchCount > 1
  );
}

function findProblem(step: Step, steps: Step[], recipeServings: number): string | null {
  const { needsSingleLayer, statedBatchCount } = getStepTraits(step);
  // The recipe's own time counts each step once, so its own servings must fit in one batch.
  if (step.batchServings !== undefined && step.batchServings < recipeServings)
    return `batchServings (${step.batchServings}) is below the recipe's servings (${recipeServings}); state the batches in the text`;
  if (needsSingleLayer && !isMarked(step))
    return 'the food cooks in a single layer, so the step needs batchServings or continuesBatch';
  if (statedBatchCount > 1 && step.timerSeconds !== null)
    return `one timer cannot cover ${statedBatchCount} batches; add timerSeconds to activeSeconds`;
  if (!step.continuesBatch) return null;
  if (step.batchServings !== undefined) return 'continuesBatch excludes batchServings';
  const previousStep = findPreviousStepInPan(step, steps);
  return previousStep && isMarked(previousStep)
    ? null
    : 'continuesBatch needs a batch in the previous step with the same pan';
}

export function checkBatches(
  steps: Step[],
  _ingredients: Ingredient[],
  recipeServings: number,
): string[] {
  return steps.flatMap((step) => {
    const problem = findProblem(step, steps, recipeServings);
    return problem ? `${describeStep(step)}: ${problem}` : [];
  });
}
