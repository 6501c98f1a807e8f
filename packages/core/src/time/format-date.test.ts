import { expect, test } from 'vitest';
import { formatDateRange } from './format-date.ts';

test('formatDateRange names the month once within a month', () => {
  expect(formatDateRange(['2027-01-11', '2027-01-17'])).toBe('Jan 11 – 17');
});

test('formatDateRange names both months across a month boundary', () => {
  expect(formatDateRange(['2027-01-31', '2027-02-06'])).toBe('Jan 31 – Feb 6');
});
