import type { CookSession } from '@weeknight/core/cooking/cook-session.ts';
import { isTimerActive } from '@weeknight/core/cooking/step-timer.ts';
import { useEffect } from 'react';
import { subscribeToTicks } from '../../../hooks/use-clock-value.ts';
import { useIsForeground } from '../../../hooks/use-is-foreground.ts';
import { useCookSession, useCookStore } from '../session/use-cook-session.ts';
import { useTimerAlarm } from './use-timer-alarm.ts';
import { useTimerNotifications } from './use-timer-notifications.ts';

/** Runs only in the foreground: a timer that expired in the background would cancel its own notification. */
function useDueTimers(session: CookSession | undefined): void {
  const store = useCookStore();
  const isForeground = useIsForeground();
  const isPolling = isForeground && session?.timers.some(isTimerActive);

  useEffect(() => {
    if (!isPolling) return undefined;
    store.advanceTimers();
    return subscribeToTicks(() => store.advanceTimers());
  }, [isPolling, store]);
}

/** Advances the timers and raises their alerts. As a leaf, it re-renders no screen. */
export function TimerRunner(): null {
  const session = useCookSession();
  useDueTimers(session);
  useTimerAlarm(session);
  useTimerNotifications(session);
  return null;
}
