import {
  convertCookingHistory,
  type Format1CookingRecord,
} from '@weeknight/core/format-1/convert-cooking-history.ts';
import type { GroupReceipt } from '@weeknight/core/sync/group-outcome.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import type { DeviceStorage } from '../storage/device-storage.ts';
import { defineStorageKey } from '../storage/storage-key.ts';

/** `migrateStorage` copies the format 1 value here, since no session exists yet when it runs. */
const HISTORY_KEY = defineStorageKey<Format1CookingRecord[] | null>('cookingHistory');

/** Queues the device's cooking history as plan entries, and clears it once they are persisted. */
export function migrateCookingHistory(
  storage: DeviceStorage,
  enqueueGroup: (mutations: Mutation[]) => GroupReceipt,
): void {
  const records = storage.read(HISTORY_KEY);
  if (!records) return;
  const { isQueued } = enqueueGroup(convertCookingHistory(records));
  if (isQueued) storage.writeInOrder(HISTORY_KEY, null);
}
