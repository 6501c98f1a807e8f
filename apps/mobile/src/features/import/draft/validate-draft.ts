import { type RecipeDraft, recipeDraftSchema } from '@weeknight/core/import/recipe-draft.ts';
import { ValidationError } from 'yup';

export type DraftErrors = Partial<Record<keyof RecipeDraft, string>>;

/** Returns the trimmed draft without its blank rows, or null and an error for each invalid field. */
export function validateDraft(draft: RecipeDraft): {
  validDraft: RecipeDraft | null;
  errors: DraftErrors;
} {
  const ingredients = draft.ingredients.filter((line) => line.trim() !== '');
  const steps = draft.steps.filter((step) => step.text.trim() !== '');
  try {
    return {
      validDraft: recipeDraftSchema.validateSync(
        { ...draft, ingredients, steps },
        { abortEarly: false },
      ),
      errors: {},
    };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const entries = error.inner.map(({ path, message }) => [path?.split('[')[0], message]);
    return { validDraft: null, errors: Object.fromEntries(entries) };
  }
}
