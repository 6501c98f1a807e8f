import {
  describeDietaryConflicts,
  describeUnknownIngredients,
} from '@weeknight/core/diets/describe-diets.ts';
import { findDietaryConflicts } from '@weeknight/core/diets/find-dietary-conflicts.ts';
import { satisfiesRestrictions } from '@weeknight/core/diets/restrictions.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { formatList } from '@weeknight/core/text/format-text.ts';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { memo, type ReactElement } from 'react';
import { useMembers } from '../../hooks/use-account.ts';
import { Banner } from '../../ui/banner.tsx';

/** Names the ingredients that conflict with a member's restrictions or cannot be checked. */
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
  const hasAllergen = conflicts.some(({ kind }) => kind === 'allergen');
  const unknownNames = recipe.dietaryProfile.unknownIngredientNames;
  return (
    <>
      {conflicts.length > 0 && (
        <Banner
          tone={hasAllergen ? 'danger' : 'highlight'}
          icon={ShieldAlert}
          message={describeDietaryConflicts(conflicts).join('\n')}
        />
      )}
      {unknownNames.length > 0 && <Banner message={describeUnknownIngredients(unknownNames)} />}
    </>
  );
});
