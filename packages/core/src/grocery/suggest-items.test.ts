import { expect, it } from 'vitest';
import { suggestItems } from './suggest-items.ts';

it.each([
  ['2 lem', '2 lemons'],
  ['milk, 6 bana', 'milk, 6 bananas'],
])('completes the last name of "%s"', (text, expected) => {
  expect(suggestItems(text, [])[0]?.completedText).toBe(expected);
});

it('ranks a past item before the foods of the lookup', () => {
  expect(suggestItems('lem', [{ name: 'Lemon Zorblax', aisle: 'Other' }])[0]).toEqual({
    completedText: 'Lemon Zorblax',
    aisle: 'Other',
  });
});

it('suggests a past item that the lookup also has once', () => {
  const suggestions = suggestItems('toothpas', [{ name: 'Toothpaste', aisle: 'Household' }]);
  expect(suggestions.map(({ completedText }) => completedText)).toEqual(['Toothpaste']);
});
