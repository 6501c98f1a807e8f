import {
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';
import type { CalendarReader } from '../services/calendar-reader.ts';
import { mapEventsToBusyIntervals } from './map-calendar-events.ts';

export const nativeCalendarReader: CalendarReader = {
  async getPermission() {
    return (await getCalendarPermissions()).status;
  },

  async requestPermission() {
    await requestCalendarPermissions();
  },

  async listCalendars() {
    // Without an entity type, iOS also requires access to reminders.
    const calendars = await getCalendars(EntityTypes.EVENT);
    // Android returns no events for a hidden calendar; iOS does not define `isVisible`.
    return calendars
      .filter(({ isVisible }) => isVisible !== false)
      .map(({ id, title }) => ({ id, name: title }));
  },

  async listBusyIntervals(calendarIds, { startTime, endTime }) {
    const calendars = (await getCalendars(EntityTypes.EVENT)).filter(({ id }) =>
      calendarIds.includes(id),
    );
    // `listEvents` treats an empty list as every calendar.
    if (calendars.length === 0) return [];
    const events = await listEvents(calendars, new Date(startTime), new Date(endTime));
    return mapEventsToBusyIntervals(events, calendars);
  },
};
