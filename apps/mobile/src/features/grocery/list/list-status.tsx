import { formatCount } from '@weeknight/core/text/format-text.ts';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement, ReactNode } from 'react';
import { useClientState } from '../../../hooks/use-client.ts';
import { useIsOnline } from '../../../hooks/use-is-online.ts';
import { Banner } from '../../../ui/banner.tsx';
import { useAnnouncement } from '../../../ui/use-announcement.ts';
import { useGroceryList } from '../use-grocery-list.ts';
import { useItemActions } from '../use-item-actions.ts';

/** Notices that come and go while shopping. They are pinned below the list, where they move no row. */
export function ListStatus(): ReactNode {
  const hasLoadedRows = useClientState((state) => state.hasLoadedRows);
  const isOnline = useIsOnline();
  const { items, unavailableGroups } = useGroceryList();
  const isComplete =
    items.length > 0 && items.every((item) => item.checked) && unavailableGroups.length === 0;
  if (!hasLoadedRows) return null;
  return (
    <>
      {isComplete && <CompletionBanner />}
      {!isOnline && <OfflineBanner />}
    </>
  );
}

function CompletionBanner(): ReactElement {
  const { items, laterItems } = useGroceryList();
  const { clearCheckedItems } = useItemActions();
  const message = laterItems.length > 0 ? 'The shopping is done for now.' : 'The shopping is done.';
  useAnnouncement(message);
  return (
    <Banner
      tone="success"
      icon={PartyPopper}
      message={message}
      action={{ label: 'Clear', onPress: () => clearCheckedItems(items) }}
    />
  );
}

function OfflineBanner(): ReactElement {
  const pendingCount = useClientState((state) => state.pendingGroupCount);
  const message =
    pendingCount === 0
      ? 'Offline. Your list still works.'
      : `Offline. ${formatCount(pendingCount, 'change')} will sync when you’re back.`;
  return <Banner icon={CloudOff} message={message} />;
}
