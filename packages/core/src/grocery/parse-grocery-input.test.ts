import { describe, expect, it } from 'vitest';
import { formatGroceryList } from './format-grocery-item.ts';
import { parseAmountInput, parseItemsInput } from './parse-grocery-input.ts';
import { TestList } from './test/test-list.ts';

describe('parseItemsInput', () => {
  it.each([
    ['500g rice', [{ name: 'rice', quantity: 500, unit: 'g' }]],
    ['- 2 lemons\r\n\r\n• foil\n', [{ name: 'lemons', quantity: 2 }, { name: 'foil' }]],
    ['milk, 6 eggs, bread', [{ name: 'milk' }, { name: 'eggs', quantity: 6 }, { name: 'bread' }]],
    ['milk,eggs', [{ name: 'milk' }, { name: 'eggs' }]],
    ['1,000 g rice', [{ name: 'rice', quantity: 1000 }]],
    ['eggs, large', [{ name: 'eggs', note: 'large' }]],
    [
      'Produce:\n- Lemons, 2\n\nDairy and Eggs:\n- Milk, 490 ml',
      [
        { name: 'Lemons', quantity: 2 },
        { name: 'Milk', quantity: 490, unit: 'ml' },
      ],
    ],
    ['  \n ', []],
  ])('parses %j', (text, expected) => {
    expect(parseItemsInput(text)).toMatchObject({ value: expected });
  });

  it.each([
    ['milk, Cheerios, bread', ['milk', 'Cheerios', 'bread']],
    ['Zorblax, Quuxies; foil,', ['Zorblax', 'Quuxies', 'foil']],
    ['milk, eggs and bread', ['milk', 'eggs', 'bread']],
    ['milk, eggs, and Zorblax', ['milk', 'eggs', 'Zorblax']],
    ['milk,6 eggs', ['milk', 'eggs']],
    ['eggs, large, milk, 2 l, bread', ['eggs', 'milk', 'bread']],
    ['apples, the crisp kind, foil', ['apples', 'foil']],
    ['coffee, any brand', ['coffee']],
    ['cereal (Zorblax, Quuxies), milk', ['cereal', 'milk']],
    ['milk, boneless, skinless chicken thighs', ['milk', 'boneless, skinless chicken thighs']],
    ['2 lb boneless, skinless chicken thighs', ['boneless, skinless chicken thighs']],
    ['half and half', ['half and half']],
    ['salt and vinegar chips', ['salt and vinegar chips']],
    ['milk, juice, wings, bread', ['milk', 'juice', 'wings', 'bread']],
    ['bread, 2% milk', ['bread', '2% milk']],
  ])('splits %j into its items', (text, names) => {
    expect(parseItemsInput(text)).toMatchObject({ value: names.map((name) => ({ name })) });
  });

  it.each([
    ['13 gallon trash bags', '13 gallon trash bags', null],
    ['trash bags, 13 gallon', '13 gallon trash bags', null],
    ['2 boxes 13-gallon trash bags', '13-gallon trash bags', 2],
    ['trash bags (13 gallon)', '13 gallon trash bags', null],
    ['3 in 1 shampoo', '3 in 1 shampoo', null],
    ['100 count tea bags', '100 count tea bags', null],
    ['16 oz paper cups', '16 oz paper cups', null],
    ['60 watt bulbs', '60 watt bulbs', null],
    ['4 60W light bulbs', '60W light bulbs', 4],
    ['9 volt battery', '9 volt battery', null],
    ['2 ply toilet paper', '2 ply toilet paper', null],
    ['ibuprofen 200 mg', '200 mg ibuprofen', null],
    ['diapers size 4', 'diapers size 4', null],
    ['2% milk', '2% milk', null],
    ['0% yogurt', '0% yogurt', null],
    ['1 gallon 2% milk', '2% milk', 1],
    ['1 gallon bleach', 'bleach', 1],
    ['0.5 kg rice', 'rice', 0.5],
  ])('tells a number in the name from the quantity in %j', (text, name, quantity) => {
    expect(parseItemsInput(text)).toMatchObject({ value: [{ name, quantity }] });
  });

  it('reads a hyphen before a number as a bullet in a pasted list', () => {
    expect(parseItemsInput('-2 lemons\n-foil')).toMatchObject({
      value: [{ quantity: 2 }, { name: 'foil' }],
    });
  });

  it('parses the text of a shared list', () => {
    const list = new TestList();
    list.planIngredients([
      '22 cloves garlic',
      '2 (15 oz) cans chickpeas, low-sodium',
      '4 cups cooked rice, from microwave pouches',
      '3 tbsp lemon juice',
      '3 limes',
    ]);
    expect(parseItemsInput(formatGroceryList(list.list.items, 'us'))).toMatchObject({
      value: [
        { name: 'Garlic', quantity: 2, unit: 'head' },
        { name: 'Lemon', quantity: 1 },
        { name: 'Limes', quantity: 3 },
        {
          name: 'Cooked rice',
          quantity: 2,
          unit: 'pouch',
          note: '4 cups needed, microwave pouches',
        },
        {
          name: 'Chickpeas',
          quantity: 2,
          unit: 'can',
          note: '15 oz each, low-sodium',
        },
      ],
    });
  });

  it.each(['rolls', 'ribs', 'loaves', 'spoons'])('reads the unit of "6 %s" as the food', (name) => {
    expect(parseItemsInput(`6 ${name}`)).toMatchObject({ value: [{ name, quantity: 6 }] });
  });

  it.each([
    ['a negative number', '-2', 'Use an amount above zero, like “2 lemons”.'],
    ['a negative quantity', '-2 lemons', 'Use an amount above zero, like “2 lemons”.'],
    ['a trailing negative quantity', 'lemons, -2', 'Use an amount above zero, like “2 lemons”.'],
    ['a quantity of zero', '0 lemons', 'Use an amount above zero, like “2 lemons”.'],
    ['an amount without a name', '500 g', 'Say what to buy, like “2 lemons”.'],
    ['a very small quantity', '0.0001 g rice', 'That amount is too small.'],
    ['a very large quantity', '999999 kg rice', 'That amount is too large.'],
    ['a very long line', 'a'.repeat(301), 'Use at most 300 characters for an item.'],
    ['too many lines', 'milk\n'.repeat(201), 'Add up to 200 items at a time.'],
  ])('rejects %s', (_description, text, error) => {
    expect(parseItemsInput(text)).toEqual({ error });
  });
});

