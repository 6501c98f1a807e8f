import { screen } from '@testing-library/react-native';
import { Fakes } from '../../../../../dev/fakes/app/fakes.ts';
import { buildAddPlanEntry } from '../../../../../test/support/mutations.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp } from '../../test/render-app.tsx';

const RECIPE_ID = 'burst-tomato-spaghetti';

/** Maps JSON that this release sends to JSON that only a later one would. */
const NEWER_JSON = {
  '"large pot"': '"air fryer"',
  '"sesame"': '"mustard"',
  '"vegetarian"': '"low-fodmap"',
  '"Produce"': '"Farm Stand"',
  '"form":"pasta"': '"form":"casserole"',
  '"mainProtein":"vegetable"': '"mainProtein":"seitan"',
  '"status":"active"': '"status":"gifted"',
};

function renderWithNewerServer(options: Parameters<typeof renderApp>[0]) {
  const fakes = new Fakes(process.env.API_URL!);
  fakes.fetch = async (url, init) => {
    const response = await fakes.network.fetch(url, init);
    async function readNewerJson() {
      let json = JSON.stringify(await response.json());
      for (const [current, newer] of Object.entries(NEWER_JSON))
        json = json.replaceAll(current, newer);
      return JSON.parse(json);
    }
    return { status: response.status, headers: response.headers, json: readNewerJson };
  };
  return renderApp({ ...options, fakes });
}

test('a recipe shows an unknown diet', async () => {
  await renderWithNewerServer({ path: `/recipe/${RECIPE_ID}` });

  expect(await screen.findByText(/Low.fodmap/)).toBeOnTheScreen();
});

test('Cook Mode shows unknown equipment', async () => {
  await renderWithNewerServer({ path: `/recipe/${RECIPE_ID}` });

  await pressControl('button', 'Start cooking');

  expect(await screen.findAllByText(/air fryer/i)).not.toHaveLength(0);
});

test('Household shows a member’s unknown diet and allergen', async () => {
  await renderWithNewerServer({
    path: '/household',
    session: { profile: { diets: ['vegetarian'], allergens: ['sesame'] } },
    prepare: ({ client }) => client.households.createHousehold('Home', false),
  });

  expect(await screen.findByText(/Low.fodmap · Avoids mustard/)).toBeOnTheScreen();
});

test('the picker shows an unknown allergen as selected', async () => {
  await renderWithNewerServer({
    path: '/eaters',
    session: { profile: { allergens: ['sesame'] } },
  });

  await pressControl('button', /^(\w )?You/);

  expect(await screen.findByRole('checkbox', { name: 'Mustard' })).toBeChecked();
});

test('an unknown allergen passes no recipe in Browse', async () => {
  await renderWithNewerServer({ path: '/browse', session: { profile: { allergens: ['sesame'] } } });

  expect(await screen.findByText('Ruled out by allergies')).toBeOnTheScreen();
});

test('the list shows an unknown aisle', async () => {
  await renderWithNewerServer({
    path: '/groceries',
    prepare: ({ client }) => client.applyMutations([buildAddPlanEntry(RECIPE_ID, null)]),
  });

  expect(await screen.findByText('Farm Stand')).toBeOnTheScreen();
});

test('Settings shows a subscription with an unknown status', async () => {
  await renderWithNewerServer({ path: '/settings', session: { isSubscribed: true } });

  expect(await screen.findByText('Your store account has the details.')).toBeOnTheScreen();
});
