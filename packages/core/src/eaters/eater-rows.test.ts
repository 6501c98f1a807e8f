import { expect, test } from 'vitest';
import { applyMutationGroup } from '../sync/apply-mutation.ts';
import type { Mutation } from '../sync/mutation.ts';
import { applyRowChanges, EMPTY_SCOPE_ROWS, type ScopeRows } from '../sync/scope-rows.ts';
import {
  buildEaterEditMutations,
  groupEaterRows,
  mergeEater,
  validateEaterName,
} from './eater-rows.ts';

function editRows(rows: ScopeRows, editedAt: number, mutations: Mutation[]) {
  const context = { userId: 'user', deviceId: 'device', editedAt };
  return applyRowChanges(rows, applyMutationGroup(rows, mutations, context));
}

function listEaters({ eaters }: ScopeRows) {
  return groupEaterRows(eaters).map((rows) => rows.reduce(mergeEater));
}

function buildDeletions(...ids: string[]): Mutation[] {
  return ids.map((id) => ({ type: 'updateEater', id, deleted: true }));
}

/** Saves the eater of `openedRows`, unchanged, when the rows have become `currentRows`. */
function saveEater(openedRows: ScopeRows, currentRows: ScopeRows) {
  const eater = listEaters(openedRows)[0]!;
  return editRows(currentRows, 9, buildEaterEditMutations(currentRows.eaters, eater, eater));
}

const DUPLICATE_ROWS = editRows(EMPTY_SCOPE_ROWS, 1, [
  { type: 'addEater', id: 'first', displayName: 'Mia' },
  { type: 'updateEater', id: 'first', allergenChanges: { added: ['peanut'], removed: [] } },
  { type: 'addEater', id: 'second', displayName: 'Mia' },
  { type: 'updateEater', id: 'second', allergenChanges: { added: ['egg'], removed: [] } },
]);

test('saving an eater that another device has removed restores the allergens of all its rows', () => {
  const currentRows = editRows(DUPLICATE_ROWS, 2, buildDeletions('first', 'second'));
  expect(listEaters(saveEater(DUPLICATE_ROWS, currentRows))).toMatchObject([
    { allergens: ['peanut', 'egg'] },
  ]);
});

test('saving a removed eater does not restore an earlier removal of its name', () => {
  const openedRows = editRows(DUPLICATE_ROWS, 2, buildDeletions('first'));
  const currentRows = editRows(openedRows, 3, buildDeletions('second'));
  expect(listEaters(saveEater(openedRows, currentRows))).toMatchObject([{ allergens: ['egg'] }]);
});

test('an eater keeps its name after a member of that name has joined', () => {
  const eater = listEaters(DUPLICATE_ROWS)[0]!;
  expect(validateEaterName(eater, eater, [{ ...eater, id: 'member' }, eater])).toBe('Mia');
});
