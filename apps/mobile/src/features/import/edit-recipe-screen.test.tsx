import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildImportedRecipe } from '@weeknight/core/import/build-imported-recipe.ts';
import { buildRecipeContent } from '../../../../../test/support/imported-recipes.ts';
import { renderApp, restartApp } from '../../test/render-app.tsx';
import { SUBSCRIBER } from './test/import-actions.ts';

const CONTENT = buildRecipeContent({
  title: 'Greens',
  ingredients: ['200 g kale'],
  steps: ['Steam.'],
});

async function openEditor() {
  const recipe = buildImportedRecipe({ ...CONTENT, id: crypto.randomUUID(), ownerId: null });
  const path = `/import?recipeId=${recipe.id}`;
  const app = await renderApp({
    path,
    session: SUBSCRIBER,
    prepare: ({ client }) =>
      client.applyMutations([{ type: 'createRecipe', id: recipe.id, content: CONTENT }]),
  });
  return { app, path, recipe };
}

test('unsaved changes survive a restart', async () => {
  const { app, path } = await openEditor();
  await fireEvent.changeText(await screen.findByLabelText('Title'), 'Steamed greens');
  await restartApp(app, path);
  expect(await screen.findByDisplayValue('Steamed greens')).toBeOnTheScreen();
});

test('a recipe that is deleted meanwhile is reported as gone', async () => {
  const { app, recipe } = await openEditor();
  await act(() =>
    app.client.applyMutations([{ type: 'setRecipeDeleted', id: recipe.id, deleted: true }]),
  );
  expect(await screen.findByText('This recipe is gone')).toBeOnTheScreen();
});
