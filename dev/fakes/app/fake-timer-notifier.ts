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

/** Holds the scheduled notifications. Its user allows whatever the system asks for. */
export class FakeTimerNotifier implements TimerNotifier {
  readonly store = createStore<NotifierState>(() => ({
    permission: 'undetermined',
    notifications: [],
  }));
  private tapListener: ((target: NotificationTarget) => void) | null = null;
  private launchTarget: NotificationTarget | null = null;

  async getPermission(): Promise<NotificationPermission> {
    return this.store.getState().permission;
  }

  async requestPermission(): Promise<void> {
    if (this.store.getState().permission === 'undetermined')
      this.store.setState({ permission: 'granted' });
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
