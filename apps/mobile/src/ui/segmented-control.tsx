import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playSelectionHaptic } from './haptics.ts';
import { Pressable } from './pressable.tsx';
import { Text } from './text.tsx';
import { createThemedStyles } from './theme/create-themed-styles.ts';
import { MIN_TARGET_SIZE, RADII, SPACING } from './theme/tokens.ts';
import { MAX_CONTROL_FONT_SCALE } from './theme/typography.ts';

/** At 320 points, larger labels of three or four segments would break inside a word. */
const MAX_CROWDED_FONT_SCALE = 1.1;

interface SegmentedControlProps<Value extends string | number> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const maxFontScale = options.length > 2 ? MAX_CROWDED_FONT_SCALE : MAX_CONTROL_FONT_SCALE;
  const widthPercent = 100 / options.length;
  const leftPercent = widthPercent * options.findIndex((option) => option.value === value);
  const positionStyle = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%` as const, { duration: 180 }),
  }));

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <Animated.View style={[styles.thumbFrame, { width: `${widthPercent}%` }, positionStyle]}>
        <View style={styles.thumb} />
      </Animated.View>
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          style={styles.segment}
          onPress={() => {
            playSelectionHaptic();
            onChange(option.value);
          }}
        >
          <Text
            variant="smallStrong"
            align="center"
            maxFontSizeMultiplier={maxFontScale}
            color={option.value === value ? 'textPrimary' : 'textSecondary'}
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: { flexDirection: 'row', borderRadius: RADII.pill, backgroundColor: colors.fill },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: SPACING.xs },
  thumb: {
    flex: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.raised,
    boxShadow: shadows.card,
  },
  segment: { flex: 1, justifyContent: 'center', minHeight: MIN_TARGET_SIZE, padding: 2 },
}));
