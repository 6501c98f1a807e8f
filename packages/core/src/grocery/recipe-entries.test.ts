import { beforeEach, describe, expect, it } from 'vitest';
import { buildLinkMutations, buildUnlinkMutations } from './recipe-entries.ts';
import { createRecipe, TestList } from './test/test-list.ts';

const RICE = createRecipe('rice', ['200 g rice']);
const UNPLANNED_RICE = { recipe: RICE, servings: 4, planEntryId: null };

let list: TestList;
beforeEach(() => {
  list = new TestList();
});

function planAndLink(recipe = RICE) {
  const source = list.planRecipe(recipe);
  list.applyMutations(buildLinkMutations(list.rows, source.planEntryId, recipe));
  return source;
}

describe('planning a listed recipe', () => {
  beforeEach(() => list.acceptReview([UNPLANNED_RICE]));

  it('follows the servings of the plan entry', () => {
    list.setServings(planAndLink().planEntryId, 6);
    expect(list.describeItems()).toEqual(['Rice, 300 g']);
  });

  it('removes the items with the plan entry', () => {
    list.deletePlanEntry(planAndLink().planEntryId);
    expect(list.describeItems()).toEqual([]);
  });

  it('keeps a check', () => {
    list.toggleItem('Rice, 200 g');
    planAndLink();
    expect(list.describeItems()).toEqual(['[x] Rice, 200 g']);
  });

  it('keeps an amount edit', () => {
    list.editAmount('Rice, 200 g', 50, 'g');
    planAndLink();
    expect(list.describeItems()).toEqual(['Rice, 50 g']);
  });

  it('adds nothing on a review of the plan entry', () => {
    list.acceptReview([planAndLink()]);
    expect(list.describeItems()).toEqual(['Rice, 200 g']);
  });

  it('stays with the first plan entry when the recipe is planned again', () => {
    planAndLink();
    list.deletePlanEntry(planAndLink().planEntryId);
    expect(list.describeItems()).toEqual(['Rice, 200 g']);
  });

  it('adds to a later unplanned listing', () => {
    planAndLink();
    list.acceptReview([{ ...UNPLANNED_RICE, servings: 2 }]);
    expect(list.describeItems()).toEqual(['Rice, 300 g']);
  });

  it('restores the fixed quantity on undo', () => {
    const undoMutations = buildUnlinkMutations(list.rows, RICE);
    list.deletePlanEntry(planAndLink().planEntryId);
    list.applyMutations(undoMutations);
    expect(list.describeItems()).toEqual(['Rice, 200 g']);
  });
});

it('keeps a deselected ingredient out after planning and another review', () => {
  const recipe = createRecipe('dal', ['150 g lentils', '1 lemon']);
  list.acceptReview([{ ...UNPLANNED_RICE, recipe }], (item) => item.name === 'lentils');
  list.acceptReview([planAndLink(recipe)]);
  expect(list.describeItems()).toEqual(['Lentils, 150 g']);
});

it('links nothing for a recipe that is not listed', () => {
  expect(buildLinkMutations(list.rows, 'plan-0', RICE)).toEqual([]);
});
