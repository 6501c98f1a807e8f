/** Emits the `active` app state, as a return from the system settings does. */
export function simulateReturnToApp(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}
