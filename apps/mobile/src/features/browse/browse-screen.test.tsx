import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { buildCreateRecipe } from '../../../../../test/support/imported-recipes.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp } from '../../test/render-app.tsx';
import { addMember, getHousehold } from '../household/test/test-household.ts';
import { checkAllItems } from '../plan/test/plan-groceries.ts';
import { buildAddMutation, TODAY, TOMORROW } from '../plan/test/plan-scenario.ts';
import { getEntry, renderPlan } from '../plan/test/render-plan.ts';

async function enterQuery(query: string) {
  await userEvent.paste(await screen.findByLabelText('Search recipes'), query);
}

test('themed rows show until a query is entered', async () => {
  await renderApp({ path: '/browse' });
  await screen.findByText('On the table in 15');

  await enterQuery('salmon');

  await waitFor(() => expect(screen.queryByText('On the table in 15')).not.toBeOnTheScreen());
});

test('search works offline', async () => {
  await renderApp({
    path: '/browse',
    prepare: ({ fakes }) => fakes.networkMonitor.setOnline(false),
  });

  await enterQuery('ditalini ceci');

  expect(await screen.findByText('Pasta e Ceci')).toBeOnTheScreen();
  expect(screen.getByText('Offline. Recipes and search still work.')).toBeOnTheScreen();
});

test('the diet filter starts from the profile', async () => {
  await renderApp({ path: '/browse', session: { profile: { diets: ['vegan'] } } });

  expect(await screen.findByRole('checkbox', { name: 'Vegan' })).toBeChecked();
});

test('new diets in the profile replace the chosen diet filter', async () => {
  const { client } = await renderApp({ path: '/browse' });
  await pressControl('checkbox', 'Vegan');

  client.updateProfile({ diets: ['gluten-free'] });

  await waitFor(() => expect(screen.getByRole('checkbox', { name: 'Gluten-free' })).toBeChecked());
  expect(screen.getByRole('checkbox', { name: 'Vegan' })).not.toBeChecked();
});

test('clearing the filters reveals the matches that they excluded', async () => {
  await renderApp({ path: '/browse', session: { profile: { diets: ['vegan'] } } });
  await enterQuery('miso salmon');

  await pressControl('button', 'Clear filters');

  expect(await screen.findByText('Miso Salmon Bowl')).toBeOnTheScreen();
});

test('a recipe opens on the strategy that satisfies the filters', async () => {
  await renderApp({ path: '/browse' });
  await enterQuery('ceci');
  await pressControl('checkbox', '1 to wash');

  await pressControl('button', /Pasta e Ceci.*min/);

  expect(await screen.findByRole('radio', { name: /Dish Saver/ })).toBeChecked();
});

test('a card shows the time at which Recipe Detail opens', async () => {
  const { client } = await renderApp({
    path: '/browse',
    session: { profile: { defaultServings: 8 } },
  });
  await enterQuery('kung pao chicken');

  const card = await screen.findByRole('button', { name: /Kung Pao Chicken.*min/ });

  const recipe = client.store.getState().catalog.find(({ id }) => id === 'kung-pao-chicken')!;
  const minutes = recipe.strategies.quickest.minutesByServings![7];
  expect(within(card).getByText(`${minutes} min`)).toBeOnTheScreen();
});

test('a filter chosen in the sheet applies to Browse', async () => {
  await renderApp({ path: '/browse' });
  await pressControl('button', 'Filters');

  await userEvent.press(within(await screen.findByTestId('sheet')).getByText('≤15 min'));
  await pressControl('button', /^Show \d+ dinners$/);

  expect(await screen.findByRole('checkbox', { name: '≤15 min' })).toBeChecked();
});

test('a recipe with satay sauce is hidden from a user with a peanut allergy', async () => {
  const creation = buildCreateRecipe({
    title: 'Friday Skewers',
    ingredients: ['3 tbsp satay sauce'],
  });
  await renderApp({
    path: '/browse',
    session: { isSubscribed: true, profile: { allergens: ['peanut'] } },
    prepare: ({ client }) => client.applyMutations([creation]),
  });

  await enterQuery('friday skewers');

  expect(
    await screen.findByText('Hidden for you: 1 dinner that may contain peanuts.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Friday Skewers')).not.toBeOnTheScreen();
});

