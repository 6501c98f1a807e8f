import { expect, test } from 'vitest';
import { createRecipe, MONDAY } from '../plan/test/plan-fixtures.ts';
import { createContext } from './test/proposal-fixtures.ts';
import { TestPlan } from '../plan/test/test-plan.ts';
import { buildAcceptMutations } from './accept-proposal.ts';
import { createOpenSlot, type PlanSlot } from './proposal.ts';

function buildMutations(plan: TestPlan, overrides: Partial<PlanSlot> = {}) {
  const slot = createOpenSlot(createContext([]), MONDAY, 'busy');
  return buildAcceptMutations(plan.context, [
    { ...slot, recipe: createRecipe('dal'), servings: 3, ...overrides },
  ]);
}

function acceptDal(plan: TestPlan, overrides: Partial<PlanSlot> = {}) {
  plan.applyMutations(buildMutations(plan, overrides));
  return plan;
}

test('writes an unlocked Quickest entry with its nightLoad', () => {
  expect(acceptDal(new TestPlan()).groups).toMatchObject([
    { recipeId: 'dal', strategy: 'quickest', servings: 3, nightLoad: 'busy', locked: false },
  ]);
});

test('locks the entry of a slot that the user locked', () => {
  expect(acceptDal(new TestPlan(), { status: 'locked' }).groups).toMatchObject([{ locked: true }]);
});

test('replaces every unlocked entry of the date', () => {
  const plan = new TestPlan({ recipeId: 'soup' }, { recipeId: 'salad' });
  expect(acceptDal(plan).describeGroups()).toEqual(['Mon 18 dal']);
});

test('the replacement inherits the exclusions', () => {
  const plan = new TestPlan({ recipeId: 'soup', excludedFoodKeys: ['cilantro'] });
  expect(acceptDal(plan).getGroup('dal').excludedFoodKeys).toEqual(['cilantro']);
});

test('keeps the entry of the shown recipe and removes the other one of its date', () => {
  const plan = new TestPlan({ id: 'a', recipeId: 'dal' }, { id: 'b', recipeId: 'salad' });
  expect(acceptDal(plan).groups).toMatchObject([{ ids: ['a'] }]);
});

test('keeps an additional recipe that the slot shows', () => {
  const plan = new TestPlan({ id: 'a', recipeId: 'dal' }, { id: 'b', recipeId: 'salad' });
  acceptDal(plan, { additionalRecipes: [{ recipe: createRecipe('salad'), servings: 4 }] });
  expect(plan.groups).toMatchObject([{ ids: ['a'] }, { ids: ['b'] }]);
});

test('an undated entry of the recipe joins the date with its exclusions', () => {
  const plan = new TestPlan({ date: null, recipeId: 'dal', excludedFoodKeys: ['ginger'] });
  expect(acceptDal(plan).groups).toMatchObject([{ date: MONDAY, excludedFoodKeys: ['ginger'] }]);
});

test('replaces a locked entry that the user unlocked in the proposal', () => {
  const plan = new TestPlan({ id: 'a', recipeId: 'soup', locked: true });
  expect(acceptDal(plan, { unlockedEntryIds: ['a'] }).describeGroups()).toEqual(['Mon 18 dal']);
});

test('removes the entry of a cleared slot', () => {
  const plan = new TestPlan({ recipeId: 'soup' });
  expect(acceptDal(plan, { status: 'cleared', recipe: null }).groups).toEqual([]);
});

test('writes nothing for a fixed slot', () => {
  const plan = new TestPlan({ kind: 'leftovers', recipeId: null });
  expect(buildMutations(plan, { status: 'fixed', recipe: null })).toEqual([]);
});

test('keeps an entry that another member locked in the meantime', () => {
  const mutations = buildMutations(new TestPlan({ id: 'a', recipeId: 'soup', locked: false }));
  const serverPlan = new TestPlan({ id: 'a', recipeId: 'soup', locked: true });
  serverPlan.applyMutations(mutations);
  expect(serverPlan.describeGroups()).toEqual(['Mon 18 soup', 'Mon 18 dal']);
});
