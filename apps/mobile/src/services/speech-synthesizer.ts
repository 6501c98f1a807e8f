export interface SpeechSynthesizer {
  speakText(text: string): void;
  stopSpeaking(): void;
}
