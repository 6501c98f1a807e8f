import { pressButton } from '../../../test/acceptance/harness/cook-mode.ts';
import { captureState } from '../capture-state.ts';
import { disableToastTimeout } from '../support/disable-toast-timeout.ts';
import { openMixedPlan } from '../support/open-plan.ts';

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

captureState('toast--recipe', async ({ device }) => {
  await device.signInToSampleAccount();
  await device.navigate('/recipe/shakshuka-with-feta');
  await disableToastTimeout(device);
  await pressButton(device.page, 'Add to grocery list');
  await device.page.getByText('Already on your list').waitFor();
});
