import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../../../ui/theme/tokens.ts';
import { FONTS } from '../../../ui/theme/typography.ts';
import { useTheme } from '../../../ui/theme/use-theme.ts';
import type { StrategyTone } from '../strategy-switch.tsx';
import { ChartText } from './chart-text.tsx';
import type { ChartBar } from './layout-timeline.ts';

const BAR_GAP = 1.5;
const LABEL_ALIGNMENTS = {
  timer: 'center',
  active: 'center',
  after: 'left',
  before: 'right',
} as const;

/** One step: solid while the cook's hands are busy, and tinted while its timer runs. */
export function TimelineBar({ bar, tone }: { bar: ChartBar; tone: StrategyTone }): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const { label } = bar;
  return (
    <>
      <View
        style={[
          styles.span,
          styles.bar,
          {
            left: bar.start,
            width: bar.end - bar.start - BAR_GAP,
            backgroundColor: colors[background],
          },
        ]}
      >
        <View
          style={[styles.span, { width: bar.activeWidth, backgroundColor: colors[foreground] }]}
        />
      </View>
      <View style={[styles.span, { left: label.start, width: label.end - label.start - BAR_GAP }]}>
        <ChartText
          color={label.placement === 'active' ? 'surface' : foreground}
          align={LABEL_ALIGNMENTS[label.placement]}
          style={styles.text}
        >
          {bar.entry.step.label}
        </ChartText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  span: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  bar: { borderRadius: RADII.small - 2, overflow: 'hidden' },
  text: { paddingHorizontal: SPACING.xs / 2, fontFamily: FONTS.semiBold },
});
