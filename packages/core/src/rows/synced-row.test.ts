import { expect, test } from 'vitest';
import { createRow, getLatestEditTime, updateRow, updateRowById } from './synced-row.ts';

function buildContext(editedAt: number, userId = 'user') {
  return { userId, deviceId: 'device', editedAt };
}

const row = createRow({ id: 'dinner', servings: 4, locked: false }, buildContext(10));

test.each([
  { editedAt: 19, expectedServings: 2 },
  { editedAt: 20, expectedServings: 6 },
  { editedAt: 21, expectedServings: 6 },
])(
  'after 2 servings at time 20, 6 servings at time $editedAt give $expectedServings',
  ({ editedAt, expectedServings }) => {
    const editedRow = updateRow(row, { servings: 2 }, buildContext(20));
    expect(updateRow(editedRow, { servings: 6 }, buildContext(editedAt)).servings).toBe(
      expectedServings,
    );
  },
);

test('an earlier edit still changes the fields that the later one did not', () => {
  const editedRow = updateRow(row, { servings: 2 }, buildContext(30));
  expect(updateRow(editedRow, { servings: 6, locked: true }, buildContext(20))).toMatchObject({
    servings: 2,
    locked: true,
  });
});

test('an edit that loses does not change updatedBy', () => {
  const editedRow = updateRow(row, { servings: 2 }, buildContext(30, 'later-user'));
  expect(updateRow(editedRow, { servings: 6 }, buildContext(20, 'earlier-user')).updatedBy).toBe(
    'later-user',
  );
});

test('a later edit of another field does not restore a deleted row', () => {
  const deletedRow = updateRow(row, { deleted: true }, buildContext(20));
  expect(updateRow(deletedRow, { servings: 6 }, buildContext(30)).deleted).toBe(true);
});

test('an undefined value is not an edit', () => {
  expect(updateRow(row, { servings: undefined }, buildContext(20))).toBe(row);
});

test('an edit of a missing row changes nothing', () => {
  expect(
    updateRowById(new Map([[row.id, row]]), 'lunch', { servings: 6 }, buildContext(20)),
  ).toEqual([]);
});

test('the latest edit time is the maximum over all fields', () => {
  const editedRow = updateRow(row, { servings: 2 }, buildContext(30));
  expect(getLatestEditTime(updateRow(editedRow, { locked: true }, buildContext(20)))).toBe(30);
});
