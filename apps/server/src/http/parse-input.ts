import { LIMITS } from '@weeknight/core/api/limits.ts';
import { errorCodes } from 'fastify';
import type { AnyObjectSchema, InferType } from 'yup';

/** Counts `value` and the values nested in it. Returns Infinity for more than `maxDepth` levels. */
function countValues(value: unknown, maxDepth: number): number {
  if (typeof value !== 'object' || value === null) return 1;
  if (maxDepth === 0) return Infinity;
  let valueCount = 1;
  for (const nestedValue of Object.values(value))
    valueCount += countValues(nestedValue, maxDepth - 1);
  return valueCount;
}

/** Validates a request's body or parameters. The error handler turns a failure into status 400. */
export function parseInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  // yup casts every value before it checks a length, and prints a mistyped value with indentation,
  // which takes hundreds of megabytes for a small but deeply nested one.
  if (countValues(input, LIMITS.requestBodyDepth) > LIMITS.requestBodyValues)
    throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
  return schema.validateSync(input, { stripUnknown: true });
}
