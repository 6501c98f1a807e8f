import type { TimeInterval } from '@weeknight/core/plan/night-load.ts';

export type CalendarPermission = 'undetermined' | 'granted' | 'denied';

export interface DeviceCalendar {
  id: string;
  name: string;
}

/** Read-only access to the device's calendars. No event detail crosses this interface. */
export interface CalendarReader {
  getPermission(): Promise<CalendarPermission>;
  /** Shows the system prompt and resolves when the user has answered. */
  requestPermission(): Promise<void>;
  listCalendars(): Promise<DeviceCalendar[]>;
  /** Omits free, canceled, declined and all-day events. Intervals may overlap or exceed `range`. */
  listBusyIntervals(calendarIds: string[], range: TimeInterval): Promise<TimeInterval[]>;
}
