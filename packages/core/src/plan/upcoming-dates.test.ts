import { expect, test } from 'vitest';
import { listUpcomingDates } from './upcoming-dates.ts';

test.each([
  ['the current week, on its last day,', '2027-01-03', '2027-01-09', '2027-01-15'],
  ['a future week', '2027-01-10', '2027-01-10', '2027-01-16'],
])('%s starting %s covers %s to %s', (_description, weekStart, firstDate, lastDate) => {
  const dates = listUpcomingDates(weekStart, '2027-01-09');
  expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
});

test('a week that ended yesterday has no upcoming dates', () => {
  expect(listUpcomingDates('2027-01-03', '2027-01-10')).toEqual([]);
});
