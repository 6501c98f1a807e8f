import type {
  NotificationPermission,
  TimerNotification,
  TimerNotifier,
} from '@weeknight/mobile/services/timer-notifier.ts';
import { createStore } from 'zustand/vanilla';

interface NotifierState {
  permission: NotificationPermission;
  obeysSilentMode: boolean;
  areForegroundAlertsEnabled: boolean;
  notifications: TimerNotification[];
}

/** Holds the scheduled notifications. Opening the exact alarm settings grants that permission. */
export class FakeTimerNotifier implements TimerNotifier {
  readonly store = createStore<NotifierState>(() => ({
    permission: 'granted',
    obeysSilentMode: true,
    areForegroundAlertsEnabled: true,
    notifications: [],
  }));
  private tapListener: ((sessionId: string) => void) | null = null;
  private launchSessionId: string | null = null;

  get obeysSilentMode(): boolean {
    return this.store.getState().obeysSilentMode;
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.store.getState().permission;
  }

  requestPermission(): Promise<NotificationPermission> {
    return this.getPermission();
  }

  async openExactAlarmSettings(): Promise<void> {
    this.store.setState({ permission: 'granted' });
  }

  replaceNotifications(notifications: TimerNotification[]): void {
    this.store.setState({ notifications });
  }

  setForegroundAlertsEnabled(areForegroundAlertsEnabled: boolean): void {
    this.store.setState({ areForegroundAlertsEnabled });
  }

  subscribeToTaps(listener: (sessionId: string) => void): () => void {
    if (this.launchSessionId) listener(this.launchSessionId);
    this.launchSessionId = null;
    this.tapListener = listener;
    return () => {
      this.tapListener = null;
    };
  }

  getNotifications(): TimerNotification[] {
    return this.store.getState().notifications;
  }

  /** While the app is terminated, the tap is kept for its next launch. */
  tapNotification({ sessionId }: TimerNotification): void {
    if (this.tapListener) this.tapListener(sessionId);
    else this.launchSessionId = sessionId;
  }
}
