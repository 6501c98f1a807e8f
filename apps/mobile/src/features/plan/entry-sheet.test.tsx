import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../test/press-control.ts';
import { buildAddMutation, TODAY, TOMORROW } from './test/plan-scenario.ts';
import { getEntry, pressInSheet, renderPlan } from './test/render-plan.ts';

async function openTuesdaySheet() {
  const app = await renderPlan({
    mutations: [
      buildAddMutation(TODAY, 'miso-salmon-bowl', { servings: 4 }),
      buildAddMutation(TOMORROW, 'smoky-chicken-tacos'),
    ],
  });
  await pressControl('button', 'Edit Tuesday');
  return app;
}

test('changes the servings', async () => {
  const app = await openTuesdaySheet();
  await pressInSheet('button', 'Increase servings');
  expect(getEntry(app, TODAY)?.servings).toBe(5);
});

test('changes the strategy', async () => {
  const app = await openTuesdaySheet();
  await pressInSheet('radio', 'Dish Saver');
  expect(getEntry(app, TODAY)?.strategy).toBe('dishSaver');
});

test('unlocks the night', async () => {
  const app = await openTuesdaySheet();
  await fireEvent(await screen.findByLabelText('Lock this night'), 'valueChange', false);
  expect(getEntry(app, TODAY)?.locked).toBe(false);
});

test('moving onto a planned night swaps the two dinners', async () => {
  const app = await openTuesdaySheet();
  await pressInSheet('button', 'Move to another night');
  await pressInSheet('radio', /^Wednesday/);
  await pressInSheet('button', 'Swap with Wednesday');
  expect(getEntry(app, TODAY)?.recipeId).toBe('smoky-chicken-tacos');
  expect(getEntry(app, TOMORROW)?.recipeId).toBe('miso-salmon-bowl');
});

test('Undo restores a removed dinner on the server', async () => {
  const app = await openTuesdaySheet();
  await pressInSheet('button', 'Remove from plan');
  expect(getEntry(app, TODAY)).toBeUndefined();
  await pressControl('button', 'Undo');
  await act(() => app.client.synchronize());
  expect(getEntry(app, TODAY)?.recipeId).toBe('miso-salmon-bowl');
});

test('says so when the dinner is removed while the sheet is open', async () => {
  const app = await openTuesdaySheet();
  await act(() =>
    app.client.applyMutations([{ type: 'deletePlanEntry', id: getEntry(app, TODAY)!.id }]),
  );
  expect(await screen.findByText('No longer planned')).toBeOnTheScreen();
});
