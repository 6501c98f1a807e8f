import { screen, waitFor } from '@testing-library/react-native';
import { buildCreateRecipe } from '../../../../../test/support/imported-recipes.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, startClient } from '../../test/render-app.tsx';

/** Renders the imports of a household in which Sam has saved "Pea toast". */
async function renderImports(viewer: 'author' | 'otherMember') {
  const creation = buildCreateRecipe({ title: 'Pea toast' });
  const author = await startClient({ isSubscribed: true, profile: { displayName: 'Sam' } });
  author.client.applyMutations([creation]);
  await author.client.households.createHousehold('Home', false);
  const otherMember = await startClient();
  const { inviteCode } = author.client.store.getState().account!.household!;
  await otherMember.client.households.joinHousehold(inviteCode, false);

  const { client, fakes } = { author, otherMember }[viewer];
  client.stop();
  await renderApp({ path: '/collection/imported', session: null, fakes });
  await pressControl('button', /^Pea toast/);
  return { otherMember, recipeId: creation.id };
}

test('a member is asked before deleting another’s import, which then leaves their list', async () => {
  const { dialogPresenter } = (await renderImports('otherMember')).otherMember.fakes;

  await pressControl('button', 'Delete recipe');
  expect(dialogPresenter.getDialog()?.message).toMatch(/^Sam added it and keeps it/);
  dialogPresenter.pressButton('Delete');

  await screen.findByText('Deleted “Pea toast”');
  await waitFor(() => expect(screen.queryByText('Pea toast')).toBeNull());
});

test('the author is told of the removal and can put the import back', async () => {
  const { otherMember, recipeId } = await renderImports('author');
  otherMember.client.applyMutations([{ type: 'setRecipeDeleted', id: recipeId, deleted: true }]);
  await screen.findByText(/It’s still yours\.$/);

  await pressControl('button', 'Put back');

  await waitFor(() => {
    const { importedRecipes } = otherMember.client.store.getState().sharedRows;
    expect(importedRecipes.get(recipeId)?.isOwnerOnly).toBe(false);
  });
});
