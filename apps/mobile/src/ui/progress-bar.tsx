import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from './theme/create-themed-styles.ts';
import { RADII } from './theme/tokens.ts';

const BAR_HEIGHT = 8;

/** `fraction` is from 0 to 1, and `label` is the accessible name. */
export function ProgressBar({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: BAR_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.border },
  bar: { flex: 1, minWidth: BAR_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
