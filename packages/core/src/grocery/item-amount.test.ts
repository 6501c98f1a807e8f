import { expect, test } from 'vitest';
import { formatNeeds } from './format-grocery-item.ts';
import { createRecipe, TestList } from './test/test-list.ts';

test.each([
  { lines: ['1 cup milk', '250 ml milk'], expected: 'Milk, 490 ml' },
  { lines: ['1 leek', '3 leeks'], expected: 'Leeks, 4' },
  { lines: ['1/2 lemon', '1/4 lemon'], expected: 'Lemon, 1' },
  { lines: ['1 lemon', '3 tbsp fresh lemon juice'], expected: 'Lemons, 2' },
  { lines: ['2 eggs', '3 egg yolks'], expected: 'Eggs, 5' },
  { lines: ['1/2 bunch basil'], expected: 'Basil, 1 bunch' },
  { lines: ['12 cloves garlic', '10 cloves garlic'], expected: 'Garlic, 2 heads' },
  { lines: ['1 (15 oz) can chickpeas', '1 (15 oz) can chickpeas'], expected: 'Chickpeas, 2 cans' },
  { lines: ['4-5 quinces'], expected: 'Quinces, 5' },
  { lines: ['1 bunch parsley', 'parsley, to serve'], expected: 'Parsley, 1 bunch' },
])('$lines in separate recipes are listed as "$expected"', ({ lines, expected }) => {
  const list = new TestList();
  for (const line of lines) list.planIngredients([line]);
  expect(list.describeItems()).toEqual([expected]);
});

test('a mass and a volume of a food with a known density are one need', () => {
  const list = new TestList();
  list.planIngredients(['90 g yogurt']);
  list.planIngredients(['2 tbsp yogurt']);
  expect(list.list.items.map((item) => formatNeeds(item.needs, 'metric'))).toEqual(['120 g']);
});

test('a mass and a volume of an unknown food are two items', () => {
  const list = new TestList();
  list.planIngredients(['90 g zorblat']);
  list.planIngredients(['100 ml zorblat']);
  expect(list.describeItems()).toEqual(['Zorblat, 90 g', 'Zorblat, 100 ml']);
});

test('an item that is rounded up keeps the need in the recipes’ unit', () => {
  const list = new TestList();
  list.planIngredients(['12 cloves garlic']);
  list.planIngredients(['10 cloves garlic']);
  expect(formatNeeds(list.getItem('Garlic, 2 heads').needs, 'metric')).toBe('22 cloves');
});

test.each([
  { lines: ['2 l milk', '1 gallon milk'], expected: 'Milk, 1½ gallons' },
  { lines: ['500 g rice', '1 kg rice'], expected: 'Rice, 1.5 kg' },
  { lines: ['8 oz cod', '1 lb cod'], expected: 'Cod, 1½ lb' },
])('the typed $lines add up in the unit of the larger', ({ lines, expected }) => {
  const list = new TestList();
  list.addManualItems(...lines);
  expect(list.describeItems('us')).toEqual([expected]);
});

test('a merged item keeps every source', () => {
  const list = new TestList();
  list.planRecipe(createRecipe('soup', ['1 leek']), 1);
  list.planRecipe(createRecipe('tart', ['3 leeks']), 2);
  expect(list.list.items).toMatchObject([{ sourceRecipeIds: ['soup', 'tart'] }]);
});

test('the amount follows the entry’s servings', () => {
  const list = new TestList();
  list.planRecipe(createRecipe('orzo', ['180 g orzo'], 3), 1, { servings: 5 });
  expect(list.describeItems()).toEqual(['Orzo, 300 g']);
});

test('water is neither listed nor in stock', () => {
  const list = new TestList();
  list.planIngredients(['2 cups water']);
  expect(list.list).toMatchObject({ items: [], stockItems: [] });
});

test('similar foods are adjacent within an aisle', () => {
  const list = new TestList();
  list.planIngredients(['1 onion', '1 lime', '1 shallot', '1 orange', '1 leek']);
  expect(list.list.items.map((item) => item.foodKey).slice(0, 3)).toEqual([
    'onions',
    'shallots',
    'leeks',
  ]);
});

test('items follow the household’s aisle order', () => {
  const list = new TestList();
  list.planIngredients(['1 leek', '2 eggs']);
  list.applyMutations([{ type: 'setAisleOrder', aisleOrder: ['Dairy and Eggs'] }]);
  expect(list.describeItems()).toEqual(['Eggs, 2', 'Leek, 1']);
});
