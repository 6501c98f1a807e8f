import { violatesDiet } from './derive-labels.ts';
import {
  type Allergen,
  type Diet,
  type DietaryProfile,
  type DietaryRestrictions,
  DIETS,
  type FoodMention,
} from './diets.ts';

type ConflictCause =
  { kind: 'allergen'; allergen: Allergen } | { kind: 'diet'; diet: Diet } | { kind: 'unknown' };

/**
 * An `unknown` conflict is a food that cannot be checked for a member with restrictions. When
 * `isOptional` is true, the recipe can be cooked without the food.
 */
export type DietaryConflict = {
  memberName: string;
  ingredientName: string;
  isOptional: boolean;
} & ConflictCause;

function findCauses(
  { components, isKnown }: FoodMention,
  { diets, allergens }: DietaryRestrictions,
): ConflictCause[] {
  if (diets.length === 0 && allergens.length === 0) return [];

  const causes: ConflictCause[] = [];
  for (const allergen of allergens) {
    if (components.includes(allergen)) causes.push({ kind: 'allergen', allergen });
  }
  for (const diet of diets) {
    if (DIETS.includes(diet) && violatesDiet(components, diet)) causes.push({ kind: 'diet', diet });
  }
  return causes.length === 0 && !isKnown ? [{ kind: 'unknown' }] : causes;
}

/** Returns the conflicts of `recipe`, ordered by member and then by food. */
export function findDietaryConflicts(
  recipe: { dietaryProfile: DietaryProfile },
  members: readonly ({ displayName: string } & DietaryRestrictions)[],
): DietaryConflict[] {
  return members.flatMap((member) =>
    recipe.dietaryProfile.mentions.flatMap((mention) =>
      findCauses(mention, member).map((cause) => ({
        memberName: member.displayName,
        ingredientName: mention.name,
        isOptional: mention.isOptional,
        ...cause,
      })),
    ),
  );
}
