import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/card.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { FlavorChart } from './flavor-chart.tsx';

export const FlavorCard = memo(function FlavorCard({
  recipe,
}: {
  recipe: CatalogRecipe;
}): ReactElement | null {
  if (!recipe.flavorProfile) return null;
  return (
    <Card style={styles.card}>
      <SectionHeader title="Flavor profile" size="small" />
      <View style={styles.tags}>
        {recipe.flavorTags.map((tag) => (
          <Badge key={tag} label={tag} tone="highlight" />
        ))}
      </View>
      <FlavorChart profile={recipe.flavorProfile} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: SPACING.xs },
});
