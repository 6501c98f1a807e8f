import type { TimeInterval } from '@weeknight/core/plan/night-load.ts';

/** iOS and Android spell the status differently. */
const CANCELED_STATUSES = ['cancelled', 'canceled'];

/** The fields of `ExpoCalendarEvent` that are read, typed as the native modules return them. */
interface CalendarEvent {
  calendarId: string;
  startDate: string | Date;
  endDate: string | Date;
  allDay: boolean;
  availability: string | null;
  status: string;
  getAttendees(): Promise<{ status: string; isCurrentUser?: boolean; email?: string | null }[]>;
}

interface Calendar {
  id: string;
  ownerAccount?: string;
}

/** iOS marks the user's attendee with `isCurrentUser`; on Android it is the calendar's owner. */
async function isDeclined(event: CalendarEvent, calendars: Calendar[]): Promise<boolean> {
  const ownerEmail = calendars
    .find(({ id }) => id === event.calendarId)
    ?.ownerAccount?.toLowerCase();
  const attendees = await event.getAttendees();
  return attendees
    .filter(
      ({ isCurrentUser, email }) => isCurrentUser || (email && email.toLowerCase() === ownerEmail),
    )
    .some(({ status }) => status === 'declined');
}

async function isBusy(event: CalendarEvent, calendars: Calendar[]): Promise<boolean> {
  if (event.allDay || event.availability === 'free') return false;
  return !CANCELED_STATUSES.includes(event.status) && !(await isDeclined(event, calendars));
}

/** Reduces `events` to the times at which the user is busy, and discards everything else. */
export async function mapEventsToBusyIntervals(
  events: CalendarEvent[],
  calendars: Calendar[],
): Promise<TimeInterval[]> {
  const busyFlags = await Promise.all(events.map((event) => isBusy(event, calendars)));
  return events
    .filter((_, index) => busyFlags[index])
    .map((event) => ({
      startTime: new Date(event.startDate).getTime(),
      endTime: new Date(event.endDate).getTime(),
    }));
}
