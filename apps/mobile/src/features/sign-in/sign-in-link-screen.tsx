import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useClient } from '../../hooks/use-client.ts';
import { navigateBack } from '../../ui/navigate-back.ts';
import { LinkStatusScreen } from './link-status-screen.tsx';

export function SignInLinkScreen({ token }: { token: string }): ReactElement {
  const client = useClient();
  const signIn = useAsyncAction(async () =>
    client.startSession(await client.auth.redeemSignInLink(token)),
  );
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
