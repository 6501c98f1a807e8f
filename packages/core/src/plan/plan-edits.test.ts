import { describe, expect, test } from 'vitest';
import {
  buildAddMutations,
  buildListRecipeMutations,
  buildRemoveMutations,
  buildUpdateMutation,
  type NewEntry,
} from './plan-edits.ts';
import { MONDAY, SUNDAY, TUESDAY, WEDNESDAY } from './test/plan-fixtures.ts';
import { NOW, TestPlan } from './test/test-plan.ts';

const DAL: NewEntry = { date: MONDAY, kind: 'recipe', recipeId: 'dal' };
const SOUP_LEFTOVERS: NewEntry = { date: TUESDAY, kind: 'leftovers', recipeId: 'soup' };

function addEntry(plan: TestPlan, entry: NewEntry) {
  return plan.applyMutations(buildAddMutations(plan.context, entry));
}

function replaceSoup(plan: TestPlan, entry: NewEntry) {
  return plan.applyMutations(buildAddMutations(plan.context, entry, [plan.getGroup('soup')]));
}

function removeSoup(plan: TestPlan) {
  return plan.applyMutations(buildRemoveMutations(plan.groups, [plan.getGroup('soup')]));
}

describe('adding', () => {
  test('an entry that the user picked is locked and listed', () => {
    const plan = new TestPlan();
    addEntry(plan, DAL);
    expect(plan.groups).toMatchObject([{ locked: true, isListed: true, plannedAt: NOW }]);
  });

  test('an occupied date keeps its entry', () => {
    const plan = new TestPlan({ recipeId: 'soup' });
    addEntry(plan, DAL);
    expect(plan.describeGroups()).toEqual(['Mon 18 soup', 'Mon 18 dal']);
  });

  test('an undated entry of the recipe gets the date and keeps its servings', () => {
    const plan = new TestPlan({ id: 'undated', date: null, recipeId: 'dal', servings: 6 });
    addEntry(plan, DAL);
    expect(plan.groups).toMatchObject([
      { ids: ['undated'], date: MONDAY, plannedAt: NOW, servings: 6 },
    ]);
  });

  test('a recipe can be planned on a second date', () => {
    const plan = new TestPlan({ date: TUESDAY, recipeId: 'dal' });
    addEntry(plan, DAL);
    expect(plan.describeGroups()).toEqual(['Mon 18 dal', 'Tue 19 dal']);
  });

  test('adding a recipe to its own date changes its servings', () => {
    const plan = new TestPlan({ recipeId: 'dal', servings: 6 });
    addEntry(plan, { ...DAL, servings: 2 });
    expect(plan.groups).toMatchObject([{ servings: 2 }]);
  });

  test('leftovers lock the recipe that they name', () => {
    const plan = new TestPlan({ recipeId: 'soup', locked: false });
    addEntry(plan, SOUP_LEFTOVERS);
    expect(plan.getGroup('soup').locked).toBe(true);
  });
});

describe('replacing', () => {
  test('the other entries of the date stay', () => {
    const plan = new TestPlan({ recipeId: 'soup' }, { recipeId: 'salad' });
    replaceSoup(plan, DAL);
    expect(plan.describeGroups()).toEqual(['Mon 18 salad', 'Mon 18 dal']);
  });

  test('the replacement inherits servings and exclusions', () => {
    const plan = new TestPlan({ recipeId: 'soup', servings: 7, excludedFoodKeys: ['cilantro'] });
    replaceSoup(plan, DAL);
    expect(plan.groups).toMatchObject([{ servings: 7, excludedFoodKeys: ['cilantro'] }]);
  });

  test('an undated replacement adds the inherited exclusions to its own', () => {
    const plan = new TestPlan(
      { recipeId: 'soup', excludedFoodKeys: ['cilantro'] },
      { date: null, recipeId: 'dal', excludedFoodKeys: ['ginger'] },
    );
    replaceSoup(plan, DAL);
    expect(plan.groups).toMatchObject([{ excludedFoodKeys: ['ginger', 'cilantro'] }]);
  });

  test('replacing a recipe with itself keeps it', () => {
    const plan = new TestPlan({ recipeId: 'soup' });
    replaceSoup(plan, { ...DAL, recipeId: 'soup' });
    expect(plan.describeGroups()).toEqual(['Mon 18 soup']);
  });

  test('leftovers name the new recipe', () => {
    const plan = new TestPlan({ recipeId: 'soup' }, SOUP_LEFTOVERS);
    replaceSoup(plan, DAL);
    expect(plan.describeGroups()).toEqual(['Mon 18 dal', 'Tue 19 leftovers of dal']);
  });

  test('a replacement for 4 still cooks the 8 servings that the leftovers need', () => {
    const plan = new TestPlan({ recipeId: 'soup', servings: 8 }, SOUP_LEFTOVERS);
    replaceSoup(plan, { ...DAL, servings: 4 });
    expect(plan.getGroup('dal').servings).toBe(8);
  });

  test('eating out removes the leftovers', () => {
    const plan = new TestPlan({ recipeId: 'soup' }, SOUP_LEFTOVERS);
    replaceSoup(plan, { date: MONDAY, kind: 'eatingOut' });
    expect(plan.describeGroups()).toEqual(['Mon 18 eatingOut']);
  });
});

