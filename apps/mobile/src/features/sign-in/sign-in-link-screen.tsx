import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useClient } from '../../hooks/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { DishFan } from '../../ui/recipes/dish-fan.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useTheme } from '../../ui/theme/use-theme.ts';

export function SignInLinkScreen({ token }: { token: string }): ReactElement {
  const client = useClient();
  const { colors } = useTheme();
  const signIn = useAsyncAction(async () =>
    client.startSession(await client.auth.redeemSignInLink(token)),
  );
  const redeemLink = useEffectEvent(signIn.run);

  useEffect(() => {
    void redeemLink();
  }, []);

  if (!signIn.errorMessage) {
    return (
      <Screen>
        <EmptyState
          illustration={<DishFan />}
          title="Signing you in"
          message="This only takes a moment."
        >
          <ActivityIndicator color={colors.accent} />
        </EmptyState>
      </Screen>
    );
  }

  const canRetry = signIn.errorCode !== 'link_expired';
  return (
    <Screen>
      <EmptyState
        icon={canRetry ? CloudOff : Unlink}
        title="Couldn’t sign you in"
        message={signIn.errorMessage}
      >
        {canRetry && <Button label="Try again" onPress={signIn.run} />}
        <Button
          label="Get a new link"
          variant={canRetry ? 'text' : 'primary'}
          onPress={() => router.replace('/sign-in')}
        />
      </EmptyState>
    </Screen>
  );
}
