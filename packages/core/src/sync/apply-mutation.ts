import type { EditContext } from '../rows/synced-row.ts';
import { getMutationDefinition, type Mutation } from './mutation.ts';
import type { RowChanges, ScopeRows } from './scope-rows.ts';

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
