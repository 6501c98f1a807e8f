import { useEffect, useState } from 'react';
import { useServices } from '../services/services-provider.tsx';
import { useForegroundEffect } from './use-foreground-effect.ts';

/** Returns the clock's time in milliseconds, updated every `intervalMs` and on foregrounding. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(() => clock.getTime());

  useForegroundEffect(() => setCurrentTime(clock.getTime()));
  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(clock.getTime()), intervalMs);
    return () => clearInterval(intervalId);
  }, [clock, intervalMs]);

  return currentTime;
}
