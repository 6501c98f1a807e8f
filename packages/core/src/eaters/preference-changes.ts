import { array, type InferType, number, object, string } from 'yup';
import { nameSchema } from '../api/field-schemas.ts';
import { LIMITS } from '../api/limits.ts';
import { ALLERGENS, DIETS } from '../diets/diets.ts';
import { SPICE_LEVELS, type SpiceLevel } from '../spice/spice-level.ts';
import type { EaterPreferences } from './eater-profile.ts';

export const dietsSchema = array(string().oneOf(DIETS).required()).max(DIETS.length);
export const allergensSchema = array(string().oneOf(ALLERGENS).required()).max(ALLERGENS.length);
export const dislikedFoodsSchema = array(nameSchema).max(LIMITS.dislikedFoods);
/** A device can also remove a value that only a newer server knows. */
const removedValuesSchema = array(nameSchema).max(LIMITS.entriesPerMutation).required();

export const preferenceChangesSchema = object({
  dietChanges: object({ added: dietsSchema.required(), removed: removedValuesSchema })
    .optional()
    .default(undefined),
  allergenChanges: object({ added: allergensSchema.required(), removed: removedValuesSchema })
    .optional()
    .default(undefined),
  dislikeChanges: object({ added: dislikedFoodsSchema.required(), removed: removedValuesSchema })
    .optional()
    .default(undefined),
  maxSpiceLevel: number<SpiceLevel>().oneOf(SPICE_LEVELS),
});

export type PreferenceChanges = InferType<typeof preferenceChangesSchema>;

/** Names only the elements that changed, so that changes from two devices both apply. */
export interface SetChanges<Value extends string> {
  added: Value[];
  removed: string[];
}

function omitValues<Value extends string>(values: Value[], omittedValues: string[]): Value[] {
  return values.filter((value) => !omittedValues.includes(value));
}

function diffSets<Value extends string>(previous: Value[], next: Value[]): SetChanges<Value> {
  return { added: omitValues(next, previous), removed: omitValues(previous, next) };
}

function applySetChanges<Value extends string>(
  values: Value[],
  changes?: SetChanges<Value>,
): Value[] {
  if (!changes) return values;
  return [...new Set([...omitValues(values, changes.removed), ...changes.added])];
}

function mergeSetChanges<Value extends string>(
  earlier?: SetChanges<Value>,
  later?: SetChanges<Value>,
): SetChanges<Value> | undefined {
  if (!earlier || !later) return later ?? earlier;
  return {
    added: applySetChanges(earlier.added, later),
    removed: applySetChanges(earlier.removed, { added: later.removed, removed: later.added }),
  };
}

/** Returns the changes that give `previous` the values of `next`. */
export function diffPreferences(
  previous: EaterPreferences,
  next: Partial<EaterPreferences>,
): PreferenceChanges {
  return {
    dietChanges: next.diets && diffSets(previous.diets, next.diets),
    allergenChanges: next.allergens && diffSets(previous.allergens, next.allergens),
    dislikeChanges: next.dislikedFoods && diffSets(previous.dislikedFoods, next.dislikedFoods),
    maxSpiceLevel: next.maxSpiceLevel === previous.maxSpiceLevel ? undefined : next.maxSpiceLevel,
  };
}

/** Returns one change with the effect of `earlier` followed by `later`. */
export function mergePreferenceChanges(
  earlier: PreferenceChanges,
  later: PreferenceChanges,
): PreferenceChanges {
  return {
    dietChanges: mergeSetChanges(earlier.dietChanges, later.dietChanges),
    allergenChanges: mergeSetChanges(earlier.allergenChanges, later.allergenChanges),
    dislikeChanges: mergeSetChanges(earlier.dislikeChanges, later.dislikeChanges),
    maxSpiceLevel: later.maxSpiceLevel ?? earlier.maxSpiceLevel,
  };
}

export function applyPreferenceChanges(
  preferences: EaterPreferences,
  changes: PreferenceChanges,
): EaterPreferences {
  const dislikedFoods = applySetChanges(preferences.dislikedFoods, changes.dislikeChanges);
  return {
    diets: applySetChanges(preferences.diets, changes.dietChanges),
    allergens: applySetChanges(preferences.allergens, changes.allergenChanges),
    dislikedFoods: dislikedFoods.slice(0, LIMITS.dislikedFoods),
    maxSpiceLevel: changes.maxSpiceLevel ?? preferences.maxSpiceLevel,
  };
}
