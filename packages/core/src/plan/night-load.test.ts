import { afterEach, expect, test, vi } from 'vitest';
import { buildEvening } from './night-load.ts';

afterEach(() => vi.unstubAllEnvs());

function createInterval(start: string, end: string) {
  return { startTime: Date.parse(start), endTime: Date.parse(end) };
}

function buildTuesdayEvening(...ranges: [start: string, end: string][]) {
  const intervals = ranges.map(([start, end]) =>
    createInterval(`2027-01-19T${start}`, `2027-01-19T${end}`),
  );
  return buildEvening('2027-01-19', intervals);
}

test('89 busy minutes are light', () => {
  expect(buildTuesdayEvening(['17:00', '18:29']).nightLoad).toBe('light');
});

test('90 busy minutes are busy', () => {
  expect(buildTuesdayEvening(['17:00', '18:30']).nightLoad).toBe('busy');
});

test('separate events add up', () => {
  expect(buildTuesdayEvening(['19:00', '19:45'], ['16:00', '16:45']).busyMinutes).toBe(90);
});

test('overlapping events count once', () => {
  expect(buildTuesdayEvening(['17:00', '18:00'], ['17:15', '18:15']).busyMinutes).toBe(75);
});

test('an event inside another adds nothing', () => {
  expect(buildTuesdayEvening(['17:00', '18:20'], ['17:15', '17:45']).busyMinutes).toBe(80);
});

test('an event that crosses 16:00 counts from 16:00', () => {
  expect(buildTuesdayEvening(['13:00', '16:30']).busyMinutes).toBe(30);
});

test('an event that crosses 21:00 counts until 21:00', () => {
  expect(buildTuesdayEvening(['20:15', '23:00']).busyMinutes).toBe(45);
});

test('an event outside the evening leaves no interval', () => {
  expect(buildTuesdayEvening(['09:00', '16:00']).busyIntervals).toEqual([]);
});

test('an event that crosses midnight counts on each evening that it covers', () => {
  const intervals = [createInterval('2027-01-19T20:00', '2027-01-20T18:00')];
  expect(buildEvening('2027-01-19', intervals).busyMinutes).toBe(60);
  expect(buildEvening('2027-01-20', intervals).busyMinutes).toBe(120);
});

test('the evening starts at 16:00 local time on both sides of a daylight-saving change', () => {
  vi.stubEnv('TZ', 'America/Chicago');
  const intervals = [
    createInterval('2027-03-13T15:00-06:00', '2027-03-13T17:30-06:00'),
    createInterval('2027-03-14T15:00-05:00', '2027-03-14T17:30-05:00'),
  ];
  expect(buildEvening('2027-03-13', intervals).busyMinutes).toBe(90);
  expect(buildEvening('2027-03-14', intervals).busyMinutes).toBe(90);
});
