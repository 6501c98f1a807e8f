import { formatDuration } from '@weeknight/core/time/format-duration.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartText } from './chart-text.tsx';

const INTERVALS_IN_MINUTES = [1, 2, 5, 10, 15, 30, 60, 120, 240, 480, 1440];
const MAX_INTERVAL_COUNT = 5;
/** Ticks beyond this part of the axis would touch the total's label. */
const MAX_TICK_POSITION = 0.66;
const TICK_WIDTH = 60;

function listTickMinutes(totalMinutes: number): number[] {
  const interval =
    INTERVALS_IN_MINUTES.find((minutes) => totalMinutes / minutes <= MAX_INTERVAL_COUNT) ??
    Infinity;
  return [interval, 2 * interval, 3 * interval].filter(
    (minutes) => minutes / totalMinutes <= MAX_TICK_POSITION,
  );
}

export function TimelineAxis({ totalSeconds }: { totalSeconds: number }): ReactElement {
  const totalMinutes = totalSeconds / 60;
  return (
    <View aria-hidden style={styles.axis}>
      <ChartText color="textSecondary">0</ChartText>
      {listTickMinutes(totalMinutes).map((minutes) => (
        <ChartText
          key={minutes}
          color="textSecondary"
          align="center"
          style={[styles.tick, { left: `${(100 * minutes) / totalMinutes}%` }]}
        >
          {minutes < 60 ? minutes : `${minutes / 60} hr`}
        </ChartText>
      ))}
      <ChartText color="textSecondary">{formatDuration(Math.ceil(totalMinutes) * 60)}</ChartText>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  tick: { position: 'absolute', width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
});
