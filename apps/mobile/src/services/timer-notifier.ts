/** `inexact`: Android allows notifications but not exact alarms, so it may deliver them late. */
export type NotificationPermission = 'granted' | 'inexact' | 'denied';

export interface TimerNotification {
  /** Milliseconds since the Unix epoch. */
  dueTime: number;
  title: string;
  body: string;
  sessionId: string;
}

/** Alerts the user while the app is in the background or terminated. */
export interface TimerNotifier {
  /** Whether silent mode mutes the alerts. On iOS it does for everything but AlarmKit. */
  readonly obeysSilentMode: boolean;
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<NotificationPermission>;
  openExactAlarmSettings(): Promise<void>;
  /** Replaces every scheduled and delivered notification. Calls take effect in order. */
  replaceNotifications(notifications: TimerNotification[]): void;
  /** Sets whether a notification also alerts while the app is in the foreground, as it does at first. */
  setForegroundAlertsEnabled(isEnabled: boolean): void;
  /** Reports each tap once, the one that launched the app included. Returns the unsubscribe function. */
  subscribeToTaps(listener: (sessionId: string) => void): () => void;
}
