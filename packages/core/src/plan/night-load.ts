import { getLocalTime, type CalendarDate } from '../time/calendar-date.ts';
import { MINUTE_MS } from '../time/durations.ts';

const EVENING_START = '16:00';
const EVENING_END = '21:00';
const MIN_BUSY_MINUTES = 90;

export type NightLoad = 'busy' | 'light';

/** Both bounds are in milliseconds since the Unix epoch. */
export interface TimeInterval {
  startTime: number;
  endTime: number;
}

export interface Evening extends TimeInterval {
  /** Disjoint, in order, and within the evening's bounds. */
  busyIntervals: TimeInterval[];
  busyMinutes: number;
  nightLoad: NightLoad;
}

function mergeIntervals(intervals: TimeInterval[]): TimeInterval[] {
  const mergedIntervals: TimeInterval[] = [];
  for (const interval of [...intervals].sort((a, b) => a.startTime - b.startTime)) {
    const previous = mergedIntervals.at(-1);
    if (previous && interval.startTime <= previous.endTime) {
      previous.endTime = Math.max(previous.endTime, interval.endTime);
    } else {
      mergedIntervals.push({ ...interval });
    }
  }
  return mergedIntervals;
}

/** Clips `intervals` to the evening of `date` in the device's time zone. Overlaps count once. */
export function buildEvening(date: CalendarDate, intervals: readonly TimeInterval[]): Evening {
  const startTime = getLocalTime(date, EVENING_START);
  const endTime = getLocalTime(date, EVENING_END);
  const busyIntervals = mergeIntervals(
    intervals
      .map((interval) => ({
        startTime: Math.max(interval.startTime, startTime),
        endTime: Math.min(interval.endTime, endTime),
      }))
      .filter((interval) => interval.startTime < interval.endTime),
  );
  const busyMinutes =
    busyIntervals.reduce((sum, interval) => sum + interval.endTime - interval.startTime, 0) /
    MINUTE_MS;
  const nightLoad = busyMinutes >= MIN_BUSY_MINUTES ? 'busy' : 'light';
  return { startTime, endTime, busyIntervals, busyMinutes, nightLoad };
}
