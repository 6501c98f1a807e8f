import { object, string, ValidationError } from 'yup';
import { getMutationDefinition, MUTATION_TYPES, type Mutation } from './mutation.ts';

const typeSchema = object({ type: string().oneOf(MUTATION_TYPES).required() }).required();

/** Validates an untrusted mutation and drops its unknown properties. Returns null if invalid. */
export function parseMutation(input: unknown): Mutation | null {
  try {
    const { type } = typeSchema.validateSync(input, { strict: true });
    const { schema } = getMutationDefinition(type);
    return { ...schema.validateSync(input, { stripUnknown: true }), type };
  } catch (error) {
    if (ValidationError.isError(error)) return null;
    throw error;
  }
}
