import type { Evening } from '@weeknight/core/plan/night-load.ts';
import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { RADII } from '../../ui/theme/tokens.ts';

/** The evening as a track, with its busy intervals filled. */
export function EveningBar({ evening }: { evening: Evening }): ReactElement {
  const styles = useStyles();
  const getPercentage = (durationMs: number): DimensionValue =>
    `${(100 * durationMs) / (evening.endTime - evening.startTime)}%`;

  return (
    <View
      role="img"
      aria-label={`${Math.round(evening.busyMinutes)} minutes of events`}
      style={styles.track}
    >
      {evening.busyIntervals.map(({ startTime, endTime }) => (
        <View
          key={startTime}
          style={[
            styles.interval,
            {
              left: getPercentage(startTime - evening.startTime),
              width: getPercentage(endTime - startTime),
            },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flex: 1,
    minWidth: 44,
    maxWidth: 88,
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  interval: {
    position: 'absolute',
    height: '100%',
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
