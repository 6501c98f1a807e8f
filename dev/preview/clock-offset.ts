import type { FakeClock } from '../fakes/client/fake-clock.ts';

const STORAGE_KEY = 'preview.clockOffsetMs';

/**
 * Restores the offset of `clock` from the previous page load. It is saved on unload, because signing
 * out clears `localStorage`.
 */
export function persistClockOffset(clock: FakeClock): void {
  clock.advanceTime(Number(localStorage.getItem(STORAGE_KEY)));
  window.addEventListener('pagehide', () =>
    localStorage.setItem(STORAGE_KEY, String(clock.getTime() - Date.now())),
  );
}
