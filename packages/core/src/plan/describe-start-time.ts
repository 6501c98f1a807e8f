import { getCalendarDate, getLocalTime } from '../time/calendar-date.ts';
import { MINUTE_MS } from '../time/durations.ts';
import { formatClockTime } from '../time/format-date.ts';

/** Says when to start cooking today to eat at `dinnerTime` (`HH:mm`), or as soon after as possible. */
export function describeStartTime(
  totalMinutes: number,
  dinnerTime: string,
  currentTime: number,
): string {
  const durationMs = totalMinutes * MINUTE_MS;
  const readyTime = getLocalTime(getCalendarDate(currentTime), dinnerTime);
  const startTime = readyTime - durationMs;
  return currentTime < startTime
    ? `Start by ${formatClockTime(startTime)} to eat at ${formatClockTime(readyTime)}`
    : `Start now to eat at ${formatClockTime(currentTime + durationMs)}`;
}
