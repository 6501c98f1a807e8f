import { expect, test } from 'vitest';
import { buildMoveMutations } from './move-entry.ts';
import { MONDAY, SUNDAY, TUESDAY, WEDNESDAY } from './test/plan-fixtures.ts';
import { NOW, TestPlan } from './test/test-plan.ts';

function moveSoup(plan: TestPlan, date: string, ...displacedNames: string[]) {
  const displacedGroups = displacedNames.map((name) => plan.getGroup(name));
  const move = { group: plan.getGroup('soup'), date, displacedGroups };
  plan.applyMutations(buildMoveMutations(plan.context, move));
  return plan.describeGroups();
}

test('a move sets plannedAt', () => {
  const plan = new TestPlan({ date: SUNDAY, recipeId: 'soup' });
  moveSoup(plan, TUESDAY);
  expect(plan.groups).toMatchObject([{ date: TUESDAY, plannedAt: NOW }]);
});

test('two upcoming entries swap dates', () => {
  const plan = new TestPlan({ date: MONDAY, recipeId: 'soup' }, { date: TUESDAY, recipeId: 'dal' });
  expect(moveSoup(plan, TUESDAY, 'dal')).toEqual(['Mon 18 dal', 'Tue 19 soup']);
});

test('an entry that is not displaced shares its date', () => {
  const plan = new TestPlan({ date: MONDAY, recipeId: 'soup' }, { date: TUESDAY, recipeId: 'dal' });
  expect(moveSoup(plan, TUESDAY)).toEqual(['Tue 19 soup', 'Tue 19 dal']);
});

test.each([SUNDAY, null])('an entry with date %s displaces to the next empty date', (date) => {
  const plan = new TestPlan(
    { date, recipeId: 'soup' },
    { date: MONDAY, recipeId: 'dal' },
    { date: TUESDAY, recipeId: 'tacos' },
  );
  expect(moveSoup(plan, MONDAY, 'dal')).toEqual(['Mon 18 soup', 'Tue 19 tacos', 'Wed 20 dal']);
});

test('leftovers stay after the recipe that swaps with them', () => {
  const plan = new TestPlan(
    { date: MONDAY, recipeId: 'soup' },
    { date: TUESDAY, kind: 'leftovers', recipeId: 'soup' },
  );
  expect(moveSoup(plan, TUESDAY, 'leftovers of soup')).toEqual([
    'Tue 19 soup',
    'Wed 20 leftovers of soup',
  ]);
});

test('leftovers that still follow their recipe keep their date', () => {
  const plan = new TestPlan(
    { date: SUNDAY, recipeId: 'soup' },
    { date: WEDNESDAY, kind: 'leftovers', recipeId: 'soup' },
  );
  expect(moveSoup(plan, MONDAY)).toEqual(['Mon 18 soup', 'Wed 20 leftovers of soup']);
});
