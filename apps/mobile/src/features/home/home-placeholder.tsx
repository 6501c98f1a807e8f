import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClientState } from '../../hooks/use-client.ts';
import { useIsOnline } from '../../hooks/use-is-online.ts';
import { Skeleton } from '../../ui/skeleton.tsx';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';
import { ConnectionError } from '../../components/connection-error.tsx';

/** Shown until the first load after sign-in: a skeleton, or a retry if the server is unreachable. */
export function HomePlaceholder(): ReactElement {
  const isOnline = useIsOnline();
  const catalogStatus = useClientState((state) => state.catalogStatus);

  if (!isOnline || catalogStatus === 'failed') {
    return (
      <ConnectionError
        title="Couldn’t load your plan"
        message="Check your connection. Once it has loaded, your plan works offline too."
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading your plan" style={styles.column}>
      <Skeleton height={176} borderRadius={RADII.card} />
      <Skeleton width="40%" height={32} />
      <Skeleton height={264} borderRadius={RADII.card} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACING.lg } });
