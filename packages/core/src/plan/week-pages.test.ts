import { expect, test } from 'vitest';
import { getPageIndex, listPageDates } from './week-pages.ts';

const FRIDAY = '2027-01-08';
const FIRST_WEEKDAY = 1;

test.each([
  [-1, '2027-01-01', '2027-01-07'],
  [0, '2027-01-08', '2027-01-14'],
  [1, '2027-01-11', '2027-01-17'],
  [2, '2027-01-18', '2027-01-24'],
])('on Friday January 8, page %i covers %s to %s', (pageIndex, firstDate, lastDate) => {
  const dates = listPageDates(pageIndex, FRIDAY, FIRST_WEEKDAY);
  expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
});

test.each([
  ['2026-12-01', 0],
  ['2027-01-10', 0],
  ['2027-01-11', 1],
  ['2027-01-18', 2],
])('on Friday January 8, %s is on page %i', (date, expectedIndex) => {
  expect(getPageIndex(date, FRIDAY, FIRST_WEEKDAY)).toBe(expectedIndex);
});
