import type { CatalogRecipe, StrategyName } from '@weeknight/core/recipes/recipe.ts';
import { getStrategySummary } from '@weeknight/core/recipes/scale-strategy.ts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../font-scale.tsx';
import { useCardAspectRatio } from '../grid.tsx';
import { Pressable, type PressableProps } from '../pressable.tsx';
import { Text } from '../text.tsx';
import { RADII, SPACING } from '../theme/tokens.ts';
import { AdaptationSummary } from './adaptation-summary.tsx';
import { RecipeImage } from './recipe-image.tsx';
import { RecipeMeta } from './recipe-meta.tsx';
import { SignatureBadge } from './signature-badge.tsx';
import { SpiceBadge } from './spice-badge.tsx';

interface RecipeCardProps extends Omit<PressableProps, 'children'> {
  recipe: CatalogRecipe;
  strategyName?: StrategyName;
  /** The servings for which the time is shown. */
  servings: number;
  /** Rendered below the recipe's details. */
  warning: ReactNode;
}

/** A square image over the title, for grids and carousels. The parent or `style` sets its width. */
export function RecipeCard({
  recipe,
  strategyName = 'quickest',
  servings,
  warning,
  ...props
}: RecipeCardProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const aspectRatio = useCardAspectRatio();
  return (
    <Pressable {...props}>
      <RecipeImage image={recipe.image} style={[styles.image, { aspectRatio }]}>
        {recipe.source === 'signature' && (
          <SignatureBadge requiresEntitlement={recipe.requiresEntitlement} />
        )}
        <SpiceBadge spiceLevel={recipe.spiceLevel} style={styles.spice} />
      </RecipeImage>
      <Text variant="cardTitle" numberOfLines={hasLargeText ? 3 : 2} style={styles.title}>
        {recipe.title}
      </Text>
      <RecipeMeta strategy={getStrategySummary(recipe, strategyName, servings)} />
      <AdaptationSummary recipe={recipe} />
      {warning}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', padding: SPACING.sm, borderRadius: RADII.card },
  spice: { position: 'absolute', left: SPACING.sm, bottom: SPACING.sm },
  title: { marginTop: SPACING.sm, marginBottom: 2 },
});
