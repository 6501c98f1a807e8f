import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { Device } from './device.ts';

export interface Fixtures {
  /** The first device, signed out. */
  device: Device;
  /** Opens another signed-out device with its own storage. */
  openDevice: () => Promise<Device>;
}

function collectUncaughtErrors(page: Page): string[] {
  const messages: string[] = [];
  page.on('pageerror', (error) => messages.push(error.message));
  return messages;
}

export const test = baseTest.extend<Fixtures>({
  device: async ({ page }, provide) => {
    const uncaughtErrors = collectUncaughtErrors(page);
    await provide(await Device.open(page));
    expect(uncaughtErrors).toEqual([]);
  },

  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return Device.open(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
