import { getCalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useAsyncAction } from '@weeknight/mobile/hooks/use-async-action.ts';
import type { ReactElement } from 'react';
import type { Preview } from '../preview.ts';

export function AccountSection({ client, fakes }: Preview): ReactElement {
  const signIn = useAsyncAction(async () => {
    const sampleStartDate = getCalendarDate(fakes.clock.getTime());
    await client.startSession(await fakes.devApi.createSession({ sampleStartDate }));
  });

  return (
    <section>
      <h2>Account</h2>
      <button disabled={signIn.isPending} onClick={signIn.run}>
        Enter the sample account
      </button>
      {signIn.errorMessage && <p role="alert">The request to {fakes.apiUrl} failed.</p>}
    </section>
  );
}
