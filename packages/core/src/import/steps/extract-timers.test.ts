import { expect, test } from 'vitest';
import { extractTimers } from './extract-timers.ts';

test.each([
  ['Roast 14 to 18 minutes', [840]],
  ['Toast for 40 seconds', [40]],
  ['Braise for 1 hour and 15 minutes.', [4500]],
  ['Braise for 1½ hrs.', [5400]],
  ['Braise for 1 1/2 - 2 hours.', [5400]],
  ['Braise for an hour and a half.', [5400]],
  ['Chill for half an hour.', [1800]],
  ['Rest for .5 hours.', [1800]],
  ['Bake for forty five minutes.', [2700]],
  ['Chill for 1/2 an hour.', [1800]],
  ['Chill for three quarters of an hour.', [2700]],
  ['Braise for 1h30.', [5400]],
  ['Braise for 1:30 hours.', [5400]],
  ["Fry for 5', then boil 25'.", [300, 1500]],
  ['Blend for 30s.', [30]],
  ['Braise for 1h30m.', [5400]],
  ['Braise for 1 hr. 10 min.', [4200]],
  ['Braise for 1 & 1/2 hours.', [5400]],
  ['Braise for two and a half hours.', [9000]],
  ['Bake 20 minutes covered and 10 minutes uncovered.', [1200, 600]],
  ['Simmer 20 min covered then 10 uncovered', [1200, 600]],
  ['Bake 20 minutes at 400 uncovered.', [1200]],
  ['Rest 20 minutes in 2 covered bowls.', [1200]],
  ['Steam for five more minutes.', [300]],
  ['Stir for 45 seconds to 1 minute.', [45]],
  ['Bake 50 minutes to 1 hour 10 minutes.', [3000]],
  ['SEAR 3MIN, THEN SIMMER 10–12 MINS', [180, 600]],
  ['Let it rest 5 minutes before slicing.', [300]],
  ['Simmer for 20 minutes, stirring every 5 minutes.', [1200]],
])('"%s" has the timers %j', (text, expectedSeconds) => {
  expect(extractTimers(text)).toEqual(expectedSeconds);
});

test.each([
  'Beat the eggs in a second bowl.',
  'Melt the chocolate in 20-second bursts.',
  'Add the peas for the last 2 minutes.',
  'About 10 minutes before serving, warm the plates.',
  'The dressing holds for up to 6 hours.',
  'Add 2 minced shallots and 1 habanero.',
  'Pipe with a 1M tip.',
  "Line a 9' pan.",
  '0:45 intro',
])('"%s" has no timer', (text) => {
  expect(extractTimers(text)).toEqual([]);
});
