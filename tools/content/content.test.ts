import { isOvenPan } from '@weeknight/core/recipes/equipment.ts';
import { MAX_SERVINGS, STRATEGY_NAMES } from '@weeknight/core/recipes/recipe.ts';
import { scaleStrategy } from '@weeknight/core/recipes/scale-strategy.ts';
import { validateRecipe } from '@weeknight/core/recipes/validate-recipe.ts';
import { CONTENT_DIRECTORY } from '@weeknight/server/catalog/content-directory.ts';
import { loadContent } from '@weeknight/server/catalog/load-content.ts';
import { expect, it } from 'vitest';

import { checkOmissions, formatRecipe, listDietsWithSubstitutions } from './format-recipe.ts';
import { LIBRARY_TARGETS } from './library-targets.ts';

const recipes = await loadContent(CONTENT_DIRECTORY);

it.each(recipes)('$id follows every recipe rule', (recipe) => {
  expect([...validateRecipe(recipe), ...checkOmissions(recipe)]).toEqual([]);
});

it.each(LIBRARY_TARGETS)('has at least $minCount $description', ({ minCount, getCount }) => {
  expect(getCount(recipes)).toBeGreaterThanOrEqual(minCount);
});

it('has no duplicate titles', () => {
  const titles = recipes.map(({ title }) => title);

  expect(titles).toEqual([...new Set(titles)]);
});

it('is at least 80% gluten-free with substitutions', () => {
  const glutenFreeRecipes = recipes.filter((recipe) =>
    listDietsWithSubstitutions(recipe).includes('gluten-free'),
  );

  expect(glutenFreeRecipes.length / recipes.length).toBeGreaterThanOrEqual(0.8);
});

it('has a Dish Saver of over 30 minutes in at most 3% of the recipes', () => {
  const slowRecipes = recipes.filter(({ strategies }) => strategies.dishSaver.totalMinutes! > 30);

  expect(slowRecipes.length / recipes.length).toBeLessThanOrEqual(0.03);
});

it.each(STRATEGY_NAMES)('bakes 12 servings on more pans or in batches in %s', (strategyName) => {
  const overloadedRecipes = recipes.filter((recipe) =>
    scaleStrategy(recipe, strategyName, MAX_SERVINGS).steps.some(
      ({ equipment: [pan = ''], timerSeconds, batchServings, panCount, batchCount }) =>
        isOvenPan(pan) &&
        timerSeconds !== null &&
        batchServings !== MAX_SERVINGS &&
        panCount * batchCount === 1,
    ),
  );

  expect(overloadedRecipes.map(({ id }) => id)).toEqual([]);
});

it('formats a recipe at other servings and units', () => {
  const recipe = recipes.find(({ id }) => id === 'kung-pao-chicken')!;

  expect(formatRecipe(recipe, 2, 'metric')).toEqual({
    id: 'kung-pao-chicken',
    title: 'Kung Pao Chicken',
    spiceLevel: 2,
    dietsWithSubstitutions: ['gluten-free', 'dairy-free', 'no-pork'],
    totalMinutes: recipe.strategies.quickest.minutesByServings![1],
    ingredientTexts: expect.arrayContaining(['340 g boneless skinless chicken thighs']),
    stepTexts: expect.arrayContaining([
      expect.stringContaining('2 cm'),
      expect.stringContaining('74°C'),
    ]),
  });
});
