import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { ReactElement } from 'react';
import { Text } from '../text.tsx';

/** "Gluten-free with tamari". An original recipe shows nothing. */
export function AdaptationSummary({ recipe }: { recipe: CatalogRecipe }): ReactElement | null {
  if (!recipe.adaptation) return null;
  return (
    <Text variant="captionStrong" color="success">
      {recipe.adaptation.summary}
    </Text>
  );
}
