/** The entry point of `ParserPool`'s thread. */
import { buildTextSchema } from '@weeknight/core/api/field-schemas.ts';
import { buildDraft } from '@weeknight/core/import/build-draft.ts';
import type { ExtractedRecipe } from '@weeknight/core/import/extracted-recipe.ts';
import { RECIPE_LIMITS, recipeContentSchema } from '@weeknight/core/import/recipe-content.ts';
import type { RecipeDraft } from '@weeknight/core/import/recipe-draft.ts';
import { array } from 'yup';
import { readArchiveRecipe } from './archive-formats/read-archive-recipe.ts';
import { readManifest } from './archive-formats/weeknight.ts';
import { readCaptions, readLinkedPage, readResource } from './sources/read-resource.ts';

/** Casting removes the characters that PostgreSQL cannot store. */
const storableDraftSchema = recipeContentSchema.shape({
  omittedLines: array(buildTextSchema(RECIPE_LIMITS.stepLength).defined()),
});

function buildStorableDraft(input: { recipe: ExtractedRecipe; sourceUrl: string }): RecipeDraft {
  const { recipe, sourceUrl } = input;
  return storableDraftSchema.cast(buildDraft(recipe, { sourceUrl }));
}

/** Each task takes one input. The input and the result are copied between threads. */
export const PARSER_TASKS = {
  buildStorableDraft,
  readArchiveRecipe,
  readCaptions,
  readLinkedPage,
  readManifest,
  readResource,
};

export default function runTask(task: { name: keyof typeof PARSER_TASKS; input: never }): unknown {
  return PARSER_TASKS[task.name](task.input);
}
