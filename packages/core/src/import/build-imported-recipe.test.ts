import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildRecipeContent } from '../../../../test/support/imported-recipes.ts';
import { formatIngredient } from '../ingredients/format-ingredient.ts';
import { formatStepText } from '../ingredients/format-step-text.ts';
import { buildDraft } from './build-draft.ts';
import { buildImportedRecipe } from './build-imported-recipe.ts';
import { recipeContentSchema } from './recipe-content.ts';
import { buildTestImport } from './test/build-test-import.ts';
import { parseRecipeText } from './text/parse-recipe-text.ts';
import { parseTranscript } from './text/parse-transcript.ts';

const LEEKS = buildTestImport({
  ingredientLines: ['1/2 cup (120 ml) cream', '150 ml stock', '3 leeks, sliced'],
  stepTexts: ['Stir in 150 ml stock; bake 12 minutes at 200 C'],
});

test('an alternative measure scales with the main one', () => {
  const [cream] = LEEKS.ingredients;
  expect(formatIngredient(cream!, { scaleFactor: 3, unitSystem: 'us' }).amountText).toBe(
    '1½ cups (360 ml)',
  );
});

test("a step's amounts scale, and its duration and temperature do not", () => {
  const [step] = LEEKS.strategies.quickest.steps;
  expect(formatStepText(step!.text, { scaleFactor: 2, unitSystem: 'metric' })).toBe(
    'Stir in 300 ml stock; bake 12 minutes at 200 C',
  );
});

test('a typed step with two durations gives two timers', () => {
  const content = buildRecipeContent({ steps: ['Fry for 2 minutes. Simmer for 10 minutes.'] });
  const { steps } = buildImportedRecipe({ ...content, id: 'id', ownerId: null }).strategies
    .quickest;
  expect(steps.map((step) => step.timerSeconds)).toEqual([120, 600]);
});

test('an ingredient under "Optional toppings:" is optional and in that group', () => {
  const recipe = buildTestImport({ ingredientLines: ['1 leek', 'Optional toppings:', 'peanuts'] });
  expect(recipe.ingredients).toMatchObject([
    { name: 'leek', isOptional: false, group: undefined },
    { name: 'peanuts', isOptional: true, group: 'Optional toppings' },
  ]);
});

test('a recipe may have no steps', () => {
  expect(buildTestImport({ ingredientLines: ['1 leek'] }).strategies.dishSaver.steps).toEqual([]);
});

test('any text gives no recipe, or one that the server accepts', async () => {
  const word = fc.oneof(
    fc.constantFrom(
      '\n',
      '\nMethod\n',
      '\n2 eggs\n',
      '\n1/0 cup',
      '0',
      '½',
      '999999999999999',
      'cups',
      '(',
      ')',
      '.',
    ),
    fc.constantFrom(
      'then add',
      '\nSlice the',
      'chicken',
      'in a bowl',
      'for 5 minutes',
      'half the',
      'two eggs',
    ),
    fc.string({ unit: 'binary' }),
  );
  const property = fc.property(fc.array(word, { size: 'medium' }), (words) => {
    const text = words.join(' ');
    const recipe = parseRecipeText(text) ?? parseTranscript(text);
    fc.pre(recipe !== null);
    const content = recipeContentSchema.validateSync(buildDraft({ ...recipe, title: 'Stew' }));
    expect(buildImportedRecipe({ ...content, id: 'id', ownerId: null }).title).toBe('Stew');
  });
  await fc.assert(property, { seed: 20270109, numRuns: 500 });
});
