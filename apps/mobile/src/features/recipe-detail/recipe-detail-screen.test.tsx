import { act, screen, userEvent, within } from '@testing-library/react-native';
import { getCalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { router } from 'expo-router';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, type TestApp } from '../../test/render-app.tsx';
import { createHousehold } from '../household/test/test-household.ts';
import { buildAddMutation } from '../plan/test/plan-scenario.ts';

const PASTA_PATH = '/recipe/pasta-e-ceci';
const SIGNATURE_PATH = '/recipe/steak-au-poivre';
const PLAN_ENTRY_ID = '7b0e1c1e-5a3f-4c57-9d55-0f6a3c2b8e41';

function planPastaForSeven({ client, fakes }: TestApp) {
  const today = getCalendarDate(fakes.clock.getTime());
  client.applyMutations([
    buildAddMutation(today, 'pasta-e-ceci', {
      id: PLAN_ENTRY_ID,
      strategy: 'dishSaver',
      servings: 7,
    }),
  ]);
}

describe('servings and strategy', () => {
  test('acceptance 2: 200 g of pasta for 4 becomes 300 g for 6', async () => {
    await renderApp({ path: PASTA_PATH, session: { profile: { units: 'metric' } } });
    await screen.findByText('200 g ditalini');

    await pressControl('button', 'Increase servings');
    await pressControl('button', 'Increase servings');

    expect(screen.getByText('300 g ditalini')).toBeOnTheScreen();
  });

  test('acceptance 6: Dish Saver changes the steps, equipment and total time', async () => {
    await renderApp({ path: PASTA_PATH });
    expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
      /19 min1 pan, 1 board, 1 bowl$/,
    );

    await pressControl('radio', /Dish Saver/);

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/28 min1 pan$/);
    expect(screen.getByText(/^Smash and peel the garlic/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Finely chop the garlic/)).not.toBeOnTheScreen();
  });

  test.each([
    [1, 'Decrease servings'],
    [12, 'Increase servings'],
  ])('at %i servings, "%s" is disabled', async (defaultServings, name) => {
    await renderApp({ path: PASTA_PATH, session: { profile: { defaultServings } } });

    expect(await screen.findByRole('button', { name })).toBeDisabled();
  });

  test('the ready time is the current time plus the total time', async () => {
    await renderApp({
      path: PASTA_PATH,
      prepare: ({ fakes }) => fakes.clock.setTime(new Date(2027, 0, 12, 17, 48).getTime()),
    });

    expect(await screen.findByText(/^Ready at (6|18):07/)).toBeOnTheScreen();
  });

  test('Recipe Detail and Cook Mode agree on the ready time for 12', async () => {
    await renderApp({
      path: '/recipe/chicken-adobo',
      session: { profile: { defaultServings: 12 } },
      prepare: ({ fakes }) => jest.spyOn(fakes.clock, 'getTime').mockReturnValue(Date.now()),
    });
    const readyText = (await screen.findByText(/^Ready at/)).children.join('');

    await pressControl('button', 'Start cooking');
    await screen.findByText('Get ready');

    expect(screen.getAllByText(/^Ready at/).at(-1)).toHaveTextContent(readyText);
  });

  test('a step that 12 servings do not fit says "In 3 batches"', async () => {
    await renderApp({
      path: '/recipe/chicken-adobo',
      session: { profile: { defaultServings: 12 } },
    });

    expect((await screen.findAllByText('In 3 batches'))[0]).toBeOnTheScreen();
  });

  test('an invalid strategy parameter selects Quickest', async () => {
    await renderApp({ path: `${PASTA_PATH}?strategy=slowest` });

    expect(await screen.findByRole('radio', { name: /Quickest/ })).toBeChecked();
  });

  test('the grocery list gets the chosen servings', async () => {
    await renderApp({ path: PASTA_PATH, session: { profile: { units: 'metric' } } });
    await pressControl('button', 'Increase servings');

    await pressControl('button', 'Add to grocery list');
    await act(() => router.dismissTo('/groceries'));

    expect(await screen.findByRole('checkbox', { name: /Ditalini.*250 g/ })).toBeOnTheScreen();
  });
});

describe('a recipe for 4 that is planned for 7', () => {
  test('opens from Home with the planned servings and strategy', async () => {
    await renderApp({ prepare: planPastaForSeven });

    await pressControl('button', 'View Pasta e Ceci');

    expect(await screen.findByText('7 servings')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Dish Saver/ })).toBeChecked();
  });

  test('starts Cook Mode with the planned servings and strategy', async () => {
    await renderApp({ prepare: planPastaForSeven });
    await pressControl('button', 'View Pasta e Ceci');

    await pressControl('button', 'Start cooking');

    expect(await screen.findByText(/Dish Saver · 7 servings/)).toBeOnTheScreen();
  });

  test('saves changed servings to the plan entry on request', async () => {
    const { client } = await renderApp({
      path: `${PASTA_PATH}?planEntryId=${PLAN_ENTRY_ID}`,
      prepare: planPastaForSeven,
    });
    await pressControl('button', 'Increase servings');

    await pressControl('button', 'Update plan');

    expect(client.store.getState().sharedRows.planEntries.get(PLAN_ENTRY_ID)?.servings).toBe(8);
  });
});

describe('a tahini recipe in a household where Casey avoids sesame', () => {
  async function openTahiniRecipe() {
    const inviteCode = await createHousehold({
      profile: { displayName: 'Casey', allergens: ['sesame'] },
    });
    await renderApp({
      path: '/recipe/ful-medames',
      prepare: ({ client }) => client.households.joinHousehold(inviteCode, false),
    });
  }

  test('names Casey and tahini', async () => {
    await openTahiniRecipe();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Casey avoids sesame: this has tahini.',
    );
  });

  test('names Casey and tahini again when it is planned', async () => {
    await openTahiniRecipe();

    await pressControl('button', 'Add to plan');

    expect(within(await screen.findByTestId('sheet')).getByText(/Casey.*tahini/)).toBeOnTheScreen();
  });
});

describe('a signature recipe', () => {
  test('shows its flavor profile and technique to a subscriber', async () => {
    await renderApp({ path: SIGNATURE_PATH, session: { isSubscribed: true } });

    expect(await screen.findByLabelText(/^Flavor profile: savory \d of 5/)).toBeOnTheScreen();
    expect(screen.getByText('Why it works')).toBeOnTheScreen();
  });

  test('offers the Paywall to a free user', async () => {
    await renderApp({ path: SIGNATURE_PATH });

    await userEvent.press(await screen.findByText('Unlock this dinner'));

    expect(await screen.findByText('One subscription feeds the whole household')).toBeOnTheScreen();
  });

  test('names a member whom it does not suit while it is restricted', async () => {
    await renderApp({
      path: SIGNATURE_PATH,
      session: { profile: { displayName: 'Casey', diets: ['vegan'] } },
    });

    expect(await screen.findByText('This dinner doesn’t suit Casey.')).toBeOnTheScreen();
  });

  test('shows its ingredients once the user gains access', async () => {
    const { client, fakes } = await renderApp({ path: SIGNATURE_PATH });
    await screen.findByText('Unlock this dinner');

    await fakes.devApi.createSession({
      email: client.store.getState().account!.user.email,
      isSubscribed: true,
    });
    await client.synchronize();

    expect(await screen.findByText('Ingredients')).toBeOnTheScreen();
  });
});

test('an unknown recipe id leads to Browse', async () => {
  await renderApp({ path: '/recipe/unknown' });

  await pressControl('button', 'Browse dinners');

  expect(await screen.findByLabelText('Search recipes')).toBeOnTheScreen();
});
