import { buildCreateRecipe } from '../../../test/support/imported-recipes.ts';
import { captureState } from '../capture-state.ts';

captureState('sync--storage-full', async ({ device }) => {
  await device.signInToSampleAccount();
  await device.navigate('/groceries');
  await device.page.evaluate(() => (window.preview.fakes.storage.isFull = true));
  await device.page.getByRole('checkbox', { checked: false }).first().click();
  await device.page.getByText('storage is full').waitFor();
});

captureState('sync--recipe-rejected', async ({ device }) => {
  await device.signIn();
  await device.navigate('/collections');
  await device.applyMutations([buildCreateRecipe({ title: 'Grandma’s lentil stew' })]);
  await device.page.getByText('Saving a new recipe needs a subscription.').waitFor();
});
