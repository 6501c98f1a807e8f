import type { Aisle } from './aisles.ts';
import type { MainProtein } from './main-protein.ts';

export const ALLERGEN_COMPONENTS = [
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

/**
 * The constituents that an allergy or a diet excludes. `meat` is any land animal product other than
 * pork. `gluten` is gluten from a source other than wheat: barley, rye or uncertified oats.
 */
export const FOOD_COMPONENTS = [...ALLERGEN_COMPONENTS, 'meat', 'pork', 'gluten', 'honey'] as const;
export type FoodComponent = (typeof FOOD_COMPONENTS)[number];

export interface Food {
  /** The canonical name, lowercase. */
  name: string;
  aliases: string[];
  aisle: Aisle;
  contains: FoodComponent[];
  mainProtein: MainProtein | null;
  /** True for a fresh vegetable or mushroom, and false for a herb. */
  isVegetable: boolean;
  /** True for water and ice, which never appear on a grocery list. */
  isNeverListed: boolean;
}

/** The record format of the data files: foods that share an aisle and their components. */
export interface FoodGroup {
  aisle: Aisle;
  /** Includes what commercial versions of a compound food commonly contain. */
  contains: FoodComponent[];
  mainProtein?: MainProtein;
  isVegetable?: true;
  isNeverListed?: true;
  /** Comma-separated entries, each `canonical name | alias | alias`. Aliases are one purchase. */
  foods: string;
}
