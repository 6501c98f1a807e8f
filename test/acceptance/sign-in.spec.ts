import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { test } from './harness/fixtures.ts';

test('a new user signs in with the emailed code, chooses a diet and reaches Home', async ({
  device: { page, devApi },
}) => {
  const email = `${randomUUID()}@example.com`;

  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Sign-in code').waitFor();
  const mail = await devApi.findSignInMail(email);
  await page.getByLabel('Sign-in code').fill(mail!.code);
  await page.getByRole('checkbox', { name: 'Vegetarian' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Skip for now' }).click();
  await page.getByLabel('Your name').fill('Sam');
  await page.getByRole('button', { name: 'Start planning' }).click();

  await expect(page.getByRole('heading', { name: 'This Week' })).toBeVisible();
});
