import { listCookingRecords, type CookingRecord } from '@weeknight/core/cooking/cooking-record.ts';
import { useMemo } from 'react';
import { useToday } from '../../../hooks/use-today.ts';
import { usePlanGroups } from '../../plan/use-plan.ts';

/** Returns the plan entries that were marked cooked, newest first. */
export function useCookingHistory(): CookingRecord[] {
  const groups = usePlanGroups();
  return useMemo(() => listCookingRecords(groups), [groups]);
}

export function useRecipeCookingHistory(recipeId: string): CookingRecord[] {
  return useCookingHistory().filter((record) => record.recipeId === recipeId);
}

/** Returns the length of the history once `recipeId` is marked cooked today. */
export function useCookedCountIncluding(recipeId: string): number {
  const today = useToday();
  const otherRecords = useCookingHistory().filter(
    (record) => record.recipeId !== recipeId || record.cookedDate !== today,
  );
  return otherRecords.length + 1;
}
