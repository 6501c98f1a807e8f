import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/use-is-online.ts';
import { Banner } from '../../ui/banner.tsx';

export function OfflineNotice(): ReactElement | null {
  if (useIsOnline()) return null;
  return <Banner icon={CloudOff} message="You’re offline. Household changes need a connection." />;
}
