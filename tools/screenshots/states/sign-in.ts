import { ACCOUNT_ENDPOINTS } from '@weeknight/core/account/account-endpoints.ts';
import { randomInt } from 'node:crypto';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import { captureState } from '../capture-state.ts';

async function submitEmail(
  { page }: Device,
  email = `samantha.okonkwo${randomInt(10_000)}@example.com`,
): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

captureState('sign-in--welcome', async ({ device }) => {
  await device.page.getByLabel('Email').waitFor();
});

captureState('sign-in--invalid-email', async ({ device }) => {
  await submitEmail(device, 'sam@example');
  await device.page.getByRole('alert').waitFor();
});

captureState('sign-in--sending', async ({ device }) => {
  await device.page.route('**/v1/auth/email', () => {});
  await submitEmail(device);
});

captureState('sign-in--offline', async ({ device }) => {
  await device.setOnline(false);
  await device.page.getByText('You’re offline').waitFor();
});

captureState('sign-in--provider-failed', async ({ device }) => {
  await device.setOnline(false);
  await device.page.getByRole('button', { name: 'Continue with Google' }).click();
  await device.page.getByRole('alert').scrollIntoViewIfNeeded();
});

captureState('sign-in--session-expired', async ({ device }) => {
  await device.signIn();
  await device.page.evaluate(async (endpoint) => {
    await window.preview.client.api.requestJson(endpoint);
    window.preview.client.reconnect();
  }, ACCOUNT_ENDPOINTS.deleteSession);
  await device.page.getByText('Welcome back').waitFor();
});

captureState('sign-in-code--typing', async ({ device }) => {
  await submitEmail(device);
  await device.page.getByLabel('Sign-in code').fill('481');
});

captureState('sign-in-code--incorrect', async ({ device }) => {
  await submitEmail(device);
  await device.page.getByLabel('Sign-in code').fill('481207');
  await device.page.getByRole('alert').waitFor();
});

captureState('sign-in-code--resend', async ({ device }) => {
  await submitEmail(device);
  await device.page.getByText('You can ask for a new code').waitFor();
  await device.page.evaluate(() => window.preview.fakes.clock.advanceTime(60_000));
  await device.page.getByRole('button', { name: 'Send a new code' }).scrollIntoViewIfNeeded();
});

captureState('sign-in-link--offline', async ({ device }) => {
  await device.setOnline(false);
  await device.navigate('/sign-in?token=pending');
  await device.page.getByText('Couldn’t sign you in').waitFor();
});

captureState('sign-in-link--in-progress', async ({ device }) => {
  await device.page.route('**/v1/auth/link', () => {});
  await device.navigate('/sign-in?token=pending');
  await device.page.getByText('Signing you in').waitFor();
});

captureState('sign-in-link--expired', async ({ device }) => {
  await device.launch('/sign-in?token=expired');
  await device.page.getByText('Couldn’t sign you in').waitFor();
});

captureState('sign-in--code-pending', async ({ device }) => {
  await submitEmail(device);
  await device.page.getByRole('button', { name: 'Back' }).click();
  await device.page.getByRole('button', { name: 'Enter your code' }).waitFor();
});

async function openLink(device: Device, email: string): Promise<void> {
  await device.page.evaluate(
    (address) => window.preview.client.auth.requestSignInCode(address),
    email,
  );
  const mail = await device.devApi.findSignInMail(email);
  await device.navigate(`/sign-in?token=${mail?.linkToken}`);
}

captureState('sign-in-link--other-account', async ({ device }) => {
  await device.signIn();
  await openLink(device, `robin${randomInt(10_000)}@example.com`);
  await device.page.getByText('Switch account?').waitFor();
});

captureState('sign-in-link--same-account', async ({ device }) => {
  const { user } = await device.signIn();
  await openLink(device, user.email);
  await device.page.getByText('Already signed in').waitFor();
});

captureState('sign-in-link--unsent-changes', async ({ device }) => {
  await device.signIn();
  await device.page.evaluate(async (endpoint) => {
    await window.preview.client.api.requestJson(endpoint);
    window.preview.client.updateProfile({ displayName: 'Unsent' });
  }, ACCOUNT_ENDPOINTS.deleteSession);
  await device.page.getByText('Welcome back').waitFor();
  await openLink(device, `robin${randomInt(10_000)}@example.com`);
  await device.page.getByText('Use a different account?').waitFor();
});
