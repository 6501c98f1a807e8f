import type { ManualItemFields } from '@weeknight/core/grocery/grocery-rows.ts';
import { listPastItems } from '@weeknight/core/grocery/past-items.ts';
import { useMemo } from 'react';
import { useClientState } from '../../../hooks/use-client.ts';

export function usePastItems(): ManualItemFields[] {
  const manualItems = useClientState((state) => state.sharedRows.manualItems);
  return useMemo(() => listPastItems(manualItems), [manualItems]);
}
