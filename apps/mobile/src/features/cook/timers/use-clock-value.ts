import { useSyncExternalStore } from 'react';
import { useServices } from '../../../services/services-provider.tsx';

const TICK_INTERVAL_MS = 200;

export function subscribeToTicks(listener: () => void): () => void {
  const intervalId = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns `select(currentTime)` and re-renders the caller only when that value changes. */
export function useClockValue<Value extends string | number>(
  select: (currentTime: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => select(clock.getTime()));
}
