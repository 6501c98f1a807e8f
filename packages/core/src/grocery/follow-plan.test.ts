import { beforeEach, describe, expect, it } from 'vitest';
import { buildTestDraft } from '../import/test/build-test-import.ts';
import { applyRowChanges } from '../sync/scope-rows.ts';
import { createRow } from '../rows/synced-row.ts';
import { buildRecipeEditMutations, buildReplacementMutations } from './follow-plan.ts';
import { createRecipe, TestList, TODAY } from './test/test-list.ts';

let list: TestList;
beforeEach(() => {
  list = new TestList();
});

describe('buildReplacementMutations', () => {
  function replacePlanEntry(replacedEntryId: string, ingredientLines: string[]) {
    const replacement = list.planRecipe(createRecipe('replacement', ingredientLines));
    list.applyMutations(buildReplacementMutations(list.rows, replacedEntryId, replacement));
    list.deletePlanEntry(replacedEntryId);
  }

  it('lists the replacement of a listed plan entry, without staples or water', () => {
    replacePlanEntry(list.addPlannedItems('200 g rice'), [
      '150 g lentils',
      '1 tsp salt',
      '1 l water',
    ]);
    expect(list.describeItems()).toEqual(['Lentils, 150 g']);
  });

  it('keeps a staple that was listed for the replaced plan entry', () => {
    replacePlanEntry(list.addPlannedItems('1 tsp salt'), ['2 tsp salt']);
    expect(list.describeItems()).toEqual(['Salt, 2 tsp']);
  });

  it('lists nothing if the replaced plan entry was not listed', () => {
    const { planEntryId } = list.planRecipe(createRecipe('rice', ['200 g rice']));
    replacePlanEntry(planEntryId, ['150 g lentils']);
    expect(list.describeItems()).toEqual([]);
  });
});

describe('buildRecipeEditMutations', () => {
  function planImport(ingredientLines: string[]) {
    const recipe = createRecipe('import', ingredientLines);
    const row = createRow(
      { ...buildTestDraft({ ingredientLines }), id: recipe.id, ownerId: null },
      { userId: 'a', deviceId: 'a', editedAt: 0 },
    );
    list.rows = applyRowChanges(list.rows, { importedRecipes: [row] });
    return list.planRecipe(recipe);
  }

  function editImport(ingredientLines: string[], today = TODAY) {
    list.applyMutations(
      buildRecipeEditMutations(list.rows, createRecipe('import', ingredientLines), today),
    );
  }

  it('replaces unchecked kale by chard', () => {
    list.acceptReview([planImport(['200 g kale'])]);
    editImport(['200 g chard']);
    expect(list.describeItems()).toEqual(['Chard, 200 g']);
  });

  it('keeps checked kale when it is replaced by chard', () => {
    list.acceptReview([planImport(['200 g kale'])]);
    list.toggleItem('Kale, 200 g');
    editImport(['200 g chard']);
    expect(list.describeItems()).toEqual(['Chard, 200 g', '[x] Kale, 200 g']);
  });

  it('converts the checked quantity when the unit changes', () => {
    list.acceptReview([planImport(['200 g kale'])]);
    list.toggleItem('Kale, 200 g');
    editImport(['1 kg kale']);
    expect(list.describeItems()).toEqual(['Kale, 800 g', '[x] Kale, 200 g']);
  });

  it('keeps an excluded ingredient out', () => {
    list.acceptReview([planImport(['200 g kale', '1 lemon'])], (item) => item.name === 'kale');
    editImport(['300 g kale', '2 lemons']);
    expect(list.describeItems()).toEqual(['Kale, 300 g']);
  });

  it('lists nothing for a plan entry that was not listed', () => {
    planImport(['200 g kale']);
    editImport(['200 g chard']);
    expect(list.describeItems()).toEqual([]);
  });

  it('ignores a past plan entry', () => {
    list.acceptReview([planImport(['200 g kale'])]);
    editImport(['200 g chard'], '2027-04-01');
    expect(list.describeItems()).toEqual(['Kale, 200 g']);
  });
});
