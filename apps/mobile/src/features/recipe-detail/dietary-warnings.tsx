import {
  describeDeclaredFoods,
  describeDietaryConflicts,
  describeUnknownIngredients,
} from '@weeknight/core/diets/describe-diets.ts';
import { findDietaryConflicts } from '@weeknight/core/diets/find-dietary-conflicts.ts';
import { canCheckRestrictions, satisfiesRestrictions } from '@weeknight/core/diets/restrictions.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { formatList } from '@weeknight/core/text/format-text.ts';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Tag from 'lucide-react-native/icons/tag';
import { memo, type ReactElement } from 'react';
import { useMembers } from '../../hooks/use-account.ts';
import { Banner } from '../../ui/banner.tsx';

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

/** Names the foods that conflict with a member's restrictions or cannot be checked. */
export const DietaryWarnings = memo(function DietaryWarnings({
  recipe,
}: {
  recipe: CatalogRecipe;
}): ReactElement | null {
  const members = useMembers();
  if (recipe.requiresEntitlement) {
    // Without ingredients, only the members can be named.
    const names = members
      .filter((member) => !satisfiesRestrictions(recipe.dietaryProfile, member))
      .map(({ displayName }) => displayName);
    if (names.length === 0) return null;
    return (
      <Banner icon={ShieldAlert} message={`This dinner doesn’t suit ${formatList(names, 'or')}.`} />
    );
  }

  const conflicts = findDietaryConflicts(recipe, members).filter(({ kind }) => kind !== 'unknown');
  const requiredConflicts = conflicts.filter(({ isOptional }) => !isOptional);
  const optionalConflicts = conflicts.filter(({ isOptional }) => isOptional);
  const uncheckedNames = members
    .filter((member) => !canCheckRestrictions(member))
    .map(({ displayName }) => displayName);
  return (
    <>
      {requiredConflicts.length > 0 && (
        <Banner
          tone={requiredConflicts.some(({ kind }) => kind === 'allergen') ? 'danger' : 'highlight'}
          icon={ShieldAlert}
          message={describeDietaryConflicts(requiredConflicts).join('\n')}
        />
      )}
      {optionalConflicts.length > 0 && (
        <Banner icon={Info} message={describeDietaryConflicts(optionalConflicts).join('\n')} />
      )}
      {uncheckedNames.length > 0 && (
        <Banner
          icon={ShieldAlert}
          message={`Update the app to check this dinner for ${formatList(uncheckedNames)}.`}
        />
      )}
      <UnknownFoodBanners recipe={recipe} />
    </>
  );
});
