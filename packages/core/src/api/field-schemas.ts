import { isValid } from 'date-fns/isValid';
import { array, number, object, string, type StringSchema } from 'yup';
import { parseCalendarDate } from '../time/calendar-date.ts';
import { LIMITS } from './limits.ts';

const MAX_QUANTITY = 1e12;

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/gu;

/** Builds the schema of a trimmed string that PostgreSQL can store. */
export function buildTextSchema(maxLength: number): StringSchema {
  return string()
    .transform((value: unknown) =>
      typeof value === 'string' ? value.replace(UNSTORABLE_CHARACTER_PATTERN, '').trim() : value,
    )
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

export const nameSchema = buildTextSchema(LIMITS.nameLength).required('Enter a name.');

export const uuidSchema = string().uuid().required();

/** Row ids and keys may embed a food name. */
export const keySchema = buildTextSchema(2 * LIMITS.itemNameLength).required();

export const keyListSchema = array(keySchema).max(LIMITS.entriesPerMutation).required();

export const calendarDateSchema = string()
  .required()
  .matches(/^\d{4}-\d{2}-\d{2}$/)
  .test({
    name: 'exists',
    message: '${path} is not an existing date',
    skipAbsent: true,
    test: (date) => isValid(parseCalendarDate(date)),
  });

export const quantitySchema = number().min(-MAX_QUANTITY).max(MAX_QUANTITY);

export const unitSchema = buildTextSchema(LIMITS.nameLength).nullable().defined();

export const optionalAmountSchema = object({
  quantity: quantitySchema.required(),
  unit: unitSchema,
})
  .nullable()
  .default(null);
