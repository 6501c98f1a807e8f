import * as Notifications from 'expo-notifications';

/** Bundled by the expo-notifications plugin in app.json. */
export const SOUND_FILE_NAME = 'timer_chime.wav';
export const TIMER_CHANNEL_ID = 'timers';
/** Identifies the channel of the in-app chime on Android, and its one notification. */
export const CHIME_ID = 'timer-chime';

/** Does nothing on iOS. Android ignores later changes to anything but a channel's name. */
export async function createChannels(): Promise<void> {
  const alarmOptions = {
    sound: SOUND_FILE_NAME,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
  };
  await Notifications.setNotificationChannelAsync(TIMER_CHANNEL_ID, {
    ...alarmOptions,
    name: 'Cooking timers',
    importance: Notifications.AndroidImportance.HIGH,
  });
  // The default importance sounds without a banner over the step.
  await Notifications.setNotificationChannelAsync(CHIME_ID, {
    ...alarmOptions,
    name: 'Timer chime while the app is open',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function areNotificationsAllowed(): Promise<boolean> {
  // On Android only `status`, not `granted`, reflects notifications that are disabled for the app.
  return (await Notifications.getPermissionsAsync()).status === 'granted';
}
