import type { Device } from '../../../test/acceptance/harness/device.ts';
import { captureState } from '../capture-state.ts';
import { pressButtons } from '../support/interactions.ts';
import { openPlan, openSamplePlan } from '../support/open-plan.ts';

async function openRatedRecipe(device: Device): Promise<void> {
  const id = 'miso-salmon-bowl';
  const note = 'Start the rice first. Sam likes the glaze on the side.';
  await openPlan(device, [{ type: 'setRecipeFeedback', id, rating: 'loved', note }]);
  await device.navigate(`/recipe/${id}`);
}

captureState('feedback--after-cooking', async ({ device }) => {
  await openSamplePlan(device);
  await device.page.getByRole('button', { name: 'Mark as cooked' }).click();
  await device.page.getByText('Make it again?').waitFor();
});

captureState('feedback--on-recipe', ({ device }) => openRatedRecipe(device));

captureState('feedback--editing', async ({ device }) => {
  await openRatedRecipe(device);
  await device.page.getByRole('button', { name: /^Loved it/ }).click();
});

captureState('feedback--discard-changes', async ({ device }) => {
  await openRatedRecipe(device);
  await pressButtons(device, 'Loved it');
  await device.page.getByLabel('Note for next time').fill('Less miso');
  await pressButtons(device, 'Close');
  await device.page.getByRole('alertdialog').waitFor();
});

captureState('feedback--recipe-missing', async ({ device }) => {
  await device.signIn();
  await device.navigate('/feedback?recipeId=deleted-import');
});

captureState('feedback--get-ready', async ({ device }) => {
  await openRatedRecipe(device);
  await device.page.getByRole('button', { name: 'Start cooking' }).click();
  await device.page.getByText('Your note').waitFor();
});
