import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressControl } from '../../../test/press-control.ts';
import { buildAddMutation } from '../../plan/test/plan-scenario.ts';
import { findCheckbox, renderGroceries } from '../test/render-groceries.ts';
import { selectGroceryItems } from '../use-grocery-items.ts';

/** For 4 servings, this recipe has 1 cup of milk and the next has 250 ml. */
const ORZO_ID = 'creamy-mushroom-orzo';
const CHOWDER_ID = 'smoked-salmon-chowder';
const WEEK_PATH = '/grocery-review?weekStart=2027-03-07';
const ADD_BUTTON_NAME = /^Add \d+ items?$/;

async function addOnlyMilk(recipeId: string) {
  await act(() => router.push(`/grocery-review?recipeId=${recipeId}&servings=4`));
  await pressControl('button', 'Deselect all: To buy');
  await pressControl('checkbox', /^Milk/);
  await pressControl('button', 'Add 1 item');
}

it('acceptance 3: merges 1 cup and 250 ml of milk into 490 ml with both sources', async () => {
  await renderGroceries();
  await addOnlyMilk(ORZO_ID);
  await findCheckbox('Milk, 240 ml');
  await addOnlyMilk(CHOWDER_ID);

  expect(await findCheckbox(/^Milk/)).toHaveAccessibleName('Milk, 490 ml');
  await pressControl('button', 'Edit Milk, for 2 dinners');
  expect(await screen.findByText(/Orzo/)).toBeOnTheScreen();
  expect(screen.getByText(/Chowder/)).toBeOnTheScreen();
});

it('merges the recipes of the seven nights from today, across the end of the week', async () => {
  await renderGroceries([
    buildAddMutation('2027-03-08', CHOWDER_ID),
    buildAddMutation('2027-03-09', CHOWDER_ID),
    buildAddMutation('2027-03-15', CHOWDER_ID),
    buildAddMutation('2027-03-16', CHOWDER_ID),
  ]);
  await pressControl('button', 'Add this week');
  expect(await findCheckbox('Milk, 500 ml')).toBeChecked();
});

it('starts with the staples deselected', async () => {
  await renderGroceries([buildAddMutation('2027-03-09', ORZO_ID)], WEEK_PATH);
  await screen.findByRole('heading', { name: 'You probably have' });
  expect(await findCheckbox(/salt/i)).not.toBeChecked();
});

it('offers nothing new on a second review and remembers an exclusion', async () => {
  await renderGroceries([buildAddMutation('2027-03-09', CHOWDER_ID)]);
  await pressControl('button', 'Add this week');
  await pressControl('checkbox', 'Milk, 250 ml');
  await pressControl('button', ADD_BUTTON_NAME);

  await pressControl('button', 'Add this week');

  await screen.findByText('Your list is up to date.');
  expect(await findCheckbox('Milk, 250 ml')).not.toBeChecked();
});

it('lists a plan entry at the reviewed servings', async () => {
  const path = `/grocery-review?recipeId=${CHOWDER_ID}&servings=8&planEntryId=entry-2027-03-09`;
  const { client } = await renderGroceries([buildAddMutation('2027-03-09', CHOWDER_ID)], path);
  await pressControl('button', ADD_BUTTON_NAME);
  const milk = selectGroceryItems(client.store.getState()).find((item) => item.foodKey === 'milk');
  expect(milk?.amount).toEqual({ quantity: 500, unit: 'ml' });
});

it('does not offer a recipe again that is listed through the plan', async () => {
  await renderGroceries([buildAddMutation('2027-03-09', CHOWDER_ID)]);
  await pressControl('button', 'Add this week');
  await pressControl('button', ADD_BUTTON_NAME);
  await act(() => router.push(`/grocery-review?recipeId=${CHOWDER_ID}&servings=4`));
  expect(await screen.findByText('Your list is up to date.')).toBeOnTheScreen();
});

describe('after planning a recipe for 8 that was listed for 4', () => {
  beforeEach(async () => {
    await renderGroceries();
    await addOnlyMilk(CHOWDER_ID);
    await act(() => router.push(`/plan/add?recipeId=${CHOWDER_ID}&servings=8`));
    await pressControl('button', 'Add to tonight');
  });

  it('lists the planned quantity', async () => {
    expect(await findCheckbox('Milk, 500 ml')).toBeOnTheScreen();
  });

  it('restores the listed quantity on Undo', async () => {
    await pressControl('button', 'Undo');
    expect(await findCheckbox('Milk, 250 ml')).toBeOnTheScreen();
  });
});

it('has nothing to add for leftovers', async () => {
  await renderGroceries([buildAddMutation('2027-03-11', null, { kind: 'leftovers' })], WEEK_PATH);
  expect(await screen.findByRole('heading', { name: 'Nothing to add' })).toBeOnTheScreen();
});

it('names a signature recipe that the user has no access to', async () => {
  await renderGroceries([buildAddMutation('2027-03-09', 'lomo-saltado')], WEEK_PATH);
  expect(
    await screen.findByText(/^Not included without Weeknight Plus: .*Lomo Saltado/),
  ).toBeOnTheScreen();
});
