import type { Device } from '../../../test/acceptance/harness/device.ts';
import { captureState } from '../capture-state.ts';

const PAGE_PATHS = {
  'sign-in-link': '/sign-in?token=sample',
  invite: '/invite/K7MP4XQA',
  'incomplete-link': '/sign-in',
  privacy: '/privacy',
  terms: '/terms',
  'deletion-email': '/delete-account',
};

for (const [stateName, path] of Object.entries(PAGE_PATHS)) {
  captureState(`web--${stateName}`, async ({ device }) => {
    await device.page.goto(process.env.API_URL + path);
  });
}

/** Requests a deletion for a new account and submits `code`, by default the emailed one. */
async function submitDeletion({ page, devApi }: Device, code?: string): Promise<void> {
  const { email } = (await devApi.createSession({})).account.user;
  await page.goto(`${process.env.API_URL}/delete-account`);
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  const mail = await devApi.findSignInMail(email);
  await page.getByLabel('6-digit code').fill(code ?? mail?.code ?? '');
  await page.getByRole('button', { name: 'Delete my account' }).click();
}

captureState('web--deletion-incorrect-code', async ({ device }) => {
  await submitDeletion(device, '481207');
  await device.page.getByRole('alert').waitFor();
});

captureState('web--deletion-success', async ({ device }) => {
  await submitDeletion(device);
  await device.page.getByRole('heading', { name: 'Your account is deleted' }).waitFor();
});
