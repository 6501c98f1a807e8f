import { beforeEach, expect, it } from 'vitest';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line.ts';
import { createManualItem } from './create-manual-item.ts';
import {
  formatGroceryItem,
  formatGroceryList,
  formatManualItem,
  joinItemText,
} from './format-grocery-item.ts';
import { TestList } from './test/test-list.ts';

let list: TestList;
beforeEach(() => {
  list = new TestList();
});

it('formats the list as text with aisle headings', () => {
  list.addManualItems('2 lemons', 'apples', '6 large eggs');
  expect(formatGroceryList(list.list.items, 'metric')).toBe(
    'Produce:\n- Lemons, 2\n- Apples\n\nDairy and Eggs:\n- Eggs (large), 6',
  );
});

it('omits checked items from the text', () => {
  list.addManualItems('apples', 'milk');
  list.toggleItem('Apples');
  expect(formatGroceryList(list.list.items, 'metric')).toBe('Dairy and Eggs:\n- Milk');
});

it.each([
  ['56 oz squash', 'Squash, 1.6 kg'],
  ['1 1/2 lb turkey', 'Turkey, 680 g'],
])('shows "%s" from a recipe in a practical metric unit', (line, expected) => {
  list.planIngredients([line]);
  expect(list.describeItems('metric')).toEqual([expected]);
});

function formatItems() {
  return list.list.items.map((item) => Object.values(formatGroceryItem(item, 'us')));
}

it.each([
  [
    ['12 cloves garlic', '10 cloves garlic'],
    ['Garlic', '2 heads', '22 cloves needed'],
  ],
  [
    ['15 cups cooked rice, from microwave pouches'],
    ['Cooked rice', '8 pouches', '15 cups needed, microwave pouches'],
  ],
  [['3 tbsp grated ginger'], ['Ginger', '1 piece', '3 tbsp needed']],
  [
    ['4 tbsp brown sugar', '2 tsp brown sugar'],
    ['Brown sugar', '1 bag', '4½ tbsp needed'],
  ],
  [['2 (15 oz) cans chickpeas'], ['Chickpeas', '2 cans', '15 oz each']],
  [['1 1/2 (15 oz) cans chickpeas'], ['Chickpeas', '2 cans', '1½ cans needed, 15 oz each']],
  [['1 (28 oz) can crushed tomatoes'], ['Crushed tomatoes', '1 can', '28 oz']],
  [['1 scallion'], ['Scallions', '1 bunch', '1 scallion needed']],
  [['1 spoonful peanut butter'], ['Peanut butter', '1 jar', '']],
  [
    ['1 onion', '1 cup diced onion'],
    ['Onions', '2', ''],
  ],
  [['1 romaine heart'], ['Romaine', '1 head', 'heart']],
  [
    ['1 romaine heart', '1 romaine heart'],
    ['Romaine', '2 heads', 'hearts'],
  ],
  [['680 g ground beef'], ['Ground beef', '1½ lb', '']],
  [['2 1/4 eggs'], ['Eggs', '3', '']],
  [['1 1/4 lb ground beef'], ['Ground beef', '1¼ lb', '']],
])('shows what to buy for %j, and the need where it differs', (lines, expected) => {
  list.planIngredients(lines);
  expect(formatItems()).toEqual([expected]);
});

it.each([
  ['2 (15 oz) cans black beans, low-sodium, drained and rinsed', '15 oz each, low-sodium'],
  ['1 lb large shrimp, bought peeled and deveined', 'large, peeled and deveined'],
  ['2 large avocados, very ripe, pitted and sliced', 'very ripe'],
  ['6 oz sharp cheddar, shredded', 'sharp, shredded'],
  ['2 carrots, shredded', ''],
  ['12 oz feta, in a block', 'in a block'],
  ['8 oz mozzarella, not low-fat', 'not low-fat'],
  ['1 lb boneless skinless chicken thighs, cut into strips', 'boneless skinless'],
])('keeps only the notes of "%s" that affect the purchase', (line, expected) => {
  list.planIngredients([line]);
  expect(formatItems()[0]?.[2]).toBe(expected);
});

it('asks for a block when another recipe shreds the same cheese', () => {
  list.planIngredients(['6 oz cheddar, shredded', '8 oz cheddar, in a block']);
  expect(formatItems()).toEqual([['Cheddar', '14 oz', 'in a block']]);
});

