import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatIngredient } from '../ingredients/format-ingredient.ts';
import { formatStepText } from '../recipes/format-step-text.ts';
import { importedRecipeSchema } from './imported-recipe-schema.ts';
import { buildDraft, convertRecipeToDraft } from './build-draft.ts';
import { buildImportedRecipe } from './build-imported-recipe.ts';
import { type RecipeDraft, recipeDraftSchema } from './recipe-draft.ts';
import { parseRecipeText } from './text/parse-recipe-text.ts';
import { parseTranscript } from './text/parse-transcript.ts';

const IDENTITY = { id: '3b241101-e2bb-4255-8caf-4136c566a962', ownerId: null };
const DRAFT: RecipeDraft = {
  title: 'Baked leeks',
  servings: 2,
  totalMinutes: 20,
  ingredients: ['1/2 cup (120 ml) cream', '150 ml stock', '3 leeks, sliced'],
  steps: [{ text: 'Stir in 150 ml stock; bake 12 minutes at 200 C', timerSeconds: 720 }],
  sourceUrl: 'https://example.com/leeks',
  imagePath: '/import-images/leeks',
};

test('an alternative measure scales with the main one', () => {
  const [cream] = buildImportedRecipe(DRAFT, IDENTITY).ingredients;
  expect(formatIngredient(cream!, { scaleFactor: 3, unitSystem: 'us' }).amountText).toBe(
    '1½ cups (360 ml)',
  );
});

test("a step's amounts scale, and its duration and temperature do not", () => {
  const [step] = buildImportedRecipe(DRAFT, IDENTITY).strategies.quickest.steps;
  expect(formatStepText(step!.text, { scaleFactor: 2, unitSystem: 'metric' })).toBe(
    'Stir in 300 ml stock; bake 12 minutes at 200 C',
  );
});

test('a recipe that is opened for editing and saved is unchanged', () => {
  const recipe = buildImportedRecipe(DRAFT, IDENTITY);
  expect(buildImportedRecipe(convertRecipeToDraft(recipe), IDENTITY)).toEqual(recipe);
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
    const draft = buildDraft({ ...recipe, title: 'Dinner' }, { sourceUrl: null, imagePath: null });
    const importedRecipe = buildImportedRecipe(recipeDraftSchema.validateSync(draft), IDENTITY);
    expect(() => importedRecipeSchema.validateSync(importedRecipe)).not.toThrow();
  });
  await fc.assert(property, { seed: 20270109, numRuns: 500 });
});
