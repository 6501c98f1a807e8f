import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { SPACING } from '../theme/tokens.ts';
import { useTheme } from '../theme/use-theme.ts';
import type { BundledDishName } from './bundled-dishes.ts';
import { DishTile } from './dish-tile.tsx';

const TILE_SIZE = 156;
const ROWS: BundledDishName[][] = [
  ['linguine', 'curry', 'shakshuka'],
  ['shakshuka', 'salmon', 'spaghetti', 'curry'],
  ['tacos', 'shakshuka', 'linguine'],
];

/** Tilted rows of dishes for the top of a screen. `style` sets the height; upper rows are cropped. */
export function DishCollage({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <View style={styles.rows}>
        {ROWS.map((names, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {names.map((name) => (
              <DishTile key={name} name={name} style={styles.tile} />
            ))}
          </View>
        ))}
      </View>
      <StatusBarScrim />
    </View>
  );
}

/** Fades the pictures into the background, so that the status bar stays legible. */
function StatusBarScrim(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View>
      <Svg width="100%" height={insets.top + 48}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.25} stopColor={colors.background} stopOpacity={0.92} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  rows: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: SPACING.xl,
    gap: SPACING.md,
    transformOrigin: 'center bottom',
    transform: [{ rotate: '-6deg' }],
  },
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.md },
  tile: { width: TILE_SIZE },
});
