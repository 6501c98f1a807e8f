import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/services-provider.tsx';

/** Short enough for a countdown in seconds to look even. */
const DEFAULT_INTERVAL_MS = 200;

/** Calls `listener` every `intervalMs` and on each return to the foreground. */
export function subscribeToTicks(
  listener: () => void,
  intervalMs = DEFAULT_INTERVAL_MS,
): () => void {
  const intervalId = setInterval(listener, intervalMs);
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') listener();
  });
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Returns `select(currentTime)` and re-renders the caller only when that value changes. */
export function useClockValue<Value extends string | number | null>(
  select: (currentTime: number) => Value,
  intervalMs?: number,
): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToTicks(listener, intervalMs),
    [intervalMs],
  );
  return useSyncExternalStore(subscribe, () => select(clock.getTime()));
}