test('the notice names the household member whose allergen hides recipes', async () => {
  const app = await renderApp({ path: '/browse', session: { sampleStartDate: true } });

  await addMember(getHousehold(app).inviteCode, { displayName: 'Casey', allergens: ['sesame'] });

  expect(
    await screen.findByText(/^Hidden for Casey: \d+ dinners that may contain sesame/),
  ).toBeOnTheScreen();
});

test('a suggestion replaces a query without results', async () => {
  await renderApp({ path: '/browse' });
  await enterQuery('wellington');

  await pressControl('button', 'Italian');

  expect(screen.getByLabelText('Search recipes')).toHaveDisplayValue('Italian');
});

test('a signature recipe opens the Paywall for a free user', async () => {
  await renderApp({ path: '/browse' });
  await enterQuery('poivre');

  await pressControl('button', /Steak au Poivre/);

  expect(await screen.findByText('One subscription feeds the whole household')).toBeOnTheScreen();
});

test('a catalog that failed to load can be retried', async () => {
  const { fakes } = await renderApp({
    path: '/browse',
    session: null,
    prepare: async (app) => {
      app.fakes.network.setMode('offline');
      await app.client.startSession(await app.fakes.devApi.createSession({}));
    },
  });
  const errorState = (await screen.findByText('Couldn’t load the recipes')).parent!.parent!;

  fakes.network.setMode('online');
  await userEvent.press(within(errorState).getByText('Try again'));

  expect(await screen.findByText('On the table in 15')).toBeOnTheScreen();
});

test('a card names the eater whom its recipe does not suit', async () => {
  await renderPlan({
    path: '/browse',
    mutations: [
      { type: 'addEater', id: 'mia', displayName: 'Mia' },
      { type: 'updateEater', id: 'mia', dislikeChanges: { added: ['salmon'], removed: [] } },
    ],
  });

  await enterQuery('miso salmon bowl');

  expect(
    await screen.findByRole('button', { name: /Miso Salmon Bowl.*Not for Mia: .*salmon/ }),
  ).toBeOnTheScreen();
});

test('a card plans its recipe', async () => {
  const app = await renderPlan({ path: '/browse' });
  await enterQuery('miso salmon');

  await pressControl('button', 'Plan Miso Salmon Bowl');
  await pressControl('button', /^Add to tonight/i);

  expect(getEntry(app, TODAY)?.recipeId).toBe('miso-salmon-bowl');
});

test('the Favorites filter leaves the loved recipes', async () => {
  await renderPlan({
    path: '/browse',
    mutations: [
      { type: 'setRecipeFeedback', id: 'miso-salmon-bowl', rating: 'loved' },
      { type: 'setRecipeFeedback', id: 'pasta-e-ceci', rating: 'fine' },
    ],
  });

  await pressControl('checkbox', 'Favorites');

  expect(await screen.findByLabelText(/^Plan (?!my week)/)).toHaveAccessibleName(
    'Plan Miso Salmon Bowl',
  );
});

test('a diet filter adapts a recipe instead of hiding it', async () => {
  await renderApp({ path: '/browse' });
  await enterQuery('chicken adobo');

  await pressControl('checkbox', 'Gluten-free');

  expect(
    await screen.findByRole('button', { name: /Adobo.*Gluten-free with tamari/ }),
  ).toBeOnTheScreen();
});

test('the purchases of a removed entry lead to "Uses what you have"', async () => {
  await renderPlan({
    path: '/browse',
    prepare: (app) => {
      app.client.applyMutations([buildAddMutation(TOMORROW, 'smoky-chicken-tacos')]);
      checkAllItems(app);
    },
    mutations: [
      { type: 'updatePlanEntries', ids: [`entry-${TOMORROW}`], changes: { deleted: true } },
    ],
  });

  expect(await screen.findByText('Uses what you have')).toBeOnTheScreen();
});
