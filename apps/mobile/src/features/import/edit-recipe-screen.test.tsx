import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPlanGroceryEntry } from '@weeknight/core/grocery/create-grocery-entries.ts';
import { mergeGroceryEntries } from '@weeknight/core/grocery/merge-grocery-entries.ts';
import { buildImportedRecipe } from '@weeknight/core/import/build-imported-recipe.ts';
import { buildRecipeContent } from '../../../../../test/support/imported-recipes.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, restartApp } from '../../test/render-app.tsx';
import { buildAddMutation } from '../plan/test/plan-scenario.ts';
import { SUBSCRIBER } from './test/import-actions.ts';

const CONTENT = buildRecipeContent({
  title: 'Greens',
  ingredients: ['200 g kale'],
  steps: ['Steam.'],
});

/** Opens the editor of an import that is planned and on the grocery list. */
async function openEditor() {
  const recipe = buildImportedRecipe({ ...CONTENT, id: crypto.randomUUID(), ownerId: null });
  const planEntryId = crypto.randomUUID();
  const path = `/import?recipeId=${recipe.id}`;
  const app = await renderApp({
    path,
    session: SUBSCRIBER,
    prepare: ({ client }) =>
      client.applyMutations([
        { type: 'createRecipe', id: recipe.id, content: CONTENT },
        buildAddMutation('2099-01-01', recipe.id, { id: planEntryId }),
        {
          type: 'addGroceryEntries',
          entries: [createPlanGroceryEntry(planEntryId, recipe, recipe.ingredients[0]!)],
        },
      ]),
  });
  return { app, path, recipe };
}

test('replacing kale with chard in a planned import replaces it on the grocery list', async () => {
  const { app } = await openEditor();
  await pressControl('button', '200 g kale');
  await fireEvent.changeText(screen.getByLabelText('Ingredient'), '200 g chard');
  await pressControl('button', 'Save changes');
  expect(mergeGroceryEntries(app.client.store.getState().sharedRows)).toMatchObject([
    { name: expect.stringMatching(/chard/i) },
  ]);
});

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
