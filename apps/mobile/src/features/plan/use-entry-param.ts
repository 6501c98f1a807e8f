import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { useLocalSearchParams } from 'expo-router';
import { usePlanGroups } from './use-plan.ts';

/** Returns the group of the route's `planEntryId` parameter, or null once it is deleted. */
export function useEntryParam(): PlanGroup | null {
  const { planEntryId } = useLocalSearchParams<{ planEntryId: string }>();
  return usePlanGroups().findLast((group) => group.ids.includes(planEntryId)) ?? null;
}
