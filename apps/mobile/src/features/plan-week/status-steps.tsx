import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useClient } from '../../hooks/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Skeleton } from '../../ui/skeleton.tsx';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';

export function LoadingStep(): ReactElement {
  return (
    <Screen header={<NavigationHeader variant="close" />}>
      <View accessible role="progressbar" aria-label="Planning your week" style={styles.skeleton}>
        <Skeleton width="45%" height={24} />
        <Skeleton width="85%" height={40} />
        <Skeleton width="70%" height={20} />
        {[0, 1, 2, 3, 4].map((index) => (
          <Skeleton key={index} height={96} borderRadius={RADII.card} />
        ))}
      </View>
    </Screen>
  );
}

export function OfflineStep(): ReactElement {
  const client = useClient();
  const retry = useAsyncAction(() => client.synchronize());
  return (
    <Screen header={<NavigationHeader variant="close" />}>
      <EmptyState
        icon={CloudOff}
        tone="highlight"
        title="You’re offline"
        message="Plan my week needs a connection to check your latest plan. You can still add dinners one by one."
      >
        <Button label="Try again" isLoading={retry.isPending} onPress={() => void retry.run()} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.md, paddingTop: SPACING.sm } });
