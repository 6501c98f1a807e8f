import { describe, expect, it } from 'vitest';
import { buildTestImport } from '../import/test/build-test-import.ts';
import { createRecipe } from '../plan/test/plan-fixtures.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import { compileWithSteps } from '../recipes/test/recipe-file.ts';
import { filterRecipes, NO_FILTERS, type RecipeFilters } from './filter-recipes.ts';

const PASTA = createRecipe('pasta', {
  strategies: {
    quickest: { totalMinutes: 15, equipment: { pans: 2, boards: 1, bowls: 0 }, steps: [] },
    dishSaver: { totalMinutes: 25, equipment: { pans: 1, boards: 0, bowls: 0 }, steps: [] },
  },
});

function filterIds(recipes: CatalogRecipe[], filters: Partial<RecipeFilters>) {
  return filterRecipes(recipes, { ...NO_FILTERS, ...filters }).map(({ recipe }) => recipe.id);
}

describe('filterRecipes', () => {
  it('selects Quickest when both strategies satisfy the filters', () => {
    expect(filterRecipes([PASTA], { ...NO_FILTERS, maxMinutes: 30 })).toEqual([
      { recipe: PASTA, strategyName: 'quickest' },
    ]);
  });

  it('selects Dish Saver when only it satisfies maxEquipmentCount', () => {
    expect(filterRecipes([PASTA], { ...NO_FILTERS, maxEquipmentCount: 2 })).toEqual([
      { recipe: PASTA, strategyName: 'dishSaver' },
    ]);
  });

  it('excludes a recipe whose strategies each satisfy only one limit', () => {
    expect(filterIds([PASTA], { maxMinutes: 20, maxEquipmentCount: 1 })).toEqual([]);
  });

  it('treats maxMinutes as inclusive', () => {
    const recipes = [
      createRecipe('twenty', { minutes: 20 }),
      createRecipe('twenty-one', { minutes: 21 }),
    ];
    expect(filterIds(recipes, { maxMinutes: 20 })).toEqual(['twenty']);
  });

  it.each([
    [2, ['stir-fry']],
    [6, []],
  ])('applies maxMinutes to the time at %i servings', (servings, expectedIds) => {
    const strategy = {
      ...PASTA.strategies.quickest,
      totalMinutes: 20,
      minutesByServings: [18, 18, 19, 20, 23, 26],
    };
    const recipe = createRecipe('stir-fry', {
      strategies: { quickest: strategy, dishSaver: strategy },
    });
    expect(filterIds([recipe], { maxMinutes: 20, servings })).toEqual(expectedIds);
  });

  it.each([
    [4, 1],
    [12, 0],
  ])('applies maxEquipmentCount to the pans that %i servings fill', (servings, expectedCount) => {
    const recipe = compileWithSteps(
      ['3 lb potatoes'],
      [{ equipment: ['sheet pan'], uses: ['potatoes'] }],
    );

    expect(filterIds([recipe], { maxEquipmentCount: 2, servings })).toHaveLength(expectedCount);
  });

  it('applies maxMinutes to the time of an import at fewer servings', () => {
    const recipe = buildTestImport({
      yieldText: '8',
      totalMinutes: 31,
      ingredientLines: ['4 onions, diced', '4 carrots, diced', '4 leeks, sliced'],
      stepTexts: ['Simmer everything for 20 minutes.'],
    });

    expect(filterIds([recipe], { maxMinutes: 30, servings: 2 })).toEqual([recipe.id]);
  });

  it('excludes an unknown time from a time filter', () => {
    expect(filterIds([createRecipe('import', { minutes: null })], { maxMinutes: 30 })).toEqual([]);
  });

  it('includes an unknown time without a time filter', () => {
    expect(filterIds([createRecipe('import', { minutes: null })], {})).toEqual(['import']);
  });

  it('accepts any of several main proteins', () => {
    const recipes = (['beef', 'fish', 'tofu'] as const).map((mainProtein) =>
      createRecipe(mainProtein, { mainProtein }),
    );
    expect(filterIds(recipes, { mainProteins: ['fish', 'tofu'] })).toEqual(['fish', 'tofu']);
  });

  it('counts only spice level 0 as mild', () => {
    const recipes = [
      createRecipe('zero', { spiceLevel: 0 }),
      createRecipe('one', { spiceLevel: 1 }),
    ];
    expect(filterIds(recipes, { isMild: true })).toEqual(['zero']);
  });

  it('keeps only imports for isImported', () => {
    const recipes = [createRecipe('own', { source: 'import' }), createRecipe('library')];
    expect(filterIds(recipes, { isImported: true })).toEqual(['own']);
  });

  it('requires every diet', () => {
    const recipes = [
      createRecipe('rice', { lines: ['1 cup rice'] }),
      createRecipe('pasta', { lines: ['200 g spaghetti'] }),
    ];
    expect(filterIds(recipes, { diets: ['vegan', 'gluten-free'] })).toEqual(['rice']);
  });

  it('excludes satay sauce for a peanut allergy', () => {
    const recipes = [
      createRecipe('satay', { lines: ['3 tbsp satay sauce'] }),
      createRecipe('rice', { lines: ['1 cup rice'] }),
    ];
    expect(filterIds(recipes, { allergens: ['peanut'] })).toEqual(['rice']);
  });

  it('excludes an unknown ingredient for any allergy', () => {
    const recipe = createRecipe('import', { lines: ['2 tbsp zorblax'] });
    expect(filterIds([recipe], { allergens: ['sesame'] })).toEqual([]);
  });
});
