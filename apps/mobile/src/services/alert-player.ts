export interface AlertPlayer {
  /** Plays the timer chime once, also in silent mode. Android plays it at the alarm volume. */
  playChime(): Promise<void>;
  stopChime(): Promise<void>;
}
