import { describe, expect, test } from 'vitest';
import { restrictRecipe } from '../account/restrict-recipe.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import { addCalendarDays } from '../time/calendar-date.ts';
import { buildConsumptionMutations } from './record-consumption.ts';
import { createRecipe, describeItem, TestList, TODAY } from './test/test-list.ts';

const SHAKSHUKA = createRecipe('shakshuka', ['8 eggs']);
const FRITTATA = createRecipe('frittata', ['8 eggs']);

describe('a purchase outlives its plan entry', () => {
  test('a replacement uses it', () => {
    const list = new TestList();
    const id = list.planIngredients(['12 corn tortillas', '2 limes']);
    list.checkAllItems();
    list.updateEntry(id, { deleted: true });
    list.planIngredients(['12 corn tortillas', '2 limes', '500 g cod']);
    expect(list.describeItemsToBuy()).toEqual(['Cod, 500 g']);
  });

  test('it stays checked after its entry is removed', () => {
    const list = new TestList();
    const id = list.planRecipe(SHAKSHUKA);
    list.checkAllItems();
    list.updateEntry(id, { deleted: true });
    expect(list.describeItems()).toEqual(['[x] Eggs, 8']);
  });

  test('a recipe that is bought first and planned later needs nothing', () => {
    const list = new TestList();
    list.planRecipe(SHAKSHUKA, null);
    list.buyAllItems();
    list.advanceDays(2);
    list.planRecipe(SHAKSHUKA);
    expect(list.describeItems()).toEqual([]);
  });

  test('a skipped entry that moves forward needs nothing', () => {
    const list = new TestList();
    const id = list.planIngredients(['500 g cod'], 3);
    list.buyAllItems();
    list.advanceDays(4);
    list.updateEntry(id, { date: addCalendarDays(list.today, 1), plannedAt: list.now });
    expect(list.describeItems()).toEqual([]);
  });
});

describe('stock', () => {
  test('the rest of a bunch covers more servings', () => {
    const list = new TestList();
    const id = list.planIngredients(['1/2 bunch basil']);
    list.checkAllItems();
    list.updateEntry(id, { servings: 6 });
    expect(list.describeItems()).toEqual(['[x] Basil, 1 bunch']);
  });

  test('more demand after a check is a second, unchecked item', () => {
    const list = new TestList();
    const id = list.planRecipe(SHAKSHUKA);
    list.checkAllItems();
    list.updateEntry(id, { servings: 6 });
    expect(list.describeItems()).toEqual(['[x] Eggs, 8', 'Eggs, 4']);
  });

  test('what a past entry used is bought again', () => {
    const list = new TestList();
    list.planRecipe(SHAKSHUKA);
    list.buyAllItems();
    list.advanceDays(2);
    list.planRecipe(FRITTATA);
    expect(list.describeItems()).toEqual(['Eggs, 8']);
  });

  test('what a past entry left is in stock, with its purchase date', () => {
    const list = new TestList();
    list.planIngredients(['2 cloves garlic']);
    list.buyAllItems();
    list.advanceDays(7);
    list.planIngredients(['3 cloves garlic']);
    expect(list.list).toMatchObject({
      items: [],
      stockItems: [{ name: 'garlic', latestPurchase: { purchasedAt: `${TODAY}T09:01:00` } }],
    });
  });

  test('an expired remainder is bought again', () => {
    const list = new TestList();
    list.planIngredients(['1/2 bunch basil']);
    list.buyAllItems();
    list.advanceDays(14);
    list.planIngredients(['1/2 bunch basil']);
    expect(list.describeItems()).toEqual(['Basil, 1 bunch']);
  });

  test('an entry that was cooked before a purchase does not draw on it', () => {
    const list = new TestList();
    list.updateEntry(list.planRecipe(SHAKSHUKA, 0), { cookedAt: list.now });
    list.planRecipe(FRITTATA);
    list.checkAllItems();
    expect(list.describeItems()).toEqual(['[x] Eggs, 8']);
  });

  test.each([
    { dayCount: 80, expectedItemCount: 0 },
    { dayCount: 95, expectedItemCount: 1 },
  ])(
    '$dayCount days after a spice was bought, any amount of it is $expectedItemCount items',
    ({ dayCount, expectedItemCount }) => {
      const list = new TestList();
      list.planIngredients(['1 tsp ground cumin']);
      list.buyAllItems();
      list.advanceDays(dayCount);
      list.planIngredients(['4 tbsp ground cumin']);
      expect(list.list.items).toHaveLength(expectedItemCount);
    },
  );

  test('salt, oil and pepper start as always in stock', () => {
    const list = new TestList();
    list.planIngredients(['1 tsp salt', '2 tbsp olive oil', 'black pepper, to taste']);
    expect(list.list.stockItems.map((item) => item.isAlwaysInStock)).toEqual([true, true, true]);
  });
});

