import { expect, test } from 'vitest';
import { buildCreateRecipe, buildUpdateRecipe } from '../../../../test/support/imported-recipes.ts';
import { listRejectedRecipes } from './list-rejected-recipes.ts';

const creation = buildCreateRecipe({ title: 'Pea toast' });
const [recipe] = listRejectedRecipes([
  {
    id: 'group',
    code: 'entitlement_required',
    message: '',
    mutations: [creation],
    laterMutations: [buildUpdateRecipe(creation.id, { title: 'Mint pea toast' })],
  },
]);

test('a rejected recipe includes the edits that were queued behind it', () => {
  expect(recipe?.content.title).toBe('Mint pea toast');
});

test('a rejected recipe keeps its id', () => {
  expect(recipe?.recipeId).toBe(creation.id);
});
