import { expect, test } from 'vitest';
import { buildCookDoubleMutations } from './cook-double.ts';
import { SUNDAY, TUESDAY, WEDNESDAY } from './test/plan-fixtures.ts';
import { NOW, TestPlan } from './test/test-plan.ts';
import { listWeekFrom } from './week-pages.ts';

function buildMutations(plan: TestPlan) {
  return buildCookDoubleMutations(plan.context, plan.getGroup('soup'));
}

function doubleSoup(plan: TestPlan) {
  return plan.applyMutations(buildMutations(plan));
}

test.each([
  [4, 8],
  [7, 12],
])('%i servings become %i', (servings, expectedServings) => {
  const plan = new TestPlan({ recipeId: 'soup', servings });
  doubleSoup(plan);
  expect(plan.getGroup('soup').servings).toBe(expectedServings);
});

test('the leftovers take the next empty date', () => {
  const plan = new TestPlan({ recipeId: 'soup' }, { date: TUESDAY, recipeId: 'dal' });
  doubleSoup(plan);
  expect(plan.getGroup('leftovers of soup').date).toBe(WEDNESDAY);
});

test('in a full week the leftovers share the next date', () => {
  const laterEntries = listWeekFrom(TUESDAY).map((date) => ({ date, recipeId: 'dal' }));
  const plan = new TestPlan({ recipeId: 'soup' }, ...laterEntries);
  doubleSoup(plan);
  expect(plan.getGroup('leftovers of soup').date).toBe(TUESDAY);
});

test('a second call changes nothing', () => {
  const plan = new TestPlan({ recipeId: 'soup', servings: 2 });
  doubleSoup(plan);
  expect(buildMutations(plan)).toEqual([]);
});

test('two devices double once', () => {
  const plan = new TestPlan({ recipeId: 'soup', servings: 2 });
  plan.applyMutations([...buildMutations(plan), ...buildMutations(plan)]);
  expect(plan.groups).toMatchObject([{ servings: 4 }, { kind: 'leftovers' }]);
});

test('Undo restores the servings and removes the leftovers', () => {
  const plan = new TestPlan({ recipeId: 'soup', servings: 7 });
  plan.applyMutations(doubleSoup(plan));
  expect(plan.groups).toMatchObject([{ servings: 7 }]);
});

test.each([{ servings: 12 }, { date: null }, { date: SUNDAY }, { cookedAt: NOW }])(
  'an entry with %o cannot be doubled',
  (fields) => {
    expect(buildMutations(new TestPlan({ recipeId: 'soup', ...fields }))).toEqual([]);
  },
);
