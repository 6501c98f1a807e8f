import { createTimers } from '@weeknight/core/cooking/step-timer.ts';
import { findDietaryConflicts } from '@weeknight/core/diets/find-dietary-conflicts.ts';
import { compileWithSteps } from '@weeknight/core/recipes/test/recipe-file.ts';
import { expect, it } from 'vitest';

import { convertCookSession } from './convert-cook-session.ts';

const recipe = compileWithSteps(
  ['1 lb tofu'],
  [{ label: 'Sear', timerSeconds: 240, equipment: ['wok'], batchServings: 4 }],
);
const timers = createTimers(recipe.strategies.quickest.steps);
const context = {
  recipe,
  strategyName: 'quickest' as const,
  servings: 12,
  startedAt: 0,
  stepIndex: 0,
  timers,
};

it('keeps the steps that the timers refer to, with the amounts for its servings', () => {
  const { strategy } = convertCookSession({ value: 'cooking', context }).context;

  expect(strategy.steps).toMatchObject([{ label: 'Sear', scaleFactor: 3 }]);
});

it('derives the mentions that the warning of the preparation page needs', () => {
  const storedRecipe = { ...recipe, dietaryProfile: { ...recipe.dietaryProfile, mentions: [] } };
  const snapshot = convertCookSession({
    value: 'preparing',
    context: { ...context, recipe: storedRecipe },
  });

  const conflicts = findDietaryConflicts(snapshot.context.recipe, [
    { displayName: 'Mia', diets: [], allergens: ['soy'] },
  ]);

  expect(conflicts).toMatchObject([{ allergen: 'soy', ingredientName: 'tofu' }]);
});

it('dates a finished session from its start', () => {
  expect(convertCookSession({ value: 'finishing', context }).context.finishedAt).toBe(300_000);
});
