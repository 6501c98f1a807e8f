export interface AlertPlayer {
  /** Plays the timer chime once, also in silent mode. */
  playChime(): Promise<void>;
}