describe('parseAmountInput for 500 ml of planned milk', () => {
  const list = new TestList();
  list.planIngredients(['500 ml milk']);
  const item = list.getItem('Milk, 500 ml');

  it.each([
    ['1,5 l', 'metric', { quantity: 1.5, unit: 'l' }],
    ['750', 'metric', { quantity: 750, unit: 'ml' }],
    ['1 1/2', 'us', { quantity: 1.5, unit: 'cup' }],
    ['2 cups milk', 'metric', { quantity: 2, unit: 'cup' }],
  ] as const)('parses "%s" with %s units', (text, unitSystem, value) => {
    expect(parseAmountInput(text, item, unitSystem)).toEqual({ value });
  });

  it.each([
    ['', 'Enter an amount above zero, like “500 ml”.'],
    ['lots', 'Enter an amount above zero, like “500 ml”.'],
    ['2 buckets', 'Enter an amount above zero, like “500 ml”.'],
    ['-2', 'Enter an amount above zero, like “500 ml”.'],
    ['− 2 l', 'Enter an amount above zero, like “500 ml”.'],
    ['0', 'Enter an amount above zero, like “500 ml”.'],
    ['2 cartons', 'Your dinners measure this differently. Use a unit that converts to “500 ml”.'],
  ])('rejects "%s"', (text, error) => {
    expect(parseAmountInput(text, item, 'metric')).toEqual({ error });
  });
});

it.each(['3', '3 lemons'])(
  'parses "%s" as a count of the lemons that are bought for their juice',
  (text) => {
    const list = new TestList();
    list.planIngredients(['3 tbsp lemon juice']);
    expect(parseAmountInput(text, list.getItem('Lemon, 1'), 'us')).toEqual({
      value: { quantity: 3, unit: null },
    });
  },
);
