export const DIETS = [
  'vegetarian',
  'vegan',
  'pescatarian',
  'gluten-free',
  'dairy-free',
  'no-pork',
] as const;
export type Diet = (typeof DIETS)[number];

export const ALLERGENS = [
  'peanut',
  'tree-nut',
  'egg',
  'milk',
  'soy',
  'wheat',
  'fish',
  'shellfish',
  'sesame',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const DIET_LABELS: Record<Diet, string> = {
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  pescatarian: 'Pescatarian',
  'gluten-free': 'Gluten-free',
  'dairy-free': 'Dairy-free',
  'no-pork': 'No pork',
};

export const ALLERGEN_LABELS: Record<Allergen, string> = {
  peanut: 'Peanuts',
  'tree-nut': 'Tree nuts',
  egg: 'Egg',
  milk: 'Milk',
  soy: 'Soy',
  wheat: 'Wheat',
  fish: 'Fish',
  shellfish: 'Shellfish',
  sesame: 'Sesame',
};

/** The diets that a user follows and the allergens that they avoid. */
export interface DietaryRestrictions {
  diets: Diet[];
  allergens: Allergen[];
}

/** Derived from a recipe's ingredients through the food lookup. */
export interface DietaryProfile {
  /** Diets that the recipe satisfies. Empty when any ingredient is unknown. */
  diets: Diet[];
  /** Allergens of the known ingredients. Incomplete when any ingredient is unknown. */
  allergens: Allergen[];
  unknownIngredientNames: string[];
}
