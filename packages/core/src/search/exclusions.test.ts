import { expect, test } from 'vitest';
import { restrictRecipe } from '../account/restrict-recipe.ts';
import { adaptRecipe } from '../eaters/adapt-recipe.ts';
import { compileIngredients, createEater } from '../eaters/test/eater-fixtures.ts';
import { createRecipe } from '../plan/test/plan-fixtures.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import { extractDiets } from './parse-query.ts';
import { buildSearchIndex } from './search-index.ts';
import { filterByExcludedLabels, searchRecipes } from './search-recipes.ts';

const RECIPES = [
  createRecipe('satay', {
    title: 'Skewers',
    lines: ['1 lb chicken thighs', '3 tbsp satay sauce'],
    spiceLevel: 2,
  }),
  createRecipe('pesto', {
    title: 'Green Penne',
    form: 'pasta',
    lines: ['200 g penne', '4 tbsp pesto', '1 tbsp olive oil'],
  }),
  createRecipe('hash', { title: 'Hash', lines: ['4 slices bacon', '4 eggs', '1 red bell pepper'] }),
  createRecipe('stew', {
    title: 'Stew',
    lines: ['1 lb chicken thighs', '8 oz shiitake mushrooms', '10 kalamata olives'],
  }),
];

function searchIds(query: string, recipes: CatalogRecipe[] = RECIPES) {
  return searchRecipes(buildSearchIndex(recipes), query).map(({ id }) => id);
}

test.each([
  ['peanut free', ['satay']],
  ['Peanut-Free dinners', ['satay']],
  ['peanut allergy', ['satay']],
  ['nut free', ['satay', 'pesto']],
  ['nutfree', ['satay', 'pesto']],
  ['nut and egg free', ['satay', 'pesto', 'hash']],
  ['nut, soy and egg free', ['satay', 'pesto', 'hash']],
  ['nut, soy, and egg free', ['satay', 'pesto', 'hash']],
  ['no soy, eggs, or nuts', ['satay', 'pesto', 'hash']],
  ['nut/egg free', ['satay', 'pesto', 'hash']],
  ['nut, egg free', ['satay', 'pesto', 'hash']],
  ['nut egg free', ['satay', 'pesto', 'hash']],
  ['nut- and egg-free', ['satay', 'pesto', 'hash']],
  ['nut-, egg-free', ['satay', 'pesto', 'hash']],
  ['nut or egg free', ['satay', 'pesto', 'hash']],
  ['nut + egg allergy', ['satay', 'pesto', 'hash']],
  ['tree nut, egg free', ['pesto', 'hash']],
  ['pork, soy and milk free', ['satay', 'pesto', 'hash']],
  ['gluten dairy free', ['satay', 'pesto']],
  ['wheat gluten free', ['satay', 'pesto']],
  ['no nuts, eggs', ['satay', 'pesto', 'hash']],
  ['no nuts eggs', ['satay', 'pesto', 'hash']],
  ['no nuts, no eggs', ['satay', 'pesto', 'hash']],
  ['no soy, egg free', ['satay', 'hash']],
  ['no nuts and/or eggs', ['satay', 'pesto', 'hash']],
  ['neither nuts nor eggs', ['satay', 'pesto', 'hash']],
  ['w/o nuts', ['satay', 'pesto']],
  ['GF', ['satay', 'pesto']],
  ['penut free', ['satay']],
  ['no eggs or penuts', ['satay', 'hash']],
  ['no eggs, mushroms', ['hash', 'stew']],
  ['no pork', ['hash']],
  ['eggless', ['hash']],
  ['meatless', ['satay', 'hash', 'stew']],
  ['non-dairy', ['pesto']],
  ['no mushrooms', ['stew']],
  ['no mushroms', ['stew']],
  ['no penuts', ['satay']],
  ['without any olives', ['stew']],
  ['no bell peppers', ['hash']],
  ['no olives, eggs or pesto', ['pesto', 'hash', 'stew']],
  ['no pasta', ['pesto']],
  ['kid friendly', ['satay']],
  ['not too spicy', ['satay']],
])('"%s" excludes exactly %j', (query, excludedIds) => {
  const expectedIds = RECIPES.map(({ id }) => id).filter((id) => !excludedIds.includes(id));
  expect(searchIds(query)).toEqual(expectedIds);
});

test.each(['chicken no mushrooms', 'mushroom-free chicken', 'chicken, but without mushrooms'])(
  '"%s" keeps its other word as a requirement',
  (query) => {
    expect(searchIds(query)).toEqual(['satay']);
  },
);

test.each(['No-Bake Bars', 'Boneless Wings', 'Rustic Free-Form Tart', 'Fuss-Free Chili'])(
  'the title "%s" is not a negation',
  (title) => {
    expect(searchIds(title, [...RECIPES, createRecipe('titled', { title })])).toEqual(['titled']);
  },
);

test('a food before a comma stays a requirement', () => {
  expect(searchIds('chicken, nut and egg free')).toEqual(['stew']);
});

test.each(['pork gluten free', 'pork, dairy free', 'no nuts pork'])(
  '"%s" asks for pork',
  (query) => {
    expect(searchIds(query)).toEqual(['hash']);
  },
);

test('filterByExcludedLabels removes a recipe whose substitute has the allergen', () => {
  const recipe = compileIngredients(['4 tomatoes', '1 tbsp butter']);
  const adaptedRecipe = adaptRecipe(recipe, [createEater({ diets: ['dairy-free'] })]);
  expect(filterByExcludedLabels([recipe, adaptedRecipe], 'soy free')).toEqual([recipe]);
});

test('an optional allergen is excluded', () => {
  expect(
    searchIds('peanut free', [createRecipe('a', { lines: ['2 tbsp peanuts (optional)'] })]),
  ).toEqual([]);
});

test('a recipe with an unknown food is not free of an allergen', () => {
  expect(searchIds('peanut free', [createRecipe('a', { lines: ['2 tbsp zorblat'] })])).toEqual([]);
});

test('a recipe whose ingredients require an entitlement is not free of a food', () => {
  expect(
    searchIds('no mushrooms', [restrictRecipe(createRecipe('a', { source: 'signature' }))]),
  ).toEqual([]);
});

test('extractDiets leaves the other words and exclusions in force', () => {
  const { diets, remainingQuery } = extractDiets('gluten-free chicken without mushrooms');
  expect([diets, searchIds(remainingQuery)]).toEqual([['gluten-free'], ['satay']]);
});
