import { boolean, string, type InferType } from 'yup';
import { nameSchema } from '../api/field-schemas.ts';
import { servingsSchema } from '../recipes/servings-schema.ts';
import {
  allergensSchema,
  applyPreferenceChanges,
  dietsSchema,
  diffPreferences,
  dislikedFoodsSchema,
  mergePreferenceChanges,
  preferenceChangesSchema,
} from '../eaters/preference-changes.ts';
import { UNIT_SYSTEMS } from '../quantities/amount.ts';
import type { Profile } from './account.ts';

const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export const profileChangesSchema = preferenceChangesSchema.shape({
  displayName: nameSchema.optional().min(1, 'Enter a name.'),
  /** These three replace the whole list. Devices send the changed elements instead. */
  diets: dietsSchema,
  allergens: allergensSchema,
  dislikedFoods: dislikedFoodsSchema,
  units: string().oneOf(UNIT_SYSTEMS),
  defaultServings: servingsSchema,
  dinnerTime: string().matches(TIME_OF_DAY_PATTERN),
  isOnboarded: boolean(),
});

export type ProfileChanges = InferType<typeof profileChangesSchema>;

/** Returns the changes that give `profile` the values of `fields`. */
export function diffProfile(profile: Profile, fields: Partial<Profile>): ProfileChanges {
  const { diets, allergens, dislikedFoods, ...otherFields } = fields;
  return { ...otherFields, ...diffPreferences(profile, fields) };
}

/** Returns one change with the effect of `earlier` followed by `later`. */
export function mergeProfileChanges(
  earlier: ProfileChanges,
  later: ProfileChanges,
): ProfileChanges {
  return { ...earlier, ...later, ...mergePreferenceChanges(earlier, later) };
}

export function applyProfileChanges<Target extends Profile>(
  profile: Target,
  changes: ProfileChanges,
): Target {
  const { dietChanges, allergenChanges, dislikeChanges, maxSpiceLevel, ...fields } = changes;
  const updatedProfile = { ...profile, ...fields };
  return { ...updatedProfile, ...applyPreferenceChanges(updatedProfile, changes) };
}
