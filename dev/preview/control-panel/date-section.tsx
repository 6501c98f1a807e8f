import { getCalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import { useState, type ReactElement } from 'react';
import type { Preview } from '../preview.ts';
import { simulateReturnToApp } from './simulate-return-to-app.ts';

export function DateSection({ fakes: { clock } }: Preview): ReactElement {
  const [date, setDate] = useState(() => getCalendarDate(clock.getTime()));

  function setTime(time: number): void {
    clock.setTime(time);
    setDate(getCalendarDate(time));
    // The app then reads the new date, and synchronizes its edit times with the server's clock.
    simulateReturnToApp();
  }

  return (
    <section>
      <h2>Date</h2>
      <button onClick={() => setTime(clock.getTime() + DAY_MS)}>Skip a day</button>
      <button onClick={() => setTime(Date.now())}>Back to today</button>
      <p>
        It is {formatCalendarDate(date, 'full')} on this phone. Other phones and the server keep
        their own date.
      </p>
    </section>
  );
}
