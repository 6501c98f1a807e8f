import type { AnyObjectSchema, InferType } from 'yup';

/** Validates a request's body or parameters. The error handler turns a failure into status 400. */
export function parseInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  return schema.validateSync(input, { stripUnknown: true });
}
