import type { CatalogRecipe, StrategyName } from '@weeknight/core/recipes/recipe.ts';
import { getStrategySummary } from '@weeknight/core/recipes/scale-strategy.ts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../font-scale.tsx';
import { Pressable, type PressableProps } from '../pressable.tsx';
import { Text } from '../text.tsx';
import { RADII, SPACING } from '../theme/tokens.ts';
import { AdaptationSummary } from './adaptation-summary.tsx';
import { RecipeImage } from './recipe-image.tsx';
import { RecipeMeta } from './recipe-meta.tsx';
import { SignatureBadge } from './signature-badge.tsx';
import { SpiceBadge } from './spice-badge.tsx';

interface RecipeRowProps extends Omit<PressableProps, 'children'> {
  recipe: CatalogRecipe;
  strategyName?: StrategyName;
  /** The servings for which the time is shown. Defaults to the recipe's own. */
  servings?: number;
  eyebrow?: string;
  /** Rendered below the recipe's details. */
  warning?: ReactNode;
  /** Shows the row's state, such as a check mark, inside the pressable area. */
  indicator?: ReactNode;
  /** Rendered beside the pressable area, so that a screen reader reaches its buttons. */
  trailing?: ReactNode;
}

export function RecipeRow({
  recipe,
  strategyName = 'quickest',
  servings = recipe.servings,
  eyebrow,
  warning,
  indicator,
  trailing,
  style,
  ...props
}: RecipeRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.row, style]}>
      <Pressable style={styles.target} {...props}>
        {!hasLargeText && <RecipeImage image={recipe.image} style={styles.image} />}
        <View style={styles.labels}>
          {eyebrow !== undefined && (
            <Text variant="eyebrow" color="textSecondary">
              {eyebrow}
            </Text>
          )}
          <Text variant="subheading" numberOfLines={4}>
            {recipe.title}
          </Text>
          <View style={styles.details}>
            <RecipeMeta strategy={getStrategySummary(recipe, strategyName, servings)} />
            <SpiceBadge spiceLevel={recipe.spiceLevel} />
            {recipe.requiresEntitlement && <SignatureBadge requiresEntitlement />}
          </View>
          <AdaptationSummary recipe={recipe} />
          {warning}
        </View>
        {indicator}
      </Pressable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
  image: { width: 68, height: 68, borderRadius: RADII.control },
  labels: { flex: 1, gap: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
