import type { DietaryRestrictions } from '../diets/diets.ts';
import { combineRestrictions } from '../diets/restrictions.ts';
import { MAX_SPICE_LEVEL, SPICE_LEVELS, type SpiceLevel } from '../spice/spice-level.ts';

export interface EaterPreferences extends DietaryRestrictions {
  /** Family names: see `isInFamily`. */
  dislikedFoods: string[];
  maxSpiceLevel: SpiceLevel;
}

/** A person for whom the household cooks, with or without an account. */
export interface EaterProfile extends EaterPreferences {
  id: string;
  displayName: string;
}

export const NO_PREFERENCES: EaterPreferences = {
  diets: [],
  allergens: [],
  dislikedFoods: [],
  maxSpiceLevel: MAX_SPICE_LEVEL,
};

const preferencesByEaters = new WeakMap<readonly EaterPreferences[], EaterPreferences>();
const preferencesByJson = new Map<string, EaterPreferences>();

/** Returns the strictest of each preference. */
export function mergePreferences(eaters: readonly EaterPreferences[]): EaterPreferences {
  const spiceLimits = eaters.map((eater) => eater.maxSpiceLevel);
  return {
    ...combineRestrictions(eaters),
    dislikedFoods: [...new Set(eaters.flatMap((eater) => eater.dislikedFoods))].sort(),
    maxSpiceLevel: SPICE_LEVELS.find((level) => spiceLimits.includes(level)) ?? MAX_SPICE_LEVEL,
  };
}

/** Like `mergePreferences`, and equal results are one object, so that caches can key on it. */
export function combinePreferences(eaters: readonly EaterPreferences[]): EaterPreferences {
  const cachedPreferences = preferencesByEaters.get(eaters);
  if (cachedPreferences) return cachedPreferences;
  const combined = mergePreferences(eaters);
  const json = JSON.stringify(combined);
  const preferences = preferencesByJson.get(json) ?? combined;
  preferencesByJson.set(json, preferences);
  preferencesByEaters.set(eaters, preferences);
  return preferences;
}

/** Selects the fields of a user that the other members of their household may read. */
export function selectEaterProfile(eater: EaterProfile): EaterProfile {
  const { id, displayName, diets, allergens, dislikedFoods, maxSpiceLevel } = eater;
  return { id, displayName, diets, allergens, dislikedFoods, maxSpiceLevel };
}
