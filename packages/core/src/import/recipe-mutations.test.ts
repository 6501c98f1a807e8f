import { expect, test } from 'vitest';
import { buildCreateRecipe } from '../../../../test/support/imported-recipes.ts';
import { applyMutation } from '../sync/apply-mutation.ts';
import type { Mutation } from '../sync/mutation.ts';
import { parseMutation } from '../sync/parse-mutation.ts';
import { applyRowChanges, EMPTY_SCOPE_ROWS } from '../sync/scope-rows.ts';
import { getImportedRecipe } from './imported-recipe.ts';
import { RECIPE_LIMITS, type RecipeContent, type RecipeLine } from './recipe-content.ts';
import { diffRecipeContent, isEmptyEdit } from './recipe-edit.ts';

const CREATION = buildCreateRecipe({
  title: 'Chili',
  ingredients: ['1 lb beef (about 450g; lean)', '1 onion', '2 cans beans'],
});
const [BEEF, ONION, BEANS] = CREATION.content.ingredients as [RecipeLine, RecipeLine, RecipeLine];
const TOFU = { ...BEEF, text: '1 lb tofu' };
const CORN = { id: 'corn', text: '1 cup corn' };
const LIME = { id: 'lime', text: '1 lime' };

/** Builds the mutation of a user who opened the recipe as it was created. */
function buildUpdate(changes: Partial<RecipeContent>): Mutation {
  const edit = diffRecipeContent(CREATION.content, { ...CREATION.content, ...changes });
  return { type: 'updateRecipe', id: CREATION.id, edit };
}

/** Validates and applies `mutations` as the server does, and returns the recipe's row. */
function applyMutations(mutations: Mutation[], editTimes = [1, 2, 3]) {
  const rows = mutations.reduce((currentRows, mutation, index) => {
    const userId = `user-${index}`;
    const context = {
      userId,
      deviceId: 'device',
      editedAt: editTimes[index]!,
      memberIds: [userId],
    };
    const changes = applyMutation(currentRows, parseMutation(mutation)!, context);
    return applyRowChanges(currentRows, changes);
  }, EMPTY_SCOPE_ROWS);
  return rows.importedRecipes.get(CREATION.id);
}

test('an unchanged recipe gives an empty edit', () => {
  expect(isEmptyEdit(diffRecipeContent(CREATION.content, CREATION.content))).toBe(true);
});

test('a new title changes no ingredient, step or label', () => {
  const renamedRow = applyMutations([CREATION, buildUpdate({ title: 'Our chili' })])!;
  expect(getImportedRecipe(renamedRow)).toEqual({
    ...getImportedRecipe(applyMutations([CREATION])!),
    title: 'Our chili',
    image: expect.anything(),
  });
});

test('a rename keeps an ingredient that was replaced after its editor opened', () => {
  const replacement = buildUpdate({ ingredients: [TOFU, ONION, BEANS] });
  expect(applyMutations([CREATION, replacement, buildUpdate({ title: 'Stew' })])).toMatchObject({
    title: 'Stew',
    ingredients: [TOFU, ONION, BEANS],
  });
});

test.each([
  {
    description: 'edits of adjacent lines',
    first: [TOFU, ONION, BEANS],
    second: [BEEF, { ...ONION, text: '2 leeks' }, BEANS],
    expected: [TOFU, { ...ONION, text: '2 leeks' }, BEANS],
  },
  {
    description: 'two insertions',
    first: [BEEF, CORN, ONION, BEANS],
    second: [BEEF, ONION, BEANS, LIME],
    expected: [BEEF, CORN, ONION, BEANS, LIME],
  },
  {
    description: 'a removal and an edit',
    first: [BEEF, BEANS],
    second: [TOFU, ONION, BEANS],
    expected: [TOFU, BEANS],
  },
  {
    description: 'a new order and an edit',
    first: [BEANS, BEEF, ONION],
    second: [TOFU, ONION, BEANS],
    expected: [BEANS, TOFU, ONION],
  },
  {
    description: 'an insertion and a new order',
    first: [BEEF, CORN, ONION, BEANS],
    second: [BEANS, BEEF, ONION],
    expected: [BEANS, BEEF, CORN, ONION],
  },
])('$description both survive', ({ first, second, expected }) => {
  const updates = [first, second].map((ingredients) => buildUpdate({ ingredients }));
  expect(applyMutations([CREATION, ...updates])?.ingredients).toEqual(expected);
});

test('the later edit of one line wins, although it arrives first', () => {
  const laterUpdate = buildUpdate({ ingredients: [TOFU, ONION, BEANS] });
  const earlierUpdate = buildUpdate({ ingredients: [{ ...BEEF, text: 'pork' }, ONION, BEANS] });
  const row = applyMutations([CREATION, laterUpdate, earlierUpdate], [1, 3, 2]);
  expect(row?.ingredients[0]).toEqual(TOFU);
});

test('an edit does not create a purged recipe', () => {
  expect(applyMutations([buildUpdate({ title: 'Stew' })])).toBeUndefined();
});

test('an edit does not restore a deleted recipe', () => {
  const deletion: Mutation = { type: 'setRecipeDeleted', id: CREATION.id, deleted: true };
  expect(applyMutations([CREATION, deletion, buildUpdate({ title: 'Stew' })])?.deleted).toBe(true);
});

test('a repeated creation keeps the edits and the first owner', () => {
  expect(applyMutations([CREATION, buildUpdate({ title: 'Stew' }), CREATION])).toMatchObject({
    title: 'Stew',
    ownerId: 'user-0',
  });
});

test('an edit is rejected when the merged list exceeds the limit', () => {
  const ingredients = Array.from({ length: RECIPE_LIMITS.lineCount }, (_, index) => ({
    id: `salt-${index}`,
    text: 'salt',
  }));
  const updates = [buildUpdate({ ingredients }), buildUpdate({ ingredients: [LIME] })];
  expect(() => applyMutations([CREATION, ...updates])).toThrow('mutation_too_large');
});
