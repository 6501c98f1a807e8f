import type { ScopeRows } from '@weeknight/core/sync/scope-rows.ts';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useClient, useClientState } from './use-client.ts';

/**
 * Returns the shared rows as of the last time that the route was focused. A hidden tab therefore derives
 * nothing from them while the user checks items in Groceries.
 */
export function useFocusedRows(): ScopeRows {
  const isFocused = useIsFocused();
  const client = useClient();
  const [lastRows, setLastRows] = useState(() => client.store.getState().sharedRows);
  const rows = useClientState((state) => (isFocused ? state.sharedRows : lastRows));
  if (rows !== lastRows) setLastRows(rows);
  return rows;
}
