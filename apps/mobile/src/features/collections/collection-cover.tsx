import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { RecipeImage } from '../../ui/recipes/recipe-image.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { RADII } from '../../ui/theme/tokens.ts';

const MAX_TILE_COUNT = 4;
const TILE_GAP = 2;

interface CollectionCoverProps {
  recipes: CatalogRecipe[];
  /** Shown on an empty plate when `recipes` is empty. */
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

/** A mosaic of the first recipes' images, square by default. */
export function CollectionCover({
  recipes,
  icon = Bookmark,
  style,
}: CollectionCoverProps): ReactElement {
  const styles = useStyles();
  if (recipes.length === 0) {
    return (
      <View style={[styles.cover, styles.empty, style]}>
        <View style={styles.plate}>
          <View style={styles.plateCenter}>
            <Icon icon={icon} size={22} color="accent" />
          </View>
        </View>
      </View>
    );
  }

  const tiles = recipes.slice(0, MAX_TILE_COUNT);
  const splitIndex = Math.floor(tiles.length / 2);
  const columns = [tiles.slice(0, splitIndex), tiles.slice(splitIndex)].filter(
    (column) => column.length > 0,
  );
  return (
    <View aria-hidden style={[styles.cover, style]}>
      {columns.map((column, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {column.map(({ id, image }) => (
            <RecipeImage key={id} image={image} style={styles.tile} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  cover: {
    flexDirection: 'row',
    gap: TILE_GAP,
    width: '100%',
    aspectRatio: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  empty: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentSubtle },
  plate: {
    alignItems: 'center',
    justifyContent: 'center',
    height: '72%',
    aspectRatio: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  plateCenter: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '76%',
    aspectRatio: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
  },
  column: { flex: 1, gap: TILE_GAP },
  tile: { flex: 1 },
}));
