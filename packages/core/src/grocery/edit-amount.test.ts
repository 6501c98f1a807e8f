import { expect, test } from 'vitest';
import { canEditInUnit } from './edit-amount.ts';
import { createRecipe, TestList } from './test/test-list.ts';

function createRaisedList() {
  const list = new TestList();
  const entryId = list.planIngredients(['340 g orzo']);
  list.editAmount('Orzo, 340 g', 1, 'kg');
  return { list, entryId };
}

test('a raised amount that was bought covers a larger need', () => {
  const { list, entryId } = createRaisedList();
  list.checkAllItems();
  list.updateEntry(entryId, { servings: 6 });
  expect(list.describeItems()).toEqual(['[x] Orzo, 1 kg']);
});

test('a raised amount leaves with its demand', () => {
  const { list, entryId } = createRaisedList();
  list.updateEntry(entryId, { deleted: true });
  expect(list.describeItems()).toEqual([]);
});

test('a raised amount does not apply to the next week', () => {
  const { list } = createRaisedList();
  list.advanceDays(7);
  list.planIngredients(['200 g orzo']);
  expect(list.describeItems()).toEqual(['Orzo, 200 g']);
});

test('a raised amount ends with the check', () => {
  const { list } = createRaisedList();
  list.checkAllItems();
  list.planIngredients(['800 g orzo']);
  expect(list.describeItemsToBuy()).toEqual(['Orzo, 140 g']);
});

test('a raised amount returns with an uncheck', () => {
  const { list } = createRaisedList();
  list.checkAllItems();
  list.toggleItem('[x] Orzo, 1 kg');
  expect(list.describeItems()).toEqual(['Orzo, 1 kg']);
});

test('a need above a raised amount replaces it', () => {
  const { list } = createRaisedList();
  list.planIngredients(['860 g orzo']);
  expect(list.describeItems()).toEqual(['Orzo, 1.2 kg']);
});

test('the rest of a lowered amount is in stock', () => {
  const list = new TestList();
  list.planIngredients(['8 eggs']);
  list.editAmount('Eggs, 8', 3);
  expect(list.describeStockItems()).toEqual(['Eggs, 5']);
});

test('a lowered amount keeps its source', () => {
  const list = new TestList();
  list.planRecipe(createRecipe('shakshuka', ['8 eggs']));
  list.editAmount('Eggs, 8', 3);
  expect(list.getItem('Eggs, 3').sourceRecipeIds).toEqual(['shakshuka']);
});

test('an amount that is lowered within the tolerance leaves nothing in stock', () => {
  const list = new TestList();
  list.planIngredients(['1 lb cod']);
  list.editAmount('Cod, 450 g', 440, 'g');
  expect([list.describeItems(), list.describeStockItems()]).toEqual([['Cod, 440 g'], []]);
});

test('the amount of a food that covers any need can be lowered', () => {
  const list = new TestList();
  list.planIngredients(['3 cups soy sauce']);
  list.editAmount('Soy sauce, 2 bottles', 1, 'bottle');
  expect(list.describeItems()).toEqual(['Soy sauce, 1 bottle']);
});

test.each([
  { quantity: 8, expectedInStock: [] },
  { quantity: 6, expectedInStock: ['Eggs, 2'] },
  { quantity: 1, expectedInStock: ['Eggs, 7'] },
])(
  'a lowered amount that is changed to $quantity leaves $expectedInStock in stock',
  ({ quantity, expectedInStock }) => {
    const list = new TestList();
    list.planIngredients(['8 eggs']);
    list.editAmount('Eggs, 8', 3);
    list.editAmount('Eggs, 3', quantity);
    expect(list.describeStockItems()).toEqual(expectedInStock);
  },
);

test('a second edit does not restore the stock that a past entry used', () => {
  const list = new TestList();
  list.planIngredients(['4 eggs'], 0);
  list.planIngredients(['4 eggs'], 3);
  list.editAmount('Eggs, 8', 3);
  list.advanceDays(1);
  list.editAmount('Eggs, 3', 4);
  expect(list.list.stockItems).toEqual([]);
});

test('a lowered amount still follows the servings', () => {
  const list = new TestList();
  const entryId = list.planIngredients(['8 eggs']);
  list.editAmount('Eggs, 8', 3);
  list.updateEntry(entryId, { servings: 6 });
  expect(list.describeItems()).toEqual(['Eggs, 7']);
});

test('correcting a checked amount downwards lists the rest', () => {
  const list = new TestList();
  list.planIngredients(['8 eggs']);
  list.checkAllItems();
  list.editAmount('[x] Eggs, 8', 6);
  expect(list.describeItems()).toEqual(['[x] Eggs, 6', 'Eggs, 2']);
});

test('the manual share of an edited item outlives the plan’s', () => {
  const list = new TestList();
  const entryId = list.planIngredients(['8 eggs']);
  list.addManualItems('2 eggs');
  list.editAmount('Eggs, 10', 12);
  list.updateEntry(entryId, { deleted: true });
  expect(list.describeItems()).toEqual(['Eggs, 4']);
});

test('a manual item accepts any unit', () => {
  const list = new TestList();
  list.addManualItems('3 apples');
  list.editAmount('Apples, 3', 2, 'bag');
  expect(list.describeItems()).toEqual(['Apples, 2 bags']);
});

test('a recipe’s amount accepts no unit that it cannot be compared with', () => {
  const list = new TestList();
  list.planIngredients(['340 g orzo']);
  expect(canEditInUnit(list.getItem('Orzo, 340 g'), 'sprig')).toBe(false);
});
