import { buildAlternation } from '../text/word-lists.ts';
import type { ExtractedRecipe } from './extracted-recipe.ts';
import { parseYield } from './parse-yield.ts';
import { createLines, RECIPE_LIMITS, type RecipeContent } from './recipe-content.ts';
import { createEmptyDraft, type RecipeDraft } from './recipe-draft.ts';
import { extractTimers } from './steps/extract-timers.ts';
import { splitStepText } from './steps/split-step-text.ts';

const MAX_OMITTED_LINE_COUNT = 200;

const UNATTENDED_WAIT_PATTERN = new RegExp(
  String.raw`\b${buildAlternation('marinate chill refrigerate refrigerator fridge freezer? rise rest soak')}\b`,
  'i',
);
const OPTIONAL_WAIT_PATTERN = /\b(?:if|can|may|optional\w*|ideally|store|leftovers?)\b/i;

/** Splits `text` into parts of at most `maxLength` characters, between words where possible. */
function splitAtLength(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) return [text];
  const partPattern = new RegExp(String.raw`\S[^]{0,${maxLength - 1}}(?!\S)|\S{${maxLength}}`, 'g');
  return text.match(partPattern) ?? [];
}

/** A recipe that splitting would take over the limit keeps its author's paragraphs. */
function splitParagraphs(stepTexts: string[]): string[] {
  const paragraphs = stepTexts.flatMap((text) => splitAtLength(text, RECIPE_LIMITS.stepLength));
  if (paragraphs.length > RECIPE_LIMITS.lineCount) return paragraphs;
  const splitTexts = paragraphs.flatMap(splitStepText);
  return splitTexts.length > RECIPE_LIMITS.lineCount ? paragraphs : splitTexts;
}

/** Drops what a site adds for search engines: "Pea Soup Recipe | Example Kitchen". */
function cleanTitle(title: string): string {
  const [dishName = ''] = title.split(' | ', 1);
  return dishName.replace(/(?<= \S{1,40}) recipe$/i, '').slice(0, RECIPE_LIMITS.titleLength);
}

/** Authors often leave marinating and chilling out of the total. A longer wait cannot be in it. */
function addOmittedWaits(statedMinutes: number, stepTexts: string[]): number {
  return stepTexts
    .filter((text) => UNATTENDED_WAIT_PATTERN.test(text) && !OPTIONAL_WAIT_PATTERN.test(text))
    .map((text) => Math.ceil((extractTimers(text)[0] ?? 0) / 60))
    .filter((waitMinutes) => waitMinutes > statedMinutes)
    .reduce((sum, waitMinutes) => sum + waitMinutes, statedMinutes);
}

/** Builds the draft of a recipe from any source. Text beyond `RECIPE_LIMITS` joins `omittedLines`. */
export function buildDraft(
  recipe: ExtractedRecipe,
  source: Partial<RecipeContent> = {},
): RecipeDraft {
  const omittedLines: string[] = [];
  function takeLines(texts: string[], maxCount: number): string[] {
    omittedLines.push(...texts.slice(maxCount, maxCount + MAX_OMITTED_LINE_COUNT));
    return texts.slice(0, maxCount);
  }
  function takeText(text: string, maxLength: number): string {
    return takeLines(splitAtLength(text, maxLength), 1).join('');
  }

  const ingredientLines = takeLines(recipe.ingredientLines, RECIPE_LIMITS.lineCount).map((line) =>
    takeText(line, RECIPE_LIMITS.ingredientLength),
  );
  const stepTexts = takeLines(splitParagraphs(recipe.stepTexts), RECIPE_LIMITS.lineCount);
  const totalMinutes = recipe.totalMinutes && addOmittedWaits(recipe.totalMinutes, stepTexts);
  return {
    ...createEmptyDraft(),
    ...parseYield(recipe.yieldText),
    title: cleanTitle(recipe.title),
    description: takeText(recipe.description ?? '', RECIPE_LIMITS.descriptionLength),
    notes: takeText(recipe.notes ?? '', RECIPE_LIMITS.notesLength),
    totalMinutes: totalMinutes && totalMinutes <= RECIPE_LIMITS.totalMinutes ? totalMinutes : null,
    ingredients: createLines('ingredients', ingredientLines),
    steps: createLines('steps', stepTexts),
    omittedLines: [...new Set([...omittedLines, ...(recipe.omittedLines ?? [])])]
      .flatMap((line) => splitAtLength(line, RECIPE_LIMITS.stepLength))
      .slice(0, MAX_OMITTED_LINE_COUNT),
    ...source,
  };
}
