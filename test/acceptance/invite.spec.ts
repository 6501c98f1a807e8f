import { expect } from '@playwright/test';
import { test } from './harness/fixtures.ts';

test('an invite link opened while signed out joins the household after sign-in', async ({
  device,
}) => {
  const { page } = device;
  const owner = await device.devApi.createSession({ sampleStartDate: true });
  await device.launch(`/invite/${owner.account.household!.inviteCode}`);

  await page.getByRole('button', { name: 'Sign in to join' }).click();
  await page.getByLabel('Email').waitFor();
  await device.signIn();
  await page.getByRole('button', { name: 'Join household' }).click();
  await page.getByRole('button', { name: 'See this week' }).click();
  await page.getByRole('tab', { name: 'Collections' }).click();

  await expect(page.getByText('House favorites')).toBeVisible();
});
