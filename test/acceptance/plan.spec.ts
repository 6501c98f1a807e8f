import { expect } from '@playwright/test';
import { test } from './harness/fixtures.ts';

test('acceptance 1: an empty plan shows the "Plan your first dinner" prompt', async ({
  device,
}) => {
  await device.signIn();

  await expect(device.page.getByRole('heading', { name: 'Plan your first dinner' })).toBeVisible();
});

test('acceptance 9: a Tuesday with two busy hours is tagged busy and gets 20 minutes or less', async ({
  device,
}) => {
  const { page } = device;
  await device.signIn({ isSubscribed: true });
  await page.evaluate(() =>
    window.preview.fakes.calendarReader.store.setState({
      events: [{ calendarId: 'work', weekday: 2, start: '17:00', end: '19:00' }],
    }),
  );

  await page.getByRole('button', { name: 'Next week' }).click();
  await page.getByRole('button', { name: 'Plan my week' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await page.getByRole('button', { name: 'Plan around these' }).click();

  const tuesdayCard = page.getByRole('button', { name: /^Tue \d+/i });
  await expect(tuesdayCard.getByText('Busy evening', { exact: true })).toBeVisible();
  expect(parseInt(await tuesdayCard.getByText(/^\d+ min/).innerText())).toBeLessThanOrEqual(20);
});
