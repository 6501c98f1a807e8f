import type { SpeechSynthesizer } from '@weeknight/mobile/services/speech-synthesizer.ts';
import { createStore } from 'zustand/vanilla';

export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  readonly store = createStore<{ spokenText: string | null }>(() => ({ spokenText: null }));

  speakText(text: string): void {
    this.store.setState({ spokenText: text });
  }

  stopSpeaking(): void {
    this.store.setState({ spokenText: null });
  }
}
