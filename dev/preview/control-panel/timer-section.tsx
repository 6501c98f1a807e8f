import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import type { NotificationPermission } from '@weeknight/mobile/services/timer-notifier.ts';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Preview } from '../preview.ts';
import { simulateReturnToApp } from './simulate-return-to-app.ts';

const PERMISSION_OPTIONS = [
  { value: 'granted', label: 'Allow notifications' },
  { value: 'denied', label: 'Deny notifications' },
  { value: 'inexact', label: 'No exact alarms' },
] as const;

export function TimerSection({
  fakes: { clock, speechSynthesizer, timerNotifier },
}: Preview): ReactElement {
  const { permission, notifications } = useStore(timerNotifier.store);
  const { spokenText } = useStore(speechSynthesizer.store);

  function setPermission(value: NotificationPermission): void {
    timerNotifier.store.setState({ permission: value });
    simulateReturnToApp();
  }

  return (
    <section>
      <h2>Timers and speech</h2>
      {PERMISSION_OPTIONS.map(({ value, label }) => (
        <button
          key={value}
          aria-pressed={permission === value}
          onClick={() => setPermission(value)}
        >
          {label}
        </button>
      ))}
      <button onClick={() => clock.advanceTime(MINUTE_MS)}>Skip 1 minute</button>
      {notifications.map((notification) => (
        <button key={notification.body} onClick={() => timerNotifier.tapNotification(notification)}>
          Tap “{notification.title}”
        </button>
      ))}
      {spokenText !== null && <p>Speaking: {spokenText}</p>}
    </section>
  );
}
