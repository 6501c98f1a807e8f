import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useClient } from '../../hooks/use-client.ts';
import { navigateBack } from '../../ui/navigate-back.ts';
import { LinkStatusScreen } from './link-status-screen.tsx';
import { useStartSession } from './use-start-session.ts';

export function SignInLinkScreen({ token }: { token: string }): ReactElement {
  const client = useClient();
  const startSession = useStartSession();
  const signIn = useAsyncAction(async () => {
    const session = await client.auth.redeemSignInLink(token);
    if (!(await startSession(session))) navigateBack();
  });
  const redeemLink = useEffectEvent(signIn.run);
  useEffect(() => void redeemLink(), []);

  return (
    <LinkStatusScreen
      request={signIn}
      progressTitle="Signing you in"
      failureTitle="Couldn’t sign you in"
      exitAction={{ label: 'Get a new link', onPress: navigateBack }}
    />
  );
}
