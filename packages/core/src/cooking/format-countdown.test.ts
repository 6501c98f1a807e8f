import { expect, test } from 'vitest';
import { formatCountdown } from './format-countdown.ts';

test.each([
  [0, '0:00'],
  [40, '0:40'],
  [222, '3:42'],
  [600, '10:00'],
  [3905, '1:05:05'],
])('formats %i seconds as %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});
