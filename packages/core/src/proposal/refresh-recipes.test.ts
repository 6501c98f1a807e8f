import { expect, test } from 'vitest';
import { createEater } from '../eaters/test/eater-fixtures.ts';
import type { Recipe } from '../recipes/recipe.ts';
import { createEntry, createRecipe, MONDAY } from '../plan/test/plan-fixtures.ts';
import { createContext, createSlots } from './test/proposal-fixtures.ts';
import { createOpenSlot, type PlanSlot } from './proposal.ts';
import { refreshRecipes } from './refresh-recipes.ts';

/** Refreshes a busy slot with dal for a household that avoids peanuts. Soup is the alternative. */
function refreshDal(currentDal: Recipe | null, status: PlanSlot['status'] = 'open') {
  const context = createContext([createRecipe('soup'), ...(currentDal ? [currentDal] : [])], {
    eaters: [createEater({ allergens: ['peanut'] })],
  });
  const slot = { ...createOpenSlot(context, MONDAY, 'busy'), status, recipe: createRecipe('dal') };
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

test('keeps a long recipe that the user picked for a busy slot', () => {
  expect(refreshDal(createRecipe('dal', { minutes: 30 }), 'locked')?.id).toBe('dal');
});

test('replaces a recipe that the user picked for another slot', () => {
  const recipe = createRecipe('dal');
  const context = createContext([recipe, createRecipe('soup')]);
  const [monday, tuesday] = createSlots(context, ['light', 'light']);
  const slots = refreshRecipes(context, [
    { ...monday!, recipe },
    { ...tuesday!, recipe, status: 'locked' },
  ]);
  expect(slots.map((slot) => slot.recipe?.id)).toEqual(['soup', 'dal']);
});

test('a recipe with an undated entry has the servings of that entry', () => {
  const context = createContext([createRecipe('dal')], {
    entries: [createEntry({ date: null, recipeId: 'dal', servings: 6 })],
  });
  expect(refreshRecipes(context, createSlots(context, ['light']))).toMatchObject([{ servings: 6 }]);
});
