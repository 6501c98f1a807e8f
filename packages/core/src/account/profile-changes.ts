import { array, boolean, object, string, type InferType } from 'yup';
import { nameSchema, servingsSchema } from '../api/field-schemas.ts';
import { ALLERGENS, DIETS } from '../diets/diets.ts';
import { UNIT_SYSTEMS } from '../quantities/amount.ts';
import type { Profile } from './account.ts';

const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

const dietsSchema = array(string().oneOf(DIETS).required()).max(DIETS.length);
const allergensSchema = array(string().oneOf(ALLERGENS).required()).max(ALLERGENS.length);
/** A device can also remove a value that only a newer server knows. */
const removedValuesSchema = array(string().required()).required();

export const profileChangesSchema = object({
  displayName: nameSchema.optional().min(1, 'Enter a name.'),
  /** These two replace the whole list. Devices send `dietChanges` and `allergenChanges` instead. */
  diets: dietsSchema,
  allergens: allergensSchema,
  dietChanges: object({ added: dietsSchema.required(), removed: removedValuesSchema })
    .optional()
    .default(undefined),
  allergenChanges: object({ added: allergensSchema.required(), removed: removedValuesSchema })
    .optional()
    .default(undefined),
  units: string().oneOf(UNIT_SYSTEMS),
  defaultServings: servingsSchema,
  dinnerTime: string().matches(TIME_OF_DAY_PATTERN),
  isOnboarded: boolean(),
});

export type ProfileChanges = InferType<typeof profileChangesSchema>;

/** Names only the elements that changed, so that changes from two devices both apply. */
interface SetChanges<Value extends string> {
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

/** Returns the changes that give `profile` the values of `fields`. */
export function diffProfile(
  profile: Profile,
  { diets, allergens, ...fields }: Partial<Profile>,
): ProfileChanges {
  return {
    ...fields,
    dietChanges: diets && diffSets(profile.diets, diets),
    allergenChanges: allergens && diffSets(profile.allergens, allergens),
  };
}

/** Returns one change with the effect of `earlier` followed by `later`. */
export function mergeProfileChanges(
  earlier: ProfileChanges,
  later: ProfileChanges,
): ProfileChanges {
  return {
    ...earlier,
    ...later,
    dietChanges: mergeSetChanges(earlier.dietChanges, later.dietChanges),
    allergenChanges: mergeSetChanges(earlier.allergenChanges, later.allergenChanges),
  };
}

export function applyProfileChanges<Target extends Profile>(
  profile: Target,
  { dietChanges, allergenChanges, ...fields }: ProfileChanges,
): Target {
  return {
    ...profile,
    ...fields,
    diets: applySetChanges(fields.diets ?? profile.diets, dietChanges),
    allergens: applySetChanges(fields.allergens ?? profile.allergens, allergenChanges),
  };
}
