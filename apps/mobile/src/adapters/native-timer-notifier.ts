import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import * as Notifications from 'expo-notifications';
import type {
  NotificationPermission,
  NotificationTarget,
  TimerNotification,
  TimerNotifier,
} from '../services/timer-notifier.ts';

const CHANNEL_ID = 'timers';
/** Bundled by the expo-notifications plugin in app.json. */
const SOUND_FILE_NAME = 'timer_chime.wav';

/** Does nothing on iOS. Android ignores later changes to anything but the name. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Cooking timers',
    importance: Notifications.AndroidImportance.HIGH,
    sound: SOUND_FILE_NAME,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  // On Android only `status`, not `granted`, reflects notifications that are disabled for the app.
  const { status } = await Notifications.getPermissionsAsync();
  if (status !== 'granted') return 'denied';
  return (await Notifications.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
}

async function scheduleNotification({
  dueTime,
  title,
  body,
  target,
}: TimerNotification): Promise<void> {
  // iOS truncates the date to whole seconds and rejects one that has passed.
  const date = Math.ceil(Math.max(dueTime, Date.now() + SECOND_MS) / SECOND_MS) * SECOND_MS;
  await Notifications.scheduleNotificationAsync({
    content: {
      title,
      body,
      data: { ...target },
      sound: SOUND_FILE_NAME,
      interruptionLevel: 'timeSensitive',
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId: CHANNEL_ID,
      delivery: 'alarmClock',
    },
  });
}

async function replaceNotifications(notifications: TimerNotification[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const notification of notifications) await scheduleNotification(notification);
  await Notifications.dismissAllNotificationsAsync();
}

function setForegroundAlertsEnabled(isEnabled: boolean): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: isEnabled,
      shouldShowList: isEnabled,
      shouldPlaySound: isEnabled,
      shouldSetBadge: false,
    }),
  });
}

/** The subscriber also sounds the in-app alarm, so foreground notifications are silent while it exists. */
function subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
  function consumeResponse(response: Notifications.NotificationResponse | null): void {
    const { sessionId, stepIndex } = response?.notification.request.content.data ?? {};
    if (typeof sessionId !== 'string' || typeof stepIndex !== 'number') return;
    Notifications.clearLastNotificationResponse();
    listener({ sessionId, stepIndex });
  }

  consumeResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
  setForegroundAlertsEnabled(false);
  return () => {
    subscription.remove();
    setForegroundAlertsEnabled(true);
  };
}

export function createNativeTimerNotifier(): TimerNotifier {
  let lastOperation = createChannel().catch(console.error);
  return {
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
    subscribeToTaps,
  };
}
