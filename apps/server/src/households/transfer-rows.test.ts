import { MAX_FEEDBACK_NOTE_LENGTH } from '@weeknight/core/feedback/recipe-feedback.ts';
import type { FoodComponent } from '@weeknight/core/foods/food.ts';
import { applyMutation } from '@weeknight/core/sync/apply-mutation.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { parseMutation } from '@weeknight/core/sync/parse-mutation.ts';
import {
  applyRowChanges,
  EMPTY_SCOPE_ROWS,
  listAllRows,
  type ScopeRows,
} from '@weeknight/core/sync/scope-rows.ts';
import { expect, test } from 'vitest';
import { buildCreateRecipe, buildUpdateRecipe } from '../../../../test/support/imported-recipes.ts';
import { selectRowsOnJoin, selectRowsOnLeave } from './transfer-rows.ts';

function editRows(rows: ScopeRows, mutation: Mutation, editedAt: number) {
  const context = { userId: 'user', deviceId: 'device', editedAt };
  return applyRowChanges(rows, applyMutation(rows, mutation, context));
}

function buildRows(mutation: Mutation, editedAt = 1) {
  return editRows(EMPTY_SCOPE_ROWS, mutation, editedAt);
}

function buildFeedback(fields: Partial<Mutation<'setRecipeFeedback'>>): Mutation {
  return { type: 'setRecipeFeedback', id: 'tacos', ...fields };
}

function buildDeclaration(components: FoodComponent[]): Mutation {
  return { type: 'declareFood', id: 'house rub', name: 'house rub', components };
}

const rowsOnLeave = buildRows(buildCreateRecipe({}, 'toast'));

test.each([
  { householdEditTime: 2, expectedTitle: 'My toast' },
  { householdEditTime: 4, expectedTitle: 'Our toast' },
])(
  'the later edit of an import wins when its author rejoins: $expectedTitle',
  ({ householdEditTime, expectedTitle }) => {
    const personalRows = editRows(
      rowsOnLeave,
      buildUpdateRecipe('toast', { title: 'My toast' }),
      3,
    );
    const householdRows = editRows(
      rowsOnLeave,
      buildUpdateRecipe('toast', { title: 'Our toast' }),
      householdEditTime,
    );
    expect(selectRowsOnJoin(personalRows, householdRows).importedRecipes).toMatchObject([
      { title: expectedTitle },
    ]);
  },
);

test('edits of different parts of an import both survive its author’s rejoining', () => {
  const ingredients = ['100 g peas', '2 slices rye bread', '1 lemon'];
  const personalRows = editRows(rowsOnLeave, buildUpdateRecipe('toast', { title: 'My toast' }), 3);
  const householdRows = editRows(rowsOnLeave, buildUpdateRecipe('toast', { ingredients }), 2);

  expect(selectRowsOnJoin(personalRows, householdRows).importedRecipes).toMatchObject([
    { title: 'My toast', ingredients: ingredients.map((text) => ({ text })) },
  ]);
});

test('a member who rejoins keeps an import that the household deleted in the meantime', () => {
  const householdRows = editRows(
    rowsOnLeave,
    { type: 'setRecipeDeleted', id: 'toast', deleted: true },
    2,
  );
  expect(selectRowsOnJoin(rowsOnLeave, householdRows).importedRecipes).toMatchObject([
    { id: 'toast', deleted: false },
  ]);
});

test.each([
  [{ note: 'Less salt' }, { rating: 'loved' }, { note: 'Less salt', rating: 'loved' }],
  [{ note: 'Less salt' }, { note: 'Add lime' }, { note: 'Add lime\nLess salt' }],
  [{ note: 'Add lime zest' }, { note: 'Add lime' }, { note: 'Add lime zest' }],
  [{ rating: 'never' }, { rating: 'loved' }, { rating: 'never', note: null }],
] as const)(
  'a new member’s feedback %j and the household’s earlier %j give %j',
  (personalFields, householdFields, expectedFields) => {
    const { recipeFeedback } = selectRowsOnJoin(
      buildRows(buildFeedback(personalFields), 2),
      buildRows(buildFeedback(householdFields), 1),
    );
    expect(recipeFeedback).toMatchObject([expectedFields]);
  },
);

test('two notes of the maximum length merge into one that can be saved whole', () => {
  const [personalNote, householdNote] = ['a', 'b'].map((text) =>
    text.repeat(MAX_FEEDBACK_NOTE_LENGTH),
  );
  const { recipeFeedback } = selectRowsOnJoin(
    buildRows(buildFeedback({ note: personalNote })),
    buildRows(buildFeedback({ note: householdNote })),
  );

  expect(parseMutation(buildFeedback({ note: recipeFeedback![0]!.note }))).toMatchObject({
    note: `${householdNote}\n${personalNote}`,
  });
});

test('a member who joins brings their food declarations', () => {
  const { foodDeclarations } = selectRowsOnJoin(buildRows(buildDeclaration([])), EMPTY_SCOPE_ROWS);
  expect(foodDeclarations).toMatchObject([{ name: 'house rub' }]);
});

test('a food that both scopes declare keeps the components of both', () => {
  const { foodDeclarations } = selectRowsOnJoin(
    buildRows(buildDeclaration(['sesame'])),
    buildRows(buildDeclaration(['soy'])),
  );
  expect(foodDeclarations).toMatchObject([{ components: ['soy', 'sesame'] }]);
});

test.each<[string, Mutation]>([
  ['the rating of a library recipe', buildFeedback({ rating: 'never' })],
  ['a food declaration', buildDeclaration(['soy'])],
  ['the cooking weekdays', { type: 'setCookingWeekdays', cookingWeekdays: [1, 2] }],
])('a member who leaves keeps %s', (_description, mutation) => {
  const rows = buildRows(mutation);
  expect(selectRowsOnLeave(rows, EMPTY_SCOPE_ROWS, 'user')).toMatchObject(listAllRows(rows));
});

test.each([
  { userId: 'user', expectedCount: 1 },
  { userId: 'other-user', expectedCount: 0 },
])('$userId leaves with $expectedCount notes on an import of user', ({ userId, expectedCount }) => {
  const rows = editRows(rowsOnLeave, buildFeedback({ id: 'toast', note: 'Less salt' }), 2);
  expect(selectRowsOnLeave(rows, EMPTY_SCOPE_ROWS, userId).recipeFeedback).toHaveLength(
    expectedCount,
  );
});
