import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { listActiveRows } from '@weeknight/core/sync/scope-rows.ts';
import type { DevSessionRequest } from '../../../../../dev/dev-api.ts';
import { createImportedRecipe } from '../../../../../test/support/imported-recipes.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, startClient, type TestApp } from '../../test/render-app.tsx';

const SOUPS_ID = '3d1c0a52-8f0b-4a6e-b1c4-6f2e9d7a5c10';
const SOUPS_PATH = `/collection/${SOUPS_ID}`;

/** Renders the app with the personal collection Soups, which holds Pasta e Ceci. */
function renderWithSoups(path: string, session: DevSessionRequest = {}) {
  return renderApp({
    path,
    session,
    prepare: ({ client }) =>
      client.applyMutations(
        [{ type: 'createCollection', id: SOUPS_ID, name: 'Soups', recipeIds: ['pasta-e-ceci'] }],
        'personal',
      ),
  });
}

function getRecipeIdsByName(
  { client }: TestApp,
  scope: 'personalRows' | 'sharedRows' = 'personalRows',
) {
  const collections = listActiveRows(client.store.getState()[scope].collections);
  return Object.fromEntries(collections.map(({ name, recipeIds }) => [name, recipeIds]));
}

async function enterName(name: string) {
  await userEvent.paste(await screen.findByLabelText('Name'), name);
}

test('a new collection opens after it is created', async () => {
  await renderApp({ path: '/collections' });
  await pressControl('button', 'Start a collection');
  await enterName('  Soups ');

  await pressControl('button', 'Create collection');

  expect(await screen.findByRole('heading', { name: 'Soups' })).toBeOnTheScreen();
});

test('a blank name is rejected', async () => {
  await renderApp({ path: '/new-collection' });
  await enterName('   ');

  await pressControl('button', 'Create collection');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('a collection can be created for the household', async () => {
  const app = await renderApp({ path: '/new-collection', session: { sampleStartDate: true } });
  await enterName('Soups');
  await fireEvent(screen.getByLabelText('Share with household'), 'valueChange', true);

  await pressControl('button', 'Create collection');

  expect(getRecipeIdsByName(app, 'sharedRows')).toMatchObject({ Soups: [] });
});

test('a collection can be renamed', async () => {
  await renderWithSoups(SOUPS_PATH);
  await pressControl('button', 'Rename collection');
  await enterName('Stews');

  await pressControl('button', 'Save');

  expect(await screen.findByRole('heading', { name: 'Stews' })).toBeOnTheScreen();
});

test.each([
  ['Delete collection', {}],
  ['Remove Pasta e Ceci', { Soups: [] }],
])('"%s" applies at once and can be undone', async (buttonName, expectedRecipeIdsByName) => {
  const app = await renderWithSoups(SOUPS_PATH);

  await pressControl('button', buttonName);
  expect(getRecipeIdsByName(app)).toEqual(expectedRecipeIdsByName);

  await pressControl('button', 'Undo');
  expect(getRecipeIdsByName(app)).toEqual({ Soups: ['pasta-e-ceci'] });
});

test('the picker adds a recipe found by search', async () => {
  const app = await renderWithSoups(SOUPS_PATH);
  await pressControl('button', 'Add dinners');
  await userEvent.paste(await screen.findByLabelText('Search dinners to add'), 'avgolemono');

  await pressControl('checkbox', /Avgolemono/);

  expect(getRecipeIdsByName(app)).toEqual({ Soups: ['pasta-e-ceci', 'chicken-avgolemono'] });
});

test('Recipe Detail saves to an existing collection', async () => {
  const app = await renderWithSoups('/recipe/chicken-avgolemono');
  await pressControl('button', 'Save to collection');

  await pressControl('checkbox', /Soups/);

  expect(getRecipeIdsByName(app)).toEqual({ Soups: ['pasta-e-ceci', 'chicken-avgolemono'] });
});

test('Recipe Detail starts a first collection with its recipe', async () => {
  const app = await renderApp({ path: '/recipe/pasta-e-ceci' });
  await pressControl('button', 'Save to collection');
  await enterName('Favorites');

  await pressControl('button', 'Create collection');

  expect(getRecipeIdsByName(app)).toEqual({ Favorites: ['pasta-e-ceci'] });
});

test('sharing moves a personal collection to every member', async () => {
  const app = await renderWithSoups(SOUPS_PATH, { sampleStartDate: true });
  const member = await startClient();
  await member.client.households.joinHousehold(
    app.client.store.getState().account!.household!.inviteCode,
    false,
  );

  await pressControl('button', 'Share with household');
  app.fakes.dialogPresenter.pressButton('Share');

  await waitFor(() =>
    expect(getRecipeIdsByName(member, 'sharedRows')).toMatchObject({ Soups: ['pasta-e-ceci'] }),
  );
  expect(getRecipeIdsByName(app)).toEqual({});
});

test('Imported lists the imported recipes', async () => {
  const recipe = createImportedRecipe({ title: 'Pea toast' });
  await renderApp({
    path: '/collections',
    session: { isSubscribed: true },
    prepare: ({ client }) => client.applyMutations([{ type: 'saveRecipe', recipe }]),
  });

  await pressControl('button', /^Imported/);

  expect(await screen.findByRole('button', { name: /Pea toast/ })).toBeOnTheScreen();
});

test('a collection that is deleted while it is open says so', async () => {
  const { client } = await renderWithSoups(SOUPS_PATH);

  client.applyMutations([{ type: 'setCollectionDeleted', id: SOUPS_ID, deleted: true }]);

  expect(await screen.findByText('This collection is gone')).toBeOnTheScreen();
});
