import { screen } from '@testing-library/react-native';
import { pressControl } from '../../test/press-control.ts';
import { renderApp } from '../../test/render-app.tsx';

const RECIPE_PATH = '/recipe/sticky-tofu-and-broccoli';

test('choosing Dish Saver shows how its result differs', async () => {
  await renderApp({ path: '/recipe/crispy-black-bean-tacos' });
  await screen.findByRole('radio', { name: /Dish Saver/ });
  expect(screen.queryByText(/baked instead of fried/)).not.toBeOnTheScreen();

  await pressControl('radio', /Dish Saver/);

  expect(screen.getByText(/baked instead of fried/)).toBeOnTheScreen();
});

test('the alternatives to rice pouches are for the chosen servings', async () => {
  await renderApp({ path: RECIPE_PATH, session: { profile: { defaultServings: 6, units: 'us' } } });

  expect(await screen.findByText(/6 cups leftover rice.*2 cups white rice/)).toBeOnTheScreen();
});

test('the preparation page offers the alternatives to rice pouches', async () => {
  await renderApp({ path: RECIPE_PATH });

  await pressControl('button', /Start cooking/);

  await screen.findByRole('heading', { name: 'Get ready' });
  expect(screen.getByText('No rice pouches?')).toBeVisible();
});

test('the preparation page lists the hand tools of the chosen strategy', async () => {
  await renderApp({ path: RECIPE_PATH });
  await pressControl('radio', /Dish Saver/);

  await pressControl('button', /Start cooking/);

  expect(await screen.findByText('grater')).toBeVisible();
});
