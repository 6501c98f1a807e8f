import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SignInMail } from '../../fakes/server/fake-mailer.ts';
import type { Preview } from '../preview.ts';

const POLL_INTERVAL_MS = 1000;

export function MailSection({ client, fakes, router }: Preview): ReactElement | null {
  const isSignedIn = useStore(client.store, (state) => state.sessionStatus === 'signedIn');
  const [mail, setMail] = useState<SignInMail | null>(null);

  useEffect(() => {
    if (isSignedIn) return undefined;
    const intervalId = setInterval(
      () => fakes.devApi.findSignInMail().then(setMail, () => setMail(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [fakes, isSignedIn]);

  if (isSignedIn) return null;
  return (
    <section>
      <h2>Sign-in email</h2>
      {mail ? (
        <>
          <p>Latest code, for {mail.email}</p>
          <output>{mail.code}</output>
          <button onClick={() => router.push(`/sign-in?token=${mail.linkToken}`)}>
            Open the link
          </button>
        </>
      ) : (
        <p>Sign in with any address. Its code appears here.</p>
      )}
    </section>
  );
}
