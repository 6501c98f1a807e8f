import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type {
  NotificationPermission,
  TimerNotification,
  TimerNotifier,
} from '../services/timer-notifier.ts';
import {
  areNotificationsAllowed,
  CHIME_ID,
  createChannels,
  SOUND_FILE_NAME,
  TIMER_CHANNEL_ID,
} from './notification-channels.ts';

async function getPermission(): Promise<NotificationPermission> {
  if (!(await areNotificationsAllowed())) return 'denied';
  return (await Notifications.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
}

async function scheduleNotification({
  dueTime,
  title,
  body,
  sessionId,
}: TimerNotification): Promise<void> {
  // iOS truncates the date to whole seconds and rejects one that has passed.
  const date = Math.ceil(Math.max(dueTime, Date.now() + SECOND_MS) / SECOND_MS) * SECOND_MS;
  await Notifications.scheduleNotificationAsync({
    content: {
      title,
      body,
      data: { sessionId },
      sound: SOUND_FILE_NAME,
      interruptionLevel: 'timeSensitive',
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId: TIMER_CHANNEL_ID,
      delivery: 'alarmClock',
    },
  });
}

async function replaceNotifications(notifications: TimerNotification[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const notification of notifications) await scheduleNotification(notification);
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (request.identifier !== CHIME_ID)
      await Notifications.dismissNotificationAsync(request.identifier);
  }
}

function setForegroundAlertsEnabled(isEnabled: boolean): void {
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => {
      const shouldAlert = isEnabled || request.identifier === CHIME_ID;
      return {
        shouldShowBanner: shouldAlert,
        shouldShowList: shouldAlert,
        shouldPlaySound: shouldAlert,
        shouldSetBadge: false,
      };
    },
  });
}

function subscribeToTaps(listener: (sessionId: string) => void): () => void {
  function consumeResponse(response: Notifications.NotificationResponse | null): void {
    const sessionId = response?.notification.request.content.data?.sessionId;
    if (typeof sessionId !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(sessionId);
  }

  consumeResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
  return () => subscription.remove();
}

export function createNativeTimerNotifier(): TimerNotifier {
  let lastOperation = createChannels().catch(console.error);
  return {
    obeysSilentMode: Platform.OS === 'ios',
    getPermission,
    requestPermission: async () => {
      await Notifications.requestPermissionsAsync();
      return getPermission();
    },
    openExactAlarmSettings: async () => {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    replaceNotifications: (notifications) => {
      lastOperation = lastOperation
        .then(() => replaceNotifications(notifications))
        .catch(console.error);
    },
    setForegroundAlertsEnabled,
    subscribeToTaps,
  };
}
