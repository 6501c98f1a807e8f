import { pressButton } from '../../../test/acceptance/harness/cook-mode.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import { captureState } from '../capture-state.ts';
import { openMixedPlan } from '../support/open-plan.ts';

const MIN_TOAST_DURATION_MS = 4000;

/** Drops later timeouts of a toast's duration or more, so that a toast outlasts both captures. */
function disableToastTimeout({ page }: Device): Promise<void> {
  return page.evaluate((limitMs) => {
    const scheduleTimeout = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0) =>
        delayMs < limitMs ? scheduleTimeout(callback, delayMs) : 0,
    });
  }, MIN_TOAST_DURATION_MS);
}

captureState('toast--home', async ({ device }) => {
  await openMixedPlan(device);
  await device.navigate('/plan/entry?planEntryId=entry-2027-01-15');
  await disableToastTimeout(device);
  await pressButton(device.page, 'Remove');
  await device.page.getByRole('button', { name: 'Undo' }).waitFor();
});

captureState('toast--groceries', async ({ device }) => {
  await device.signInToSampleAccount();
  await device.navigate('/groceries');
  await device.page.getByRole('button', { name: 'Edit Avocados' }).click();
  await disableToastTimeout(device);
  await pressButton(device.page, 'Delete');
  await device.page.getByRole('button', { name: 'Undo' }).waitFor();
});

captureState('toast--household', async ({ device }) => {
  await device.signInToSampleAccount();
  await device.navigate('/household');
  await pressButton(device.page, 'Get a new invite code');
  await disableToastTimeout(device);
  await pressButton(device.page, 'Get new code');
  await device.page.getByText('Your new invite code is ready').waitFor();
  await device.page.getByText(/^To leave, first/).scrollIntoViewIfNeeded();
});

captureState('toast--household-left', async ({ device }) => {
  const { account } = await device.devApi.createSession({ sampleStartDate: true });
  await device.signIn();
  await device.page.evaluate(
    (inviteCode) => window.preview.client.households.joinHousehold(inviteCode, false),
    account.household?.inviteCode ?? '',
  );
  await device.navigate('/household');
  await pressButton(device.page, 'Leave household');
  await disableToastTimeout(device);
  await pressButton(device.page, 'Leave');
  await device.page.getByText('You left Our kitchen').waitFor();
});

captureState('toast--sheet', async ({ device }) => {
  await device.signInToSampleAccount();
  await device.navigate('/grocery-history');
  await disableToastTimeout(device);
  await device.page.evaluate(() => (window.preview.fakes.storage.isFull = true));
  await device.page.getByRole('checkbox', { name: 'coffee' }).click();
  await device.page.getByTestId('sheet').getByText('storage is full').waitFor();
});
