import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../../ui/theme/use-theme.ts';

const STROKE_WIDTH = 9;

interface ProgressProps {
  /** The part of the duration that remains, from 0 to 1. */
  fraction: number;
  isRunning: boolean;
}

export function ProgressRing({
  fraction,
  isRunning,
  diameter,
}: ProgressProps & { diameter: number }): ReactElement {
  const { colors } = useTheme();
  const radius = (diameter - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: diameter / 2,
    cy: diameter / 2,
    r: radius,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={diameter} height={diameter}>
        <Circle {...circle} stroke={colors.fill} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors.accent}
            strokeOpacity={isRunning ? 1 : 0.35}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
          />
        )}
      </Svg>
    </View>
  );
}

export function ProgressBar({ fraction, isRunning }: ProgressProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isRunning ? colors.accentSubtle : colors.fill;
  return <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor }]} />;
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
