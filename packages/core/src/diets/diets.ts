import { ALLERGEN_COMPONENTS, type FoodComponent } from '../foods/food.ts';
import { capitalizeText } from '../text/format-text.ts';

export const DIETS = [
  'vegetarian',
  'vegan',
  'pescatarian',
  'gluten-free',
  'dairy-free',
  'no-pork',
] as const;
export type Diet = (typeof DIETS)[number];

export const ALLERGENS = ALLERGEN_COMPONENTS;
export type Allergen = (typeof ALLERGENS)[number];

export const DIET_LABELS: Record<Diet, string> = {
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  pescatarian: 'Pescatarian',
  'gluten-free': 'Gluten-free',
  'dairy-free': 'Dairy-free',
  'no-pork': 'No pork',
};

const ALLERGEN_LABELS: Record<Allergen, string> = {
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

export const COMPONENT_LABELS: Record<FoodComponent, string> = {
  ...ALLERGEN_LABELS,
  meat: 'Meat',
  pork: 'Pork',
  gluten: 'Gluten',
  honey: 'Honey',
};

/** Produces "Sulfur dioxide" for an identifier that only a newer server knows. */
function formatIdentifier(identifier: string): string {
  return capitalizeText(identifier.replaceAll('-', ' '));
}

export function getDietLabel(diet: Diet): string {
  return DIETS.includes(diet) ? DIET_LABELS[diet] : formatIdentifier(diet);
}

export function getAllergenLabel(allergen: Allergen): string {
  return ALLERGENS.includes(allergen) ? ALLERGEN_LABELS[allergen] : formatIdentifier(allergen);
}

/**
 * The diets that a user follows and the allergens that they avoid. A newer server may send values
 * that are not in `DIETS` or `ALLERGENS`.
 */
export interface DietaryRestrictions {
  diets: Diet[];
  allergens: Allergen[];
}

/** A food that a recipe names in an ingredient, a step or its title. */
export interface FoodMention {
  name: string;
  /** When `isKnown` is false, these cover only the recognized part of `name`. */
  components: FoodComponent[];
  isKnown: boolean;
  /** True for an optional ingredient, an alternative and a suggestion. */
  isOptional: boolean;
  /** True when `components` come from the household's declaration. */
  isDeclared?: boolean;
}

export interface DietaryLabels {
  /** Diets that the foods satisfy. Empty when any food is unknown. */
  diets: Diet[];
  /** Allergens of the known foods. Incomplete when any food is unknown. */
  allergens: Allergen[];
  unknownIngredientNames: string[];
}

/** The labels of the foods that a recipe requires. Optional foods are in `mentions` only. */
export interface DietaryProfile extends DietaryLabels {
  /** Each food that has a component or is unknown. Empty for a recipe without entitlement. */
  mentions: FoodMention[];
}
