import type { ClientState } from '@weeknight/client/context/client-state.ts';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useClientState } from '../../hooks/use-client.ts';
import { useServices } from '../../services/services-provider.tsx';
import { DoubleTapGuard } from '../../ui/double-tap-guard.tsx';
import { useSharePersistence } from '../import/pending-share.ts';
import { isVersionSupported } from './is-version-supported.ts';
import { useClientLifecycle } from './use-client-lifecycle.ts';
import { useImagePrefetch } from './use-image-prefetch.ts';
import { useSignOutCleanup } from './use-sign-out-cleanup.ts';

void preventAutoHideAsync();

type EntryRoute = 'update-required' | 'welcome' | 'onboarding/index' | '(app)';

/** Returns the first route of the only section that may show, or null while the session loads. */
function getEntryRoute(
  { sessionStatus, config, account }: ClientState,
  appVersion: string,
): EntryRoute | null {
  if (sessionStatus === 'loading') return null;
  if (!isVersionSupported(appVersion, config.minimum_app_version)) return 'update-required';
  if (sessionStatus !== 'signedIn') return 'welcome';
  return account?.user.isOnboarded ? '(app)' : 'onboarding/index';
}

export function RootStack(): ReactElement | null {
  useClientLifecycle();
  useSignOutCleanup();
  useImagePrefetch();
  useSharePersistence();
  const { appVersion } = useServices();
  const entryRoute = useClientState((state) => getEntryRoute(state, appVersion));

  useEffect(() => {
    if (entryRoute) hideSplashScreen();
  }, [entryRoute]);

  if (!entryRoute) return null;
  return (
    <Stack
      screenLayout={(props) => <DoubleTapGuard {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Protected guard={entryRoute === '(app)'} redirectTo={entryRoute}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={entryRoute === 'welcome'} redirectTo={entryRoute}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="sign-in/code" />
      </Stack.Protected>
      <Stack.Protected guard={entryRoute === 'onboarding/index'} redirectTo={entryRoute}>
        <Stack.Screen name="onboarding/index" />
        <Stack.Screen name="onboarding/eaters" />
        <Stack.Screen name="onboarding/eater" />
        <Stack.Screen name="onboarding/profile" />
      </Stack.Protected>
      <Stack.Protected guard={entryRoute === 'update-required'} redirectTo={entryRoute}>
        <Stack.Screen name="update-required" />
      </Stack.Protected>
    </Stack>
  );
}
