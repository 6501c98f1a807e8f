import { expect, test } from 'vitest';
import type { Recipe } from '../recipes/recipe.ts';
import { createRecipe, MONDAY } from '../plan/test/plan-fixtures.ts';
import { createContext } from './test/proposal-fixtures.ts';
import { createOpenSlot } from './proposal.ts';
import { refreshRecipes } from './refresh-recipes.ts';

/** Refreshes a busy slot with dal for a household that avoids peanuts. Soup is the alternative. */
function refreshDal(currentDal: Recipe | null) {
  const context = createContext([createRecipe('soup'), ...(currentDal ? [currentDal] : [])], {
    restrictions: { diets: [], allergens: ['peanut'] },
  });
  const slot = { ...createOpenSlot(context, MONDAY, 'busy'), recipe: createRecipe('dal') };
  return refreshRecipes(context, [slot])[0]!.recipe;
}

test('keeps a renamed recipe, with its new title', () => {
  expect(refreshDal(createRecipe('dal', { title: 'Red Dal' }))?.title).toBe('Red Dal');
});

test('replaces a deleted recipe', () => {
  expect(refreshDal(null)?.id).toBe('soup');
});

test('replaces a recipe that gained a member’s allergen', () => {
  expect(refreshDal(createRecipe('dal', { lines: ['50 g peanuts'] }))?.id).toBe('soup');
});

test('replaces a recipe that became too long for a busy slot', () => {
  expect(refreshDal(createRecipe('dal', { minutes: 21 }))?.id).toBe('soup');
});
