import { getErrorMessage } from '@weeknight/client/api/errors.ts';
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../ui/theme/use-theme.ts';
import { useShowToast } from '../ui/toast/toast-provider.tsx';
import { useAsyncAction } from './use-async-action.ts';
import { useClient } from './use-client.ts';

/** Returns a list's `refreshControl`: pulling synchronizes, and a failure shows a toast. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const client = useClient();
  const showToast = useShowToast();
  const { colors } = useTheme();
  const refresh = useAsyncAction(() =>
    client.synchronize().catch((error: unknown) => showToast({ message: getErrorMessage(error) })),
  );

  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
