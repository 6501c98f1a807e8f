import { act, screen } from '@testing-library/react-native';
import { SAMPLE_LINKS } from '../../../../../dev/fakes/sample-links.ts';
import { buildCreateRecipe } from '../../../../../test/support/imported-recipes.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, restartApp } from '../../test/render-app.tsx';
import { listImports, openDraft, shareText, SUBSCRIBER } from './test/import-actions.ts';

async function shareImportedLink() {
  const app = await renderApp({
    session: SUBSCRIBER,
    prepare: ({ client }) =>
      client.applyMutations([
        buildCreateRecipe({ sourceUrl: `${SAMPLE_LINKS.blog}?utm_source=a` }),
      ]),
  });
  await shareText(app, SAMPLE_LINKS.blog);
  await screen.findByText('Already imported');
  return app;
}

/** Saves a recipe as a free user, which the server rejects. */
async function openRejectedRecipe() {
  const app = await renderApp({ path: '/collections' });
  await act(() => app.client.applyMutations([buildCreateRecipe()]).outcome);
  await pressControl('button', /^Pea toast.*kept as a draft/);
  return app;
}

test('a link that was imported before leads to its recipe, and nothing is left waiting', async () => {
  const app = await shareImportedLink();
  await pressControl('button', 'View recipe');
  await screen.findByRole('button', { name: 'Edit recipe' });
  await restartApp(app, '/collections');
  await screen.findByText('Imported');
  expect(screen.queryByText('Waiting for you')).toBeNull();
});

test('a link that was imported before can be imported again', async () => {
  await shareImportedLink();
  await pressControl('button', 'Import it again');
  expect(await screen.findByDisplayValue('Garlic Shrimp Pesto Linguine')).toBeOnTheScreen();
});

test('an unsaved draft opens from Collections after a restart', async () => {
  await restartApp(await openDraft(), '/collections');
  await pressControl('button', /^Pea toast.*not saved yet/);
  expect(await screen.findByDisplayValue('Pea toast')).toBeOnTheScreen();
});

test("a free user's shared link shows in Collections", async () => {
  const app = await renderApp();
  await shareText(app, SAMPLE_LINKS.blog);
  await restartApp(app, '/collections');
  expect(await screen.findByRole('button', { name: /^blog\W+example\W+com/ })).toBeOnTheScreen();
});

test('a rejected recipe opens from Collections, and is saved after a purchase', async () => {
  const app = await openRejectedRecipe();
  await pressControl('button', 'Save recipe');
  await pressControl('button', 'Start 14-day free trial');
  await pressControl('button', 'Continue');
  await pressControl('button', 'Save recipe');
  await act(() => app.client.synchronize());
  expect(listImports(app)).toMatchObject([{ title: 'Pea toast' }]);
  expect(screen.queryByText('Waiting for you')).toBeNull();
});

test('a draft that is removed from Collections comes back with Undo', async () => {
  await restartApp(await openDraft(), '/collections');
  await pressControl('button', 'Remove Pea toast');
  expect(screen.queryByText('Waiting for you')).toBeNull();
  await pressControl('button', 'Undo');
  expect(screen.getByText('Draft, not saved yet')).toBeOnTheScreen();
});

test('a draft still opens after its link has been imported on another device', async () => {
  const app = await openDraft(SAMPLE_LINKS.blog);
  await act(() => app.client.applyMutations([buildCreateRecipe({ sourceUrl: SAMPLE_LINKS.blog })]));
  await restartApp(app, '/import');
  expect(await screen.findByText('Review recipe')).toBeOnTheScreen();
});
