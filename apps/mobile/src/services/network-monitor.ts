export interface NetworkMonitor {
  /** Whether the device has a network connection. The server may still be unreachable. */
  isOnline: () => boolean;
  /** Calls `listener` after each change of `isOnline`. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}
