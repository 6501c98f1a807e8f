import { expect, test } from 'vitest';
import { formatDuration } from './format-duration.ts';

test.each([
  [0, '0 sec'],
  [40, '40 sec'],
  [90, '1 min 30 sec'],
  [4500, '1 hr 15 min'],
])('%i seconds is "%s"', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});
