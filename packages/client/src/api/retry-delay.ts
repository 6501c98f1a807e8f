import { SECOND_MS } from '@weeknight/core/time/durations.ts';

const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 15 * SECOND_MS;

/** Exponential backoff. The jitter spreads out clients that failed together. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
