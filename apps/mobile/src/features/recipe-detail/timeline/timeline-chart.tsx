import type { Timeline } from '@weeknight/core/recipes/timeline.ts';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';
import type { StrategyTone } from '../strategy-switch.tsx';
import { ChartText, MAX_CHART_FONT_SCALE } from './chart-text.tsx';
import { getTitleWidth, layoutTimeline, type ChartRow } from './layout-timeline.ts';
import { TimelineAxis } from './timeline-axis.tsx';
import { TimelineBar } from './timeline-bar.tsx';

const LANE_HEIGHT = 24;
/** The padding of the page and of the card. */
const HORIZONTAL_INSET = 2 * (SPACING.screen + SPACING.lg);

function describeRow({ title, lanes }: ChartRow): string {
  const phrases = lanes
    .flat()
    .sort((first, second) => first.start - second.start)
    .map(({ entry }) => `${entry.step.label} at minute ${Math.round(entry.startSeconds / 60)}`);
  return `${title}: ${phrases.join(', ')}`;
}

export function TimelineChart({
  timeline,
  tone,
}: {
  timeline: Timeline;
  tone: StrategyTone;
}): ReactElement {
  const styles = useStyles();
  const dimensions = useWindowDimensions();
  const fontScale = Math.min(dimensions.fontScale, MAX_CHART_FONT_SCALE);
  const titleWidth = getTitleWidth(timeline) * fontScale;
  const height = LANE_HEIGHT * fontScale;
  const rows = layoutTimeline(timeline, {
    width: dimensions.width - HORIZONTAL_INSET - titleWidth,
    fontScale,
  });

  return (
    <View style={styles.chart}>
      {rows.map((row) => (
        <View
          key={row.title}
          accessible
          role="img"
          aria-label={describeRow(row)}
          style={styles.row}
        >
          <View style={[styles.title, { width: titleWidth, height }]}>
            <ChartText color="textSecondary">{row.title}</ChartText>
          </View>
          <View style={styles.track}>
            {row.lanes.map((lane, laneIndex) => (
              <View key={laneIndex} style={{ height }}>
                {lane.map((bar) => (
                  <TimelineBar key={bar.entry.step.order} bar={bar} tone={tone} />
                ))}
              </View>
            ))}
          </View>
        </View>
      ))}
      <View style={{ marginLeft: titleWidth }}>
        <TimelineAxis totalSeconds={timeline.totalSeconds} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { gap: 6 },
  row: { flexDirection: 'row' },
  title: { justifyContent: 'center' },
  track: { flex: 1, gap: 2, borderRadius: RADII.small - 2, backgroundColor: colors.background },
}));
