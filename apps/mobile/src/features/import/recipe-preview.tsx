import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { RecipeImage } from '../../ui/recipes/recipe-image.tsx';
import { RecipeMeta } from '../../ui/recipes/recipe-meta.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';

export function RecipePreview({ recipe }: { recipe: Recipe }): ReactElement {
  return (
    <Card isPadded={false}>
      <RecipeImage image={recipe.image} resolution="large" style={styles.image} />
      <View style={styles.caption}>
        <Text variant="heading">{recipe.title}</Text>
        <RecipeMeta strategy={recipe.strategies.quickest} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1.6 },
  caption: { gap: SPACING.xs, padding: SPACING.lg },
});
