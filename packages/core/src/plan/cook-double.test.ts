import { describe, expect, test } from 'vitest';
import { buildCookDoubleMutations, listDoubleBatches } from './cook-double.ts';
import { MONDAY, SUNDAY, TUESDAY, WEDNESDAY } from './test/plan-fixtures.ts';
import { NOW, TestPlan } from './test/test-plan.ts';

function listBatches(plan: TestPlan) {
  return listDoubleBatches(plan.groups, plan.getGroup('soup'), MONDAY);
}

function buildMutations(plan: TestPlan) {
  return buildCookDoubleMutations(plan.context, plan.getGroup('soup'), listBatches(plan)[0]!);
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

describe('without an empty date in four days', () => {
  function createFullPlan() {
    return new TestPlan(
      { date: MONDAY, recipeId: 'soup' },
      { date: TUESDAY, recipeId: 'dal' },
      { date: WEDNESDAY, kind: 'eatingOut', recipeId: null },
      { date: '2027-01-21', recipeId: 'tacos' },
      { date: '2027-01-22', recipeId: 'salad' },
      { date: '2027-01-23', recipeId: 'stew' },
    );
  }

  test('each date of a recipe in those days is an option', () => {
    const dates = listBatches(createFullPlan()).map(({ leftoversDate }) => leftoversDate);
    expect(dates).toEqual([TUESDAY, '2027-01-21', '2027-01-22']);
  });

  test('the leftovers displace the recipe of their date to the next empty one', () => {
    const plan = createFullPlan();
    doubleSoup(plan);
    const dates = ['leftovers of soup', 'dal'].map((name) => plan.getGroup(name).date);
    expect(dates).toEqual([TUESDAY, '2027-01-24']);
  });
});

test('a doubled recipe cannot be doubled again', () => {
  const plan = new TestPlan({ recipeId: 'soup', servings: 2 });
  doubleSoup(plan);
  expect(listBatches(plan)).toEqual([]);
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
    expect(listBatches(new TestPlan({ recipeId: 'soup', ...fields }))).toEqual([]);
  },
);
