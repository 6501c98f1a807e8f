import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from './theme/create-themed-styles.ts';
import { RADII, SPACING } from './theme/tokens.ts';

interface CardProps extends ViewProps {
  /** When false, children reach the edges and are clipped to the corners. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isPadded ? styles.padded : styles.clipped, style]} {...props} />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  padded: { padding: SPACING.lg },
  clipped: { overflow: 'hidden' },
}));
