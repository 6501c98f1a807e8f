import type { Locator, Page } from '@playwright/test';
import type { Eye } from '@weeknight/core/gestures/wink-detector.ts';
import type { Device } from './device.ts';

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export function getStepHeading(page: Page, stepNumber: number): Locator {
  return page.getByRole('heading', { name: `Step ${stepNumber} of` });
}

/** Opens the preparation page from Recipe Detail. `device` must be signed in. */
export async function startCooking(
  device: Device,
  recipeId = 'burst-tomato-spaghetti',
): Promise<void> {
  await device.navigate(`/recipe/${recipeId}`);
  await pressButton(device.page, 'Start cooking');
  await device.page.getByRole('heading', { name: 'Get ready' }).waitFor();
}

export async function openStep(page: Page, stepNumber: number): Promise<void> {
  await pressButton(page, 'All steps');
  await page.getByRole('button', { name: `Step ${stepNumber}.` }).click();
  await getStepHeading(page, stepNumber).waitFor();
}

/** Turns hands-free on for the first time and completes the calibration. */
export async function enableHandsFree(page: Page): Promise<void> {
  await page.getByRole('switch', { name: 'Hands-free' }).click();
  await page.getByRole('heading', { name: 'Wink your right eye' }).waitFor();
  await emitWink(page, 'right');
  await page.getByText('Hands-free · camera on').waitFor();
}

export async function emitWink(page: Page, eye: Eye): Promise<void> {
  await page.waitForFunction(() => window.preview.fakes.camera.store.getState().isRunning);
  await page.evaluate((winkedEye) => window.preview.fakes.camera.emitWink(winkedEye), eye);
}

export async function denyCamera(page: Page): Promise<void> {
  await page.evaluate(() => window.preview.fakes.camera.store.setState({ isAllowed: false }));
}
