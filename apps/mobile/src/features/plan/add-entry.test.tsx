import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../test/press-control.ts';
import { buildAddMutation, NEXT_WEEK_START, TODAY, TOMORROW } from './test/plan-scenario.ts';
import { addMember, getEntry, pressInSheet, renderPlan } from './test/render-plan.ts';

describe('Add to plan', () => {
  const path = '/plan/add?recipeId=miso-salmon-bowl&servings=6&strategy=dishSaver';
  const mutations = [buildAddMutation(TODAY, 'smoky-chicken-tacos')];

  test('adds a locked dinner with its servings and strategy to the first empty night', async () => {
    const app = await renderPlan({ path, mutations });
    await pressInSheet('button', 'Add to Wednesday');
    expect(getEntry(app, TOMORROW)).toMatchObject({
      recipeId: 'miso-salmon-bowl',
      servings: 6,
      strategy: 'dishSaver',
      locked: true,
    });
  });

  test('adds to a night of a later week', async () => {
    const app = await renderPlan({ path });
    await pressInSheet('button', 'Next week');
    await pressInSheet('radio', /^Friday, Jan 22/);
    await pressInSheet('button', 'Add to Friday, Jan 22');
    expect(getEntry(app, '2027-01-22')?.recipeId).toBe('miso-salmon-bowl');
  });

  test('Undo restores a replaced dinner', async () => {
    const app = await renderPlan({ path, mutations });
    await pressInSheet('radio', /Smoky Chicken Tacos/);
    await pressInSheet('button', 'Replace tonight');
    await pressControl('button', 'Undo');
    expect(getEntry(app, TODAY)?.recipeId).toBe('smoky-chicken-tacos');
  });

  test('warns with the name of the member and of the ingredient', async () => {
    await renderPlan({
      path: '/plan/add?recipeId=cold-sesame-noodles',
      prepare: (app) => addMember(app, { displayName: 'Blair', allergens: ['sesame'] }),
    });
    expect(await screen.findByText(/^Blair avoids sesame: .*tahini/)).toBeOnTheScreen();
  });
});

describe('Choose a dinner', () => {
  test('an empty night on Home can be set to Leftovers, which adds no groceries', async () => {
    const app = await renderPlan();
    await pressControl('button', 'Thursday, Jan 14: Nothing planned');
    await pressInSheet('button', 'Leftovers');
    expect(getEntry(app, '2027-01-14')?.kind).toBe('leftovers');
    expect(app.client.store.getState().sharedRows.groceryEntries.size).toBe(0);
  });

  test('plans a dinner found by search', async () => {
    const app = await renderPlan({ path: `/plan/choose?date=${TOMORROW}` });
    await fireEvent.changeText(await screen.findByLabelText('Search dinners'), 'miso salmon');
    await pressInSheet('button', /^Miso Salmon Bowl/);
    expect(getEntry(app, TOMORROW)?.recipeId).toBe('miso-salmon-bowl');
  });

  test('does not plan a conflicting dinner when its warning is canceled', async () => {
    const app = await renderPlan({
      path: `/plan/choose?date=${TOMORROW}`,
      session: { profile: { allergens: ['fish'] } },
    });
    await fireEvent.changeText(await screen.findByLabelText('Search dinners'), 'miso salmon');
    await pressInSheet('button', /^Miso Salmon Bowl/);
    await act(async () => app.fakes.dialogPresenter.pressButton('Cancel'));
    expect(getEntry(app, TOMORROW)).toBeUndefined();
  });
});

test('Copy a past week plans its dinners on the same weekdays', async () => {
  const app = await renderPlan({
    path: `/plan/copy?date=${NEXT_WEEK_START}`,
    mutations: [
      buildAddMutation('2026-12-29', 'miso-salmon-bowl', { servings: 2, strategy: 'dishSaver' }),
    ],
  });
  await pressInSheet('button', 'Copy 1 night');
  expect(getEntry(app, '2027-01-19')).toMatchObject({
    recipeId: 'miso-salmon-bowl',
    servings: 2,
    strategy: 'dishSaver',
  });
});
