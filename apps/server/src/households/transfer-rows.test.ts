import { applyMutation } from '@weeknight/core/sync/apply-mutation.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import {
  applyRowChanges,
  EMPTY_SCOPE_ROWS,
  type ScopeRows,
} from '@weeknight/core/sync/scope-rows.ts';
import { expect, test } from 'vitest';
import { buildCreateRecipe, buildUpdateRecipe } from '../../../../test/support/imported-recipes.ts';
import { selectRowsOnJoin, selectRowsOnLeave } from './transfer-rows.ts';

function editRows(rows: ScopeRows, mutation: Mutation, editedAt: number) {
  const context = { userId: 'user', deviceId: 'device', editedAt };
  return applyRowChanges(rows, applyMutation(rows, mutation, context));
}

const rowsOnLeave = editRows(EMPTY_SCOPE_ROWS, buildCreateRecipe({}, 'toast'), 1);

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

test('a member who leaves keeps the rating of a library recipe', () => {
  const rows = editRows(
    EMPTY_SCOPE_ROWS,
    { type: 'setRecipeFeedback', id: 'tacos', rating: 'never' },
    1,
  );
  expect(selectRowsOnLeave(rows, 'user').recipeFeedback).toMatchObject([{ rating: 'never' }]);
});
