import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRecipe } from '../../../hooks/use-recipes.ts';
import { RecipeImage } from '../../../ui/recipes/recipe-image.tsx';
import { Text } from '../../../ui/text.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { RADII } from '../../../ui/theme/tokens.ts';

const MAX_CIRCLE_COUNT = 3;
const OVERLAP = 10;

/** Overlapping dish pictures. Beyond `MAX_CIRCLE_COUNT` recipes, the last circle counts the rest. */
export function SourceThumbnails({ recipeIds }: { recipeIds: string[] }): ReactElement {
  const styles = useStyles();
  const visibleIds =
    recipeIds.length > MAX_CIRCLE_COUNT ? recipeIds.slice(0, MAX_CIRCLE_COUNT - 1) : recipeIds;
  const hiddenCount = recipeIds.length - visibleIds.length;
  return (
    <View aria-hidden style={styles.stack}>
      {visibleIds.map((recipeId, index) => (
        // Index keys let a recycled row reuse its image views.
        <Thumbnail key={index} recipeId={recipeId} />
      ))}
      {hiddenCount > 0 && (
        <View style={styles.ring}>
          <View style={styles.circle}>
            <Text variant="captionStrong" color="textSecondary" allowFontScaling={false}>
              +{hiddenCount}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

function Thumbnail({ recipeId }: { recipeId: string }): ReactElement {
  const styles = useStyles();
  const recipe = useRecipe(recipeId);
  return (
    <View style={styles.ring}>
      <RecipeImage image={recipe?.image ?? null} style={styles.circle} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { flexDirection: 'row', paddingLeft: OVERLAP },
  ring: {
    marginLeft: -OVERLAP,
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
}));
