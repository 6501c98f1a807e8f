import { act, screen } from '@testing-library/react-native';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { pressControl } from '../../test/press-control.ts';
import type { TestApp } from '../../test/render-app.tsx';
import { checkAllItems, getGroceryList, listUncheckedItems } from '../plan/test/plan-groceries.ts';
import { buildAddMutation } from '../plan/test/plan-scenario.ts';
import { addMember, getEntry } from '../plan/test/render-plan.ts';
import { MONDAY, renderPlanWeek, renderProposal, TUESDAY } from './test/render-plan-week.ts';

function getMondayCard() {
  return screen.getByRole('button', { name: /^Mon 18/ });
}

async function filterCatalog({ client }: TestApp, predicate: (recipe: CatalogRecipe) => boolean) {
  await act(() => client.store.setState(({ catalog }) => ({ catalog: catalog.filter(predicate) })));
}

test('a Leftovers slot stays', async () => {
  const app = await renderProposal({
    mutations: [buildAddMutation(MONDAY, null, { kind: 'leftovers' })],
  });
  await pressControl('button', 'Accept 6 dinners');
  expect(getEntry(app, MONDAY)?.kind).toBe('leftovers');
});

test('a slot that another member locks meanwhile shows their entry', async () => {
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

test('slots that no recipe fits stay empty and say why', async () => {
  await filterCatalog(await renderProposal(), ({ id }) => id === 'miso-salmon-bowl');
  await pressControl('button', 'Propose again');
  expect(screen.getAllByText('Every recipe that fits is already in this week.')).toHaveLength(6);
});

test('recipes that are deleted meanwhile leave the proposal', async () => {
  await filterCatalog(await renderProposal(), ({ id }) => id === 'miso-salmon-bowl');
  expect(screen.getByRole('button', { name: 'Accept 1 dinner' })).toBeOnTheScreen();
});

test('a slot that no recipe fits names the planned entry that accepting removes', async () => {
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

test('on a Saturday, Plan my week proposes the seven dates that Home shows', async () => {
  await renderPlanWeek(
    { permission: 'denied' },
    { path: '/', prepare: ({ fakes }) => fakes.clock.setTime(Date.parse('2027-01-16T10:00')) },
  );
  await pressControl('button', 'Plan my week');
  await screen.findByRole('button', { name: 'Accept 7 dinners' });
  expect(screen.getByRole('button', { name: /^Sat 16 Light/ })).toBeOnTheScreen();
});

test('an unlocked date shows both of the recipes that accepting keeps', async () => {
  await renderProposal({
    mutations: [
      buildAddMutation(MONDAY, 'miso-salmon-bowl'),
      buildAddMutation(MONDAY, 'pasta-e-ceci', { id: 'second' }),
    ],
  });
  await pressControl('button', 'Unlock Monday');
  expect(getMondayCard()).toHaveTextContent(/Miso Salmon Bowl \+ Pasta e Ceci/);
});

test('on a Friday, accepting next week lists its 7 recipes', async () => {
  const app = await renderProposal({
    path: '/plan-week',
    prepare: ({ fakes }) => fakes.clock.setTime(Date.parse('2027-01-15T17:00')),
  });
  await pressControl('button', 'Next week');
  await pressControl('button', 'Accept 7 dinners');
  const recipeIds = getGroceryList(app).items.flatMap((item) => item.sourceRecipeIds);
  expect(new Set(recipeIds).size).toBe(7);
});

test('an accepted week leads to the grocery list', async () => {
  await renderProposal();
  await pressControl('button', 'Accept 7 dinners');
  await pressControl('button', 'See the grocery list');
  expect(await screen.findByRole('heading', { name: 'Groceries' })).toBeOnTheScreen();
});

test('after Done, Home shows the accepted week', async () => {
  await renderPlanWeek({ permission: 'denied' }, { path: '/' });
  await pressControl('button', 'Plan my week');
  await screen.findByText('Your week, planned');
  await pressControl('button', 'Next week');
  await pressControl('button', 'Accept 7 dinners');
  await pressControl('button', 'Done');
  expect(await screen.findByText('Next Week')).toBeOnTheScreen();
});

test('unlocking a planned entry leaves it locked until the proposal is accepted', async () => {
  const app = await renderProposal({ mutations: [buildAddMutation(MONDAY, 'miso-salmon-bowl')] });
  await pressControl('button', 'Unlock Monday');
  expect(getEntry(app, MONDAY)?.locked).toBe(true);
});

describe('an unlocked entry that was shopped for', () => {
  function renderShoppedProposal() {
    return renderProposal({
      prepare: (app) => {
        app.client.applyMutations([
          buildAddMutation(MONDAY, 'smoky-chicken-tacos', { locked: false }),
        ]);
        checkAllItems(app);
      },
    });
  }

  test('starts locked, and says why', async () => {
    await renderShoppedProposal();
    expect(getMondayCard()).toHaveTextContent(/Smoky Chicken Tacos.*You’ve bought food for it/);
  });

  test('keeps its purchases when a proposal replaces it', async () => {
    const app = await renderShoppedProposal();
    await pressControl('button', 'Unlock Monday');
    await filterCatalog(app, ({ id }) => id === 'chile-lime-fish-tacos');
    await pressControl('button', 'Accept 1 dinner');
    expect(getGroceryList(app).listedGroups).toMatchObject([{ recipeId: 'chile-lime-fish-tacos' }]);
    expect(listUncheckedItems(app, /tortilla/i)).toEqual([]);
  });
});
