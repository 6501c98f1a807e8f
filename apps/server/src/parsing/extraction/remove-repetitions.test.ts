import { expect, test } from 'vitest';
import { removeRepetitions } from './remove-repetitions.ts';

const RECIPE = {
  title: '',
  yieldText: null,
  totalMinutes: null,
  ingredientLines: [],
  stepTexts: [],
  imageUrl: null,
};

test.each([
  ['word for word', ['200 g rice', '2 eggs', '200 g rice', '2 eggs']],
  ['in other units', ['200 g rice', '2 eggs', '7 oz rice', '2 eggs']],
])('drops ingredients that are repeated %s', (_description, ingredientLines) => {
  expect(removeRepetitions({ ...RECIPE, ingredientLines }).ingredientLines).toEqual([
    '200 g rice',
    '2 eggs',
  ]);
});

test.each([
  ['in other amounts', ['2 cups flour', '1 cup butter', '1 cup flour', '2 tbsp butter']],
  ['among other foods', ['1 lb cod', '1 tsp salt', '1 lime', '1 tsp salt', '1 lime', '1 mango']],
])('keeps two components that use the same foods %s', (_description, ingredientLines) => {
  expect(removeRepetitions({ ...RECIPE, ingredientLines }).ingredientLines).toEqual(
    ingredientLines,
  );
});

test('drops a second copy of the steps', () => {
  const stepTexts = ['Boil.', 'Drain.', 'Boil.', 'Drain.'];
  expect(removeRepetitions({ ...RECIPE, stepTexts }).stepTexts).toEqual(['Boil.', 'Drain.']);
});

test('keeps the first of two batch sizes', () => {
  const ingredientLines = ['1 cup rice', '2 cups water', '3 cups rice', '6 cups water'];
  const stepTexts = ['Rinse the rice.', 'Boil 12 minutes.', 'Rinse the rice.', 'Boil 15 minutes.'];
  expect(removeRepetitions({ ...RECIPE, ingredientLines, stepTexts })).toMatchObject({
    ingredientLines: ['1 cup rice', '2 cups water'],
    stepTexts: ['Rinse the rice.', 'Boil 12 minutes.'],
  });
});
