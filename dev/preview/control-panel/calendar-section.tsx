import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Preview } from '../preview.ts';

const WEEKDAY_LABELS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const PERMISSION_OPTIONS = [
  { permission: 'undetermined', label: 'Not asked' },
  { permission: 'granted', label: 'Allowed' },
  { permission: 'denied', label: 'Denied' },
] as const;

export function CalendarSection({ fakes }: Preview): ReactElement {
  const { store } = fakes.calendarReader;
  const { permission, calendars, events } = useStore(store);
  const hasEvent = (weekday: number): boolean => events.some((event) => event.weekday === weekday);

  function toggleEvent(weekday: number): void {
    store.setState({
      events: hasEvent(weekday)
        ? events.filter((event) => event.weekday !== weekday)
        : [...events, { calendarId: 'family', weekday, start: '17:00', end: '19:00' }],
    });
  }

  function toggleCalendars(): void {
    store.setState({ calendars: calendars.length > 0 ? [] : store.getInitialState().calendars });
  }

  return (
    <section>
      <h2>Calendar</h2>
      {PERMISSION_OPTIONS.map((option) => (
        <button
          key={option.permission}
          aria-pressed={permission === option.permission}
          onClick={() => store.setState({ permission: option.permission })}
        >
          {option.label}
        </button>
      ))}
      <button aria-pressed={calendars.length === 0} onClick={toggleCalendars}>
        No calendars
      </button>
      <p>Evenings with an event, read when Plan Week opens:</p>
      {WEEKDAY_LABELS.map((label, weekday) => (
        <button key={label} aria-pressed={hasEvent(weekday)} onClick={() => toggleEvent(weekday)}>
          {label}
        </button>
      ))}
    </section>
  );
}
