import type { PlanEntry } from '@weeknight/core/plan/plan-entry.ts';
import { useLocalSearchParams } from 'expo-router';
import { useClientState } from '../../hooks/use-client.ts';

/** Returns the entry of the route's `planEntryId` parameter, or null once it is deleted. */
export function useEntryParam(): PlanEntry | null {
  const { planEntryId } = useLocalSearchParams<{ planEntryId: string }>();
  const entry = useClientState((state) => state.sharedRows.planEntries.get(planEntryId));
  return entry && !entry.deleted ? entry : null;
}
