import { expect, it } from 'vitest';
import { formatCount, formatList } from './format-text.ts';

it.each([
  [0, '0 dinners'],
  [1, '1 dinner'],
  [3, '3 dinners'],
])('formats the count %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'dinner')).toBe(expected);
});

it.each([
  [[], ''],
  [['egg'], 'egg'],
  [['egg', 'milk'], 'egg and milk'],
  [['egg', 'milk', 'soy'], 'egg, milk and soy'],
])('formats the list %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
