import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import type { DevSessionRequest } from '../../../../../dev/dev-api.ts';
import { buildCreateRecipe } from '../../../../../test/support/imported-recipes.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, type TestApp } from '../../test/render-app.tsx';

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

test('closing the sheet asks before it discards a typed name', async () => {
  const { fakes } = await renderApp({ path: '/new-collection' });
  await enterName('Soups');

  await pressControl('button', 'Close');

  expect(fakes.dialogPresenter.getDialog()?.title).toBe('Discard your changes?');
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

describe('sharing a personal collection', () => {
  async function shareCollection({ fakes }: TestApp) {
    await pressControl('button', 'Share with household');
    fakes.dialogPresenter.pressButton('Share');
  }

  test('moves it to the household', async () => {
    const app = await renderWithSoups(SOUPS_PATH, { sampleStartDate: true });

    await shareCollection(app);

    await waitFor(() => expect(getRecipeIdsByName(app)).toEqual({}));
    expect(getRecipeIdsByName(app, 'sharedRows')).toMatchObject({ Soups: ['pasta-e-ceci'] });
  });

  test('keeps it if the server rejects the household’s copy', async () => {
    const app = await renderWithSoups(SOUPS_PATH, { sampleStartDate: true });
    await app.client.synchronize();
    const realFetch = fetch;
    const fetchWithBlankName = jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation((url, init) =>
        realFetch(url, { ...init, body: (init?.body as string | undefined)?.replace('Soups', '') }),
      );

    await shareCollection(app);
    await screen.findByText('That change couldn’t be saved, so it was undone.');
    fetchWithBlankName.mockRestore();

    expect(getRecipeIdsByName(app)).toEqual({ Soups: ['pasta-e-ceci'] });
  });
});

test('Imported lists the imported recipes', async () => {
  const creation = buildCreateRecipe({ title: 'Pea toast' });
  await renderApp({
    path: '/collections',
    session: { isSubscribed: true },
    prepare: ({ client }) => client.applyMutations([creation]),
  });

  await pressControl('button', /^Imported/);

  expect(await screen.findByRole('button', { name: /Pea toast/ })).toBeOnTheScreen();
});

test('a collection that is deleted while it is open says so', async () => {
  const { client } = await renderWithSoups(SOUPS_PATH);

  client.applyMutations([{ type: 'setCollectionDeleted', id: SOUPS_ID, deleted: true }]);

  expect(await screen.findByText('This collection is gone')).toBeOnTheScreen();
});
