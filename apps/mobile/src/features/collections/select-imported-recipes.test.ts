import { buildImportedRecipe } from '@weeknight/core/import/build-imported-recipe.ts';
import { buildRecipeContent } from '../../../../../test/support/imported-recipes.ts';
import { NO_IMPORTED_FILTERS, selectImportedRecipes } from './select-imported-recipes.ts';

const RECIPES = [
  { title: 'Tacos', totalMinutes: 30 },
  { title: 'Éclairs', totalMinutes: null },
  { title: 'falafel', totalMinutes: 20 },
].map((fields) =>
  buildImportedRecipe({ ...buildRecipeContent(fields), id: fields.title, ownerId: null }),
);

test.each([
  ['newest', ['Tacos', 'Éclairs', 'falafel']],
  ['title', ['Éclairs', 'falafel', 'Tacos']],
  ['duration', ['falafel', 'Tacos', 'Éclairs']],
] as const)('the sort order %s gives %j', (sortOrder, expectedTitles) => {
  const recipes = selectImportedRecipes(RECIPES, new Map(), NO_IMPORTED_FILTERS, sortOrder);
  expect(recipes.map(({ title }) => title)).toEqual(expectedTitles);
});

test('the duration order uses the time at the given servings', () => {
  const recipes = [
    { id: 'doubled', servings: 2, totalMinutes: 20 },
    { id: 'halved', servings: 8, totalMinutes: 21 },
  ].map(({ id, ...fields }) => {
    const ingredients = ['onions', 'carrots', 'leeks'].map((name) => ({
      id: name,
      text: `2 ${name}, diced`,
    }));
    return buildImportedRecipe({ ...buildRecipeContent(fields), ingredients, id, ownerId: null });
  });

  const sortedRecipes = selectImportedRecipes(recipes, new Map(), { servings: 4 }, 'duration');

  expect(sortedRecipes.map(({ id }) => id)).toEqual(['halved', 'doubled']);
});
