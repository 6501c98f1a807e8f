import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getCookingWeekdays } from '@weeknight/core/plan/plan-settings.ts';
import { pressControl } from '../../test/press-control.ts';
import type { TestApp } from '../../test/render-app.tsx';
import { buildAddMutation } from '../plan/test/plan-scenario.ts';
import { addMember, getEntry, pressInSheet } from '../plan/test/render-plan.ts';
import { MONDAY, renderProposal, TUESDAY } from './test/render-plan-week.ts';

const UNLOCKED_MONDAY = buildAddMutation(MONDAY, 'pasta-e-ceci', { locked: false });

function findCard(dateText: string) {
  return screen.findByRole('button', { name: new RegExp(`^${dateText}`) });
}

async function swapMondayForSalmon() {
  await pressControl('button', 'Swap Monday');
  await fireEvent.changeText(await screen.findByLabelText('Search dinners'), 'miso salmon');
  await pressInSheet('button', /^Miso Salmon Bowl/);
}

test('a recipe found in Swap stays when the week is proposed again', async () => {
  await renderProposal();
  await swapMondayForSalmon();
  await pressControl('button', 'Propose again');
  expect(await findCard('Mon 18')).toHaveTextContent(/Miso Salmon Bowl/);
});

test('Swap on the last date opens its options in a sheet', async () => {
  await renderProposal();
  await pressControl('button', 'Swap Saturday');
  expect(
    within(await screen.findByTestId('sheet')).getByText('Good with your week'),
  ).toBeOnTheScreen();
});

test('Swap offers the recipes of a collection', async () => {
  const creation = {
    type: 'createCollection' as const,
    id: 'ours',
    name: 'Ours',
    recipeIds: ['pasta-e-ceci'],
  };
  await renderProposal({ prepare: ({ client }) => client.applyMutations([creation], 'personal') });
  await pressControl('button', 'Swap Monday');
  await pressInSheet('radio', 'Ours');
  await pressInSheet('button', /^Pasta e Ceci/);
  expect(await findCard('Mon 18')).toHaveTextContent(/Pasta e Ceci.*From Ours/);
});

test('a week with every slot cleared can be saved', async () => {
  const app = await renderProposal({
    mutations: [UNLOCKED_MONDAY, { type: 'setCookingWeekdays', cookingWeekdays: [1] }],
  });
  await pressControl('button', 'Swap Monday');
  await pressControl('button', 'Clear night');
  await pressControl('button', 'Save the week');
  expect(getEntry(app, MONDAY)).toBeUndefined();
});

test('a light slot can be marked as busy', async () => {
  await renderProposal();
  await pressControl('button', 'Swap Monday');
  await pressControl('checkbox', 'Busy evening');
  await pressInSheet('button', 'Close');
  expect(await screen.findByText(/^Two busy nights\./)).toBeOnTheScreen();
});

test('busy and light are labeled as properties of the evening', async () => {
  await renderProposal();
  expect(await findCard('Mon 18')).toHaveTextContent(/Light evening/);
  expect(await findCard('Tue 19')).toHaveTextContent(/Busy evening/);
});

test('a deselected weekday is not planned', async () => {
  const app = await renderProposal();
  await pressControl('checkbox', 'Cook on Mondays');
  await pressControl('button', 'Accept 6 dinners');
  expect(getEntry(app, MONDAY)).toBeUndefined();
});

test('a newly selected weekday gets a recipe', async () => {
  await renderProposal({ mutations: [{ type: 'setCookingWeekdays', cookingWeekdays: [2] }] });
  await pressControl('checkbox', 'Cook on Mondays');
  expect(screen.getByRole('button', { name: 'Accept 2 dinners' })).toBeOnTheScreen();
});

test('the cooking weekdays reach another member', async () => {
  let member!: TestApp;
  await renderProposal({
    prepare: async (app) => {
      member = await addMember(app, {});
    },
  });
  await pressControl('checkbox', 'Cook on Saturdays');
  await waitFor(() =>
    expect(getCookingWeekdays(member.client.store.getState().sharedRows.planSettings)).toEqual([
      0, 1, 2, 3, 4, 5,
    ]),
  );
});

test('a planned recipe warns once an eater adds its allergen', async () => {
  const { client } = await renderProposal({
    mutations: [buildAddMutation(MONDAY, 'kung-pao-chicken')],
  });
  await act(async () => client.updateProfile({ allergens: ['peanut'] }));
  expect(await findCard('Mon 18')).toHaveTextContent(/Not for .*peanuts/);
});

describe('Undo after Accept', () => {
  test('restores the plan', async () => {
    const app = await renderProposal({ mutations: [UNLOCKED_MONDAY] });
    await swapMondayForSalmon();
    await pressControl('button', 'Accept 7 dinners');
    await pressControl('button', 'Undo');
    expect([MONDAY, TUESDAY].map((date) => getEntry(app, date)?.recipeId)).toEqual([
      'pasta-e-ceci',
      undefined,
    ]);
  });

  test('returns to the edited proposal', async () => {
    await renderProposal();
    await swapMondayForSalmon();
    await pressControl('button', 'Accept 7 dinners');
    await pressControl('button', 'Undo');
    expect(await findCard('Mon 18')).toHaveTextContent(/Miso Salmon Bowl/);
  });
});
