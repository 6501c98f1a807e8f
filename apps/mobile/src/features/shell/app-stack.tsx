import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CookSessionProvider } from '../cook/session/cook-session-provider.tsx';
import { useShareNavigation } from '../import/pending-share.ts';
import { SubscriptionObserver } from '../subscription/subscription-observer.tsx';
import { getScreenOptions } from './get-screen-options.ts';

/** The routes of a signed-in, onboarded user. */
export function AppStack(): ReactElement {
  useShareNavigation();
  return (
    <CookSessionProvider>
      <Stack
        screenOptions={({ route }) => ({ headerShown: false, ...getScreenOptions(route.name) })}
      />
      <SubscriptionObserver />
    </CookSessionProvider>
  );
}
