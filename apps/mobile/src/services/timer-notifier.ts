/** `inexact`: Android allows notifications but not exact alarms, so it may deliver them late. */
export type NotificationPermission = 'granted' | 'inexact' | 'denied';

/** The step that a notification opens. */
export interface NotificationTarget {
  sessionId: string;
  stepIndex: number;
}

export interface TimerNotification {
  /** Milliseconds since the Unix epoch. */
  dueTime: number;
  title: string;
  body: string;
  target: NotificationTarget;
}

/** Alerts the user while the app is in the background or terminated. It shows nothing in the foreground. */
export interface TimerNotifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<NotificationPermission>;
  openExactAlarmSettings(): Promise<void>;
  /** Replaces every scheduled and delivered notification. Calls take effect in order. */
  replaceNotifications(notifications: TimerNotification[]): void;
  /** Reports each tap once, the one that launched the app included. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
