import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { DoubleTapGuard } from '../../ui/double-tap-guard.tsx';
import { useArchiveImportRunner } from '../archive-import/use-archive-import-runner.ts';
import { BrowseFiltersProvider } from '../browse/browse-filters-provider.tsx';
import { CookSessionProvider } from '../cook/session/cook-session-provider.tsx';
import { useInviteNavigation } from '../household/pending-invite.ts';
import { useShareNavigation } from '../import/pending-share.ts';
import { SubscriptionObserver } from '../subscription/subscription-observer.tsx';
import { useDismissModalsOnBlur } from '../../navigation/dismiss-modals.ts';
import { getScreenOptions } from '../../navigation/get-screen-options.ts';

/** The routes of a signed-in, onboarded user. */
export function AppStack(): ReactElement {
  useShareNavigation();
  useArchiveImportRunner();
  useInviteNavigation();
  useDismissModalsOnBlur();
  return (
    <CookSessionProvider>
      <BrowseFiltersProvider>
        <Stack
          screenLayout={(props) => <DoubleTapGuard {...props} />}
          screenOptions={({ route }) => ({ headerShown: false, ...getScreenOptions(route.name) })}
        />
      </BrowseFiltersProvider>
      <SubscriptionObserver />
    </CookSessionProvider>
  );
}
