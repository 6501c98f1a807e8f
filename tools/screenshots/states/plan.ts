import {
  buildAddMutation,
  NEXT_WEEK_START,
  TODAY,
} from '@weeknight/mobile/features/plan/test/plan-scenario.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import { captureState } from '../capture-state.ts';
import { pressButtons } from '../support/interactions.ts';
import { openMixedPlan, openPlan, openSamplePlan } from '../support/open-plan.ts';

captureState('add-to-plan--default', async ({ device }) => {
  await openSamplePlan(device);
  await device.navigate('/plan/add?recipeId=burst-tomato-spaghetti');
});

captureState('add-to-plan--conflict', async ({ device }) => {
  await openSamplePlan(device);
  await device.page.evaluate(() => window.preview.client.updateProfile({ allergens: ['sesame'] }));
  await device.navigate('/plan/add?recipeId=cold-sesame-noodles');
});

captureState('add-to-plan--occupied', async ({ device }) => {
  await openSamplePlan(device);
  await device.navigate('/plan/add?recipeId=burst-tomato-spaghetti');
  await device.page.getByRole('radio', { name: /^Tonight/ }).click();
});

captureState('add-to-plan--recipe-missing', async ({ device }) => {
  await openSamplePlan(device);
  await device.navigate('/plan/add?recipeId=deleted-import');
});

const ENTRY_IDS = {
  recipe: 'entry-2027-01-12',
  doubled: 'entry-2027-01-13',
  leftovers: 'entry-2027-01-14',
  text: 'entry-2027-01-15',
  undated: 'entry-null',
  removed: 'removed',
};

for (const [name, id] of Object.entries(ENTRY_IDS)) {
  captureState(`plan-entry--${name}`, async ({ device }) => {
    await openMixedPlan(device);
    await device.navigate(`/plan/entry?planEntryId=${id}`);
  });
}

captureState('plan-entry--cook-double-full-week', async ({ device }) => {
  await openSamplePlan(device);
  await device.applyMutations([buildAddMutation('2027-01-16', 'pasta-e-ceci')]);
  for (const name of ['Edit Miso Salmon Bowl', 'Cook double'])
    await device.page.getByRole('button', { name }).click();
});

captureState('plan-entry--signature-locked', async ({ device }) => {
  await openPlan(device, [buildAddMutation(TODAY, 'brown-butter-scallops')]);
  await pressButtons(device, 'Edit');
});

captureState('plan-entry--adapted', async ({ device }) => {
  await openPlan(device, [buildAddMutation(TODAY, 'chicken-adobo')], {
    profile: { diets: ['gluten-free'] },
  });
  await pressButtons(device, 'Adapt it', 'Edit');
});

captureState('plan-entry--cooked', async ({ device }) => {
  await openMixedPlan(device);
  await device.navigate('/plan/entry?planEntryId=entry-2027-01-09');
});

captureState('move-entry--leftovers-too-early', async ({ device }) => {
  await openMixedPlan(device);
  await device.navigate(`/plan/move?planEntryId=${ENTRY_IDS.leftovers}`);
  await device.page.getByRole('radio', { name: /^Tonight/ }).click();
});

captureState('move-entry--swap', async ({ device }) => {
  await openMixedPlan(device);
  await device.navigate(`/plan/move?planEntryId=${ENTRY_IDS.recipe}`);
  await device.page.getByRole('radio', { name: /^Friday/ }).click();
});

captureState('move-entry--skipped', async ({ device }) => {
  await openMixedPlan(device);
  await device.page.getByRole('button', { name: 'Move', exact: true }).click();
  await device.page.getByRole('radio', { name: /^Friday/ }).click();
});

captureState('choose-entry--leftovers', async ({ device }) => {
  await openMixedPlan(device);
  await device.navigate('/plan/choose?date=2027-01-16');
  await device.page.getByRole('button', { name: 'Leftovers', exact: true }).click();
});

captureState('choose-entry--text', async ({ device }) => {
  await openMixedPlan(device);
  await device.navigate('/plan/text?date=2027-01-16');
});

captureState('choose-entry--suggestions', async ({ device }) => {
  await openMixedPlan(device);
  await device.page.getByRole('button', { name: /^Saturday, Jan 16/ }).click();
});

captureState('choose-entry--collection', async ({ device }) => {
  await openSamplePlan(device);
  await pressButtons(device, 'Edit Miso Salmon Bowl', 'Replace');
  await device.page.getByRole('radio', { name: 'House favorites' }).click();
});

async function searchConflictingRecipe(device: Device): Promise<void> {
  await openPlan(device, [], { profile: { allergens: ['egg'] } });
  await device.navigate('/plan/choose');
  await device.page.getByLabel('Search dinners').fill('Shakshuka');
}

captureState('choose-entry--search', ({ device }) => searchConflictingRecipe(device));

captureState('choose-entry--conflict', async ({ device }) => {
  await searchConflictingRecipe(device);
  await pressButtons(device, 'Shakshuka with Feta');
  await device.page.getByRole('alertdialog').waitFor();
});

captureState('choose-entry--no-results', async ({ device }) => {
  await openSamplePlan(device);
  await device.navigate('/plan/choose');
  await device.page.getByLabel('Search dinners').fill('xylophone');
});

captureState('copy-week--default', async ({ device }) => {
  await openSamplePlan(device);
  await device.navigate(`/plan/copy?date=${NEXT_WEEK_START}`);
});

captureState('copy-week--empty', async ({ device }) => {
  await device.signIn();
  await device.navigate('/plan/copy');
});

captureState('copy-week--no-open-dates', async ({ device }) => {
  await device.signInToSampleAccount();
  await device.navigate('/plan/copy');
});
