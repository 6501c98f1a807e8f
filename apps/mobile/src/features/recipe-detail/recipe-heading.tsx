import { describeDietaryProfile } from '@weeknight/core/diets/describe-diets.ts';
import { getSiteName } from '@weeknight/core/import/text/find-links.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BreakableText } from '../../ui/breakable-text.tsx';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { SignatureBadge } from '../../ui/recipes/signature-badge.tsx';
import { SpiceBadge } from '../../ui/recipes/spice-badge.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';
import { CookedSummary } from '../cook/history/cooked-summary.tsx';

function describeOrigin(recipe: CatalogRecipe): string | null {
  if (recipe.source !== 'import' || recipe.requiresEntitlement) return recipe.cuisine;
  const sourceName = recipe.sourceName || (recipe.sourceUrl && getSiteName(recipe.sourceUrl));
  return sourceName ? `From ${sourceName}` : 'Your recipe';
}

export function RecipeDescription({ recipe }: { recipe: CatalogRecipe }): ReactElement | null {
  if (recipe.description === null) return null;
  return (
    <Text variant="small" color="textSecondary">
      {recipe.description}
    </Text>
  );
}

/**
 * `children` are banners. Large text puts them first, so that a warning needs no scrolling, and
 * leaves the description to follow the ingredients.
 */
export function RecipeHeading({
  recipe,
  children,
}: PropsWithChildren<{ recipe: CatalogRecipe }>): ReactElement {
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowWindow();
  const dietaryText = describeDietaryProfile(recipe.dietaryProfile);
  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <View style={styles.origin}>
          <Text variant="eyebrow" color="textSecondary" numberOfLines={1}>
            {describeOrigin(recipe)}
          </Text>
          {recipe.source === 'signature' && (
            <SignatureBadge requiresEntitlement={recipe.requiresEntitlement} />
          )}
          <SpiceBadge spiceLevel={recipe.spiceLevel} hasLabel />
          <CookedSummary recipeId={recipe.id} />
        </View>
        <BreakableText role="heading" variant={isNarrow ? 'heading' : 'title'}>
          {recipe.title}
        </BreakableText>
      </View>
      {hasLargeText && children}
      {(!hasLargeText || recipe.requiresEntitlement) && <RecipeDescription recipe={recipe} />}
      {dietaryText !== '' && <Text variant="smallStrong">{dietaryText}</Text>}
      {!hasLargeText && children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  title: { gap: SPACING.xs },
  origin: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
