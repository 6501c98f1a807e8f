import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useClientState } from '../../hooks/use-client.ts';
import { SignInLinkScreen } from './sign-in-link-screen.tsx';
import { SwitchAccountScreen } from './switch-account-screen.tsx';

/** The target of the emailed link. Its route is unprotected, so it also opens during a session. */
export function SignInScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token?: string }>();
  return token ? <SignInLink key={token} token={token} /> : <Redirect href="/" />;
}

function SignInLink({ token }: { token: string }): ReactElement {
  const email = useClientState((state) => state.account?.user.email);
  const [initialEmail] = useState(email);

  if (email && email !== initialEmail) return <Redirect href="/" />;
  return initialEmail ? (
    <SwitchAccountScreen token={token} currentEmail={initialEmail} />
  ) : (
    <SignInLinkScreen token={token} />
  );
}