it.each([
  ['1 tsp cumin', 'Ground cumin (1 tsp needed), 1 jar'],
  ['2 yellow onions', 'Onions (yellow), 2'],
  ['8 oz feta cheese', 'Feta, 8 oz'],
  ['5 oz baby spinach', 'Spinach (baby), 5 oz'],
  ['4 tilapia fillets', 'Tilapia (fillets), 4'],
  ['1 lb sushi rice', 'Short-grain rice (1 lb needed, sushi rice), 1 bag'],
  ['4 dill pickles', 'Pickles (4 dill pickles needed), 1 jar'],
  ['1 (15 oz) can cannellini beans', 'White beans (15 oz, cannellini beans), 1 can'],
  ['2 smoked zorblats', 'Smoked zorblats, 2'],
])('lists "%s" under the lookup’s name with the recipe’s qualifiers', (line, expected) => {
  list.planIngredients([line]);
  expect(joinItemText(formatGroceryItem(list.list.items[0]!, 'us'))).toBe(expected);
});

it('uses the lookup’s name for a food in stock', () => {
  list.planIngredients(['1 tsp pepper']);
  expect(list.describeStockItems()).toEqual(['Black pepper, 1 tsp']);
});

it('states a qualifier that two recipes share once', () => {
  list.planIngredients(['1 lb boneless chicken thighs', '1 lb boneless skinless chicken thighs']);
  expect(formatItems()).toEqual([['Chicken thighs', '2 lb', 'boneless skinless']]);
});

it('keeps the words of a typed item', () => {
  list.addManualItems('green onions');
  expect(list.describeItems()).toEqual(['Green onions']);
});

function raiseServingsAfterBuying() {
  const id = list.planIngredients(['1 lb shrimp']);
  list.buyAllItems();
  list.updateEntry(id, { servings: 6 });
}

it('says that an item adds to what was bought', () => {
  raiseServingsAfterBuying();
  expect(formatItems()).toEqual([['Shrimp', '8 oz', 'on top of 1 lb you have']]);
});

it('keeps the text of such an item when it is checked', () => {
  raiseServingsAfterBuying();
  list.checkAllItems();
  expect(formatItems()).toEqual([['Shrimp', '8 oz', 'on top of 1 lb you have']]);
});

it('says that a purchase expires before the entry that was postponed', () => {
  const id = list.planIngredients(['1 lb ground beef']);
  list.buyAllItems();
  list.updateEntry(id, { date: '2027-03-07' });
  expect(formatItems()).toEqual([
    ['Ground beef', '1 lb', 'what’s left from Mar\u00a01 may not keep'],
  ]);
});

it('names the expiring purchase beside the date of an entry that was postponed by two weeks', () => {
  const id = list.planIngredients(['1 cup milk']);
  list.buyAllItems();
  list.updateEntry(id, { date: '2027-03-16' });
  const detailTexts = list.list.laterItems.map((item) => formatGroceryItem(item, 'us').detailText);
  expect(detailTexts).toEqual(['for Mar\u00a016, what’s left from Mar\u00a01 may not keep']);
});

it('names the date of an item that is first needed in a week', () => {
  list.planIngredients(['1 lb orzo'], 7);
  expect(formatItems()).toEqual([['Orzo', '1 lb', 'for Mar\u00a08']]);
});

it('keeps a property that only the name in a second recipe has', () => {
  list.planIngredients(['2 cups chicken broth'], 1);
  list.planIngredients(['1 cup low-sodium chicken broth'], 2);
  expect(formatItems()).toEqual([['Chicken broth', '1 carton', '3 cups needed, low-sodium']]);
});

it.each([
  ['milk', ['Milk', '1 cup + extra', '1 cup for dinners']],
  ['4 cups milk', ['Milk', '5 cups', '1 cup for dinners']],
])('shows that the typed "%s" shares the line of a recipe', (line, expected) => {
  list.planIngredients(['1 cup milk']);
  list.addManualItems(line);
  expect(formatItems()).toEqual([expected]);
});

it.each(['foil', '6 eggs (large)', '2 cans (15 oz) chickpeas (organic)'])(
  'formats the typed "%s" as the same text',
  (text) => {
    expect(formatManualItem(createManualItem('id', parseIngredientLine(text)))).toBe(text);
  },
);
