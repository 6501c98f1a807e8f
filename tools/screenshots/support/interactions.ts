import type { Device } from '../../../test/acceptance/harness/device.ts';

/** For each of `nameParts` in order, presses the first button whose name contains it. */
export async function pressButtons({ page }: Device, ...nameParts: string[]): Promise<void> {
  for (const name of nameParts) await page.getByRole('button', { name }).first().click();
}

/** Centers the last element that contains `text`. */
export function scrollToText({ page }: Device, text: string | RegExp): Promise<void> {
  return page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}
