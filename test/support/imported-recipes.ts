import { createLines, type RecipeContent } from '@weeknight/core/import/recipe-content.ts';
import { createEmptyDraft } from '@weeknight/core/import/recipe-draft.ts';
import { diffRecipeContent } from '@weeknight/core/import/recipe-edit.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';

/** Any fields of a recipe, with its lines as plain text. */
export type RecipeFields = Partial<
  Omit<RecipeContent, 'ingredients' | 'steps'> & { ingredients: string[]; steps: string[] }
>;

/** Builds "Pea toast", with `fields` replacing its own. */
export function buildRecipeContent({
  ingredients = ['100 g peas', '2 slices rye bread'],
  steps = ['Boil the peas in a saucepan for 3 minutes.'],
  ...fields
}: RecipeFields = {}): RecipeContent {
  return {
    ...createEmptyDraft(),
    title: 'Pea toast',
    ingredients: createLines('ingredients', ingredients),
    steps: createLines('steps', steps),
    ...fields,
  };
}

export function buildCreateRecipe(
  fields: RecipeFields = {},
  id: string = crypto.randomUUID(),
): Mutation<'createRecipe'> {
  return { type: 'createRecipe', id, content: buildRecipeContent(fields) };
}

/** Builds the edit of a user who opened the recipe as `openedFields` and then made `changes`. */
export function buildUpdateRecipe(
  id: string,
  changes: RecipeFields,
  openedFields: RecipeFields = {},
): Mutation<'updateRecipe'> {
  const edit = diffRecipeContent(
    buildRecipeContent(openedFields),
    buildRecipeContent({ ...openedFields, ...changes }),
  );
  return { type: 'updateRecipe', id, edit };
}
