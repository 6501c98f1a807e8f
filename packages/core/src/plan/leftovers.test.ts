import { expect, test } from 'vitest';
import { listLeftoversRecipeIds } from './leftovers.ts';
import { TestPlan } from './test/test-plan.ts';

test('leftovers can name the recipes of the four preceding dates, latest first', () => {
  const { groups } = new TestPlan(
    { date: '2027-01-13', recipeId: 'tacos' },
    { date: '2027-01-14', recipeId: 'dal' },
    { date: '2027-01-17', recipeId: 'soup' },
    { date: '2027-01-18', recipeId: 'salad' },
  );
  expect(listLeftoversRecipeIds(groups, '2027-01-18')).toEqual(['soup', 'dal']);
});
