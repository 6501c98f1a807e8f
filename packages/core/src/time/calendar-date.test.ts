import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  addCalendarDays,
  getCalendarDate,
  getLocalTime,
  listWeekDates,
  parseCalendarDate,
} from './calendar-date.ts';

afterEach(() => vi.unstubAllEnvs());

describe('getCalendarDate', () => {
  test('returns the local date when UTC is already on the next day', () => {
    vi.stubEnv('TZ', 'America/Chicago');
    expect(getCalendarDate(Date.parse('2027-02-02T18:30:00-06:00'))).toBe('2027-02-02');
  });

  test('returns the local date when UTC is still on the previous day', () => {
    vi.stubEnv('TZ', 'Pacific/Auckland');
    expect(getCalendarDate(Date.parse('2027-05-04T08:00:00+12:00'))).toBe('2027-05-04');
  });
});

describe('parseCalendarDate', () => {
  test.each(['America/Vancouver', 'Europe/Lisbon', 'Pacific/Auckland'])(
    'reads 2027-03-10 as Wednesday, March 10 in %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      expect(parseCalendarDate('2027-03-10').toDateString()).toBe('Wed Mar 10 2027');
    },
  );
});

describe('getLocalTime', () => {
  test('uses the offset in force after a daylight-saving change on that date', () => {
    vi.stubEnv('TZ', 'America/Chicago');
    expect(getLocalTime('2027-03-14', '18:30')).toBe(Date.parse('2027-03-14T18:30:00-05:00'));
  });
});

describe('addCalendarDays', () => {
  test('crosses a year boundary', () => {
    expect(addCalendarDays('2027-01-02', -3)).toBe('2026-12-30');
  });

  test('advances past a day of 25 hours', () => {
    vi.stubEnv('TZ', 'America/Chicago');
    expect(addCalendarDays('2027-11-07', 1)).toBe('2027-11-08');
  });
});

describe('listWeekDates', () => {
  test('starts on the Monday after a daylight-saving change', () => {
    vi.stubEnv('TZ', 'Europe/Lisbon');
    expect(listWeekDates('2027-03-29', 1)[0]).toBe('2027-03-29');
  });

  test('lists seven consecutive dates across a daylight-saving change', () => {
    vi.stubEnv('TZ', 'Europe/Lisbon');
    expect(listWeekDates('2027-03-29', 6)).toEqual([
      '2027-03-27',
      '2027-03-28',
      '2027-03-29',
      '2027-03-30',
      '2027-03-31',
      '2027-04-01',
      '2027-04-02',
    ]);
  });

  test.each([
    { firstWeekday: 0, expected: '2027-01-17' },
    { firstWeekday: 1, expected: '2027-01-11' },
  ])(
    'starts the week of a Sunday on $expected when firstWeekday is $firstWeekday',
    ({ firstWeekday, expected }) => {
      expect(listWeekDates('2027-01-17', firstWeekday)[0]).toBe(expected);
    },
  );
});
