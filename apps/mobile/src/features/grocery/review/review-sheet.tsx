import { useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useClient, useClientState } from '../../../hooks/use-client.ts';
import { useIsOnline } from '../../../hooks/use-is-online.ts';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { ListSkeleton } from '../list-skeleton.tsx';
import type { ReviewParams } from './resolve-review-request.ts';
import { REVIEW_TITLE, ReviewForm } from './review-form.tsx';

export function ReviewSheet(): ReactElement {
  const params = useLocalSearchParams<ReviewParams>();
  const client = useClient();
  const isOnline = useIsOnline();
  const catalogStatus = useClientState((state) => state.catalogStatus);
  const hasLoadedRows = useClientState((state) => state.hasLoadedRows);

  if (hasLoadedRows && catalogStatus === 'ready') return <ReviewForm params={params} />;
  return (
    <Sheet title={REVIEW_TITLE}>
      {isOnline && catalogStatus !== 'failed' ? (
        <ListSkeleton />
      ) : (
        <EmptyState
          icon={CloudOff}
          tone="highlight"
          title="Recipes haven’t loaded"
          message="Check your connection and try again."
        >
          <Button label="Try again" onPress={() => client.reconnect()} />
        </EmptyState>
      )}
    </Sheet>
  );
}
