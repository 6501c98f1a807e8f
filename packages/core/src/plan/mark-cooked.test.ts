import { expect, test } from 'vitest';
import {
  buildGroupCookedMutation,
  buildRecipeCookedMutations,
  findCookingDisplacement,
} from './mark-cooked.ts';
import { MONDAY, SUNDAY, TUESDAY, WEDNESDAY } from './test/plan-fixtures.ts';
import { NOW, TestPlan } from './test/test-plan.ts';

function buildMutations(plan: TestPlan, cookedAt = NOW) {
  const recipe = { id: 'soup', title: 'Soup' };
  return buildRecipeCookedMutations(
    plan.context,
    { recipe, strategyName: 'dishSaver', servings: 6 },
    cookedAt,
  );
}

function cookSoup(plan: TestPlan, cookedAt = NOW) {
  plan.applyMutations(buildMutations(plan, cookedAt));
  return plan.describeGroups();
}

function planSoup(...dates: (string | null)[]) {
  return new TestPlan(...dates.map((date) => ({ date, recipeId: 'soup' })));
}

test('an unplanned recipe gets an entry on the date on which it was finished', () => {
  expect(cookSoup(planSoup(), `${SUNDAY}T19:00:00`)).toEqual(['Sun 17 soup, cooked']);
});

test.each([MONDAY, WEDNESDAY, SUNDAY, null])('the entry with date %s is completed', (date) => {
  expect(cookSoup(planSoup(date))).toEqual(['Mon 18 soup, cooked']);
});

test('the entry records what was cooked', () => {
  const plan = planSoup(MONDAY);
  cookSoup(plan);
  expect(plan.groups).toMatchObject([
    { cookedAt: NOW, servings: 6, strategy: 'dishSaver', text: 'Soup' },
  ]);
});

test('the nearer of two entries is completed', () => {
  expect(cookSoup(planSoup(TUESDAY, WEDNESDAY))).toEqual(['Mon 18 soup, cooked', 'Wed 20 soup']);
});

test('a skipped entry is completed before an equally near upcoming one', () => {
  expect(cookSoup(planSoup(TUESDAY, SUNDAY))).toEqual(['Mon 18 soup, cooked', 'Tue 19 soup']);
});

test('an entry of a week ago stays', () => {
  expect(cookSoup(planSoup('2027-01-11'))).toEqual(['Mon 11 soup', 'Mon 18 soup, cooked']);
});

test('an entry in three weeks stays', () => {
  expect(cookSoup(planSoup('2027-02-08'))).toEqual(['Mon 18 soup, cooked', 'Mon 8 soup']);
});

test('leftovers of the recipe are not completed', () => {
  const plan = new TestPlan({ date: TUESDAY, kind: 'leftovers', recipeId: 'soup' });
  expect(cookSoup(plan)).toEqual(['Mon 18 soup, cooked', 'Tue 19 leftovers of soup']);
});

test('the leftovers of a recipe that is cooked a day late move after it', () => {
  const plan = new TestPlan(
    { date: SUNDAY, recipeId: 'soup' },
    { date: MONDAY, kind: 'leftovers', recipeId: 'soup' },
  );
  expect(cookSoup(plan)).toEqual(['Mon 18 soup, cooked', 'Tue 19 leftovers of soup']);
});

test('a second call on one date completes no further entry', () => {
  const plan = planSoup(MONDAY, WEDNESDAY);
  cookSoup(plan);
  expect(cookSoup(plan)).toEqual(['Mon 18 soup, cooked', 'Wed 20 soup']);
});

test('two devices add one group', () => {
  const plan = planSoup();
  plan.applyMutations([...buildMutations(plan), ...buildMutations(plan)]);
  expect(plan.describeGroups()).toEqual(['Mon 18 soup, cooked']);
});

test('an uncooked duplicate from another device joins the cooked entry', () => {
  const plan = planSoup(MONDAY);
  plan.applyMutations(buildMutations(planSoup()));
  expect(plan.describeGroups()).toEqual(['Mon 18 soup, cooked']);
});

test.each([
  [MONDAY, NOW],
  [SUNDAY, `${SUNDAY}T23:59:59`],
])('marking the group of %s sets cookedAt to %s', (date, cookedAt) => {
  const plan = planSoup(date);
  plan.applyMutations([buildGroupCookedMutation(plan.context, plan.getGroup('soup'), 'Soup')]);
  expect(plan.groups).toMatchObject([{ date, cookedAt }]);
});

test.each([
  [WEDNESDAY, WEDNESDAY],
  [SUNDAY, TUESDAY],
  [MONDAY, undefined],
])(
  'cooking the entry of %s on Monday offers the date %s for Monday’s recipe',
  (date, expectedDate) => {
    const { groups } = new TestPlan({ date, recipeId: 'soup' }, { date: MONDAY, recipeId: 'dal' });
    expect(findCookingDisplacement(groups, 'soup', MONDAY)?.date).toBe(expectedDate);
  },
);
