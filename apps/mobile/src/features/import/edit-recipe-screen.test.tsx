import { act, fireEvent, screen } from '@testing-library/react-native';
import { RECIPE_LIMITS } from '@weeknight/core/import/recipe-content.ts';
import {
  buildCreateRecipe,
  buildUpdateRecipe,
  type RecipeFields,
} from '../../../../../test/support/imported-recipes.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, restartApp } from '../../test/render-app.tsx';
import { listImports, SUBSCRIBER } from './test/import-actions.ts';

async function openEditor(fields: RecipeFields = {}) {
  const creation = buildCreateRecipe(fields);
  const path = `/import?recipeId=${creation.id}`;
  const app = await renderApp({
    path,
    session: SUBSCRIBER,
    prepare: ({ client }) => client.applyMutations([creation]),
  });
  return { app, path, id: creation.id };
}

test('unsaved changes survive a restart', async () => {
  const { app, path } = await openEditor();
  await fireEvent.changeText(await screen.findByLabelText('Title'), 'Steamed greens');
  await restartApp(app, path);
  expect(await screen.findByDisplayValue('Steamed greens')).toBeOnTheScreen();
});

test('a recipe that is deleted meanwhile is reported as gone', async () => {
  const { app, id } = await openEditor();
  await act(() => app.client.applyMutations([{ type: 'setRecipeDeleted', id, deleted: true }]));
  expect(await screen.findByText('This recipe is gone')).toBeOnTheScreen();
});

test('a rename keeps an ingredient that changed while the editor was open', async () => {
  const { app, id } = await openEditor();
  await fireEvent.changeText(await screen.findByLabelText('Title'), 'Our toast');
  await act(() =>
    app.client.applyMutations([buildUpdateRecipe(id, { ingredients: ['1 lb tofu'] })]),
  );
  await pressControl('button', 'Save changes');
  expect(listImports(app)).toMatchObject([{ title: 'Our toast', ingredients: [{ name: 'tofu' }] }]);
});

test('the changes of a rejected edit return to the editor', async () => {
  const steps = Array<string>(RECIPE_LIMITS.lineCount).fill('Stir.');
  const { app, id } = await openEditor({ steps });
  const update = buildUpdateRecipe(id, { steps: [...steps, 'Serve.'] }, { steps });
  await act(() => app.client.applyMutations([update]));
  expect(screen.getByText(/^These changes aren’t saved yet/)).toBeOnTheScreen();
  expect(screen.getByText('Serve.')).toBeOnTheScreen();
});

test('a recipe that the server rejects opens as a draft from Collections', async () => {
  await renderApp({
    path: '/collections',
    prepare: ({ client }) => client.applyMutations([buildCreateRecipe()]).outcome,
  });
  await pressControl('button', /kept as a draft/);
  expect(await screen.findByDisplayValue('Pea toast')).toBeOnTheScreen();
});
