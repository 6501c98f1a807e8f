import { expect, it } from 'vitest';
import { formatMinutes } from './format-time.ts';

it.each([
  [59, '59 min'],
  [120, '2 hr'],
  [190, '3 hr 10 min'],
])('formats %i minutes as "%s"', (totalMinutes, expected) => {
  expect(formatMinutes(totalMinutes)).toBe(expected);
});
