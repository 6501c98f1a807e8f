import { expect, it } from 'vitest';
import { applySubstitutions } from '../eaters/apply-substitutions.ts';
import { compileIngredients, createEater } from '../eaters/test/eater-fixtures.ts';
import { findBetterSubstitutions, findGroupConflicts } from './group-conflicts.ts';
import { buildRecipeCookedMutations } from './mark-cooked.ts';
import { buildAddMutations, buildUpdateMutation } from './plan-edits.ts';
import { MONDAY, SUNDAY, TUESDAY } from './test/plan-fixtures.ts';
import { NOW, TestPlan } from './test/test-plan.ts';

const RECIPE = {
  ...compileIngredients(['1 lb kale', '2 tbsp soy sauce', 'peanuts, optional']),
  id: 'soup',
};
const TAMARI = { ingredientKey: 'soy sauce', substitute: 'tamari' };
const NO_PEANUTS = { ingredientKey: 'peanuts', substitute: null };
const GLUTEN_FREE = createEater({ diets: ['gluten-free'] });

function buildContext({ groups }: TestPlan) {
  return { groups, recipesById: new Map([['soup', RECIPE]]), today: MONDAY };
}

it.each([
  ['a new entry', new TestPlan()],
  ['an undated entry that gets a date', new TestPlan({ date: null })],
])('%s stores the substitutions that the eaters need', (_name, plan) => {
  const context = { ...plan.context, getSubstitutions: () => [TAMARI] };
  plan.applyMutations(
    buildAddMutations(context, { date: TUESDAY, kind: 'recipe', recipeId: 'soup' }),
  );
  expect(plan.groups).toMatchObject([{ substitutions: [TAMARI] }]);
});

it('equal entries of two devices have the substitutions of both', () => {
  const plan = new TestPlan(
    { id: 'a', substitutions: [TAMARI] },
    { id: 'b', substitutions: [TAMARI, NO_PEANUTS] },
  );
  expect(plan.groups).toMatchObject([{ substitutions: [TAMARI, NO_PEANUTS] }]);
});

it('a cooked entry stores the substitutions that it was cooked with', () => {
  const plan = new TestPlan({});
  const recipe = applySubstitutions(RECIPE, [TAMARI]);
  plan.applyMutations(
    buildRecipeCookedMutations(
      plan.context,
      { recipe, strategyName: 'quickest', servings: 4 },
      NOW,
    ),
  );
  expect(plan.groups).toMatchObject([{ substitutions: [TAMARI] }]);
});

it('Undo restores the substitutions', () => {
  const plan = new TestPlan({});
  plan.applyMutations(
    plan.applyMutations([buildUpdateMutation(plan.getGroup('soup'), { substitutions: [TAMARI] })]),
  );
  expect(plan.getGroup('soup').substitutions).toEqual([]);
});

it('offers to leave out an optional ingredient after an allergy is added', () => {
  const plan = new TestPlan({ substitutions: [TAMARI] });
  const eaters = [GLUTEN_FREE, createEater({ allergens: ['peanut'] })];
  expect(findBetterSubstitutions(buildContext(plan), plan.getGroup('soup'), eaters)).toEqual([
    TAMARI,
    NO_PEANUTS,
  ]);
});

it('offers no adaptation that leaves another allergen of the same eater', () => {
  const plan = new TestPlan({});
  const recipe = { ...compileIngredients(['2 eggs', 'peanuts, optional']), id: 'soup' };
  const context = { ...buildContext(plan), recipesById: new Map([['soup', recipe]]) };
  const eaters = [createEater({ allergens: ['egg', 'peanut'] })];
  expect(findBetterSubstitutions(context, plan.getGroup('soup'), eaters)).toBeNull();
});

it('warns about a stored substitute that no longer suits an eater', () => {
  const plan = new TestPlan({ substitutions: [TAMARI] });
  const conflicts = findGroupConflicts(buildContext(plan), plan.getGroup('soup'), [
    createEater({ allergens: ['soy'] }),
  ]);
  expect(conflicts).toMatchObject([{ ingredientName: 'tamari' }]);
});

it('does not warn about a past entry', () => {
  const plan = new TestPlan({ date: SUNDAY });
  expect(findGroupConflicts(buildContext(plan), plan.getGroup('soup'), [GLUTEN_FREE])).toEqual([]);
});
