import type { DietaryLabels, DietaryProfile } from '../diets/diets.ts';
import type { MainProtein } from '../foods/main-protein.ts';
import type { Ingredient } from '../ingredients/ingredient.ts';
import type { SpiceLevel } from '../spice/spice-level.ts';
import type { Adaptation } from '../substitutions/substitution.ts';
import type { EquipmentCounts, EquipmentName } from './equipment.ts';

export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 12;

export const STRATEGY_NAMES = ['quickest', 'dishSaver'] as const;
export type StrategyName = (typeof STRATEGY_NAMES)[number];

export const STRATEGY_LABELS: Record<StrategyName, string> = {
  quickest: 'Quickest',
  dishSaver: 'Dish Saver',
};

export const RECIPE_FORMS = [
  'pasta',
  'noodles',
  'stir-fry',
  'curry',
  'soup',
  'tacos',
  'sandwich',
  'salad',
  'sheet-pan',
  'eggs',
  'fish',
  'bowl',
  'skillet',
] as const;
export type RecipeForm = (typeof RECIPE_FORMS)[number];

export const FLAVOR_DIMENSIONS = ['savory', 'rich', 'bright', 'sweet', 'spicy', 'herbal'] as const;
export type FlavorDimension = (typeof FLAVOR_DIMENSIONS)[number];
/** Intensity of each dimension, an integer from 0 to 5. */
export type FlavorProfile = Record<FlavorDimension, number>;

export interface StepIngredient {
  key: string;
  /** The part of the ingredient's quantity that the step uses, above 0 and at most 1. */
  fraction: number;
}

export interface Step {
  /** One-based position in the strategy. */
  order: number;
  /** One or two words for the timeline chart and the timer's name. */
  label: string;
  text: string;
  /** Duration for which the cook's hands are busy. The timer starts after it. */
  activeSeconds: number;
  /** Duration for which only the equipment is busy. */
  timerSeconds: number | null;
  /** The first item is the step's row in the timeline chart. */
  equipment: EquipmentName[];
  ingredients: StepIngredient[];
  /** `order` of each earlier step that must finish first. */
  dependsOn: number[];
  /** The part of `activeSeconds` that is proportional to the servings. Derived if absent. */
  prepSeconds?: number;
  /** The servings that the step's pan holds at once. Derived if absent. */
  batchServings?: number;
  /** Whether the step repeats for each batch of the previous step in its pan. Derived if absent. */
  continuesBatch?: boolean;
}

export interface StrategySummary {
  /** At the recipe's own servings. Null only for an import whose source states no time. */
  totalMinutes: number | null;
  equipment: EquipmentCounts;
  /** These two hold the values at 1 to `MAX_SERVINGS` servings. See `getStrategySummary`. */
  minutesByServings?: number[];
  pansByServings?: number[];
}

export interface Strategy extends StrategySummary {
  steps: Step[];
}

/** Immutable paths relative to the server's origin. */
interface ImagePaths {
  smallPath: string;
  largePath: string;
  /** Name of an illustration's backdrop color. Browse keeps equal colors apart. */
  backdropColor?: string;
  placeholderSeed?: never;
}

/** An own recipe without a photo has no paths. The app draws the placeholder of its seed. */
export type RecipeImage =
  | ImagePaths
  | { placeholderSeed: string; smallPath?: never; largePath?: never; backdropColor?: never };

/** The fields that every user may read, whatever their entitlement. */
export interface RecipeSummary {
  /** The file's slug for library and signature recipes, a UUID for imports. */
  id: string;
  source: 'library' | 'signature' | 'import';
  ownerId: string | null;
  title: string;
  description: string | null;
  cuisine: string | null;
  form: RecipeForm | null;
  mainProtein: MainProtein | null;
  servings: number;
  dietaryProfile: DietaryProfile;
  spiceLevel: SpiceLevel;
  /** Present on a recipe with substitutions, whose other fields include them. */
  adaptation?: Adaptation;
  flavorTags: string[];
  flavorProfile: FlavorProfile | null;
  image: RecipeImage | null;
  sourceUrl: string | null;
  strategies: Record<StrategyName, StrategySummary>;
  /** How the result of Dish Saver differs from that of Quickest, if it does. */
  dishSaverNote?: string;
}

export interface Recipe extends RecipeSummary {
  requiresEntitlement: false;
  /** Present on signature recipes only. */
  technique: { name: string; whyItWorks: string } | null;
  /** These three are present on imports only. */
  notes?: string;
  yieldText?: string;
  sourceName?: string;
  ingredients: Ingredient[];
  /** An import may have no steps. */
  strategies: Record<StrategyName, Strategy>;
}

/** A signature recipe as served to a user without access: no ingredients and no steps. */
export interface RestrictedRecipe extends RecipeSummary {
  requiresEntitlement: true;
  /** Its own labels, then those that substitutions can give it. */
  possibleLabels: DietaryLabels[];
}

export type CatalogRecipe = Recipe | RestrictedRecipe;

/** It cannot be iterated, so that a recipe can be adapted on first access. */
export type RecipesById = Pick<ReadonlyMap<string, CatalogRecipe>, 'get'>;
