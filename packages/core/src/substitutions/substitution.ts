import type { Ingredient } from '../ingredients/ingredient.ts';

/** A change to one ingredient of a recipe. Plan entries store it. */
export interface Substitution {
  ingredientKey: string;
  /** The name of the food that replaces the ingredient in the same amount. Null leaves it out. */
  substitute: string | null;
}

/** How a recipe differs from its original. */
export interface Adaptation {
  /** Empty for a recipe that requires an entitlement. */
  substitutions: Substitution[];
  /** For cards: "Gluten-free with tamari". */
  summary: string;
}

export function listSubstitutions({ adaptation }: { adaptation?: Adaptation }): Substitution[] {
  return adaptation?.substitutions ?? [];
}

/** Returns a text that is equal for equal `substitutions` and is safe in a URL. */
export function serializeSubstitutions(substitutions: readonly Substitution[]): string {
  if (substitutions.length === 0) return 'none';
  return substitutions
    .map(({ ingredientKey, substitute }) => `${ingredientKey}_${substitute ?? ''}`)
    .sort()
    .join('.')
    .replace(/[ #%&+/=?]/g, '-');
}

export function areSubstitutionsEqual(
  left: readonly Substitution[],
  right: readonly Substitution[],
): boolean {
  return serializeSubstitutions(left) === serializeSubstitutions(right);
}

/** Lists every single substitution that `ingredients` allow. */
export function listPossibleSubstitutions(ingredients: readonly Ingredient[]): Substitution[] {
  return ingredients.flatMap(({ key, isOptional, substitutes = [] }) =>
    (isOptional ? [null] : substitutes).map((substitute) => ({ ingredientKey: key, substitute })),
  );
}

/** Inverts `serializeSubstitutions`. It drops any substitution that `ingredients` do not allow. */
export function parseSubstitutions(
  text: string,
  ingredients: readonly Ingredient[],
): Substitution[] {
  const parts = text.split('.');
  return listPossibleSubstitutions(ingredients).filter((substitution) =>
    parts.includes(serializeSubstitutions([substitution])),
  );
}

/** Returns `preferred`, followed by those of `others` that change another ingredient. */
export function mergeSubstitutions(
  preferred: Substitution[],
  others: Substitution[],
): Substitution[] {
  const keys = preferred.map(({ ingredientKey }) => ingredientKey);
  return [...preferred, ...others.filter(({ ingredientKey }) => !keys.includes(ingredientKey))];
}
