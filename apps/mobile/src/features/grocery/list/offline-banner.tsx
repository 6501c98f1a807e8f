import { formatCount } from '@weeknight/core/text/format-text.ts';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useClientState } from '../../../hooks/use-client.ts';
import { useIsOnline } from '../../../hooks/use-is-online.ts';
import { Banner } from '../../../ui/banner.tsx';

export function OfflineBanner(): ReactNode {
  const isOnline = useIsOnline();
  const pendingCount = useClientState((state) => state.pendingMutationCount);
  if (isOnline) return null;
  const message =
    pendingCount === 0
      ? 'Offline. Your list still works.'
      : `Offline. ${formatCount(pendingCount, 'change')} will sync when you’re back.`;
  return <Banner icon={CloudOff} message={message} />;
}
