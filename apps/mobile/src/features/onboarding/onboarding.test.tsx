import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { ACCOUNT_ENDPOINTS } from '@weeknight/core/account/account-endpoints.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp } from '../../test/render-app.tsx';
import { getGroceryList } from '../plan/test/plan-groceries.ts';

const NEW_USER = { profile: { isOnboarded: false, displayName: '' } };

test('finishing saves every choice on the server', async () => {
  const { client } = await renderApp({ session: NEW_USER });

  await pressControl('checkbox', 'Vegetarian');
  await pressControl('checkbox', 'Gluten-free');
  await pressControl('checkbox', 'Sesame');
  await pressControl('button', 'Continue');
  await pressControl('button', 'Skip for now');
  await userEvent.paste(await screen.findByLabelText('Your name'), ' Sam ');
  await pressControl('button', 'Decrease servings');
  await pressControl('radio', 'Metric');
  await pressControl('button', 'Start planning');
  await client.synchronize();

  const { user } = await client.api.requestJson(ACCOUNT_ENDPOINTS.getAccount);
  expect(user).toMatchObject({
    displayName: 'Sam',
    diets: ['vegetarian', 'gluten-free'],
    allergens: ['sesame'],
    defaultServings: 3,
    units: 'metric',
    isOnboarded: true,
  });
});

test('finishing opens Home', async () => {
  await renderApp({ session: NEW_USER, path: '/onboarding/profile' });
  await userEvent.paste(await screen.findByLabelText('Your name'), 'Sam');

  await pressControl('button', 'Start planning');

  expect(await screen.findByRole('heading', { name: 'This Week' })).toBeOnTheScreen();
});

test('pressing a selected diet deselects it', async () => {
  await renderApp({ session: { profile: { isOnboarded: false, diets: ['vegan'] } } });

  await pressControl('checkbox', 'Vegan');

  expect(screen.getByRole('checkbox', { name: 'Vegan' })).not.toBeChecked();
});

test('a blank name is rejected', async () => {
  await renderApp({ session: NEW_USER, path: '/onboarding/profile' });
  await userEvent.paste(await screen.findByLabelText('Your name'), '  ');

  await pressControl('button', 'Start planning');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');
});

test('units default to those of the device locale', async () => {
  await renderApp({
    session: NEW_USER,
    path: '/onboarding/profile',
    prepare: ({ fakes }) => {
      fakes.deviceLocale.unitSystem = 'metric';
    },
  });

  expect(await screen.findByRole('radio', { name: 'Metric' })).toBeChecked();
});

test('going back from the first step signs out after a confirmation', async () => {
  const { fakes } = await renderApp({ session: NEW_USER });

  await pressControl('button', 'Back');
  fakes.dialogPresenter.pressButton('Sign out');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('the name is kept after going back a step', async () => {
  await renderApp({ session: NEW_USER });
  await pressControl('button', 'Continue');
  await pressControl('button', 'Skip for now');
  await userEvent.paste(await screen.findByLabelText('Your name'), 'Sam');

  await pressControl('button', 'Back');
  await pressControl('button', 'Skip for now');

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Sam');
});

test('an eater added during onboarding is listed', async () => {
  await renderApp({ session: NEW_USER, path: '/onboarding/eaters' });

  await pressControl('button', /^Add someone/);
  await userEvent.paste(await screen.findByLabelText('Name'), 'Mia');
  await pressControl('checkbox', 'Mushrooms');
  await pressControl('radio', 'None');
  await pressControl('button', 'Save');

  expect(await screen.findByText('No mushrooms · Mild only')).toBeOnTheScreen();
});

test('seven presses and a name put a first recipe on the list', async () => {
  const app = await renderApp({ session: NEW_USER });

  await pressControl('button', 'Continue');
  await pressControl('button', 'Skip for now');
  await userEvent.paste(await screen.findByLabelText('Your name'), 'Sam');
  await pressControl('button', 'Start planning');
  await pressControl('button', 'Browse');
  await userEvent.press(
    (await screen.findAllByRole('button', { name: /^(?!.*Signature).*to wash/ }))[0]!,
  );
  await pressControl('button', 'Add to plan');
  await pressControl('button', /^Add to to/);

  await waitFor(() => expect(getGroceryList(app).items).not.toEqual([]));
});
