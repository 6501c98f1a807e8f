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
