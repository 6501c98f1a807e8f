import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/create-themed-styles.ts';
import { RADII } from '../theme/tokens.ts';
import { BUNDLED_DISHES, type BundledDishName } from './bundled-dishes.ts';

interface DishTileProps {
  name: BundledDishName;
  /** Sets the width. */
  style: StyleProp<ViewStyle>;
}

/** A decorative square image that needs no network. */
export function DishTile({ name, style }: DishTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, style]}>
      <Image
        source={BUNDLED_DISHES[name]}
        alt=""
        accessibilityIgnoresInvertColors
        style={styles.image}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { aspectRatio: 1, borderRadius: RADII.card, backgroundColor: colors.fill },
  image: { flex: 1, borderRadius: RADII.card },
}));
