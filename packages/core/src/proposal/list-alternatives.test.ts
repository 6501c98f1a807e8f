import { expect, test } from 'vitest';
import { createRecipe } from '../plan/test/plan-fixtures.ts';
import {
  createContext,
  createRatings,
  createSlots,
  createStock,
} from './test/proposal-fixtures.ts';
import { listAlternatives } from './list-alternatives.ts';

/** The first two of `recipes` are Monday's and Tuesday's; Tuesday is busy. */
function listTuesdayAlternativeIds(recipes: ReturnType<typeof createRecipe>[]) {
  const context = createContext(recipes);
  const slots = createSlots(context, ['light', 'busy']).map((slot, index) => ({
    ...slot,
    recipe: recipes[index]!,
  }));
  return listAlternatives(context, slots, slots[1]!, 4).map((recipe) => recipe.id);
}

test('omits the recipes of the week and those too slow for the slot', () => {
  const recipes = [
    createRecipe('monday'),
    createRecipe('tuesday'),
    createRecipe('slow', { minutes: 25 }),
    createRecipe('fast'),
  ];
  expect(listTuesdayAlternativeIds(recipes)).toEqual(['fast']);
});

test('ranks first the recipe that finishes an opened perishable', () => {
  const recipes = [
    createRecipe('monday', { lines: ['4 oz feta'] }),
    createRecipe('tuesday'),
    createRecipe('dill', { lines: ['1/2 bunch dill'] }),
    createRecipe('feta', { lines: ['4 oz feta'] }),
  ];
  expect(listTuesdayAlternativeIds(recipes)).toEqual(['feta', 'dill']);
});

test('ranks a known recipe that needs no shopping first among 500 new ones', () => {
  const newRecipe = createRecipe('new');
  const recipes = Array.from({ length: 500 }, (_, index) => ({ ...newRecipe, id: `new-${index}` }));
  const context = createContext([...recipes, createRecipe('feta', { lines: ['100 g feta'] })], {
    stock: createStock('feta'),
    feedback: createRatings('fine', ['feta']),
  });
  const slots = createSlots(context, ['light']);
  expect(listAlternatives(context, slots, slots[0]!, 1)).toMatchObject([{ id: 'feta' }]);
});
