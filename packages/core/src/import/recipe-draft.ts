import {
  ingredientLinesSchema,
  type RecipeContent,
  recipeContentSchema,
} from './recipe-content.ts';

export const DEFAULT_DRAFT_SERVINGS = 4;

/** A recipe's content while the user reviews it. */
export interface RecipeDraft extends RecipeContent {
  /** True while `servings` is an estimate, because the source states none. */
  isServingsGuessed?: boolean;
  /** Text of the source that is in no field. */
  omittedLines?: string[];
}

export type DraftUpdate = (draft: RecipeDraft) => RecipeDraft;

/** The editor's rules. Stored content may lack ingredients, as an archive's recipe can. */
export const recipeFormSchema = recipeContentSchema.shape({
  ingredients: ingredientLinesSchema.min(1, 'Add at least one ingredient.'),
});

export function createEmptyDraft(): RecipeContent {
  return {
    title: '',
    description: '',
    notes: '',
    servings: DEFAULT_DRAFT_SERVINGS,
    yieldText: '',
    totalMinutes: null,
    ingredients: [],
    steps: [],
    sourceUrl: null,
    sourceName: '',
    imagePath: null,
    originalRecipeId: null,
  };
}
