import { RECIPE_LIMITS } from '@weeknight/core/import/recipe-content.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import { buildCreateRecipe, buildUpdateRecipe } from '../../../test/support/imported-recipes.ts';
import { captureState } from '../capture-state.ts';
import { disableToastTimeout } from '../support/disable-toast-timeout.ts';
import { pressButtons } from '../support/interactions.ts';

captureState('sync--storage-full', async ({ device }) => {
  await device.signInToSampleAccount();
  await device.navigate('/groceries');
  await disableToastTimeout(device);
  await device.page.evaluate(() => (window.preview.fakes.storage.isFull = true));
  await device.page.getByRole('checkbox', { checked: false }).first().click();
  await device.page.getByText('storage is full').waitFor();
});

async function createRejectedRecipe(device: Device): Promise<void> {
  await device.signIn();
  await device.navigate('/collections');
  await disableToastTimeout(device);
  await device.applyMutations([buildCreateRecipe({ title: 'Grandma’s lentil stew' })]);
  await device.page.getByText('Saving a new recipe needs a subscription.').waitFor();
}

captureState('sync--recipe-rejected', ({ device }) => createRejectedRecipe(device));

captureState('sync--rejected-draft', async ({ device }) => {
  await createRejectedRecipe(device);
  await pressButtons(device, 'Grandma’s lentil stew');
  await device.page.getByRole('button', { name: 'Save recipe' }).waitFor();
});

captureState('sync--edit-rejected', async ({ device }) => {
  const steps = Array<string>(RECIPE_LIMITS.lineCount).fill('Stir.');
  const creation = buildCreateRecipe({ steps });
  await device.signIn({ isSubscribed: true });
  await device.applyMutations([creation]);
  await device.navigate(`/import?recipeId=${creation.id}`);
  await device.applyMutations([
    buildUpdateRecipe(creation.id, { steps: [...steps, 'Serve.'] }, { steps }),
  ]);
  await device.page.getByText('These changes aren’t saved yet').waitFor();
});
