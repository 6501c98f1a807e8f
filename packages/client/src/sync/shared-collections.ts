import { listActiveRows } from '@weeknight/core/rows/table.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import type { ClientState } from '../context/client-state.ts';

/** Builds the deletion of each personal collection whose household copy the server has accepted. */
export function buildOriginalDeletions({
  personalRows,
  sharedRows,
  pendingRowIds,
}: ClientState): Mutation[] {
  return listActiveRows(personalRows.collections)
    .filter(({ id, createdAt }) => {
      const sharedRow = sharedRows.collections.get(id);
      // An equal `createdAt` means the same row, not a copy: the user has no household, or has
      // received the rows of an ended one before the account that says so.
      return sharedRow && sharedRow.createdAt !== createdAt && !pendingRowIds.has(id);
    })
    .map(({ id }) => ({ type: 'setCollectionDeleted', id, deleted: true }));
}
