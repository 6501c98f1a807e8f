import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from './theme/create-themed-styles.ts';
import { RADII, SPACING } from './theme/tokens.ts';

interface StepProgressProps {
  /** Zero-based index of the current step. */
  stepIndex: number;
  stepCount: number;
  style?: StyleProp<ViewStyle>;
}

/** One segment per step, filled up to and including the current one. */
export function StepProgress({ stepIndex, stepCount, style }: StepProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      style={[styles.track, style]}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  filled: { backgroundColor: colors.accent },
}));
