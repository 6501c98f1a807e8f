import { addCleanupEntries } from '@weeknight/core/recipes/cleanup.ts';
import type { ScaledStrategy } from '@weeknight/core/recipes/scale-strategy.ts';
import { buildTimeline } from '@weeknight/core/recipes/timeline.ts';
import { MINUTE_MS, SECOND_MS } from '@weeknight/core/time/durations.ts';
import { formatClockTime } from '@weeknight/core/time/format-date.ts';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, LayoutAnimationConfig } from 'react-native-reanimated';
import { useClockValue } from '../../../hooks/use-clock-value.ts';
import { Card } from '../../../ui/card.tsx';
import { SectionHeader } from '../../../ui/section-header.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACING, TONES, type ColorName } from '../../../ui/theme/tokens.ts';
import { useTheme } from '../../../ui/theme/use-theme.ts';
import type { StrategyTone } from '../strategy-switch.tsx';
import { CleanupSummary } from './cleanup-summary.tsx';
import { TimelineChart } from './timeline-chart.tsx';

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

interface TimelineCardProps {
  strategy: ScaledStrategy;
  tone: StrategyTone;
  /** An import's steps have estimated durations, which need not add up to `totalMinutes`. */
  isEstimate: boolean;
}

export const TimelineCard = memo(function TimelineCard({
  strategy,
  tone,
  isEstimate,
}: TimelineCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <SectionHeader
        title="Timeline"
        size="small"
        trailing={
          strategy.totalMinutes !== null && <ReadyTime totalMinutes={strategy.totalMinutes} />
        }
      />
      <LayoutAnimationConfig skipEntering>
        <Animated.View key={tone} entering={FadeIn.duration(220)}>
          <TimelineChart
            timeline={addCleanupEntries(buildTimeline(strategy.steps), strategy.cleanups)}
            tone={tone}
          />
        </Animated.View>
      </LayoutAnimationConfig>
      <View style={styles.legend}>
        <LegendItem color={TONES[tone].foreground} label="Hands-on" />
        <LegendItem color={TONES[tone].background} label="Waiting" />
        {isEstimate && (
          <Text variant="caption" color="textSecondary">
            Estimated from the steps
          </Text>
        )}
      </View>
      <CleanupSummary strategy={strategy} />
    </Card>
  );
});

function ReadyTime({ totalMinutes }: { totalMinutes: number }): ReactElement {
  const timeText = useClockValue(
    (currentTime) => formatClockTime(currentTime + totalMinutes * MINUTE_MS),
    CLOCK_INTERVAL_MS,
  );
  return (
    <Text variant="small" color="textSecondary">
      Ready at {timeText}
    </Text>
  );
}

function LegendItem({ color, label }: { color: ColorName; label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 14, height: 10, borderRadius: 3 },
});
