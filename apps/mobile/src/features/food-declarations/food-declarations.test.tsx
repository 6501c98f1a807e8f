import { act, screen, userEvent } from '@testing-library/react-native';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import {
  buildCreateRecipe,
  type RecipeFields,
} from '../../../../../test/support/imported-recipes.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, type TestApp } from '../../test/render-app.tsx';
import { addMember } from '../plan/test/render-plan.ts';

const SESAME_DECLARATION: Mutation = {
  type: 'declareFood',
  id: 'zorblax',
  name: 'zorblax',
  components: ['sesame'],
};

function renderImport(fields: RecipeFields, mutations: Mutation[] = []) {
  const creation = buildCreateRecipe({ ingredients: ['100 g peas', '1 tbsp zorblax'], ...fields });
  return renderApp({
    path: `/recipe/${creation.id}`,
    session: { isSubscribed: true, profile: { allergens: ['sesame'] } },
    prepare: ({ client }) => client.applyMutations([creation, ...mutations]),
  });
}

test('a declared allergen becomes a warning', async () => {
  await renderImport({});
  await pressControl('button', 'Tell us');

  await pressControl('checkbox', 'Sesame');
  await pressControl('button', 'Save');

  expect(await screen.findByText(/avoids sesame: this has zorblax\.$/)).toBeOnTheScreen();
});

test('Save is disabled until an answer is chosen', async () => {
  await renderImport({});

  await pressControl('button', 'Tell us');

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a changed declaration changes the labels', async () => {
  await renderImport({}, [SESAME_DECLARATION]);
  await pressControl('button', 'Change');

  await pressControl('checkbox', 'None of these');
  await pressControl('button', 'Save');

  expect(await screen.findByText('You said “zorblax” suits every diet.')).toBeOnTheScreen();
  expect(screen.getByText('Vegan · Gluten-free')).toBeOnTheScreen();
});

test('an allergen that arrives while the form is open is kept', async () => {
  const { client } = await renderImport({});
  await pressControl('button', 'Tell us');
  await pressControl('checkbox', 'Milk');

  await act(() => void client.applyMutations([SESAME_DECLARATION]));
  await pressControl('button', 'Save');

  expect(await screen.findByText(/avoids sesame: this has zorblax\.$/)).toBeOnTheScreen();
});

test('a removed declaration makes the food unknown again', async () => {
  await renderImport({}, [SESAME_DECLARATION]);
  await pressControl('button', 'Change');

  await pressControl('button', 'Remove answer');

  expect(await screen.findByText(/^We can’t check “zorblax”/)).toBeOnTheScreen();
});

test('saving one of several foods returns to their list', async () => {
  await renderImport({ ingredients: ['1 tbsp zorblax', '1 tsp quuxwort'] });
  await pressControl('button', 'Tell us');
  await pressControl('button', /^quuxwort/);

  await pressControl('checkbox', 'Milk');
  await pressControl('button', 'Save');

  expect(await screen.findByText('It contains milk')).toBeOnTheScreen();
  expect(screen.getByText('Not checked yet')).toBeOnTheScreen();
});

test('a suggested food is a hint rather than an alert', async () => {
  await renderImport({ ingredients: ['100 g peas'], steps: ['Boil the peas. Serve with tahini.'] });

  expect(await screen.findByText(/avoids sesame: skip the optional tahini\.$/)).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('another member’s declaration brings a recipe into Browse', async () => {
  let member!: TestApp;
  const { client } = await renderApp({
    path: '/browse',
    session: { isSubscribed: true, profile: { allergens: ['peanut'] } },
    prepare: async (app) => {
      member = await addMember(app, { displayName: 'Blair' });
      await app.client.applyMutations([
        buildCreateRecipe({ title: 'Quuxwort Bake', ingredients: ['1 tbsp zorblax'] }),
      ]).outcome;
    },
  });
  await userEvent.paste(await screen.findByRole('searchbox'), 'quuxwort');
  expect(screen.queryByText('Quuxwort Bake')).not.toBeOnTheScreen();

  await act(async () => {
    await member.client.applyMutations([SESAME_DECLARATION]).outcome;
    await client.synchronize();
  });

  expect(await screen.findByText('Quuxwort Bake')).toBeOnTheScreen();
});
