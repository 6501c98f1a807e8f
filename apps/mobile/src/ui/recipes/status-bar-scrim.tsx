import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { useTheme } from '../theme/use-theme.ts';

/** Fades the top of an image into the background, so that the status bar stays legible. */
export function StatusBarScrim(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <View style={styles.scrim}>
      <Svg width="100%" height={insets.top + 48}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.25} stopColor={colors.background} stopOpacity={0.92} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, zIndex: 1, width: '100%', pointerEvents: 'none' },
});
