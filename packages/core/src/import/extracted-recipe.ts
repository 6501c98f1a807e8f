/** A recipe as its author wrote it, before any line is parsed or any paragraph is split. */
export interface ExtractedRecipe {
  /** Empty when the source has none. */
  title: string;
  description?: string;
  /** Paragraphs are separated by line feeds. */
  notes?: string;
  /** As the source states it: "4", "4-6 servings" or "40 meatballs". */
  yieldText: string | null;
  totalMinutes: number | null;
  /** A line that ends with a colon is the heading of a group. */
  ingredientLines: string[];
  stepTexts: string[];
  /** Text that may belong to the recipe and is in no other field. */
  omittedLines?: string[];
  imageUrl: string | null;
}
