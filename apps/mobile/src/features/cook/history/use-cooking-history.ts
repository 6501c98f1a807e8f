import { defineStorageKey } from '@weeknight/client/storage/storage-key.ts';
import type { CookingRecord } from '@weeknight/core/cooking/cooking-record.ts';
import { useMemo } from 'react';
import { useStoredState } from '../../../hooks/use-stored-state.ts';

const HISTORY_KEY = defineStorageKey<CookingRecord[]>('cookingHistory');
const MAX_RECORD_COUNT = 1000;
const NO_RECORDS: CookingRecord[] = [];

/** Returns the sessions that were marked cooked, newest first. */
export function useCookingHistory(): CookingRecord[] {
  const [records] = useStoredState(HISTORY_KEY, NO_RECORDS);
  return useMemo(() => records.filter((record) => record.status === 'done'), [records]);
}

export function useRecipeCookingHistory(recipeId: string): CookingRecord[] {
  return useCookingHistory().filter((record) => record.recipeId === recipeId);
}

export function useAddCookingRecord(): (record: CookingRecord) => void {
  const [, updateRecords] = useStoredState(HISTORY_KEY, NO_RECORDS);
  return (record) => updateRecords((records) => [record, ...records].slice(0, MAX_RECORD_COUNT));
}
