import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Skeleton } from '../../ui/skeleton.tsx';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';
import { ConnectionError } from '../../components/connection-error.tsx';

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
  return (
    <Screen header={<NavigationHeader variant="close" />}>
      <ConnectionError
        title="You’re offline"
        message="Planning a whole week needs a connection. You can still add dinners one by one."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.md, paddingTop: SPACING.sm } });
