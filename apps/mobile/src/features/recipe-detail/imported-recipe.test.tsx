import { screen } from '@testing-library/react-native';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import {
  buildCreateRecipe,
  type RecipeFields,
} from '../../../../../test/support/imported-recipes.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, type TestApp } from '../../test/render-app.tsx';

function renderImport(overrides: RecipeFields) {
  const creation = buildCreateRecipe(overrides);
  return renderApp({
    path: `/recipe/${creation.id}`,
    session: { isSubscribed: true },
    prepare: ({ client }) => client.applyMutations([creation]),
  });
}

function listImportTitles({ client }: TestApp) {
  return listActiveRows(client.store.getState().sharedRows.importedRecipes).map((row) => row.title);
}

test('an unknown ingredient is named', async () => {
  await renderImport({ ingredients: ['100 g peas', '1 tbsp zorblax'] });

  expect(
    await screen.findByText(/^We can’t check “zorblax” for diets or allergens/),
  ).toBeOnTheScreen();
});

test('a recipe with one pan says that Dish Saver saves nothing', async () => {
  await renderImport({ steps: ['Boil the peas in a saucepan.'] });

  expect(await screen.findByText(/^Dish Saver can save nothing here/)).toBeOnTheScreen();
});

test('an unknown total time gives no ready time', async () => {
  await renderImport({ totalMinutes: null });

  await screen.findByText('Timeline');
  expect(screen.queryByText(/^Ready at/)).not.toBeOnTheScreen();
});

test('the source link opens the original page', async () => {
  const { fakes } = await renderImport({ sourceUrl: 'https://blog.example.com/pea-toast' });

  await pressControl('link', /View the original/);

  expect(fakes.linkOpener.getOpenedUrl()).toBe('https://blog.example.com/pea-toast');
});

test('Edit opens the draft of the recipe', async () => {
  await renderImport({ title: 'Pea toast' });

  await pressControl('button', 'Edit recipe');

  expect(await screen.findByDisplayValue('Pea toast')).toBeOnTheScreen();
});

test('Delete removes the recipe', async () => {
  const app = await renderImport({ title: 'Pea toast' });

  await pressControl('button', 'Delete recipe');

  expect(listImportTitles(app)).toEqual([]);
});

test('Undo restores a deleted recipe', async () => {
  const app = await renderImport({ title: 'Pea toast' });
  await pressControl('button', 'Delete recipe');

  await pressControl('button', 'Undo');

  expect(listImportTitles(app)).toEqual(['Pea toast']);
});
