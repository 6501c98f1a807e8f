import { expect, test } from 'vitest';
import { describeStartTime } from './describe-start-time.ts';

test('subtracts the total time from dinnerTime', () => {
  expect(describeStartTime(20, '18:30', Date.parse('2027-01-12T17:48'))).toBe(
    'Start by 6:10 to eat at 6:30',
  );
});

test('counts from now once the start time has passed', () => {
  expect(describeStartTime(20, '18:30', Date.parse('2027-01-12T18:25'))).toBe(
    'Start now to eat at 6:45',
  );
});