describe('demand', () => {
  test('unchecked needs of a past entry leave the list', () => {
    const list = new TestList();
    list.planIngredients(['8 eggs', '1 onion']);
    list.advanceDays(7);
    list.planRecipe(FRITTATA);
    expect(list.describeItems()).toEqual(['Eggs, 8']);
  });

  test('an entry that needs no shopping adds nothing', () => {
    const list = new TestList();
    list.planRecipe(SHAKSHUKA, 1, { isListed: false });
    expect(list.list).toMatchObject({ items: [], listedGroups: [] });
  });

  test('a recipe on two dates counts twice', () => {
    const list = new TestList();
    list.planRecipe(SHAKSHUKA, 1);
    list.planRecipe(SHAKSHUKA, 2);
    expect(list.describeItems()).toEqual(['Eggs, 16']);
  });

  test('two entries of a recipe on one date count once', () => {
    const list = new TestList();
    list.planRecipe(SHAKSHUKA, 1);
    list.planRecipe(SHAKSHUKA, 1);
    expect(list.describeItems()).toEqual(['Eggs, 8']);
  });

  test('an undated entry adds nothing to a planned recipe', () => {
    const list = new TestList();
    list.planRecipe(SHAKSHUKA, 1, { servings: 6 });
    list.planRecipe(SHAKSHUKA, null);
    expect(list.describeItems()).toEqual(['Eggs, 12']);
  });

  test('an undated entry ends with the dated entry that it joined', () => {
    const list = new TestList();
    list.planRecipe(SHAKSHUKA, null);
    list.planRecipe(SHAKSHUKA, 1);
    list.advanceDays(2);
    expect(list.describeItems()).toEqual([]);
  });

  test.each([
    { dayCount: 7, expected: ['Eggs, 8'] },
    { dayCount: 8, expected: [] },
  ])('after $dayCount days an undated entry lists $expected', ({ dayCount, expected }) => {
    const list = new TestList();
    list.planRecipe(SHAKSHUKA, null);
    list.advanceDays(dayCount);
    expect(list.describeItems()).toEqual(expected);
  });

  test('needs that are more than nine days away are separate items', () => {
    const list = new TestList();
    list.planRecipe(SHAKSHUKA, 9);
    list.planIngredients(['2 eggs'], 10);
    expect([list.describeItems(), list.list.laterItems.map((item) => describeItem(item))]).toEqual([
      ['Eggs, 8'],
      ['Eggs, 2'],
    ]);
  });

  test('a later need that the current item will cover is not listed again', () => {
    const list = new TestList();
    list.planIngredients(['2 cloves garlic'], 1);
    list.planIngredients(['2 cloves garlic'], 12);
    expect(list.list.laterItems).toEqual([]);
  });
});

describe('a changed recipe', () => {
  function changeRecipe(list: TestList, recipeId: string, recipe: CatalogRecipe | undefined) {
    const resolvePreviousRecipe = list.resolveRecipe;
    list.setRecipe(recipeId, recipe);
    const change = {
      recipeId,
      changeDate: list.today,
      resolvePreviousRecipe,
      resolveCurrentRecipe: list.resolveRecipe,
    };
    list.applyMutations(buildConsumptionMutations(list.rows, change));
  }

  test('the list follows an edit', () => {
    const list = new TestList();
    list.planRecipe(createRecipe('bake', ['200 g orzo']));
    changeRecipe(list, 'bake', createRecipe('bake', ['200 g penne']));
    expect(list.describeItems()).toEqual(['Penne, 200 g']);
  });

  test('the list names an upcoming entry whose recipe is unavailable', () => {
    const list = new TestList();
    list.planRecipe(SHAKSHUKA);
    changeRecipe(list, 'shakshuka', undefined);
    expect(list.list.unavailableGroups).toMatchObject([{ recipeId: 'shakshuka' }]);
  });

  test.each([
    ['edited', createRecipe('shakshuka', ['2 eggs'])],
    ['deleted', undefined],
    ['restricted', restrictRecipe({ ...SHAKSHUKA, source: 'signature' })],
  ])('what a consumed entry drew stays drawn after its recipe is %s', (_change, recipe) => {
    const list = new TestList();
    list.planRecipe(SHAKSHUKA);
    list.buyAllItems();
    list.advanceDays(2);
    changeRecipe(list, 'shakshuka', recipe);
    list.planRecipe(FRITTATA);
    expect(list.describeItems()).toEqual(['Eggs, 8']);
  });
});

test('a check keeps the identity of the other items', () => {
  const list = new TestList();
  list.planIngredients(['8 eggs', '1 onion']);
  const otherItem = list.getItem('Onion, 1');
  list.toggleItem('Eggs, 8');
  expect(list.getItem('Onion, 1')).toBe(otherItem);
});

test('rescaling an entry keeps the identity of the other entries’ items', () => {
  const list = new TestList();
  const id = list.planRecipe(SHAKSHUKA);
  list.planIngredients(['1 onion']);
  const otherItem = list.getItem('Onion, 1');
  list.updateEntry(id, { servings: 6 });
  expect(list.getItem('Onion, 1')).toBe(otherItem);
});