describe('removing', () => {
  test('removes the duplicate of another device too', () => {
    const plan = new TestPlan({ recipeId: 'soup' }, { recipeId: 'soup' });
    removeSoup(plan);
    expect(plan.groups).toEqual([]);
  });

  test('removes the leftovers of an uncooked recipe', () => {
    const plan = new TestPlan({ recipeId: 'soup' }, SOUP_LEFTOVERS);
    removeSoup(plan);
    expect(plan.groups).toEqual([]);
  });

  test('keeps the leftovers of a later entry of the recipe', () => {
    const plan = new TestPlan(
      { date: MONDAY, recipeId: 'soup' },
      { date: TUESDAY, recipeId: 'soup' },
      { ...SOUP_LEFTOVERS, date: WEDNESDAY },
    );
    removeSoup(plan);
    expect(plan.describeGroups()).toEqual(['Tue 19 soup', 'Wed 20 leftovers of soup']);
  });
});

describe('Undo', () => {
  test('restores the replaced entry and the undated replacement', () => {
    const entries = [
      { id: 'a', date: MONDAY, recipeId: 'soup', excludedFoodKeys: ['cilantro', 'ginger'] },
      { id: 'b', date: null, recipeId: 'dal', excludedFoodKeys: ['ginger'], locked: false },
    ];
    const plan = new TestPlan(...entries);
    plan.applyMutations(replaceSoup(plan, DAL));
    expect(plan.groups).toMatchObject(entries);
  });

  test('removes an added entry', () => {
    const plan = new TestPlan();
    plan.applyMutations(addEntry(plan, DAL));
    expect(plan.groups).toEqual([]);
  });

  test('keeps a later edit of another field', () => {
    const plan = new TestPlan({ date: null, recipeId: 'dal', servings: 4 });
    const undoMutations = addEntry(plan, DAL);
    plan.applyMutations([buildUpdateMutation(plan.getGroup('dal'), { servings: 9 })]);
    plan.applyMutations(undoMutations);
    expect(plan.groups).toMatchObject([{ date: null, servings: 9 }]);
  });
});

describe('listing a recipe', () => {
  function listSoup(plan: TestPlan) {
    const selection = { recipeId: 'soup', servings: 2, strategy: 'quickest' } as const;
    plan.applyMutations(buildListRecipeMutations(plan.context, selection));
    return plan.groups;
  }

  test('an unplanned recipe gets an undated entry', () => {
    expect(listSoup(new TestPlan())).toMatchObject([{ date: null, servings: 2, isListed: true }]);
  });

  test('an upcoming recipe gets no second entry', () => {
    expect(listSoup(new TestPlan({ id: 'a', recipeId: 'soup', servings: 6 }))).toMatchObject([
      { ids: ['a'], servings: 6 },
    ]);
  });

  test('an unlisted upcoming entry is listed', () => {
    expect(listSoup(new TestPlan({ recipeId: 'soup', isListed: false }))).toMatchObject([
      { date: MONDAY, isListed: true },
    ]);
  });

  test.each([
    { description: 'a past entry', entry: { date: SUNDAY, recipeId: 'soup' } },
    { description: 'a cooked entry', entry: { recipeId: 'soup', cookedAt: NOW } },
    { description: 'leftovers', entry: SOUP_LEFTOVERS },
  ])('a recipe with only $description gets an undated entry', ({ entry }) => {
    expect(listSoup(new TestPlan(entry)).at(-1)).toMatchObject({ date: null, servings: 2 });
  });
});
