import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRID_GAP, useCardAspectRatio, useColumnCount } from './grid.tsx';
import { Skeleton } from './skeleton.tsx';
import { RADII, SPACING } from './theme/tokens.ts';

const CARD_COUNT = 6;

/** The loading state of a grid of cards. `label` is its accessible name. */
export function GridSkeleton({ label }: { label: string }): ReactElement {
  const aspectRatio = useCardAspectRatio();
  const flexBasis = useColumnCount() === 1 ? '100%' : '40%';
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.grid}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <View key={index} style={[styles.card, { flexBasis }]}>
          <Skeleton aspectRatio={aspectRatio} borderRadius={RADII.card} />
          <Skeleton width="85%" height={18} />
          <Skeleton width="55%" height={14} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: GRID_GAP,
    rowGap: SPACING.screen,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    overflow: 'hidden',
  },
  card: { flexGrow: 1, gap: SPACING.sm },
});
