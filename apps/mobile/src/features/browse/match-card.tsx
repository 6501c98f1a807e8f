import type { RecipeMatch } from '@weeknight/core/search/filter-recipes.ts';
import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { RecipeCard } from '../../ui/recipes/recipe-card.tsx';
import { openRecipe } from '../recipe-detail/open-recipe.ts';

/** A card that shows and opens the strategy that satisfied the filters. */
export const MatchCard = memo(function MatchCard({
  recipe,
  strategyName,
}: RecipeMatch): ReactElement {
  function openMatch(): void {
    Keyboard.dismiss();
    openRecipe(recipe, { strategy: strategyName });
  }

  return <RecipeCard recipe={recipe} strategyName={strategyName} onPress={openMatch} />;
});
