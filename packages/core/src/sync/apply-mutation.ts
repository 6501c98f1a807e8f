import type { EditContext } from '../rows/synced-row.ts';
import { selectTargetRows } from './mutation-targets.ts';
import { getMutationDefinition, type Mutation } from './mutation.ts';
import {
  EMPTY_SCOPE_ROWS,
  listAllRows,
  ScopeRowsBuilder,
  type RowChanges,
  type ScopeRows,
} from './scope-rows.ts';

/**
 * Returns the rows that `mutation` changes.
 *
 * @throws MutationRejectedError if the mutation conflicts with `rows`.
 */
export function applyMutation(
  rows: ScopeRows,
  mutation: Mutation,
  context: EditContext,
): RowChanges {
  const { tableName, apply } = getMutationDefinition(mutation.type);
  return { [tableName]: apply(rows[tableName], mutation, context) };
}

/**
 * Returns the rows that `mutations` change when they are applied in order.
 *
 * @throws MutationRejectedError if any of them conflicts with `rows`.
 */
export function applyMutationGroup(
  rows: ScopeRows,
  mutations: Mutation[],
  context: EditContext,
): RowChanges {
  const targetRows = new ScopeRowsBuilder(selectTargetRows(rows, mutations));
  const changedRows = new ScopeRowsBuilder(EMPTY_SCOPE_ROWS);
  for (const mutation of mutations) {
    const changes = applyMutation(targetRows.rows, mutation, context);
    targetRows.applyChanges(changes);
    changedRows.applyChanges(changes);
  }
  return listAllRows(changedRows.rows);
}
