import { screen, userEvent } from '@testing-library/react-native';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { Fakes } from '../../../../../dev/fakes/app/fakes.ts';
import {
  buildCreateRecipe,
  buildUpdateRecipe,
} from '../../../../../test/support/imported-recipes.ts';
import { buildAddItem, buildCheckItem } from '../../../../../test/support/mutations.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp } from '../../test/render-app.tsx';

async function renderListOnFullDevice(mutations: Mutation[]) {
  const fakes = new Fakes(process.env.API_URL!);
  fakes.reportError = jest.fn();
  await renderApp({
    fakes,
    path: '/groceries',
    prepare: ({ client }) => client.applyMutations(mutations).outcome,
  });
  fakes.storage.isFull = true;
}

test('checking an item on a full device says that the storage is full', async () => {
  await renderListOnFullDevice([buildAddItem('milk')]);

  await userEvent.press(await screen.findByRole('checkbox', { name: /milk/i }));

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

test('the confirmation of an action does not replace the notice of a full device', async () => {
  await renderListOnFullDevice([buildAddItem('milk'), buildCheckItem('milk')]);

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
