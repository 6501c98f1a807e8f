/** Receives what the user shares to the app from the system share sheet. */
export interface ShareReceiver {
  /** Returns the shared link or text until it is cleared. */
  getSharedText(): string | null;
  clearSharedText(): void;
  /** Calls `listener` whenever something may have been shared. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
