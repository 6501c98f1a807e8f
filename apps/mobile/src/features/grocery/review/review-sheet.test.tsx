import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  findCheckbox,
  pressButton,
  pressCheckbox,
  renderGroceries,
} from '../test/render-groceries.ts';
import { buildPlanRecipe } from '../test/sample-mutations.ts';
import { selectGroceryItems } from '../use-grocery-items.ts';

/** For 4 servings, this recipe has 1 cup of milk and the next has 250 ml. */
const ORZO_ID = 'creamy-mushroom-orzo';
const CHOWDER_ID = 'smoked-salmon-chowder';
const WEEK_PATH = '/grocery-review?weekStart=2027-03-07';
const ADD_BUTTON_NAME = /^Add \d+ items?$/;

async function addOnlyMilk(recipeId: string) {
  await act(() => router.push(`/grocery-review?recipeId=${recipeId}&servings=4`));
  await pressButton('Deselect all: To buy');
  await pressCheckbox(/^Milk/);
  await pressButton('Add 1 item');
}

it('acceptance 3: merges 1 cup and 250 ml of milk into 490 ml with both sources', async () => {
  await renderGroceries();
  await addOnlyMilk(ORZO_ID);
  await findCheckbox('Milk, 240 ml');
  await addOnlyMilk(CHOWDER_ID);

  expect(await findCheckbox(/^Milk/)).toHaveAccessibleName('Milk, 490 ml');
  await pressButton('Edit Milk, for 2 dinners');
  expect(await screen.findByText(/Orzo/)).toBeOnTheScreen();
  expect(screen.getByText(/Chowder/)).toBeOnTheScreen();
});

it('merges the recipes of the week from today on', async () => {
  await renderGroceries([
    buildPlanRecipe(CHOWDER_ID, '2027-03-08'),
    buildPlanRecipe(CHOWDER_ID, '2027-03-09'),
    buildPlanRecipe(CHOWDER_ID, '2027-03-13'),
    buildPlanRecipe(CHOWDER_ID, '2027-03-14'),
  ]);
  await pressButton('Add this week');
  expect(await findCheckbox('Milk, 500 ml')).toBeChecked();
});

it('starts with the staples deselected', async () => {
  await renderGroceries([buildPlanRecipe(ORZO_ID, '2027-03-09')], WEEK_PATH);
  await screen.findByRole('heading', { name: 'You probably have' });
  expect(await findCheckbox(/salt/i)).not.toBeChecked();
});

it('offers nothing new on a second review and remembers an exclusion', async () => {
  await renderGroceries([buildPlanRecipe(CHOWDER_ID, '2027-03-09')]);
  await pressButton('Add this week');
  await pressCheckbox('Milk, 250 ml');
  await pressButton(ADD_BUTTON_NAME);

  await pressButton('Add this week');

  await screen.findByText('Your list is up to date.');
  expect(await findCheckbox('Milk, 250 ml')).not.toBeChecked();
});

it('lists a plan entry at the reviewed servings', async () => {
  const path = `/grocery-review?recipeId=${CHOWDER_ID}&servings=8&planEntryId=2027-03-09`;
  const { client } = await renderGroceries([buildPlanRecipe(CHOWDER_ID, '2027-03-09')], path);
  await pressButton(ADD_BUTTON_NAME);
  const milk = selectGroceryItems(client.store.getState()).find((item) => item.foodKey === 'milk');
  expect(milk?.amount).toEqual({ quantity: 500, unit: 'ml' });
});

it('does not offer a recipe again that is listed through the plan', async () => {
  await renderGroceries([buildPlanRecipe(CHOWDER_ID, '2027-03-09')]);
  await pressButton('Add this week');
  await pressButton(ADD_BUTTON_NAME);
  await act(() => router.push(`/grocery-review?recipeId=${CHOWDER_ID}&servings=4`));
  expect(await screen.findByText('Your list is up to date.')).toBeOnTheScreen();
});

it('has nothing to add for leftovers', async () => {
  await renderGroceries([buildPlanRecipe(null, '2027-03-11')], WEEK_PATH);
  expect(await screen.findByRole('heading', { name: 'Nothing to add' })).toBeOnTheScreen();
});

it('names a signature recipe that the user has no access to', async () => {
  await renderGroceries([buildPlanRecipe('lomo-saltado', '2027-03-09')], WEEK_PATH);
  expect(
    await screen.findByText(/^Not included without a subscription: .*Lomo Saltado/),
  ).toBeOnTheScreen();
});
