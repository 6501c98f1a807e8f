import {
  describeDeclaredFoods,
  describeUnknownIngredients,
} from '@weeknight/core/diets/describe-diets.ts';
import { findEaterConflicts } from '@weeknight/core/eaters/find-eater-conflicts.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { router } from 'expo-router';
import Tag from 'lucide-react-native/icons/tag';
import { memo, type ReactElement } from 'react';
import { useEaters } from '../../hooks/use-eaters.ts';
import { Banner } from '../../ui/banner.tsx';
import { ConflictBanner } from '../plan/conflict-banner.tsx';

/** Names the foods that the lookup lacks, and leads to the household's declarations of them. */
function UnknownFoodBanners({ recipe }: { recipe: CatalogRecipe }): ReactElement {
  const { mentions } = recipe.dietaryProfile;
  const unknownNames = mentions.filter(({ isKnown }) => !isKnown).map(({ name }) => name);
  const declaredFoods = mentions.filter(({ isDeclared }) => isDeclared);

  function openDeclarations(): void {
    router.push({ pathname: '/unknown-foods', params: { recipeId: recipe.id } });
  }

  return (
    <>
      {unknownNames.length > 0 && (
        <Banner
          message={describeUnknownIngredients(unknownNames)}
          action={{ label: 'Tell us', onPress: openDeclarations }}
        />
      )}
      {declaredFoods.length > 0 && (
        <Banner
          tone="neutral"
          icon={Tag}
          message={describeDeclaredFoods(declaredFoods)}
          action={{ label: 'Change', onPress: openDeclarations }}
        />
      )}
    </>
  );
}

/** Names the foods that conflict with an eater or cannot be checked. */
export const DietaryWarnings = memo(function DietaryWarnings({
  recipe,
}: {
  recipe: CatalogRecipe;
}): ReactElement {
  const conflicts = findEaterConflicts(recipe, useEaters()).filter(
    ({ kind }) => kind !== 'unknown',
  );
  return (
    <>
      <ConflictBanner conflicts={conflicts} />
      <UnknownFoodBanners recipe={recipe} />
    </>
  );
});
