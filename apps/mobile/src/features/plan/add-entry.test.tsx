import { act, fireEvent, screen } from '@testing-library/react-native';
import { getTotalMinutes } from '@weeknight/core/recipes/total-minutes.ts';
import { pressControl } from '../../test/press-control.ts';
import { getGroceryList } from './test/plan-groceries.ts';
import { buildAddMutation, NEXT_WEEK_START, TODAY, TOMORROW } from './test/plan-scenario.ts';
import { addMember, getEntry, listEntries, pressInSheet, renderPlan } from './test/render-plan.ts';

describe('Add to plan', () => {
  const path = '/plan/add?recipeId=miso-salmon-bowl&servings=6&strategy=dishSaver';
  const mutations = [buildAddMutation(TODAY, 'smoky-chicken-tacos')];

  test('adds a locked entry with its servings and strategy to the first empty date', async () => {
    const app = await renderPlan({ path, mutations });
    await pressInSheet('button', 'Add to Wednesday');
    expect(getEntry(app, TOMORROW)).toMatchObject({
      recipeId: 'miso-salmon-bowl',
      servings: 6,
      strategy: 'dishSaver',
      locked: true,
    });
  });

  test('adds to a date of a later week', async () => {
    const app = await renderPlan({ path });
    await pressInSheet('button', 'Next week');
    await pressInSheet('radio', /^Friday, Jan 22/);
    await pressInSheet('button', 'Add to Friday, Jan 22');
    expect(getEntry(app, '2027-01-22')?.recipeId).toBe('miso-salmon-bowl');
  });

  test('Undo restores a replaced entry', async () => {
    const app = await renderPlan({ path, mutations });
    await pressInSheet('radio', /Smoky Chicken Tacos/);
    await pressInSheet('button', 'Replace Smoky Chicken Tacos');
    await pressControl('button', 'Undo');
    expect(getEntry(app, TODAY)?.recipeId).toBe('smoky-chicken-tacos');
  });

  test('an occupied date can take the recipe as well', async () => {
    const app = await renderPlan({ path, mutations });
    await pressInSheet('radio', /Smoky Chicken Tacos/);
    await pressInSheet('button', 'Add to tonight as well');
    expect(listEntries(app, TODAY)).toHaveLength(2);
  });

  test('warns with the name of the member and of the ingredient', async () => {
    await renderPlan({
      path: '/plan/add?recipeId=cold-sesame-noodles',
      prepare: (app) => addMember(app, { displayName: 'Blair', allergens: ['sesame'] }),
    });
    expect(await screen.findByText(/^Blair avoids sesame: .*tahini/)).toBeOnTheScreen();
  });
});

describe('the choice sheet', () => {
  test('shows the time of an undated entry at that entry’s servings and strategy', async () => {
    const { client } = await renderPlan({
      path: `/plan/choose?date=${TOMORROW}`,
      mutations: [
        buildAddMutation(null, 'smoky-chicken-tacos', { servings: 8, strategy: 'dishSaver' }),
      ],
    });
    const recipe = client.store.getState().catalog!.find(({ id }) => id === 'smoky-chicken-tacos')!;
    const minutes = getTotalMinutes(recipe, 'dishSaver', 8);

    expect(await screen.findByRole('button', { name: /^On your list/ })).toHaveTextContent(
      `${minutes} min`,
      { exact: false },
    );
  });

  test('an empty date on Home can be set to Leftovers, which adds no groceries', async () => {
    const app = await renderPlan();
    await pressControl('button', 'Thursday, Jan 14: Nothing planned');
    await pressInSheet('button', 'Leftovers');
    expect(getEntry(app, '2027-01-14')?.kind).toBe('leftovers');
    expect(getGroceryList(app).items).toEqual([]);
  });

  test('leftovers can name a recent recipe', async () => {
    await renderPlan({ mutations: [buildAddMutation(TODAY, 'miso-salmon-bowl')] });
    await pressControl('button', 'Add a dinner for Thursday');
    await pressInSheet('button', 'Leftovers');
    await pressInSheet('radio', 'Miso Salmon Bowl');
    expect(await screen.findByLabelText('Thursday, Leftover Miso Salmon Bowl')).toBeOnTheScreen();
  });

  test('the search text can be planned as free text', async () => {
    const app = await renderPlan({ path: `/plan/choose?date=${TOMORROW}` });
    await fireEvent.changeText(await screen.findByLabelText('Search dinners'), 'Pizza night ');
    await pressInSheet('button', /^Plan “Pizza night”/);
    expect(getEntry(app, TOMORROW)).toMatchObject({ kind: 'text', text: 'Pizza night' });
  });

  test('Other plans free text', async () => {
    await renderPlan();
    await pressControl('button', 'Thursday, Jan 14: Nothing planned');
    await pressInSheet('button', 'Other');
    await fireEvent.changeText(await screen.findByLabelText('Name'), 'At Grandma’s');
    await pressControl('button', 'Plan for Thursday');
    expect(await screen.findByLabelText('Thursday, Jan 14: At Grandma’s')).toBeOnTheScreen();
  });

  test('plans a recipe found by search', async () => {
    const app = await renderPlan({ path: `/plan/choose?date=${TOMORROW}` });
    await fireEvent.changeText(await screen.findByLabelText('Search dinners'), 'miso salmon');
    await pressInSheet('button', /^Miso Salmon Bowl/);
    expect(getEntry(app, TOMORROW)?.recipeId).toBe('miso-salmon-bowl');
  });

  test('a recipe that is noted for a past date counts as cooked', async () => {
    const app = await renderPlan({ path: '/plan/choose?date=2027-01-11' });
    await fireEvent.changeText(await screen.findByLabelText('Search dinners'), 'miso salmon');
    await pressInSheet('button', /^Miso Salmon Bowl/);
    expect(getEntry(app, '2027-01-11')?.cookedAt).toBe('2027-01-11T23:59:59');
  });

  test('a search result names the ingredient that does not suit an eater', async () => {
    await renderPlan({
      path: `/plan/choose?date=${TOMORROW}`,
      session: { profile: { displayName: 'Sam', allergens: ['fish'] } },
    });
    await fireEvent.changeText(await screen.findByLabelText('Search dinners'), 'miso salmon');
    expect(await screen.findByRole('button', { name: /^Miso Salmon Bowl/ })).toHaveTextContent(
      /Not for Sam: .*salmon/,
    );
  });

  test('does not plan a conflicting recipe when its warning is canceled', async () => {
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

test('Copy a past week plans its entries on the same weekdays', async () => {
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
