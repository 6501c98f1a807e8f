import { buildTextSchema } from '@weeknight/core/api/field-schemas.ts';
import { LIMITS } from '@weeknight/core/api/limits.ts';
import type { ArchiveWarning } from '@weeknight/core/archives/archive-import.ts';
import type { Rating } from '@weeknight/core/feedback/recipe-feedback.ts';
import { buildDraft } from '@weeknight/core/import/build-draft.ts';
import {
  RECIPE_LIMITS,
  type RecipeContent,
  recipeContentSchema,
} from '@weeknight/core/import/recipe-content.ts';
import type { RecipeDraft } from '@weeknight/core/import/recipe-draft.ts';
import { collapseWhitespace } from '@weeknight/core/import/text/clean-line.ts';
import { findLinks } from '@weeknight/core/import/text/find-links.ts';
import { readMinutes } from '../extraction/schema-values.ts';
import { readIngredientLines, readStepTexts, removeMarkup } from './recipe-lines.ts';

const UNTITLED_RECIPE_TITLE = 'Untitled recipe';
const MAX_CATEGORY_COUNT = 30;

const categorySchema = buildTextSchema(LIMITS.nameLength).defined();

/** An image's bytes, or its path relative to the file that names it. */
export type ArchiveImage = Uint8Array | string;

/** One recipe of an archive, ready to be saved. */
export interface ArchiveRecipe {
  /** The id in the app that wrote the archive. Empty if it has none. */
  sourceId: string;
  content: RecipeContent;
  /** Best first. A recipe keeps the first one that can be read. */
  images: ArchiveImage[];
  rating: Rating | null;
  categories: string[];
  warnings: ArchiveWarning[];
}

/** What the other apps' formats have in common. Any text may be empty, or contain Markdown. */
export interface ExportedFields extends Pick<ArchiveRecipe, 'sourceId' | 'images' | 'categories'> {
  title: string;
  description: string;
  notes: string;
  nutrition: string;
  /** One a line. A line that starts with `#` is a heading. */
  ingredients: string;
  steps: string;
  yieldText: string;
  prepTime: string;
  cookTime: string;
  totalTime: string;
  /** Links or names. */
  sources: string[];
  isFavorite: boolean;
  /** From 1 to 5, or 0 if unrated. */
  starCount: number;
}

function convertToRating({ isFavorite, starCount }: ExportedFields): Rating | null {
  if (isFavorite || starCount >= 4) return 'loved';
  if (starCount >= 2) return 'fine';
  return starCount > 0 ? 'never' : null;
}

/** A bare number is in minutes. */
function parseMinutes(text: string): number {
  return readMinutes(/^\d+$/.test(text.trim()) ? `${text} minutes` : text) ?? 0;
}

function listWarnings(draft: RecipeDraft): ArchiveWarning[] {
  const warnings: ArchiveWarning[] = [];
  if (draft.title === '') warnings.push('no_title');
  if (draft.ingredients.length === 0) warnings.push('no_ingredients');
  if (draft.steps.length === 0) warnings.push('no_steps');
  if (draft.omittedLines?.length) warnings.push('truncated');
  if (draft.isServingsGuessed && draft.ingredients.length > 0) warnings.push('guessed_servings');
  return warnings;
}

/** Returns null for a recipe without a title, lines or an image. */
export function buildArchiveRecipe(fields: ExportedFields): ArchiveRecipe | null {
  const { sourceId, images, sources, nutrition } = fields;
  const [sourceUrl = null] = sources.flatMap(findLinks);
  const sourceName = sources.find((source) => source !== '' && findLinks(source).length === 0);
  const partMinutes = parseMinutes(fields.prepTime) + parseMinutes(fields.cookTime);
  // The user chose the title, so it replaces the draft's, which drops a site's suffixes.
  const title = collapseWhitespace(removeMarkup(fields.title)).slice(0, RECIPE_LIMITS.titleLength);
  const draft = buildDraft(
    {
      title,
      description: removeMarkup(fields.description),
      notes: removeMarkup(`${fields.notes}\n\n${nutrition && `Nutrition:\n${nutrition}`}`),
      yieldText: fields.yieldText,
      totalMinutes: parseMinutes(fields.totalTime) || partMinutes || null,
      ingredientLines: readIngredientLines(fields.ingredients),
      stepTexts: readStepTexts(fields.steps),
      imageUrl: null,
    },
    { title, sourceUrl, sourceName: sourceName?.slice(0, RECIPE_LIMITS.titleLength) ?? '' },
  );
  if ([title, draft.ingredients, draft.steps, images].every(({ length }) => length === 0))
    return null;
  return {
    sourceId,
    content: recipeContentSchema.validateSync(
      { ...draft, title: title || UNTITLED_RECIPE_TITLE },
      { stripUnknown: true },
    ),
    images,
    rating: convertToRating(fields),
    categories: fields.categories
      .slice(0, MAX_CATEGORY_COUNT)
      .map((name) => categorySchema.cast(name.slice(0, LIMITS.nameLength)))
      .filter((name) => name !== ''),
    warnings: listWarnings(draft),
  };
}
