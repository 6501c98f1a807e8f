import type { Device } from '../../../test/acceptance/harness/device.ts';

const MIN_TOAST_DURATION_MS = 4000;

/** Drops later timeouts of a toast's duration or more, so that a toast outlasts both captures. */
export function disableToastTimeout({ page }: Device): Promise<void> {
  return page.evaluate((limitMs) => {
    const scheduleTimeout = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0) =>
        delayMs < limitMs ? scheduleTimeout(callback, delayMs) : 0,
    });
  }, MIN_TOAST_DURATION_MS);
}
