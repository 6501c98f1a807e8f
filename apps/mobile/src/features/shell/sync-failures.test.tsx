import { screen, userEvent } from '@testing-library/react-native';
import {
  buildCreateRecipe,
  buildUpdateRecipe,
} from '../../../../../test/support/imported-recipes.ts';
import { buildAddItem, buildCheckItem } from '../../../../../test/support/mutations.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp } from '../../test/render-app.tsx';

test('checking an item on a full device says that the storage is full', async () => {
  const { fakes } = await renderApp({
    path: '/groceries',
    prepare: ({ client }) => client.applyMutations([buildAddItem('milk')]).outcome,
  });
  fakes.storage.isFull = true;

  await userEvent.press(await screen.findByRole('checkbox', { name: /milk/i }));

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

test('the confirmation of an action does not replace the notice of a full device', async () => {
  const { fakes } = await renderApp({
    path: '/groceries',
    prepare: ({ client }) =>
      client.applyMutations([buildAddItem('milk'), buildCheckItem('milk')]).outcome,
  });
  fakes.storage.isFull = true;

  await pressControl('button', 'Clear checked');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

test('a rejected recipe is given back with the edit that was queued behind it', async () => {
  const creation = buildCreateRecipe({ title: 'Stew' });
  const edit = buildUpdateRecipe(creation.id, { title: 'Lentil stew' }, { title: 'Stew' });

  await renderApp({
    path: '/collections',
    prepare: ({ client }) => {
      client.applyMutationGroups([[creation], [edit]]);
      return client.synchronize();
    },
  });

  expect(await screen.findByText('Lentil stew')).toBeOnTheScreen();
});
