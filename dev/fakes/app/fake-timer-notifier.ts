import type {
  NotificationPermission,
  NotificationTarget,
  TimerNotification,
  TimerNotifier,
} from '@weeknight/mobile/services/timer-notifier.ts';
import { createStore } from 'zustand/vanilla';

interface NotifierState {
  permission: NotificationPermission;
  notifications: TimerNotification[];
}

/** Holds the scheduled notifications. Opening the exact alarm settings grants that permission. */
export class FakeTimerNotifier implements TimerNotifier {
  readonly store = createStore<NotifierState>(() => ({
    permission: 'granted',
    notifications: [],
  }));
  private tapListener: ((target: NotificationTarget) => void) | null = null;
  private launchTarget: NotificationTarget | null = null;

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

  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
    if (this.launchTarget) listener(this.launchTarget);
    this.launchTarget = null;
    this.tapListener = listener;
    return () => {
      this.tapListener = null;
    };
  }

  getNotifications(): TimerNotification[] {
    return this.store.getState().notifications;
  }

  /** While the app is terminated, the tap is kept for its next launch. */
  tapNotification({ target }: TimerNotification): void {
    if (this.tapListener) this.tapListener(target);
    else this.launchTarget = target;
  }
}
