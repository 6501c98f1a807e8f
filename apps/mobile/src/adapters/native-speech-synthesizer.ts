import { speak, stop } from 'expo-speech';
import type { SpeechSynthesizer } from '../services/speech-synthesizer.ts';

export const nativeSpeechSynthesizer: SpeechSynthesizer = {
  // With its own audio session, iOS ducks other audio during speech and restores it afterwards.
  speakText: (text) => speak(text, { language: 'en-US', useApplicationAudioSession: false }),
  stopSpeaking: () => void stop(),
};
