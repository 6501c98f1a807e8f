import { buildAddMutation, TOMORROW } from '@weeknight/mobile/features/plan/test/plan-scenario.ts';
import type { DevSessionRequest } from '../../../dev/dev-api.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import { captureState } from '../capture-state.ts';
import { openPlan } from '../support/open-plan.ts';
import { startUnloadedSession } from '../support/start-unloaded-session.ts';

const RESTRICTED_USER: DevSessionRequest = {
  profile: { diets: ['vegetarian'], allergens: ['peanut', 'sesame'] },
};

async function openBrowse(
  device: Device,
  request: DevSessionRequest = {},
  query = '',
): Promise<void> {
  await device.signIn(request);
  await device.navigate('/browse');
  await device.page.getByRole('searchbox').fill(query);
}

async function openBrowseWithoutCatalog(device: Device): Promise<void> {
  await startUnloadedSession(device);
  await device.navigate('/browse');
}

captureState('browse--themed-rows', async ({ device }) => {
  await openBrowse(device);
  await device.page.getByText('On the table in 15').waitFor();
});

captureState('browse--stock-and-favorites', async ({ device }) => {
  await openPlan(device, [
    buildAddMutation(TOMORROW, 'shakshuka-with-feta'),
    ...['chicken-adobo', 'miso-salmon-bowl', 'pasta-e-ceci'].map(
      (id) => ({ type: 'setRecipeFeedback', id, rating: 'loved' }) as const,
    ),
  ]);
  await device.navigate('/groceries');
  await device.page.getByRole('checkbox', { name: /^Parsley/ }).click();
  await device.navigate('/browse');
  await device.page.getByText('Uses what you have').waitFor();
});

captureState('browse--no-favorites', async ({ device }) => {
  await openBrowse(device);
  await device.page.getByRole('checkbox', { name: 'Favorites' }).click();
});

captureState('browse--no-imports', async ({ device }) => {
  await openBrowse(device);
  await device.page.getByRole('checkbox', { name: 'My recipes' }).click();
});

captureState('browse--all-recipes', async ({ device }) => {
  await openBrowse(device);
  await device.page.getByText(/^All \d+ dinners/).evaluate((heading) => heading.scrollIntoView());
});

captureState('browse--filtered', async ({ device }) => {
  await openBrowse(device);
  await device.page.getByRole('checkbox', { name: '≤20 min' }).click();
});

captureState('browse--search', async ({ device }) => {
  await openBrowse(device, {}, 'prawns');
  await device.page.getByText(/^\d+ dinners$/).waitFor();
});

captureState('browse--allergens-hidden', async ({ device }) => {
  await openBrowse(device, RESTRICTED_USER);
  await device.page.getByText('Hidden for you').waitFor();
});

captureState('browse--filter-sheet', async ({ device }) => {
  await openBrowse(device, RESTRICTED_USER);
  await device.page.getByRole('button', { name: 'Filters' }).click();
  await device.page.getByTestId('sheet').getByRole('checkbox', { name: '≤20 min' }).click();
});

captureState('browse--no-results', async ({ device }) => {
  await openBrowse(device, {}, 'beef wellington');
  await device.page.getByText('No dinners found').waitFor();
});

captureState('browse--no-results-for-filters', async ({ device }) => {
  await openBrowse(device, RESTRICTED_USER, 'salmon');
  await device.page.getByText('No dinners fit').waitFor();
});

captureState('browse--no-results-for-allergens', async ({ device }) => {
  await openBrowse(device, RESTRICTED_USER, 'tahini');
  await device.page.getByText('Ruled out by allergies').waitFor();
});

captureState('browse--offline', async ({ device }) => {
  await openBrowse(device);
  await device.setOnline(false);
  await device.page.getByText('Recipes and search still work').waitFor();
});

captureState('browse--loading', async ({ device }) => {
  await device.page.route('**/v1/recipes', () => {});
  await openBrowseWithoutCatalog(device);
  await device.page.getByLabel('Loading recipes').waitFor();
});

captureState('browse--failed', async ({ device }) => {
  await device.page.route('**/v1/recipes', (route) => route.abort());
  await openBrowseWithoutCatalog(device);
  await device.page.getByText('Couldn’t load the recipes').waitFor();
});
