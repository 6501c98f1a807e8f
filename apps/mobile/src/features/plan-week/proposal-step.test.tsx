import { act, screen, userEvent } from '@testing-library/react-native';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { pressControl } from '../../test/press-control.ts';
import type { TestApp } from '../../test/render-app.tsx';
import { buildAddMutation } from '../plan/test/plan-scenario.ts';
import { addMember, getEntry } from '../plan/test/render-plan.ts';
import { MONDAY, renderPlanWeek, renderProposal, TUESDAY } from './test/render-plan-week.ts';

/** Chooses Monday's first alternative and returns its title. */
async function swapMonday() {
  await pressControl('button', 'Swap Monday');
  const [alternative] = screen.getAllByLabelText(/^Choose /);
  const title: string = alternative!.props.accessibilityLabel.replace('Choose ', '');
  await userEvent.press(alternative!);
  return title;
}

function getMondayCard() {
  return screen.getByRole('button', { name: /^Mon 18/ });
}

async function filterCatalog({ client }: TestApp, predicate: (recipe: CatalogRecipe) => boolean) {
  await act(() => client.store.setState(({ catalog }) => ({ catalog: catalog.filter(predicate) })));
}

test('a swapped and locked night survives proposing again', async () => {
  await renderProposal();
  const title = await swapMonday();
  await pressControl('button', 'Lock Monday');
  await pressControl('button', 'Propose again');
  expect(getMondayCard()).toHaveTextContent(title, { exact: false });
});

test('a cleared night is not planned', async () => {
  const app = await renderProposal();
  await pressControl('button', 'Swap Monday');
  await pressControl('button', 'Clear night');
  await pressControl('button', 'Accept 6 dinners');
  expect(getEntry(app, MONDAY)).toBeUndefined();
});

test('a light night can be marked as busy', async () => {
  await renderProposal();
  await pressControl('button', 'Swap Monday');
  await pressControl('button', 'Mark as busy');
  expect(screen.getByText(/^Two busy nights\./)).toBeOnTheScreen();
});

test('a Leftovers night stays', async () => {
  const app = await renderProposal({
    mutations: [buildAddMutation(MONDAY, null, { kind: 'leftovers' })],
  });
  await pressControl('button', 'Accept 6 dinners');
  expect(getEntry(app, MONDAY)?.kind).toBe('leftovers');
});

test('a night that another member locks meanwhile shows their dinner', async () => {
  let member!: TestApp;
  await renderProposal({
    prepare: async (app) => {
      member = await addMember(app, { displayName: 'Blair' });
    },
  });
  member.client.applyMutations([buildAddMutation(MONDAY, null, { kind: 'eatingOut' })]);
  expect(
    await screen.findByText('Blair just locked Monday, so that dinner stays.'),
  ).toBeOnTheScreen();
  expect(getMondayCard()).toHaveTextContent(/Eating out/);
});

test('nights that no recipe fits stay empty and say why', async () => {
  await filterCatalog(await renderProposal(), ({ id }) => id === 'miso-salmon-bowl');
  await pressControl('button', 'Propose again');
  expect(screen.getAllByText('Every recipe that fits is already in this week.')).toHaveLength(6);
});

test('recipes that are deleted meanwhile leave the proposal', async () => {
  await filterCatalog(await renderProposal(), ({ id }) => id === 'miso-salmon-bowl');
  expect(screen.getByRole('button', { name: 'Accept 1 dinner' })).toBeOnTheScreen();
});

test('a night that no recipe fits names the planned dinner that accepting removes', async () => {
  const app = await renderProposal({
    mutations: [buildAddMutation(TUESDAY, 'miso-salmon-bowl', { locked: false })],
    session: { isSubscribed: true, profile: { allergens: ['fish'] } },
  });
  await filterCatalog(app, ({ id }) => id === 'miso-salmon-bowl');
  await pressControl('button', 'Propose again');
  expect(screen.getByText(/Removes Miso Salmon Bowl/)).toBeOnTheScreen();
});

test('losing the connection keeps the proposal and disables Accept', async () => {
  const { fakes } = await renderProposal();
  await act(() => fakes.networkMonitor.setOnline(false));
  expect(screen.getByRole('button', { name: 'Accept 7 dinners' })).toBeDisabled();
});

test('an accepted week leads to the grocery review', async () => {
  await renderProposal();
  await pressControl('button', 'Accept 7 dinners');
  await pressControl('button', 'Add this week to the list');
  expect(await screen.findByText(/^Add \d+ items$/)).toBeOnTheScreen();
});

test.each(['Not now', 'Add this week to the list'])(
  'after "%s", Home shows the accepted week',
  async (buttonLabel) => {
    await renderPlanWeek({ permission: 'denied' }, { path: '/' });
    await pressControl('button', 'Plan my week');
    await screen.findByText('Your week, planned');
    await pressControl('button', 'Next week');
    await pressControl('button', 'Accept 7 dinners');
    await pressControl('button', buttonLabel);
    expect(await screen.findByText('Next Week', { includeHiddenElements: true })).toBeOnTheScreen();
  },
);
