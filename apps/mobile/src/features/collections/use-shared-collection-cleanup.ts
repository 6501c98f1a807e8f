import type { ClientState } from '@weeknight/client/context/client-state.ts';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import { useEffect } from 'react';
import { useClient, useClientState } from '../../hooks/use-client.ts';

/** Returns the id of a personal collection whose household copy the server has accepted. */
function findSharedCollectionId({
  personalRows,
  sharedRows,
  pendingRowIds,
}: ClientState): string | undefined {
  // Without a household, both names refer to the user's own rows.
  if (sharedRows === personalRows) return undefined;
  return listActiveRows(personalRows.collections).find(
    ({ id }) => sharedRows.collections.has(id) && !pendingRowIds.has(id),
  )?.id;
}

/** Completes `shareCollection` by deleting the personal original, also after a restart. */
export function useSharedCollectionCleanup(): void {
  const client = useClient();
  const id = useClientState(findSharedCollectionId);

  useEffect(() => {
    if (id)
      client.applyMutations([{ type: 'setCollectionDeleted', id, deleted: true }], 'personal');
  }, [client, id]);
}
