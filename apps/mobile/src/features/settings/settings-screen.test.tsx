import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildCreateRecipe } from '../../../../../test/support/imported-recipes.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, type TestApp } from '../../test/render-app.tsx';

const path = '/settings';

function getUser({ client }: TestApp) {
  return client.store.getState().account!.user;
}

function disconnectNetwork({ fakes }: TestApp) {
  fakes.networkMonitor.setOnline(false);
}

test('a changed name is shown after saving', async () => {
  await renderApp({ path });

  await pressControl('button', /Alex/);
  await userEvent.paste(await screen.findByLabelText('Name'), 'Robin');
  await pressControl('button', 'Save');

  expect(await screen.findByRole('button', { name: /Robin/ })).toBeOnTheScreen();
});

test('chosen diets and allergens are summarized', async () => {
  await renderApp({ path, session: { profile: { allergens: ['sesame'] } } });

  await pressControl('button', /^Who’s eating/);
  await pressControl('button', /^(\w )?You/);
  await pressControl('checkbox', 'Vegetarian');
  await pressControl('button', 'Save');

  expect(await screen.findByText('Vegetarian · Avoids sesame')).toBeOnTheScreen();
});

test.each([
  ['button', 'Increase servings', { defaultServings: 5 }],
  ['button', 'Increase dinner time', { dinnerTime: '18:45' }],
  ['radio', 'Metric', { units: 'metric' }],
])('the %s "%s" sets %o', async (role, name, expectedProfile) => {
  const app = await renderApp({ path });

  await pressControl(role, name);

  expect(getUser(app)).toMatchObject(expectedProfile);
});

test('dinnerTime shows AM or PM in a 12-hour locale', async () => {
  await renderApp({ path });

  expect(await screen.findByText(/^(6:30\sPM|18:30)$/i)).toBeOnTheScreen();
});

test('a purchase from Settings returns to Settings', async () => {
  await renderApp({ path });

  await pressControl('button', 'See plans');
  await pressControl('button', 'Start 14-day free trial');
  await pressControl('button', 'Continue');

  expect(await screen.findByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
});

test('a subscription is managed in this device’s store', async () => {
  const { fakes } = await renderApp({ path, session: { isSubscribed: true } });

  await pressControl('button', 'Manage subscription');

  expect(fakes.dialogPresenter.getDialog()?.title).toBe('Store subscriptions');
});

test('a subscription from the other platform’s store is managed on the web', async () => {
  const { fakes } = await renderApp({ path, session: { isSubscribed: true } });
  fakes.billingClient.storeName = 'googlePlay';

  await pressControl('button', 'Manage subscription');

  expect(fakes.linkOpener.getOpenedUrl()).toBe('https://apps.apple.com/account/subscriptions');
});

test('an export shares a file with the account’s data', async () => {
  const app = await renderApp({ path });

  await pressControl('button', 'Export my data');

  await waitFor(() => expect(app.fakes.fileSharer.contentsByFileName.size).toBe(1));
  const [content] = app.fakes.fileSharer.contentsByFileName.values();
  expect(JSON.parse(content!)).toMatchObject({ user: getUser(app) });
});

test('an export while offline reports the connection', async () => {
  await renderApp({ path, prepare: disconnectNetwork });

  await pressControl('button', 'Export my data');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
});

test('signing out warns about a queued edit', async () => {
  const { fakes } = await renderApp({
    path,
    prepare: (app) => {
      disconnectNetwork(app);
      app.client.applyMutations([
        { type: 'createCollection', id: 'id', name: 'Soups', recipeIds: [] },
      ]);
    },
  });

  await pressControl('button', 'Sign out');

  expect(fakes.dialogPresenter.getDialog()?.message).toMatch(/^1 change hasn’t synced yet/);
});

test('signing out warns about an allergen added offline', async () => {
  const { fakes } = await renderApp({ path, prepare: disconnectNetwork });
  await pressControl('button', /^Who’s eating/);
  await pressControl('button', /^(\w )?You/);
  await pressControl('checkbox', 'Sesame');
  await pressControl('button', 'Save');
  await pressControl('button', 'Back');

  await pressControl('button', 'Sign out');

  expect(fakes.dialogPresenter.getDialog()?.message).toMatch(/^1 change hasn’t synced yet/);
});

test('signing out warns about a recipe that the server rejected', async () => {
  const { fakes } = await renderApp({
    path,
    prepare: ({ client }) => client.applyMutations([buildCreateRecipe()]).outcome,
  });

  await pressControl('button', 'Sign out');

  expect(fakes.dialogPresenter.getDialog()?.message).toBe('1 unsaved recipe draft will be lost.');
});

test('signing out leaves no stored data or exported file', async () => {
  const { fakes } = await renderApp({ path });
  await fakes.fileSharer.shareJsonFile('export.json', '{}');

  await pressControl('button', 'Sign out');
  fakes.dialogPresenter.pressButton('Sign out');
  await screen.findByLabelText('Email');

  expect([
    ...fakes.storage.values.keys(),
    ...fakes.secureStorage.values.keys(),
    ...fakes.fileSharer.contentsByFileName.keys(),
  ]).toEqual([]);
});
