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
 * An `unknown` conflict is a food that cannot be checked for an eater with restrictions. When
 * `isOptional` is true, the recipe can be cooked without the food.
 */
export type DietaryConflict = {
  eaterName: string;
  ingredientName: string;
  isOptional: boolean;
} & ConflictCause;

function findCauses(
  { components, isKnown }: FoodMention,
  { diets, allergens }: DietaryRestrictions,
): ConflictCause[] {
  const causes: ConflictCause[] = [];
  for (const allergen of allergens) {
    if (components.includes(allergen)) causes.push({ kind: 'allergen', allergen });
  }
  for (const diet of diets) {
    if (DIETS.includes(diet) && violatesDiet(components, diet)) causes.push({ kind: 'diet', diet });
  }
  return causes.length === 0 && !isKnown ? [{ kind: 'unknown' }] : causes;
}

/** Returns the conflicts of `recipe`, ordered by eater and then by food. */
export function findDietaryConflicts(
  recipe: { dietaryProfile: DietaryProfile },
  eaters: readonly ({ displayName: string } & DietaryRestrictions)[],
): DietaryConflict[] {
  const conflicts: DietaryConflict[] = [];
  for (const eater of eaters) {
    if (eater.diets.length === 0 && eater.allergens.length === 0) continue;
    for (const mention of recipe.dietaryProfile.mentions) {
      const { name: ingredientName, isOptional } = mention;
      for (const cause of findCauses(mention, eater))
        conflicts.push({ ...cause, eaterName: eater.displayName, ingredientName, isOptional });
    }
  }
  return conflicts;
}
