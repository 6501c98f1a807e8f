import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import type { DevSessionRequest } from '../../../dev/dev-api.ts';
import { startCooking } from '../../../test/acceptance/harness/cook-mode.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import { buildCreateRecipe } from '../../../test/support/imported-recipes.ts';
import { captureState } from '../capture-state.ts';
import { pressButtons, scrollToText } from '../support/interactions.ts';
import { startUnloadedSession } from '../support/start-unloaded-session.ts';

const SUBSCRIBER = { isSubscribed: true };

const LONG_IMPORT = buildCreateRecipe({
  title: 'The Very Best Sunday Red Wine Braised Short Ribs with Creamy Polenta',
  totalMinutes: 250,
  sourceUrl: 'https://blog.example.com/short-ribs',
  ingredients: [
    '4 lb beef short ribs',
    '2 onions',
    '2 cups red wine',
    '1 tbsp house umami dust',
    '1 cup polenta',
    'parsley',
  ],
  steps: [
    'Preheat the oven to 325°F.',
    'Chop the onions.',
    'Sear the short ribs in a large pot for 12 minutes.',
    'Add the onions, wine and umami dust and simmer for 10 minutes.',
    'Braise in the oven for 3 hours.',
    'Whisk the polenta into a saucepan of water and cook for 25 minutes.',
    'Serve with parsley.',
  ],
});

async function openRecipe(
  device: Device,
  path: string,
  request: DevSessionRequest = {},
): Promise<void> {
  await device.signIn(request);
  await device.navigate(`/recipe/${path}`);
  await device.page.getByRole('button', { name: 'Back' }).waitFor();
}

async function openImport(device: Device, creation: Mutation<'createRecipe'>): Promise<void> {
  await openRecipe(device, creation.id, SUBSCRIBER);
  await device.applyMutations([creation]);
  await device.page.getByRole('heading', { name: creation.content.title }).waitFor();
}

/** Scrolls until the heading is `offset` points below the top of the screen. */
async function scrollToHeading({ page }: Device, name: string, offset = 135): Promise<void> {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading, margin) => {
    heading.style.scrollMarginTop = `${margin}px`;
    heading.scrollIntoView();
  }, offset);
}

captureState('recipe--quickest', ({ device }) => openRecipe(device, 'burst-tomato-spaghetti'));

captureState('recipe--dish-saver', async ({ device }) => {
  await openRecipe(device, 'burst-tomato-spaghetti?strategy=dishSaver');
  await scrollToHeading(device, 'Timeline', 250);
});

captureState('recipe--dish-saver-note', ({ device }) =>
  openRecipe(device, 'weeknight-chicken-pho?strategy=dishSaver'),
);

captureState('recipe--rice-alternatives', async ({ device }) => {
  await openRecipe(device, 'gyudon');
  await scrollToHeading(device, 'Timeline', 560);
});

captureState('recipe--hand-tools', async ({ device }) => {
  await device.signIn();
  await startCooking(device, 'mapo-tofu?strategy=dishSaver');
});

captureState('recipe--crowded-timeline', async ({ device }) => {
  await openRecipe(device, 'gado-gado');
  await scrollToHeading(device, 'Timeline', 250);
});

captureState('recipe--steps', async ({ device }) => {
  await openRecipe(device, 'burst-tomato-spaghetti');
  await scrollToHeading(device, 'Steps');
});

for (const heading of ['Timeline', 'Steps']) {
  captureState(`recipe--batches-${heading.toLowerCase()}`, async ({ device }) => {
    await openRecipe(device, 'chicken-adobo', { profile: { defaultServings: 12 } });
    await scrollToHeading(device, heading);
  });
}

captureState('recipe--dietary-conflict', ({ device }) =>
  openRecipe(device, 'shakshuka-with-feta', { profile: { diets: ['vegan'], allergens: ['egg'] } }),
);

captureState('recipe--planned', async ({ device }) => {
  await device.signInToSampleAccount();
  const [entry] = await device.page.evaluate(() => [
    ...window.preview.client.store.getState().sharedRows.planEntries.values(),
  ]);
  await device.navigate(`/recipe/${entry?.recipeId}?planEntryId=${entry?.id}`);
  await device.page.getByRole('radio', { name: 'Dish Saver' }).click();
});

