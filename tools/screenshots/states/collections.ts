import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import { buildCreateRecipe } from '../../../test/support/imported-recipes.ts';
import { captureState } from '../capture-state.ts';
import { disableToastTimeout } from '../support/disable-toast-timeout.ts';
import { pressButtons } from '../support/interactions.ts';
import { startUnloadedSession } from '../support/start-unloaded-session.ts';

const PERSONAL_COLLECTIONS = {
  'Dinners to try when the in-laws finally come to stay': [],
  'Taco night': ['smoky-chicken-tacos'],
  'From the sea': ['miso-salmon-bowl', 'lemon-garlic-shrimp-linguine'],
  'Meatless Mondays': ['chickpea-coconut-curry', 'shakshuka-with-feta', 'sticky-tofu-and-broccoli'],
};

/** Opens the tab with a full set of collections, then presses each of `buttonNames`. */
async function openCollections(device: Device, ...buttonNames: string[]): Promise<void> {
  await device.signInToSampleAccount({ isSubscribed: true });
  const mutations = Object.entries(PERSONAL_COLLECTIONS).map(([name, recipeIds]): Mutation => ({
    type: 'createCollection',
    id: crypto.randomUUID(),
    name,
    recipeIds,
  }));
  await device.page.evaluate(
    (values) => window.preview.client.applyMutations(values, 'personal'),
    mutations,
  );
  await device.navigate('/collections');
  await device.page.getByText('House favorites').waitFor();
  await pressButtons(device, ...buttonNames);
}

captureState('collections--empty', async ({ device }) => {
  await device.signIn();
  await device.navigate('/collections');
});

captureState('collections--loading', async ({ device }) => {
  await device.page.route('**/pull', () => {});
  await startUnloadedSession(device);
  await device.navigate('/collections');
  await device.page.getByLabel('Loading collections').waitFor();
});

captureState('collections--failed', async ({ device }) => {
  await device.page.route('**/pull', (route) => route.abort());
  await startUnloadedSession(device);
  await device.setOnline(false);
  await device.navigate('/collections');
  await device.page.getByText('Couldn’t load your collections').waitFor();
});

captureState('collections--full', ({ device }) => openCollections(device));

captureState('collections--new', ({ device }) => openCollections(device, 'New collection'));

captureState('collections--name-required', ({ device }) =>
  openCollections(device, 'New collection', 'Create collection'),
);

captureState('collections--deleted', async ({ device }) => {
  await openCollections(device, 'House favorites');
  await disableToastTimeout(device);
  await pressButtons(device, 'Delete collection');
});

captureState('collections--save-recipe', async ({ device }) => {
  await openCollections(device);
  await device.navigate('/recipe/shakshuka-with-feta');
  await device.page.getByRole('button', { name: 'Change collections' }).click();
});

captureState('collection--household', ({ device }) => openCollections(device, 'House favorites'));

captureState('collection--personal', ({ device }) => openCollections(device, 'Meatless Mondays'));

captureState('collection--rename', ({ device }) =>
  openCollections(device, 'House favorites', 'Rename collection'),
);

captureState('collection--rename-deleted', async ({ device }) => {
  await openCollections(device);
  await device.navigate('/rename-collection?collectionId=deleted');
  await device.page.getByText('Collection deleted').waitFor();
});

captureState('collection--share', ({ device }) =>
  openCollections(device, 'Meatless Mondays', 'Share with household'),
);

captureState('collection--empty', ({ device }) => openCollections(device, 'Dinners to try'));

captureState('collection--add-recipes', async ({ device }) => {
  await openCollections(device, 'House favorites', 'Add dinners');
  await device.page.getByLabel('Search dinners to add').fill('tomato');
  await device.page.getByRole('checkbox', { name: 'Burst Tomato Spaghetti' }).waitFor();
});

captureState('collection--add-recipes-no-results', async ({ device }) => {
  await openCollections(device, 'House favorites', 'Add dinners');
  await device.page.getByLabel('Search dinners to add').fill('wellington');
  await device.page.getByText('No dinners found').waitFor();
});

captureState('collection--imported', async ({ device }) => {
  await device.signIn({ isSubscribed: true });
  await device.applyMutations([
    buildCreateRecipe(),
    buildCreateRecipe({ title: 'Sunday Short Ribs', totalMinutes: 250 }),
  ]);
  await device.navigate('/collection/imported');
});

captureState('collection--imported-empty', async ({ device }) => {
  await device.signIn();
  await device.navigate('/collection/imported');
});

captureState('collection--missing', async ({ device }) => {
  await device.signIn();
  await device.navigate('/collection/unknown');
});
