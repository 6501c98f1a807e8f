import { expect, type Page } from '@playwright/test';
import { THEMES, type ColorScheme } from '@weeknight/mobile/ui/theme/tokens.ts';
import { test as baseTest, type Fixtures } from '../../test/acceptance/harness/fixtures.ts';
import { FONT_SCALE, OUTPUT_DIRECTORY } from './options.ts';

const RENDER_DELAY_MS = 250;
const ERROR_BOUNDARY_TITLE = 'Something boiled over';
/** Early evening of the machine's date, which the server also uses. */
const START_TIME = new Date().setHours(17, 48, 0, 0);

const test = baseTest.extend({
  page: async ({ page }, provide) => {
    await page.addInitScript((fontScale) => (window.previewFontScale = fontScale), FONT_SCALE);
    await page.addInitScript((time) => (window.previewStartTime = time), START_TIME);
    await provide(page);
  },
});

/** Declares a state. `enterState` drives `device` to it and waits until it is visible. */
export function captureState(
  name: `${string}--${string}`,
  enterState: (fixtures: Fixtures) => Promise<void>,
): void {
  test(name, async ({ device, openDevice }) => {
    await enterState({ device, openDevice });
    const { page } = device;
    // The server's pages follow the root font size, which the preview ignores.
    await page.evaluate((scale) => {
      document.documentElement.style.fontSize = `${scale * 100}%`;
    }, FONT_SCALE);
    for (const colorScheme of ['light', 'dark'] as const) {
      await applyColorScheme(page, colorScheme);
      if (!name.startsWith('app--'))
        await expect(page.getByText(ERROR_BOUNDARY_TITLE)).toBeHidden();
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}--${colorScheme}.png`,
        animations: 'disabled',
      });
    }
  });
}

/** Returns the preview's background color, or null on a page of the server. */
function readBackgroundColor(page: Page): Promise<string | null> {
  return page.evaluate(() =>
    window.preview ? getComputedStyle(document.body).getPropertyValue('--background') : null,
  );
}

/** Repeats the change if the preview missed it, as it can while it renders. */
async function applyColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForRender(page);
  const color = await readBackgroundColor(page);
  if (color === null || color === THEMES[colorScheme].colors.background) return;
  await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
  await waitForRender(page);
  await applyColorScheme(page, colorScheme);
}

async function waitForRender(page: Page): Promise<void> {
  // A deferred render may still add images.
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.waitForFunction(() =>
    Array.from(document.images).every((image) => {
      const { top, right, bottom, left } = image.getBoundingClientRect();
      const isInViewport =
        bottom > 0 && right > 0 && top < window.innerHeight && left < window.innerWidth;
      return image.complete || !isInViewport;
    }),
  );
  await page.waitForTimeout(RENDER_DELAY_MS);
}
