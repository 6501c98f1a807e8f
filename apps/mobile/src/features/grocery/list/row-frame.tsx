import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '../../../ui/divider.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** Draws the consecutive rows of a virtualized list as one card. */
export function RowFrame({
  position: { isFirst, isLast },
  children,
}: PropsWithChildren<{ position: RowPosition }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  divider: { marginLeft: SPACING.lg },
}));
