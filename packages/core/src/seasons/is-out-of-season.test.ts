import { expect, test } from 'vitest';
import { isOutOfSeason } from './is-out-of-season.ts';

test.each([
  ['Gazpacho', '2027-01-12', 'America/New_York', true],
  ['Gazpacho', '2027-07-12', 'America/New_York', false],
  ['Gazpacho', '2027-01-12', 'Australia/Sydney', false],
  ['Gazpacho', '2027-07-12', 'America/Argentina/Cordoba', true],
  ['Cold Sesame Noodles', '2027-01-12', 'Europe/Berlin', true],
  ['Spiced Lentil Soup', '2027-01-12', 'Europe/Berlin', false],
])('%s on %s in %s is out of season: %s', (title, date, timeZone, expected) => {
  expect(isOutOfSeason({ title }, date, timeZone)).toBe(expected);
});
