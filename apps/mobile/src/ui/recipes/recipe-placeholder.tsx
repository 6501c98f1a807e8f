import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';
import { useTheme } from '../theme/use-theme.ts';

/** A plate with a sprig of basil on a striped napkin, drawn overhead like the dish pictures. */
export function RecipePlaceholder(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        <Rect width={100} height={100} fill={colors.highlightSubtle} />
        <G transform="rotate(-18 20 80)">
          <Rect x={-24} y={46} width={72} height={80} fill={colors.background} />
          <Path d="M4 46v80M8 46v80" stroke={colors.accent} strokeWidth={1.2} opacity={0.55} />
        </G>
        <Circle cx={51.5} cy={52.5} r={33} fill="black" opacity={0.1} />
        <Circle cx={50} cy={50} r={33} fill={colors.surface} />
        <Circle cx={50} cy={50} r={24} fill="none" stroke={colors.border} strokeWidth={1.2} />
        <G fill={colors.success}>
          <Path d="M49 55c-3-9 2-16 11-17c2 9-2 15-11 17z" />
          <Path d="M47 57c-7 0-11-4-11-11c7 0 11 4 11 11z" opacity={0.75} />
        </G>
        <Circle cx={56} cy={59} r={3.6} fill={colors.accent} />
      </Svg>
    </View>
  );
}
