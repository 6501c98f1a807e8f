import { describeDietaryProfile } from '@weeknight/core/diets/describe-diets.ts';
import { getSiteName } from '@weeknight/core/import/text/find-links.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** `children` are banners. Large text puts them first, so that a warning needs no scrolling. */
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
        <Text role="heading" variant={isNarrow ? 'heading' : 'title'}>
          {recipe.title}
        </Text>
      </View>
      {hasLargeText && children}
      {recipe.description !== null && (
        <Text variant="small" color="textSecondary">
          {recipe.description}
        </Text>
      )}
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
