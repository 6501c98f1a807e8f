import { describe, expect, it } from 'vitest';
import { restrictRecipe } from '../account/restrict-recipe.ts';
import { adaptRecipe } from '../eaters/adapt-recipe.ts';
import { compileIngredients, createEater } from '../eaters/test/eater-fixtures.ts';
import { createRecipe } from '../plan/test/plan-fixtures.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import { buildSearchIndex } from './search-index.ts';
import { searchRecipes } from './search-recipes.ts';

const RECIPES = [
  createRecipe('curry', {
    title: 'Green Curry',
    cuisine: 'Thai',
    lines: ['1 eggplant', '1 lb chicken thighs'],
  }),
  createRecipe('tacos', {
    title: 'Chicken Tacos',
    cuisine: 'Mexican',
    lines: ['1 lb chicken thighs', '2 jalapeños'],
  }),
  createRecipe('salad', {
    title: 'Salade Niçoise',
    cuisine: 'French',
    lines: ['4 eggs', '6 anchovies', '1 can tuna', '200 g green beans'],
  }),
  createRecipe('stew', {
    title: 'Chickpea Stew',
    lines: ['1 can chickpeas', '3 scallions', '1 tomato'],
  }),
];

function searchIds(query: string, recipes: CatalogRecipe[] = RECIPES) {
  return searchRecipes(buildSearchIndex(recipes), query).map(({ id }) => id);
}

describe('searchRecipes', () => {
  it.each([
    ['a title', 'stew', ['stew']],
    ['an ingredient', 'anchovies', ['salad']],
    ['a cuisine', 'thai', ['curry']],
    ['a diet', 'vegan', ['stew']],
    ['any letter case and spacing', '  GREEN   curry ', ['curry']],
    ['a plural of a singular word', 'tomatoes', ['stew']],
    ['a singular of a plural word', 'anchovy', ['salad']],
    ['a word without its accent', 'jalapeno', ['tacos']],
    ['a word with an extra accent', 'stéw', ['stew']],
    ['a prefix', 'mex', ['tacos']],
    ['an alias', 'aubergine', ['curry']],
    ['a prefix of an alias', 'auber', ['curry']],
    ['a multi-word alias', 'spring onions', ['stew']],
    ['a substituted letter', 'tacus', ['tacos']],
    ['a missing letter', 'cury', ['curry']],
    ['an extra letter', 'currry', ['curry']],
    ['transposed letters', 'mexcian', ['tacos']],
    ['the wrong letter doubled', 'cuury', ['curry']],
    ['a family of foods', 'seafood', ['salad']],
    ['a wrong first letter', 'kurry', ['curry']],
    ['a typo in a prefix', 'jalepe', ['tacos']],
    ['a typo in a plural', 'eggplents', ['curry']],
    ['a leftover food', 'leftover eggplant', ['curry']],
    ['words around a stop word', 'chicken with eggplant', ['curry']],
  ])('matches %s', (_description, query, expectedIds) => {
    expect(searchIds(query)).toEqual(expectedIds);
  });

  it('requires every word to match', () => {
    expect(searchIds('chicken anchovy')).toEqual([]);
  });

  it('rejects a word with two typos', () => {
    expect(searchIds('maxicen')).toEqual([]);
  });

  it('assumes no typo in a word that matches as typed', () => {
    const recipes = [
      createRecipe('beet', { title: 'Beet Salad' }),
      createRecipe('beef', { title: 'Beef Salad' }),
    ];
    expect(searchIds('beef', recipes)).toEqual(['beef']);
  });

  it('does not combine words from the aliases of different foods', () => {
    expect(searchIds('green beans')).toEqual(['salad']);
  });

  it('does not match pork in the no-pork diet', () => {
    expect(searchIds('pork')).toEqual([]);
  });

  it('ranks a title above an ingredient', () => {
    expect(searchIds('chicken')).toEqual(['tacos', 'curry']);
  });

  it.each([
    ['ham', { title: 'Bun Cha' }],
    ['ham', { lines: ['4 hamburger buns'] }],
    ['hamburger', { title: 'Bun Cha' }],
    ['egg', { lines: ['1 eggplant'] }],
    ['pea', { lines: ['50 g peanuts'] }],
    ['beet', { lines: ['1 lb beef'] }],
  ])('does not find "%s" in %j', (query, fields) => {
    expect(searchIds(query, [createRecipe('a', fields)])).toEqual([]);
  });

  it('ranks the typed spelling above a variant', () => {
    const recipes = [
      createRecipe('tacos', { title: 'Chile-Lime Tacos', lines: ['1 jalapeño'] }),
      createRecipe('chili', { title: 'Turkey Chili' }),
    ];
    expect(searchIds('chili', recipes)).toEqual(['chili', 'tacos']);
  });

  it('ranks a food above another of its family', () => {
    const recipes = [
      createRecipe('prosciutto', { lines: ['4 oz prosciutto'] }),
      createRecipe('ham', { lines: ['4 oz ham'] }),
    ];
    expect(searchIds('ham', recipes)).toEqual(['ham', 'prosciutto']);
  });

  it('finds an adapted recipe by its original title', () => {
    const original = compileIngredients(['12 oz bucatini'], { title: 'Bucatini Carbonara' });
    const recipe = adaptRecipe(original, [createEater({ diets: ['gluten-free'] })]);
    expect(searchIds('bucatini', [recipe])).toEqual([original.id]);
  });

  it('finds a restricted recipe by an alias of its title', () => {
    const recipe = restrictRecipe(
      createRecipe('signature', { title: 'Burnt Eggplant', source: 'signature' }),
    );
    expect(searchIds('aubergine', [recipe])).toEqual(['signature']);
  });

  it.each(['', '   ', '(*'])(
    'returns every recipe for the query "%s", which has no words',
    (query) => {
      expect(searchIds(query)).toEqual(['curry', 'tacos', 'salad', 'stew']);
    },
  );
});
