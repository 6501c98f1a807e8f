import type { CatalogRecipe, StrategyName } from '@weeknight/core/recipes/recipe.ts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable, type PressableProps } from '../pressable.tsx';
import { Text } from '../text.tsx';
import { RADII, SPACING } from '../theme/tokens.ts';
import { RecipeImage } from './recipe-image.tsx';
import { RecipeMeta } from './recipe-meta.tsx';
import { SignatureBadge } from './signature-badge.tsx';

interface RecipeCardProps extends Omit<PressableProps, 'children'> {
  recipe: CatalogRecipe;
  strategyName?: StrategyName;
}

/** A square picture over the title, for grids and carousels. The parent or `style` sets its width. */
export function RecipeCard({
  recipe,
  strategyName = 'quickest',
  ...props
}: RecipeCardProps): ReactElement {
  return (
    <Pressable {...props}>
      <RecipeImage image={recipe.image} style={styles.image}>
        {recipe.source === 'signature' && (
          <SignatureBadge requiresEntitlement={recipe.requiresEntitlement} />
        )}
      </RecipeImage>
      <Text variant="subheading" numberOfLines={3} style={styles.title}>
        {recipe.title}
      </Text>
      <RecipeMeta strategy={recipe.strategies[strategyName]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 1, padding: SPACING.sm, borderRadius: RADII.card },
  title: { marginTop: SPACING.sm, marginBottom: 2 },
});
