import { analyzeIngredient } from './analyze-ingredient.ts';
import type { Allergen, Diet, DietaryRestrictions } from './diets.ts';

type ConflictCause =
  { kind: 'allergen'; allergen: Allergen } | { kind: 'diet'; diet: Diet } | { kind: 'unknown' };

/** An `unknown` conflict is an ingredient that cannot be checked for a member with restrictions. */
export type DietaryConflict = { memberName: string; ingredientName: string } & ConflictCause;

function findCauses(
  ingredientName: string,
  { diets, allergens }: DietaryRestrictions,
): ConflictCause[] {
  if (diets.length === 0 && allergens.length === 0) return [];

  const analysis = analyzeIngredient(ingredientName);
  const causes: ConflictCause[] = [];
  for (const allergen of allergens) {
    if (analysis.allergens.includes(allergen)) causes.push({ kind: 'allergen', allergen });
  }
  for (const diet of diets) {
    if (analysis.violatedDiets.includes(diet)) causes.push({ kind: 'diet', diet });
  }
  return causes.length === 0 && !analysis.isKnown ? [{ kind: 'unknown' }] : causes;
}

/** Returns the conflicts of `recipe`, ordered by member and then by ingredient. */
export function findDietaryConflicts(
  recipe: { ingredients: readonly { name: string }[] },
  members: readonly ({ displayName: string } & DietaryRestrictions)[],
): DietaryConflict[] {
  return members.flatMap((member) =>
    recipe.ingredients.flatMap(({ name }) =>
      findCauses(name, member).map((cause) => ({
        memberName: member.displayName,
        ingredientName: name,
        ...cause,
      })),
    ),
  );
}
