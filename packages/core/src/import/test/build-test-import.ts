import type { Recipe } from '../../recipes/recipe.ts';
import { buildDraft } from '../build-draft.ts';
import { buildImportedRecipe } from '../build-imported-recipe.ts';
import type { ExtractedRecipe } from '../extracted-recipe.ts';
import type { RecipeDraft } from '../recipe-draft.ts';

const EMPTY_RECIPE: ExtractedRecipe = {
  title: 'Dinner',
  yieldText: '4',
  totalMinutes: null,
  ingredientLines: [],
  stepTexts: [],
  imageUrl: null,
};

export function buildTestDraft(fields: Partial<ExtractedRecipe>): RecipeDraft {
  return buildDraft({ ...EMPTY_RECIPE, ...fields });
}

export function buildTestImport(fields: Partial<ExtractedRecipe>): Recipe {
  return buildImportedRecipe({ ...buildTestDraft(fields), id: 'id', ownerId: null });
}
