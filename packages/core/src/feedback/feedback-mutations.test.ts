import { expect, test } from 'vitest';
import { applyMutation } from '../sync/apply-mutation.ts';
import type { Mutation } from '../sync/mutation.ts';
import { applyRowChanges, EMPTY_SCOPE_ROWS } from '../sync/scope-rows.ts';

type FeedbackChanges = Partial<Mutation<'setRecipeFeedback'>>;

/** Applies the edits in the given order and returns the row. */
function applyEdits(...edits: [editedAt: number, changes: FeedbackChanges][]) {
  let rows = EMPTY_SCOPE_ROWS;
  for (const [editedAt, changes] of edits) {
    const mutation = { type: 'setRecipeFeedback', id: 'tacos', ...changes } as const;
    const context = { userId: 'user', deviceId: 'device', editedAt };
    rows = applyRowChanges(rows, applyMutation(rows, mutation, context));
  }
  return rows.recipeFeedback.get('tacos');
}

test('the later rating wins when it arrives first', () => {
  expect(applyEdits([2, { rating: 'loved' }], [1, { rating: 'never' }])?.rating).toBe('loved');
});

test('an earlier note is kept when a later rating creates the row', () => {
  expect(applyEdits([2, { rating: 'loved' }], [1, { note: 'Less salt' }])).toMatchObject({
    rating: 'loved',
    note: 'Less salt',
  });
});

test('null clears the rating and keeps the note', () => {
  expect(
    applyEdits([1, { rating: 'fine', note: 'Less salt' }], [2, { rating: null }]),
  ).toMatchObject({ rating: null, note: 'Less salt' });
});

test.each([
  { edit: { note: 'Less', seenNote: 'Less salt' }, expectedNote: 'Less' },
  { edit: { note: null, seenNote: 'Less salt' }, expectedNote: null },
  { edit: { note: 'Add lime', seenNote: '' }, expectedNote: 'Less salt\nAdd lime' },
])('the edit $edit replaces only the text that it has seen', ({ edit, expectedNote }) => {
  expect(applyEdits([1, { note: 'Less salt' }], [2, edit])?.note).toBe(expectedNote);
});
