import { screen, waitFor, within } from '@testing-library/react-native';
import { pressControl } from '../../test/press-control.ts';
import { buildAddMutation } from '../plan/test/plan-scenario.ts';
import {
  findCheckbox,
  queryCheckbox,
  renderGroceries,
  setSwitch,
} from './test/render-groceries.ts';
import { buildAddItems } from './test/sample-mutations.ts';

const GARLIC_LABEL = 'Garlic (4 cloves needed), 1 head';
const OTHER_FOOD_KEYS = [
  'eggs',
  'crushed tomatoes',
  'red bell peppers',
  'onions',
  'ground cumin',
  'paprika',
  'red pepper flakes',
  'feta',
  'parsley',
  'pitas',
];

/** Plans Shakshuka with only its garlic, so that the virtualized list renders every section. */
function buildGarlicEntry(date: string) {
  return buildAddMutation(date, 'shakshuka-with-feta', { excludedFoodKeys: OTHER_FOOD_KEYS });
}

describe('with garlic for tomorrow', () => {
  const renderList = () => renderGroceries([buildGarlicEntry('2027-03-10')]);

  it('shows a cleared purchase under "At home" with its date', async () => {
    await renderList();
    await pressControl('checkbox', GARLIC_LABEL);
    await pressControl('button', 'Clear checked');
    expect(await screen.findByText('Bought today · uses 4 cloves')).toBeOnTheScreen();
  });

  it('lists a food that was marked as in stock again on "Need it"', async () => {
    await renderList();
    await pressControl('button', 'Edit Garlic');
    await pressControl('button', 'I have this');
    await pressControl('button', 'Need it: Garlic');
    expect(await findCheckbox(GARLIC_LABEL)).not.toBeChecked();
  });

  it('lists a food again after "I always have this" is turned off', async () => {
    await renderList();
    await pressControl('button', 'Edit Garlic');
    await pressControl('button', 'I always have this');
    await pressControl('button', /^Garlic.*Always at home/);
    await setSwitch('I always have this', false);
    await pressControl('button', 'Done');
    expect(await findCheckbox(GARLIC_LABEL)).toBeOnTheScreen();
  });

  it('stops saying that the shopping is done when another entry needs more', async () => {
    const { client } = await renderList();
    await pressControl('checkbox', GARLIC_LABEL);
    await screen.findByText('The shopping is done.');
    client.applyMutations([buildAddMutation('2027-03-11', 'gyudon')]);
    await screen.findByRole('button', { name: '2 dinners, Mar 10 – 11' });
    expect(screen.queryByText('The shopping is done.')).toBeNull();
  });

  it('removes the items of an entry that needs no shopping', async () => {
    await renderList();
    await pressControl('button', '1 dinner, Mar 10');
    await setSwitch('Shakshuka with Feta', false);
    await pressControl('button', 'Done');
    await screen.findByRole('button', { name: 'No dinners' });
    expect(queryCheckbox(GARLIC_LABEL)).toBeNull();
  });

  it('restores the deleted foods', async () => {
    await renderList();
    await pressControl('button', '1 dinner, Mar 10');
    await pressControl('button', 'Put back');
    await pressControl('button', 'Done');
    expect(await findCheckbox('Eggs, 8')).toBeOnTheScreen();
  });
});

it('keeps the items of an entry in two weeks under a collapsed "Later"', async () => {
  await renderGroceries([buildGarlicEntry('2027-03-23'), buildAddItems('foil')]);
  expect(within(await screen.findByTestId('grocery-list')).getByText('1 to buy')).toBeOnTheScreen();
  expect(queryCheckbox(/^Garlic/)).toBeNull();
  await pressControl('button', /^Later.*1 item for dinners from Mar 23/);
  expect(await findCheckbox('Garlic (4 cloves needed, for Mar 23), 1 head')).toBeOnTheScreen();
});

describe('with a signature recipe and no entitlement', () => {
  beforeEach(() =>
    renderGroceries([
      buildAddMutation('2027-03-10', 'brown-butter-scallops'),
      buildAddItems('foil'),
    ]),
  );

  it('explains why the ingredients are missing', async () => {
    await pressControl('button', 'See why');
    expect(await screen.findByText(/It needs a subscription\./)).toBeOnTheScreen();
  });

  it('does not say that the shopping is done', async () => {
    await pressControl('checkbox', 'Foil');
    await waitFor(() => expect(queryCheckbox('Foil')).toBeChecked());
    expect(screen.queryByText(/The shopping is done/)).toBeNull();
  });
});
