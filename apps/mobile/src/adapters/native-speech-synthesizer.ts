import { speak, stop } from 'expo-speech';
import type { SpeechSynthesizer } from '../services/speech-synthesizer.ts';

/** The Android module ignores a language tag that includes a region. */
const LANGUAGE = 'en';

export const nativeSpeechSynthesizer: SpeechSynthesizer = {
  // With its own audio session, iOS ducks other audio during speech and restores it afterwards.
  speakText: (text) => speak(text, { language: LANGUAGE, useApplicationAudioSession: false }),
  stopSpeaking: () => void stop(),
};
