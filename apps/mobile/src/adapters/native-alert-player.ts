import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import chimeAssetId from '../../assets/sounds/timer_chime.wav';
import type { AlertPlayer } from '../services/alert-player.ts';

export function createNativeAlertPlayer(): AlertPlayer {
  let player: AudioPlayer | undefined;
  return {
    playChime: async () => {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
      if (player) await player.seekTo(0);
      player ??= createAudioPlayer(chimeAssetId);
      player.play();
    },
  };
}
