import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildCreateRecipe } from '../../../../../test/support/imported-recipes.ts';
import { pressControl } from '../../test/press-control.ts';
import { checkAllItems, getGroceryList, listUncheckedItems } from './test/plan-groceries.ts';
import { buildAddMutation, TODAY, TOMORROW } from './test/plan-scenario.ts';
import { getEntry, listEntries, pressInSheet, renderPlan } from './test/render-plan.ts';

describe('after shopping for Smoky Chicken Tacos', () => {
  async function chooseFishTacos() {
    await fireEvent.changeText(await screen.findByLabelText('Search dinners'), 'fish tacos');
    await pressInSheet('button', /^Chile-Lime Fish Tacos/);
  }

  test.each([
    { action: 'Replace', buttonNames: ['Replace'] },
    { action: 'Remove', buttonNames: ['Remove', 'Wednesday, Jan 13: Nothing planned'] },
    { action: 'Leftovers', buttonNames: ['Replace', 'Leftovers', 'Add a dinner for Wednesday'] },
  ])('$action, then fish tacos, asks for no tortillas or limes', async ({ buttonNames }) => {
    const app = await renderPlan({ mutations: [buildAddMutation(TODAY, 'smoky-chicken-tacos')] });
    await act(() => checkAllItems(app));
    await pressControl('button', 'Edit Smoky Chicken Tacos');
    for (const name of buttonNames) await pressControl('button', name);
    await chooseFishTacos();
    expect(getGroceryList(app).listedGroups).toMatchObject([{ recipeId: 'chile-lime-fish-tacos' }]);
    expect(listUncheckedItems(app, /tortilla|lime/i)).toEqual([]);
  });
});

describe('Add to grocery list', () => {
  const path = '/recipe/shakshuka-with-feta';

  test('at 4 servings, on Shakshuka planned for 6, leaves 12 eggs and says so', async () => {
    const app = await renderPlan({
      path,
      mutations: [buildAddMutation(TOMORROW, 'shakshuka-with-feta', { servings: 6 })],
    });
    await pressControl('button', 'Decrease servings');
    await pressControl('button', 'Decrease servings');
    await pressControl('button', 'Add to grocery list');
    expect(screen.getByText('Already on your list: 6 servings for Wednesday')).toBeOnTheScreen();
    expect(listUncheckedItems(app, /egg/i)).toMatchObject([{ quantity: 12 }]);
  });

  test('lists an unplanned recipe at the shown servings', async () => {
    const app = await renderPlan({ path });
    await pressControl('button', 'Increase servings');
    await pressControl('button', 'Add to grocery list');
    expect(listUncheckedItems(app, /egg/i)).toMatchObject([{ quantity: 10 }]);
  });

  test('buying first and planning later from Home asks for nothing again', async () => {
    const app = await renderPlan({ path });
    await pressControl('button', 'Add to grocery list');
    await act(() => checkAllItems(app));
    await act(() => router.dismissTo('/'));
    await pressControl('button', /^Pick a night for Shakshuka/);
    await pressInSheet('button', 'Plan for tonight');
    expect(getGroceryList(app).listedGroups).toMatchObject([{ date: TODAY }]);
    expect(listUncheckedItems(app, /./)).toEqual([]);
  });
});

describe('a listed import', () => {
  async function openImport() {
    const id = crypto.randomUUID();
    return renderPlan({
      path: `/recipe/${id}`,
      session: { isSubscribed: true },
      mutations: [
        buildCreateRecipe(
          { title: 'Caesar', ingredients: ['200 g romaine'], steps: ['Toss.'] },
          id,
        ),
        buildAddMutation(TOMORROW, id),
      ],
    });
  }

  async function deleteImport(answer: string) {
    const app = await openImport();
    await pressControl('button', 'Delete recipe');
    await act(async () => app.fakes.dialogPresenter.pressButton(answer));
    return app;
  }

  test('edited from romaine to kale lists kale only', async () => {
    const app = await openImport();
    await pressControl('button', 'Edit recipe');
    await pressControl('button', '200 g romaine');
    await fireEvent.changeText(screen.getByLabelText('Ingredient'), '200 g kale');
    await pressControl('button', 'Save changes');
    expect(listUncheckedItems(app, /./)).toMatchObject([{ name: expect.stringMatching(/kale/i) }]);
  });

  test('stays when its deletion is canceled', async () => {
    const app = await deleteImport('Cancel');
    expect(listUncheckedItems(app, /romaine/i)).toHaveLength(1);
  });

  test('leaves the plan when its deletion is confirmed', async () => {
    const app = await deleteImport('Delete');
    expect(listEntries(app, TOMORROW)).toEqual([]);
  });

  test('returns to the plan and the list with Undo', async () => {
    const app = await deleteImport('Delete');
    await pressControl('button', 'Undo');
    expect(getGroceryList(app).listedGroups).toEqual([getEntry(app, TOMORROW)]);
  });
});
