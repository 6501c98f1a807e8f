import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import chimeAssetId from '../../assets/sounds/timer_chime.wav';
import type { AlertPlayer } from '../services/alert-player.ts';
import { areNotificationsAllowed, CHIME_ID, SOUND_FILE_NAME } from './notification-channels.ts';

/** expo-audio plays only on Android's media stream. A notification channel reaches the alarm stream. */
async function playOnAlarmStream(): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: CHIME_ID,
    content: { title: 'Time’s up', sound: SOUND_FILE_NAME },
    trigger: { channelId: CHIME_ID },
  });
}

export function createNativeAlertPlayer(): AlertPlayer {
  let player: AudioPlayer | undefined;

  async function playOnMediaStream(): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    if (player) await player.seekTo(0);
    player ??= createAudioPlayer(chimeAssetId);
    player.play();
  }

  return {
    playChime: async () => {
      const hasAlarmStream = Platform.OS === 'android' && (await areNotificationsAllowed());
      await (hasAlarmStream ? playOnAlarmStream() : playOnMediaStream());
    },
    stopChime: async () => {
      player?.pause();
      await Notifications.dismissNotificationAsync(CHIME_ID);
    },
  };
}
