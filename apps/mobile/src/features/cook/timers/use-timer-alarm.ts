import type { CookSession } from '@weeknight/core/cooking/cook-session.ts';
import type { StepTimer } from '@weeknight/core/cooking/step-timer.ts';
import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import { useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useForegroundEffect } from '../../../hooks/use-foreground-effect.ts';
import { useServices } from '../../../services/services-provider.tsx';
import { playSuccessHaptic } from '../../../ui/haptics.ts';
import { useShowToast } from '../../../ui/toast/toast-provider.tsx';
import { useOpenStep } from '../session/use-open-step.ts';
import { describeExpiry } from './describe-expiry.ts';

const REPEAT_INTERVAL_MS = 8 * SECOND_MS;
const ALARM_DURATION_MS = 30 * SECOND_MS;
/** Routes that show the timers themselves. Every other route gets a toast. */
const SEGMENTS_WITH_TIMERS = ['cook', '(tabs)'];

function getExpiryTime({ state }: StepTimer): number {
  return state.status === 'expired' ? state.endTime : -Infinity;
}

/** Announces the latest expired timer, and sounds until it is dismissed or `ALARM_DURATION_MS` has passed. */
export function useTimerAlarm(session: CookSession | undefined): void {
  const { alertPlayer, clock } = useServices();
  const showToast = useShowToast();
  const openStep = useOpenStep();
  const areTimersVisible = useSegments().some((segment) => SEGMENTS_WITH_TIMERS.includes(segment));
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
    if (!timer) return;
    const message = describeExpiry(timer);
    if (areTimersVisible) AccessibilityInfo.announceForAccessibility(message);
    else
      showToast({
        message,
        action: { label: 'View step', onPress: () => openStep(timer.stepIndex) },
      });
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
}
