import type { ExtractedRecipe } from '../extracted-recipe.ts';
import { extractTimers } from '../steps/extract-timers.ts';
import { classifyLine, namesFood, startsWithQuantity } from './classify-line.ts';
import { hasStepNumber, removeStepNumber } from './clean-line.ts';
import { hasKitchenVerb } from './cooking-verbs.ts';
import { hasLink } from './find-links.ts';
import { findYieldText, findTotalMinutes } from './find-metadata.ts';
import { capitalizeSentences } from './letter-case.ts';
import { parseTranscript } from './parse-transcript.ts';
import { readTitle } from './read-title.ts';
import { attachGroupHeadings, isGroupHeading } from './section-headings.ts';
import { splitSections, type TextLine } from './split-sections.ts';
import { splitTextLines } from './split-text-lines.ts';

export const MAX_RECIPE_TEXT_LENGTH = 20_000;
/** A line of this length that ends in mid-sentence was wrapped by an editor or a mail program. */
const MIN_WRAPPED_LINE_LENGTH = 60;

const KITCHEN_WORD = /\b(?:store|fridge|refrigerator|freezer|oven|mixture|serve)\b/i;
const LIST_COMMA = /[,;] (?![^()]{0,60}\))(?:and )?/;
/** The "and" before a list's last item, when the item before it is measured. */
const FINAL_CONJUNCTION = /(, [\d¼-¾][^,]{1,40})(?<!half) and (?=[^,]{1,40}$)/i;
const SPACE_BEFORE_QUANTITY =
  /(?<=[a-z)])(?<!\b(?:to|or|of|x|plus|about|into)) (?=[\d¼-¾⅐-⅞])(?![^()]{0,60}\))/i;

/** Splits "2 eggs, 1 leek, salt" but not "1 leek, sliced". */
function splitIngredientList(text: string, isOnlyLine: boolean): string[] {
  const parts =
    isOnlyLine && !text.includes(', ')
      ? text.split(SPACE_BEFORE_QUANTITY)
      : text.replace(FINAL_CONJUNCTION, '$1, ').split(LIST_COMMA);
  if (!isOnlyLine && parts.filter(startsWithQuantity).length < 3) return [text];
  const items: string[] = [];
  for (const part of parts) {
    const isNote = items.length > 0 && !classifyLine(part).endsWith('food');
    items.push(isNote ? `${items.pop()}, ${part}` : part);
  }
  return items;
}

function readIngredientLines(lines: TextLine[]): string[] {
  return lines
    .filter((line) => line.kind !== 'prose' || !/[!?]$/.test(line.text))
    .filter((line) => !isGroupHeading(line.text))
    .flatMap((line) =>
      splitIngredientList(removeStepNumber(line.text).replace(/[.,;]$/, ''), lines.length === 1),
    );
}

function readStepTexts(lines: TextLine[]): string[] {
  const isPunctuated = lines.some((line) => line.text.endsWith('.'));
  const texts: string[] = [];
  let isWrapped = false;
  for (const { text } of lines) {
    texts.push(isWrapped && !hasStepNumber(text) ? `${texts.pop()} ${text}` : text);
    isWrapped = isPunctuated && text.length >= MIN_WRAPPED_LINE_LENGTH && !/[.!?:)]$/.test(text);
  }
  const stepLines = removeClosingRemarks(texts).map((text) => ({
    text,
    isHeading: isGroupHeading(text),
  }));
  return attachGroupHeadings(stepLines).map(capitalizeSentences);
}

/** Drops the sign-off and credits that follow the last step of a caption. */
function removeClosingRemarks(texts: string[]): string[] {
  const isStep = (text: string): boolean =>
    hasStepNumber(text) ||
    classifyLine(text) === 'instruction' ||
    extractTimers(text).length > 0 ||
    KITCHEN_WORD.test(text) ||
    (namesFood(text) && !/[!?]$/.test(text));
  return texts.slice(0, texts.map(isStep).lastIndexOf(true) + 1);
}

/** Reads a recipe from pasted text, a caption or a video description, or returns null. */
export function parseRecipeText(fullText: string): ExtractedRecipe | null {
  const text = fullText.slice(0, MAX_RECIPE_TEXT_LENGTH);
  const texts = splitTextLines(text);
  const { introduction, ingredients, steps } = splitSections(texts);
  // Steps that state their own amounts read like speech. A linked page is the better source.
  if (ingredients.length === 0)
    return hasLink(text)
      ? null
      : parseTranscript(texts.map((line) => line.replace(/[.!?]?$/, '.')).join(' '));
  const ingredientLines = readIngredientLines(ingredients);
  const stepTexts = readStepTexts(steps);
  if (!ingredientLines.some(namesFood) || !stepTexts.some(hasKitchenVerb)) return null;
  const stepLines = new Set(steps.map((line) => line.text));
  const metadataText = texts.filter((line) => !stepLines.has(line)).join('\n');
  return {
    title: readTitle(introduction),
    yieldText: findYieldText(metadataText),
    totalMinutes: findTotalMinutes(metadataText),
    ingredientLines,
    stepTexts,
    imageUrl: null,
  };
}
