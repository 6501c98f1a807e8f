import { ALLERGENS, type DietaryProfile, type DietaryRestrictions, DIETS } from './diets.ts';

/** A `profile` with unknown ingredients satisfies only empty `restrictions`. */
export function satisfiesRestrictions(
  profile: DietaryProfile,
  restrictions: DietaryRestrictions,
): boolean {
  const { diets, allergens } = restrictions;
  if (diets.length === 0 && allergens.length === 0) return true;
  return (
    profile.unknownIngredientNames.length === 0 &&
    diets.every((diet) => profile.diets.includes(diet)) &&
    !allergens.some((allergen) => profile.allergens.includes(allergen))
  );
}

/** Returns the union of the diets and allergens of `members`. */
export function combineRestrictions(members: readonly DietaryRestrictions[]): DietaryRestrictions {
  return {
    diets: DIETS.filter((diet) => members.some((member) => member.diets.includes(diet))),
    allergens: ALLERGENS.filter((allergen) =>
      members.some((member) => member.allergens.includes(allergen)),
    ),
  };
}