captureState('recipe--signature', async ({ device }) => {
  await openRecipe(device, 'crisp-salmon-beurre-blanc', SUBSCRIBER);
  await scrollToHeading(device, 'Flavor profile');
});

captureState('recipe--locked', async ({ device }) => {
  await openRecipe(device, 'crisp-salmon-beurre-blanc');
  await scrollToHeading(device, 'Cook it like a restaurant', 600);
});

async function startUnlocking(device: Device): Promise<void> {
  const { user } = await device.signIn();
  await device.navigate('/recipe/crisp-salmon-beurre-blanc');
  await device.page.route('**/v1/recipes/*', () => {});
  await device.devApi.createSession({ email: user.email, isSubscribed: true });
  await device.page.evaluate(() => window.preview.client.reconnect());
  await device.page.getByRole('button', { name: 'Unlocking' }).waitFor();
}

captureState('recipe--unlocking', ({ device }) => startUnlocking(device));

captureState('recipe--unlocked-offline', async ({ device }) => {
  await startUnlocking(device);
  await device.setOnline(false);
  await scrollToText(device, 'This dinner is unlocked');
});

captureState('recipe--import', ({ device }) => openImport(device, LONG_IMPORT));

captureState('recipe--import-timeline', async ({ device }) => {
  await openImport(device, LONG_IMPORT);
  await scrollToHeading(device, 'Timeline', 300);
});

captureState('recipe--import-without-time', async ({ device }) => {
  await openImport(device, buildCreateRecipe());
});

captureState('recipe--import-without-steps', async ({ device }) => {
  await openImport(device, buildCreateRecipe({ steps: [] }));
  await scrollToText(device, 'no steps yet');
});

captureState('recipe--import-actions', async ({ device }) => {
  await openImport(device, LONG_IMPORT);
  await device.page.getByRole('button', { name: 'Delete recipe' }).scrollIntoViewIfNeeded();
});

captureState('recipe--removed-by-member', async ({ device, openDevice }) => {
  const { household } = await device.signIn({ ...SUBSCRIBER, sampleStartDate: true });
  await device.applyMutations([LONG_IMPORT]);
  await device.navigate(`/recipe/${LONG_IMPORT.id}`);
  const member = await openDevice();
  await member.signIn();
  await member.page.evaluate(
    (inviteCode) => window.preview.client.households.joinHousehold(inviteCode, false),
    household?.inviteCode ?? '',
  );
  await member.applyMutations([{ type: 'setRecipeDeleted', id: LONG_IMPORT.id, deleted: true }]);
  await device.page.getByRole('button', { name: 'Put back' }).waitFor();
});

captureState('recipe--delete-planned', async ({ device }) => {
  await openImport(device, LONG_IMPORT);
  await pressButtons(device, 'Add to plan', 'Add to tonight', 'Delete recipe');
  await device.page.getByRole('alertdialog').waitFor();
});

captureState('recipe--own-version', async ({ device }) => {
  const originalRecipeId = 'shakshuka-with-feta';
  await openRecipe(device, originalRecipeId, SUBSCRIBER);
  await device.applyMutations([buildCreateRecipe({ title: 'My Shakshuka', originalRecipeId })]);
  await scrollToText(device, 'Your version');
});

captureState('recipe--deleted', async ({ device }) => {
  await openImport(device, LONG_IMPORT);
  await device.applyMutations([{ type: 'setRecipeDeleted', id: LONG_IMPORT.id, deleted: true }]);
});

captureState('recipe--missing', ({ device }) => openRecipe(device, 'unknown'));

captureState('recipe--loading', async ({ device }) => {
  await device.page.route('**/v1/recipes', () => {});
  await startUnloadedSession(device);
  await device.navigate('/recipe/burst-tomato-spaghetti');
  await device.page.getByLabel('Loading the recipe').waitFor();
});

captureState('recipe--failed', async ({ device }) => {
  await device.page.route('**/v1/recipes', (route) => route.abort());
  await startUnloadedSession(device);
  await device.navigate('/recipe/burst-tomato-spaghetti');
  await device.page.getByRole('heading', { name: 'Couldn’t load the recipes' }).waitFor();
});
