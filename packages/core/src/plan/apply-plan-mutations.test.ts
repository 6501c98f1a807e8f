import { describe, expect, test } from 'vitest';
import type { Mutation } from '../sync/mutation.ts';
import {
  applyMutations,
  createEntry,
  createRows,
  getEntry,
  MONDAY,
  TUESDAY,
} from './test/plan-fixtures.ts';

describe('addPlanEntry', () => {
  const addition: Mutation<'addPlanEntry'> = {
    type: 'addPlanEntry',
    entry: createEntry({ id: 'new' }),
    replacedEntryId: null,
    isProposed: false,
  };

  test('deletes the entry that the user chose to replace', () => {
    const rows = applyMutations(createRows(createEntry({ id: 'old' })), [
      { ...addition, replacedEntryId: 'old' },
    ]);
    expect(getEntry(rows, MONDAY)?.id).toBe('new');
    expect(rows.planEntries.get('old')).toMatchObject({ deleted: true, superseded: false });
  });

  test('supersedes an earlier entry that the user had not seen', () => {
    const rows = applyMutations(createRows(createEntry({ id: 'old' })), [addition]);
    expect(rows.planEntries.get('old')).toMatchObject({ deleted: true, superseded: true });
  });

  test('is rejected when an unseen entry for the date is later', () => {
    const rows = createRows(createEntry({ id: 'old' }));
    expect(() => applyMutations(rows, [addition], 500)).toThrow('date_conflict');
  });

  test('is rejected when proposed for a locked date', () => {
    const rows = createRows(createEntry({ id: 'old', locked: true }));
    const proposal = { ...addition, replacedEntryId: 'old', isProposed: true };
    expect(() => applyMutations(rows, [proposal])).toThrow('date_locked');
  });

  test('does not overwrite an existing entry with the same id', () => {
    const rows = applyMutations(createRows(createEntry({ id: 'new', servings: 6 })), [addition]);
    expect(getEntry(rows, MONDAY)?.servings).toBe(6);
  });

  test('does not restore an entry that was deleted later', () => {
    const rows = applyMutations(
      createRows(addition.entry),
      [{ type: 'deletePlanEntry', id: 'new' }],
      3000,
    );
    expect(getEntry(applyMutations(rows, [addition], 2000), MONDAY)).toBeUndefined();
  });
});

describe('movePlanEntry', () => {
  const mondayEntry = createEntry({ id: 'a', date: MONDAY });
  const tuesdayEntry = createEntry({ id: 'b', date: TUESDAY });
  const move: Mutation<'movePlanEntry'> = {
    type: 'movePlanEntry',
    id: 'a',
    date: TUESDAY,
    swappedEntryId: null,
  };

  test('keeps the id of the moved entry', () => {
    expect(getEntry(applyMutations(createRows(mondayEntry), [move]), TUESDAY)?.id).toBe('a');
  });

  test('swaps dates with the entry that the user saw', () => {
    const rows = applyMutations(createRows(mondayEntry, tuesdayEntry), [
      { ...move, swappedEntryId: 'b' },
    ]);
    expect([getEntry(rows, MONDAY)?.id, getEntry(rows, TUESDAY)?.id]).toEqual(['b', 'a']);
  });

  test('supersedes an entry on the target date that the user had not seen', () => {
    const rows = applyMutations(createRows(mondayEntry, tuesdayEntry), [move]);
    expect(rows.planEntries.get('b')).toMatchObject({ deleted: true, superseded: true });
  });

  test('ignores a move that is older than the current date', () => {
    expect(getEntry(applyMutations(createRows(mondayEntry), [move], 500), MONDAY)?.id).toBe('a');
  });

  test('leaves the target date alone when the moved entry is deleted', () => {
    const rows = applyMutations(createRows(mondayEntry, tuesdayEntry), [
      { type: 'deletePlanEntry', id: 'a' },
      move,
    ]);
    expect(getEntry(rows, TUESDAY)?.id).toBe('b');
  });
});

describe('deletePlanEntry', () => {
  const rows = createRows(createEntry({ id: 'a', locked: true }));

  test('deletes a locked entry for the user', () => {
    expect(
      getEntry(applyMutations(rows, [{ type: 'deletePlanEntry', id: 'a' }]), MONDAY),
    ).toBeUndefined();
  });

  test('is rejected when proposed for a locked entry', () => {
    expect(() =>
      applyMutations(rows, [{ type: 'deletePlanEntry', id: 'a', isProposed: true }]),
    ).toThrow('date_locked');
  });
});
