import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADII } from './theme/tokens.ts';
import { useTheme } from './theme/use-theme.ts';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  aspectRatio?: number;
  borderRadius?: number;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({
  width = '100%',
  height,
  aspectRatio,
  borderRadius = RADII.small,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, aspectRatio, borderRadius, backgroundColor: colors.fill },
        pulseStyle,
      ]}
    />
  );
}
