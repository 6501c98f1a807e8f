import type { CookSession } from '@weeknight/core/cooking/cook-session.ts';
import { getPendingEndTime } from '@weeknight/core/cooking/step-timer.ts';
import { useEffect, useEffectEvent } from 'react';
import { useForegroundEffect } from '../../../hooks/use-foreground-effect.ts';
import { useServices } from '../../../services/services-provider.tsx';
import type { TimerNotification } from '../../../services/timer-notifier.ts';
import { useOpenCookMode } from '../session/use-open-cook-mode.ts';
import { describeExpiry } from './describe-expiry.ts';

function listNotifications(session: CookSession, currentTime: number): TimerNotification[] {
  return session.timers.flatMap((timer) => {
    const dueTime = getPendingEndTime(timer);
    if (dueTime === null || dueTime <= currentTime) return [];
    return {
      dueTime,
      title: describeExpiry(timer),
      body: `${session.recipe.title}, step ${timer.stepIndex + 1}`,
      sessionId: session.id,
    };
  });
}

/** Keeps one notification per running or scheduled timer, and opens Cook Mode for a tapped one. */
export function useTimerNotifications(session: CookSession | undefined): void {
  const { clock, timerNotifier } = useServices();
  const openCookMode = useOpenCookMode();

  function scheduleNotifications(): void {
    timerNotifier.replaceNotifications(session ? listNotifications(session, clock.getTime()) : []);
  }

  const handleTimersChange = useEffectEvent(scheduleNotifications);
  useEffect(() => handleTimersChange(), [session?.timers]);
  // A permission that was granted meanwhile applies only to notifications scheduled afterwards.
  useForegroundEffect(scheduleNotifications);

  const handleTap = useEffectEvent((sessionId: string) => {
    if (sessionId === session?.id) openCookMode();
  });
  useEffect(() => timerNotifier.subscribeToTaps((target) => handleTap(target)), [timerNotifier]);
}
