export interface NetworkMonitor {
  /** Whether the device has a network connection. The server may still be unreachable. */
  isOnline: () => boolean;
  /**
   * Calls `listener` after each change of `isOnline` or of the network, such as from Wi-Fi to
   * cellular. Returns the unsubscribe function.
   */
  subscribe: (listener: () => void) => () => void;
}
