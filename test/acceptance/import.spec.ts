import { expect } from '@playwright/test';
import { SAMPLE_LINKS } from '../../dev/fakes/sample-links.ts';
import { test } from './harness/fixtures.ts';

test('acceptance 7: a free user who shares a blog URL sees the Paywall, and no job is created', async ({
  device,
}) => {
  const { page } = device;
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await device.signIn();

  await device.shareText(SAMPLE_LINKS.blog);

  await expect(page.getByRole('button', { name: 'Start 14-day free trial' })).toBeVisible();
  expect(requestUrls.filter((url) => url.includes('/import-jobs'))).toEqual([]);
});

test('acceptance 8: a recipe URL gives a draft with timers, and saving lists it under Collections', async ({
  device,
}) => {
  const { page } = device;
  await device.signIn({ isSubscribed: true });
  await device.navigate('/import');

  await page.getByLabel('Recipe link').fill(SAMPLE_LINKS.blog);
  await page.getByRole('button', { name: 'Import recipe' }).click();
  await expect(page.getByRole('button', { name: /Cook the linguine.* 9 min$/ })).toBeVisible();
  await page.getByRole('button', { name: 'Save recipe' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Collections' }).click();
  await page.getByRole('button', { name: /^Imported/ }).click();

  await expect(page.getByRole('button', { name: /^Garlic Shrimp Pesto Linguine/ })).toBeVisible();
});
