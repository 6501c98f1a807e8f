import { describe, expect, it } from 'vitest';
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
  list.addPlannedItems('500 ml milk');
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
    ['0', 'Enter an amount above zero, like “500 ml”.'],
    ['2 cartons', 'Your dinners measure this differently. Use a unit that converts to “500 ml”.'],
  ])('rejects "%s"', (text, error) => {
    expect(parseAmountInput(text, item, 'metric')).toEqual({ error });
  });
});
