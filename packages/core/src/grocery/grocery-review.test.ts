import { beforeEach, describe, expect, it } from 'vitest';
import { buildGroceryReview, buildReviewMutations, isSelectedByDefault } from './grocery-review.ts';
import type { ReviewSource } from './review-candidates.ts';
import { createRecipe, describeItem, TestList } from './test/test-list.ts';

const DAL = createRecipe('dal', [
  '150 g lentils',
  '1 tsp ground cumin',
  '1 tsp salt',
  '2 cups water',
]);
const RICE = createRecipe('rice', ['200 g rice']);

let list: TestList;
beforeEach(() => {
  list = new TestList();
});

function describeReview(sources: ReviewSource[]) {
  return buildGroceryReview(list.rows, sources).map(
    (item) => `${item.status}: ${describeItem(item)}`,
  );
}

describe('reviewing plan entries', () => {
  it('merges the ingredients, separates staples and omits water', () => {
    expect(describeReview([list.planRecipe(DAL), list.planRecipe(DAL)])).toEqual([
      'needed: Lentils, 300 g',
      'needed: Ground cumin, 2 tsp',
      'staple: Salt, 2 tsp',
    ]);
  });

  it('adds no staple by default', () => {
    list.acceptReview([list.planRecipe(DAL)]);
    expect(list.describeItems()).toEqual(['Lentils, 150 g', 'Ground cumin, 1 tsp']);
  });

  it('adds a staple that the user selects', () => {
    list.acceptReview([list.planRecipe(DAL)], (item) => item.name === 'salt');
    expect(list.describeItems()).toEqual(['Salt, 1 tsp']);
  });

  it('offers only the share of a plan entry that is not listed yet', () => {
    const listedSource = list.planRecipe(RICE);
    list.acceptReview([listedSource]);
    expect(describeReview([listedSource, list.planRecipe(RICE, 2)])).toEqual([
      'needed: Rice, 100 g',
      'listed: Rice, 200 g',
    ]);
  });

  it('adds nothing twice when two offline devices accept the same review', () => {
    const items = buildGroceryReview(list.rows, [list.planRecipe(RICE)]);
    const mutations = buildReviewMutations(list.rows, items, isSelectedByDefault);
    list.applyMutations(mutations);
    list.applyMutations(mutations, { deviceId: 'device-b' });
    expect(list.describeItems()).toEqual(['Rice, 200 g']);
  });

  it('does not add what was bought and cleared', () => {
    const source = list.planRecipe(RICE);
    list.acceptReview([source]);
    list.toggleItem('Rice, 200 g');
    list.removeItem('[x] Rice, 200 g');
    list.acceptReview([source]);
    expect(list.describeItems()).toEqual([]);
  });

  it('keeps an excluded ingredient out after rescaling and another review', () => {
    const source = list.planRecipe(DAL);
    list.acceptReview([source], (item) => item.name === 'lentils');
    list.setServings(source.planEntryId, 8);
    list.acceptReview([{ ...source, servings: 8 }]);
    expect(list.describeItems()).toEqual(['Lentils, 300 g']);
  });

  it('marks a deleted item as excluded', () => {
    const source = list.planRecipe(RICE);
    list.acceptReview([source]);
    list.removeItem('Rice, 200 g');
    expect(describeReview([source])).toEqual(['excluded: Rice, 200 g']);
  });

  it('restores a deleted item that the user selects', () => {
    const source = list.planRecipe(RICE);
    list.acceptReview([source]);
    list.removeItem('Rice, 200 g');
    list.acceptReview([source], () => true);
    expect(list.describeItems()).toEqual(['Rice, 200 g']);
  });
});

describe('with an unplanned recipe on the list', () => {
  const source = { recipe: RICE, servings: 4, planEntryId: null };
  beforeEach(() => list.acceptReview([source]));

  it('adds nothing on a second review', () => {
    list.acceptReview([source]);
    expect(list.describeItems()).toEqual(['Rice, 200 g']);
  });

  it('replaces the quantity on a review with other servings', () => {
    list.acceptReview([{ ...source, servings: 6 }]);
    expect(list.describeItems()).toEqual(['Rice, 300 g']);
  });

  it('keeps the listed quantity if the new one is deselected', () => {
    list.acceptReview([{ ...source, servings: 6 }], () => false);
    expect(list.describeItems()).toEqual(['Rice, 200 g']);
  });

  it('adds the recipe again after it was bought and cleared', () => {
    list.toggleItem('Rice, 200 g');
    list.removeItem('[x] Rice, 200 g');
    list.acceptReview([source]);
    expect(list.describeItems()).toEqual(['Rice, 200 g']);
  });

  it('counts it as the listing of the first of two later plan entries', () => {
    list.acceptReview([list.planRecipe(RICE), list.planRecipe(RICE)]);
    expect(list.describeItems()).toEqual(['Rice, 400 g']);
  });
});
