import { ALLERGENS, type DietaryLabels, type DietaryRestrictions, DIETS } from './diets.ts';

/** False if `restrictions` has a diet or an allergen that only a newer server knows. */
export function canCheckRestrictions({ diets, allergens }: DietaryRestrictions): boolean {
  return (
    diets.every((diet) => DIETS.includes(diet)) &&
    allergens.every((allergen) => ALLERGENS.includes(allergen))
  );
}

/** `labels` with unknown ingredients satisfy only empty `restrictions`. */
export function satisfiesRestrictions(
  labels: DietaryLabels,
  restrictions: DietaryRestrictions,
): boolean {
  const { diets, allergens } = restrictions;
  if (diets.length === 0 && allergens.length === 0) return true;
  return (
    labels.unknownIngredientNames.length === 0 &&
    diets.every((diet) => labels.diets.includes(diet)) &&
    !allergens.some((allergen) => labels.allergens.includes(allergen)) &&
    canCheckRestrictions(restrictions)
  );
}

/** Returns the distinct `values` in the order of `knownValues`, followed by any others. */
function sortDistinctValues<Value>(values: Value[], knownValues: readonly Value[]): Value[] {
  return [...new Set([...knownValues.filter((value) => values.includes(value)), ...values])];
}

/** Returns the union of the diets and allergens of `eaters`. */
export function combineRestrictions(eaters: readonly DietaryRestrictions[]): DietaryRestrictions {
  const diets = eaters.flatMap((eater) => eater.diets);
  const allergens = eaters.flatMap((eater) => eater.allergens);
  return {
    diets: sortDistinctValues(diets, DIETS),
    allergens: sortDistinctValues(allergens, ALLERGENS),
  };
}
