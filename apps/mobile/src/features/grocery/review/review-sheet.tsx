import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useClientState } from '../../../hooks/use-client.ts';
import { useIsOnline } from '../../../hooks/use-is-online.ts';
import { Sheet } from '../../../ui/sheet.tsx';
import { ConnectionError } from '../../shell/connection-error.tsx';
import { ListSkeleton } from '../list-skeleton.tsx';
import type { ReviewParams } from './resolve-review-request.ts';
import { REVIEW_TITLE, ReviewForm } from './review-form.tsx';

export function ReviewSheet(): ReactElement {
  const params = useLocalSearchParams<ReviewParams>();
  const isOnline = useIsOnline();
  const catalogStatus = useClientState((state) => state.catalogStatus);
  const hasLoadedRows = useClientState((state) => state.hasLoadedRows);

  if (hasLoadedRows && catalogStatus === 'ready') return <ReviewForm params={params} />;
  return (
    <Sheet title={REVIEW_TITLE}>
      {isOnline && catalogStatus !== 'failed' ? (
        <ListSkeleton />
      ) : (
        <ConnectionError
          title="Couldn’t load recipes"
          message="Check your connection and try again."
        />
      )}
    </Sheet>
  );
}
