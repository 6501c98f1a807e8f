import { NEXT_WEEK_START } from '@weeknight/mobile/features/plan/test/plan-scenario.ts';
import { captureState } from '../capture-state.ts';
import { openSamplePlan } from '../support/open-plan.ts';

captureState('add-to-plan--default', async ({ device }) => {
  await openSamplePlan(device);
  await device.navigate('/plan/add?recipeId=burst-tomato-spaghetti');
});

captureState('add-to-plan--conflict', async ({ device }) => {
  await openSamplePlan(device);
  await device.page.evaluate(() => window.preview.client.updateProfile({ allergens: ['sesame'] }));
  await device.navigate('/plan/add?recipeId=cold-sesame-noodles');
});

captureState('night--default', async ({ device }) => {
  await openSamplePlan(device);
  await device.page.getByRole('button', { name: 'Edit Tuesday' }).click();
});

captureState('night--removed', async ({ device }) => {
  await openSamplePlan(device);
  await device.navigate('/plan/night?planEntryId=removed');
});

captureState('move-dinner--swap', async ({ device }) => {
  await openSamplePlan(device);
  await device.page.getByRole('button', { name: 'Edit Tuesday' }).click();
  await device.page.getByRole('button', { name: 'Move to another night' }).click();
  await device.page.getByRole('radio', { name: /^Thursday/ }).click();
});

captureState('choose-dinner--suggestions', async ({ device }) => {
  await openSamplePlan(device);
  await device.page.getByRole('button', { name: /^Saturday, Jan 16/ }).click();
});

captureState('choose-dinner--no-results', async ({ device }) => {
  await openSamplePlan(device);
  await device.navigate('/plan/choose');
  await device.page.getByLabel('Search dinners').fill('xylophone');
});

captureState('copy-week--default', async ({ device }) => {
  await openSamplePlan(device);
  await device.navigate(`/plan/copy?date=${NEXT_WEEK_START}`);
});

captureState('copy-week--empty', async ({ device }) => {
  await device.signInToSampleAccount();
  await device.navigate('/plan/copy');
});
