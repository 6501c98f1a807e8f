/** A recipe as its author wrote it, before any line is parsed or any paragraph is split. */
export interface ExtractedRecipe {
  /** Empty when the source has none. */
  title: string;
  servings: number | null;
  totalMinutes: number | null;
  ingredientLines: string[];
  stepTexts: string[];
  imageUrl: string | null;
}
