import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../ui/theme/tokens.ts';
import type { BundledDishName } from '../../ui/recipes/bundled-dishes.ts';
import { DishTile } from '../../ui/recipes/dish-tile.tsx';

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
