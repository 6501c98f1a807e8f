import { act, fireEvent, screen } from '@testing-library/react-native';
import { getFoodKey } from '@weeknight/core/foods/get-food-key.ts';
import type { PlanEntryFields } from '@weeknight/core/plan/plan-entry.ts';
import { pressControl } from '../../test/press-control.ts';
import { listUncheckedItems } from './test/plan-groceries.ts';
import { buildAddMutation, TODAY, TOMORROW } from './test/plan-scenario.ts';
import { getEntry, listEntries, pressInSheet, renderPlan } from './test/render-plan.ts';

async function openSalmonSheet(overrides: Partial<PlanEntryFields> = {}) {
  const app = await renderPlan({
    mutations: [
      buildAddMutation(TODAY, 'miso-salmon-bowl', { servings: 4, ...overrides }),
      buildAddMutation(TOMORROW, 'smoky-chicken-tacos'),
    ],
  });
  await pressControl('button', 'Edit Miso Salmon Bowl');
  return app;
}

test('changes the servings', async () => {
  const app = await openSalmonSheet();
  await pressInSheet('button', 'Increase servings');
  expect(getEntry(app, TODAY)?.servings).toBe(5);
});

test('changes the strategy', async () => {
  const app = await openSalmonSheet();
  await pressInSheet('radio', 'Dish Saver');
  expect(getEntry(app, TODAY)?.strategy).toBe('dishSaver');
});

test('unlocks the entry', async () => {
  const app = await openSalmonSheet();
  await fireEvent(await screen.findByLabelText('Lock this dinner'), 'valueChange', false);
  expect(getEntry(app, TODAY)?.locked).toBe(false);
});

test('an entry that needs no shopping leaves the list', async () => {
  const app = await openSalmonSheet();
  await fireEvent(await screen.findByLabelText('Needs shopping'), 'valueChange', false);
  expect(listUncheckedItems(app, /salmon/i)).toEqual([]);
});

test('an excluded food can be put back on the list', async () => {
  const app = await openSalmonSheet({ excludedFoodKeys: [getFoodKey('salmon fillets')] });
  await pressInSheet('button', /^Put .*salmon.* back on the list/);
  expect(listUncheckedItems(app, /salmon/i)).toHaveLength(1);
});

test('Cook double raises the servings and plans the leftovers', async () => {
  const app = await openSalmonSheet();
  await pressInSheet('button', /^Cook double/);
  expect(await screen.findByLabelText('Thursday, Leftover Miso Salmon Bowl')).toBeOnTheScreen();
  expect(getEntry(app, TODAY)?.servings).toBe(8);
});

test('Cook double in a full week gives the leftovers the picked date alone', async () => {
  const dates = [TOMORROW, '2027-01-14', '2027-01-15', '2027-01-16'];
  const app = await renderPlan({
    mutations: [
      buildAddMutation(TODAY, 'miso-salmon-bowl'),
      ...dates.map((date) => buildAddMutation(date, 'pasta-e-ceci')),
    ],
  });
  await pressControl('button', 'Edit Miso Salmon Bowl');
  await pressInSheet('button', /^Cook double/);
  await pressInSheet('button', /^Leftovers on Thursday.*Pasta e Ceci moves to Sunday/);
  expect(listEntries(app, '2027-01-14')).toMatchObject([{ kind: 'leftovers' }]);
});

test('leftovers cannot move before their recipe', async () => {
  await renderPlan({
    path: '/plan/move?planEntryId=leftovers',
    mutations: [
      buildAddMutation(TOMORROW, 'pasta-e-ceci'),
      buildAddMutation('2027-01-14', 'pasta-e-ceci', { id: 'leftovers', kind: 'leftovers' }),
    ],
  });
  await pressInSheet('radio', /^Tonight/);
  expect(screen.getByRole('button', { name: 'Choose a night after Wednesday' })).toBeDisabled();
});

test('a signature recipe without access is not said to be on the list', async () => {
  await renderPlan({
    path: `/plan/entry?planEntryId=entry-${TODAY}`,
    mutations: [buildAddMutation(TODAY, 'brown-butter-scallops')],
  });
  await screen.findByText(/needs Weeknight Plus, so it isn’t on your grocery list/);
  expect(screen.queryByLabelText('Needs shopping')).toBeNull();
});

test('Add dish keeps the entry', async () => {
  const app = await openSalmonSheet();
  await pressInSheet('button', 'Add dish');
  await pressInSheet('button', 'Leftovers');
  expect(listEntries(app, TODAY)).toHaveLength(2);
});

test('moving onto a planned date swaps the two entries', async () => {
  const app = await openSalmonSheet();
  await pressInSheet('button', 'Move');
  await pressInSheet('radio', /^Wednesday/);
  await pressInSheet('button', 'Swap with Wednesday');
  expect(getEntry(app, TODAY)?.recipeId).toBe('smoky-chicken-tacos');
  expect(getEntry(app, TOMORROW)?.recipeId).toBe('miso-salmon-bowl');
});

test('Undo restores a removed entry on the server', async () => {
  const app = await openSalmonSheet();
  await pressInSheet('button', 'Remove');
  expect(getEntry(app, TODAY)).toBeUndefined();
  await pressControl('button', 'Undo');
  await act(() => app.client.synchronize());
  expect(getEntry(app, TODAY)?.recipeId).toBe('miso-salmon-bowl');
});

test('says so when the entry is removed while the sheet is open', async () => {
  const app = await openSalmonSheet();
  const { ids } = getEntry(app, TODAY)!;
  await act(() =>
    app.client.applyMutations([{ type: 'updatePlanEntries', ids, changes: { deleted: true } }]),
  );
  expect(await screen.findByText('No longer planned')).toBeOnTheScreen();
});
