import type { FoodComponent } from '../foods/food.ts';
import {
  ALLERGENS,
  type Diet,
  type DietaryLabels,
  type DietaryProfile,
  DIETS,
  type FoodMention,
} from './diets.ts';

const EXCLUDED_COMPONENTS: Record<Diet, FoodComponent[]> = {
  vegetarian: ['meat', 'pork', 'fish', 'shellfish'],
  vegan: ['meat', 'pork', 'fish', 'shellfish', 'milk', 'egg', 'honey'],
  pescatarian: ['meat', 'pork'],
  'gluten-free': ['wheat', 'gluten'],
  'dairy-free': ['milk'],
  'no-pork': ['pork'],
};

export function violatesDiet(components: readonly FoodComponent[], diet: Diet): boolean {
  return EXCLUDED_COMPONENTS[diet].some((component) => components.includes(component));
}

/** Returns the labels of all `mentions`, optional or not. */
export function deriveLabels(mentions: readonly FoodMention[]): DietaryLabels {
  const components = mentions.flatMap((mention) => mention.components);
  const unknownNames = mentions.filter(({ isKnown }) => !isKnown).map(({ name }) => name);
  return {
    diets: unknownNames.length > 0 ? [] : DIETS.filter((diet) => !violatesDiet(components, diet)),
    allergens: ALLERGENS.filter((allergen) => components.includes(allergen)),
    unknownIngredientNames: unknownNames,
  };
}

export function buildDietaryProfile(mentions: FoodMention[]): DietaryProfile {
  return { ...deriveLabels(mentions.filter(({ isOptional }) => !isOptional)), mentions };
}
