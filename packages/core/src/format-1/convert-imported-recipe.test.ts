import { expect, test } from 'vitest';
import type { ImportedRecipe } from '../import/imported-recipe.ts';
import { applyRecipeEdit } from '../import/recipe-edit.ts';
import { applyMutation } from '../sync/apply-mutation.ts';
import { parseMutation } from '../sync/parse-mutation.ts';
import { applyRowChanges, EMPTY_SCOPE_ROWS } from '../sync/scope-rows.ts';
import {
  convertDraft,
  convertImportedRecipe,
  convertImportProgress,
  convertSaveRecipe,
  convertUnsavedEdit,
  type Format1Draft,
  type Format1Recipe,
} from './convert-imported-recipe.ts';

const NO_AMOUNTS = { quantityMax: null, packageSize: null, alternativeAmount: null };
const BEANS = {
  ...NO_AMOUNTS,
  name: 'beans',
  quantity: 2,
  unit: 'can',
  packageSize: { quantity: 15, unit: 'oz' },
  note: 'drained',
};
const SALT = { ...NO_AMOUNTS, name: 'salt', quantity: null, unit: null, note: null };
const RECIPE: Format1Recipe = {
  id: '3b241101-e2bb-4255-8caf-4136c566a962',
  ownerId: 'author',
  title: 'Beans',
  servings: 2,
  image: { largePath: '/import-images/beans' },
  sourceUrl: 'https://example.com/beans',
  ingredients: [BEANS, SALT],
  strategies: {
    quickest: { steps: [{ text: 'Simmer for 5 minutes.', timerSeconds: 300 }], totalMinutes: 10 },
  },
};
const ROW = { id: RECIPE.id, deleted: false, updatedBy: 'editor', createdAt: 1, editedAt: {} };
const DRAFT: Format1Draft = {
  title: 'Rice',
  servings: 4,
  totalMinutes: null,
  ingredients: ['1 cup rice'],
  steps: [],
  sourceUrl: null,
  imagePath: null,
};

function applySaveRecipe(recipe: Format1Recipe, importedRecipes: ImportedRecipe[]) {
  const context = { userId: 'editor', deviceId: 'device', editedAt: 2 };
  return convertSaveRecipe({ recipe })
    .reduce(
      (rows, mutation) =>
        applyRowChanges(rows, applyMutation(rows, parseMutation(mutation)!, context)),
      applyRowChanges(EMPTY_SCOPE_ROWS, { importedRecipes }),
    )
    .importedRecipes.get(recipe.id);
}

test('a row keeps all that its author entered', () => {
  expect(convertImportedRecipe({ ...ROW, recipe: RECIPE })).toMatchObject({
    ...ROW,
    ownerId: 'author',
    title: 'Beans',
    servings: 2,
    totalMinutes: 10,
    ingredients: [{ text: '2 cans (15 oz each) beans, drained' }, { text: 'salt' }],
    steps: [{ text: 'Simmer for 5 minutes.' }],
    sourceUrl: 'https://example.com/beans',
    imagePath: '/import-images/beans',
  });
});

test.each([
  ['Simmer for 5 minutes.', 300, undefined],
  ['Simmer for 5 minutes.', 420, 420],
  ['Simmer for 5 minutes.', null, 0],
  ['Preheat the oven to 400°F.', 600, undefined],
])('"%s" with the timer %s has the override %s', (text, timerSeconds, expectedSeconds) => {
  const { steps } = convertDraft({ ...DRAFT, steps: [{ text, timerSeconds }] });
  expect(steps[0]?.timerOverrideSeconds).toBe(expectedSeconds);
});

test('a queued save of a new recipe creates it', () => {
  expect(applySaveRecipe(RECIPE, [])).toMatchObject({
    title: 'Beans',
    imagePath: '/import-images/beans',
  });
});

test('a queued save of an existing recipe replaces its lines', () => {
  const row = convertImportedRecipe({ ...ROW, recipe: RECIPE });
  expect(applySaveRecipe({ ...RECIPE, ingredients: [SALT] }, [row])?.ingredients).toMatchObject([
    { text: 'salt' },
  ]);
});

test('an unsaved edit shows its own title and lines over the row', () => {
  const row = convertImportedRecipe({ ...ROW, recipe: RECIPE });
  expect(applyRecipeEdit(row, convertUnsavedEdit(DRAFT))).toMatchObject({
    title: 'Rice',
    ingredients: [{ text: '1 cup rice' }],
    steps: [],
  });
});

test('an import in progress keeps its link and its draft', () => {
  expect(convertImportProgress({ url: 'https://example.com', draft: DRAFT })).toMatchObject({
    url: 'https://example.com',
    draft: { title: 'Rice', notes: '', ingredients: [{ text: '1 cup rice' }] },
  });
});
