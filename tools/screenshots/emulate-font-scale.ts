import type { Page } from '@playwright/test';

/** Enlarges the page's text as a phone's text size setting would; react-native-web has none. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page
    .locator('#root :is([dir="auto"], [dir="auto"] span, input, textarea)')
    .evaluateAll((elements, requestedScale) => {
      const measurements = elements.map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
      for (const { element, fontSize, lineHeight } of measurements) {
        // The limits of the app's `getMaxFontScale`, which do not reach the DOM.
        const scale = Math.min(requestedScale, fontSize >= 28 ? 1.4 : 2);
        element.style.fontSize = `${fontSize * scale}px`;
        element.style.lineHeight = `${lineHeight * scale}px`;
      }
    }, fontScale);
}
