import type { TimeInterval } from '@weeknight/core/plan/night-load.ts';
import { getCalendarDate, getLocalTime } from '@weeknight/core/time/calendar-date.ts';
import type {
  CalendarPermission,
  CalendarReader,
  DeviceCalendar,
} from '@weeknight/mobile/services/calendar-reader.ts';
import type { DialogPresenter } from '@weeknight/mobile/services/dialog-presenter.ts';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { createStore } from 'zustand/vanilla';

/** An event that repeats every week. `weekday` is 0 for Sunday, and times are local `HH:mm`. */
interface WeeklyEvent {
  calendarId: string;
  weekday: number;
  start: string;
  end: string;
}

export interface FakeCalendarState {
  permission: CalendarPermission;
  calendars: DeviceCalendar[];
  events: WeeklyEvent[];
  /** When true, every read rejects. */
  isFailing: boolean;
}

const INITIAL_STATE: FakeCalendarState = {
  permission: 'undetermined',
  calendars: [
    { id: 'family', name: 'Family' },
    { id: 'work', name: 'Work' },
  ],
  events: [
    { calendarId: 'work', weekday: 2, start: '17:00', end: '19:00' },
    { calendarId: 'work', weekday: 3, start: '15:00', end: '16:40' },
    { calendarId: 'work', weekday: 4, start: '16:15', end: '17:15' },
    { calendarId: 'family', weekday: 4, start: '18:45', end: '20:00' },
  ],
  isFailing: false,
};

export class FakeCalendarReader implements CalendarReader {
  readonly store = createStore(() => INITIAL_STATE);
  private readonly dialogPresenter: DialogPresenter;

  constructor(dialogPresenter: DialogPresenter) {
    this.dialogPresenter = dialogPresenter;
  }

  async getPermission(): Promise<CalendarPermission> {
    return this.store.getState().permission;
  }

  async requestPermission(): Promise<void> {
    const isAllowed = await this.dialogPresenter.showDialog({
      title: '“Weeknight” would like full access to your calendar',
      actions: [{ label: 'Allow', value: true }],
      cancelLabel: 'Don’t Allow',
    });
    this.store.setState({ permission: isAllowed ? 'granted' : 'denied' });
  }

  async listCalendars(): Promise<DeviceCalendar[]> {
    return this.readState().calendars;
  }

  async listBusyIntervals(calendarIds: string[], range: TimeInterval): Promise<TimeInterval[]> {
    const events = this.readState().events.filter((event) =>
      calendarIds.includes(event.calendarId),
    );
    return eachDayOfInterval({ start: range.startTime, end: range.endTime }).flatMap((day) =>
      events
        .filter((event) => event.weekday === day.getDay())
        .map((event) => ({
          startTime: getLocalTime(getCalendarDate(day), event.start),
          endTime: getLocalTime(getCalendarDate(day), event.end),
        })),
    );
  }

  private readState(): FakeCalendarState {
    const state = this.store.getState();
    if (state.permission !== 'granted' || state.isFailing) {
      throw new Error(
        `Calendar read failed: permission is ${state.permission}, isFailing is ${state.isFailing}.`,
      );
    }
    return state;
  }
}
