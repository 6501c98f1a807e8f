import type { RecipeContent, RecipeLine } from '@weeknight/core/import/recipe-content.ts';
import { type RecipeDraft, recipeFormSchema } from '@weeknight/core/import/recipe-draft.ts';
import { ValidationError } from 'yup';

export type DraftErrors = Partial<Record<keyof RecipeContent, string>>;

function removeBlankLines(lines: RecipeLine[]): RecipeLine[] {
  return lines.filter(({ text }) => text.trim() !== '');
}

/** Returns the trimmed content without blank lines, or null and an error for each invalid field. */
export function validateDraft(draft: RecipeDraft): {
  content: RecipeContent | null;
  errors: DraftErrors;
} {
  const ingredients = removeBlankLines(draft.ingredients);
  const steps = removeBlankLines(draft.steps);
  try {
    const content = recipeFormSchema.validateSync(
      { ...draft, ingredients, steps },
      { abortEarly: false, stripUnknown: true },
    );
    return { content, errors: {} };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const entries = error.inner.map(({ path, message }) => [path?.split('[')[0], message]);
    return { content: null, errors: Object.fromEntries(entries) };
  }
}
