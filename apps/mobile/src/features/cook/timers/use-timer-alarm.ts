import type { CookSession } from '@weeknight/core/cooking/cook-session.ts';
import type { StepTimer } from '@weeknight/core/cooking/step-timer.ts';
import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useForegroundEffect } from '../../../hooks/use-foreground-effect.ts';
import { useServices } from '../../../services/services-provider.tsx';
import { playSuccessHaptic } from '../../../ui/haptics.ts';
import { describeExpiry } from './describe-expiry.ts';

const REPEAT_INTERVAL_MS = 8 * SECOND_MS;
const ALARM_DURATION_MS = 30 * SECOND_MS;

function getExpiryTime({ state }: StepTimer): number {
  return state.status === 'expired' ? state.endTime : -Infinity;
}

/** Announces the latest expired timer, and sounds until it is dismissed or `ALARM_DURATION_MS` has passed. */
export function useTimerAlarm(session: CookSession | undefined): void {
  const { alertPlayer, clock, timerNotifier } = useServices();
  const announcedExpiryTime = useRef(0);
  const [foregroundTime, setForegroundTime] = useState(() => clock.getTime());
  useForegroundEffect(() => setForegroundTime(clock.getTime()));
  const timers = session?.timers ?? [];
  const expiryTime = Math.max(0, ...timers.map(getExpiryTime));

  const soundAlarm = useEffectEvent(() => {
    // A timer that expired before `foregroundTime` has already sounded as a notification.
    if (expiryTime < foregroundTime || clock.getTime() - expiryTime > ALARM_DURATION_MS) return;
    void alertPlayer.playChime();
    playSuccessHaptic();
  });

  const announceExpiry = useEffectEvent(() => {
    const timer = timers.find((candidate) => getExpiryTime(candidate) === expiryTime);
    if (timer) AccessibilityInfo.announceForAccessibility(describeExpiry(timer));
  });

  useEffect(() => {
    if (expiryTime === 0) return undefined;
    if (expiryTime > announcedExpiryTime.current) {
      announcedExpiryTime.current = expiryTime;
      announceExpiry();
      soundAlarm();
    }
    const intervalId = setInterval(() => soundAlarm(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock, expiryTime]);

  const hasExpiredTimer = expiryTime > 0;
  useEffect(
    () => (hasExpiredTimer ? () => void alertPlayer.stopChime() : undefined),
    [alertPlayer, hasExpiredTimer],
  );

  // While this alarm is mounted, a notification in the foreground would sound the same timer twice.
  useEffect(() => {
    timerNotifier.setForegroundAlertsEnabled(false);
    return () => timerNotifier.setForegroundAlertsEnabled(true);
  }, [timerNotifier]);
}
