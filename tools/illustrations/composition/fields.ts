import { number, string, tuple, type StringSchema } from 'yup';

/** Creates a field that accepts the keys of `table`. */
export function createNameField<Name extends string>(
  table: Record<Name, unknown>,
): StringSchema<Name | undefined> {
  return string<Name>().oneOf(
    Object.keys(table) as Name[],
    '${path} has the unknown value "${value}"',
  );
}

const coordinate = number().required().min(-600).max(600);

export const pointField = tuple([coordinate, coordinate]);
export const poseField = tuple([coordinate, coordinate, number().required()]);
