import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../ui/skeleton.tsx';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';

const LINE_WIDTHS = ['70%', '85%', '55%', '75%'] as const;

export function RecipeSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading the recipe" style={styles.column}>
      <Skeleton aspectRatio={1.6} borderRadius={RADII.card} />
      <Skeleton width="45%" height={26} />
      {LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={18} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.lg },
});
