import { getRemainingMs, type StepTimer } from '@weeknight/core/cooking/step-timer.ts';
import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import { useClockValue } from '../../../hooks/use-clock-value.ts';

export function useRemainingSeconds(timer: StepTimer): number {
  return useClockValue((currentTime) => Math.ceil(getRemainingMs(timer, currentTime) / SECOND_MS));
}
