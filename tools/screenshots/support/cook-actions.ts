import type { Page } from '@playwright/test';
import { openStep, pressButton, startCooking } from '../../../test/acceptance/harness/cook-mode.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';

export function advanceClock(page: Page, seconds: number): Promise<void> {
  return page.evaluate(
    (durationMs) => window.preview.fakes.clock.advanceTime(durationMs),
    seconds * 1000,
  );
}

export async function openPreparationPage(device: Device): Promise<Page> {
  await device.signIn();
  await startCooking(device);
  return device.page;
}

/** Opens step 4 while the timer of step 1 runs. */
export async function openTimedStep(page: Page): Promise<void> {
  await pressButton(page, 'Let’s cook');
  await pressButton(page, 'Start timer');
  await advanceClock(page, 120);
  await openStep(page, 4);
}

export async function runTwoTimers(device: Device): Promise<Page> {
  const page = await openPreparationPage(device);
  await openTimedStep(page);
  await pressButton(page, 'Start timer');
  await advanceClock(page, 125);
  return page;
}
