import { sortConflicts } from '@weeknight/core/eaters/describe-conflicts.ts';
import { findListedConflicts } from '@weeknight/core/eaters/find-eater-conflicts.ts';
import type { CatalogRecipe, StrategyName } from '@weeknight/core/recipes/recipe.ts';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { useEaters } from '../../hooks/use-eaters.ts';
import { openRecipe } from '../../navigation/open-recipe.ts';
import { useCardAspectRatio } from '../../ui/grid.tsx';
import { RecipeCard } from '../../ui/recipes/recipe-card.tsx';
import { ConflictLine } from '../plan/conflict-line.tsx';

interface HouseholdRecipeCardProps {
  recipe: CatalogRecipe;
  strategyName?: StrategyName;
  /** A button over a corner of the image. */
  action?: ReactNode;
}

/** A card that opens `recipe`, with its time at the user's servings and its worst conflict. */
export function HouseholdRecipeCard({
  recipe,
  strategyName,
  action,
}: HouseholdRecipeCardProps): ReactElement {
  const { defaultServings } = useAccount().user;
  const aspectRatio = useCardAspectRatio();
  // The lock already says that the ingredients are not known.
  const conflicts = findListedConflicts(recipe, useEaters()).filter(
    ({ kind }) => kind !== 'unchecked',
  );

  function handlePress(): void {
    Keyboard.dismiss();
    openRecipe(recipe, { strategy: strategyName });
  }

  return (
    <View>
      <RecipeCard
        recipe={recipe}
        strategyName={strategyName}
        servings={defaultServings}
        warning={<ConflictLine conflicts={sortConflicts(conflicts).slice(0, 1)} />}
        onPress={handlePress}
      />
      <View style={[styles.imageOverlay, { aspectRatio }]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  imageOverlay: {
    position: 'absolute',
    width: '100%',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: 2,
    pointerEvents: 'box-none',
  },
});
