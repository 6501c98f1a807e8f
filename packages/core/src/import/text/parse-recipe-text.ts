import type { ExtractedRecipe } from '../extracted-recipe.ts';
import { classifyLine, type LineKind, startsWithQuantity } from './classify-line.ts';
import { countWords, hasStepNumber, removeStepNumber } from './clean-line.ts';
import { findServings, findTotalMinutes } from './find-metadata.ts';
import { capitalizeSentences } from './letter-case.ts';
import {
  attachGroupHeadings,
  findSectionName,
  isGroupHeading,
  type SectionName,
} from './section-headings.ts';
import { splitTextLines } from './split-text-lines.ts';

export const MAX_RECIPE_TEXT_LENGTH = 20_000;
const MAX_TITLE_WORD_COUNT = 14;
/** A line of this length that ends in mid-sentence was wrapped by an editor or a mail program. */
const MIN_WRAPPED_LINE_LENGTH = 60;

const LIST_COMMA = /[,;] (?![^()]{0,60}\))(?:and )?/;
const SPACE_BEFORE_QUANTITY =
  /(?<=[a-z)])(?<!\b(?:to|or|of|x|plus|about|into)) (?=[\d¼-¾⅐-⅞])(?![^()]{0,60}\))/i;

interface TextLine {
  text: string;
  kind: LineKind;
  sectionName: SectionName | null;
}

type Sections = Record<SectionName | 'introduction', TextLine[]>;

/** Without a heading, the list starts at its first measured line or the plain foods above it. */
function findIngredientsIndex(lines: TextLine[]): number {
  const headingIndex = lines.findIndex((line) => line.sectionName === 'ingredients');
  if (headingIndex >= 0) return headingIndex;
  let index = lines.findIndex((line) => line.kind === 'measured-food');
  while (index > 1 && lines[index - 1]?.kind === 'food' && !lines[index - 1]?.text.endsWith('.'))
    index -= 1;
  return index;
}

function canStartSteps({ text, kind }: TextLine): boolean {
  return (
    (kind === 'instruction' && !isGroupHeading(text)) ||
    (kind === 'prose' && text.endsWith('.') && !startsWithQuantity(text))
  );
}

/** Assigns each line to a section: by headings where the text has them, otherwise by wording. */
function splitSections(lines: TextLine[]): Sections {
  const sections: Sections = { introduction: [], ingredients: [], steps: [], other: [] };
  const ingredientsIndex = findIngredientsIndex(lines);
  const hasStepsHeading = lines.some((line, index) => index > 0 && line.sectionName === 'steps');
  let sectionName: keyof Sections = 'introduction';
  for (const [index, line] of lines.entries()) {
    if (index === ingredientsIndex) sectionName = 'ingredients';
    const awaitsSteps =
      !hasStepsHeading && sections.ingredients.length > 0 && sections.steps.length === 0;
    if (awaitsSteps && canStartSteps(line)) sectionName = 'steps';
    // "How to make pea soup" in the first line is the title.
    const isTitle = index === 0 && /^how /i.test(line.text);
    if (line.sectionName && !isTitle) sectionName = line.sectionName;
    else sections[sectionName].push(line);
  }
  return sections;
}

/** Splits "2 eggs, 1 leek, salt" but not "1 leek, sliced". */
function splitIngredientList(text: string, isOnlyLine: boolean): string[] {
  const parts = text.split(isOnlyLine && !text.includes(', ') ? SPACE_BEFORE_QUANTITY : LIST_COMMA);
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
  const stepLines = texts.map((text) => ({ text, isHeading: isGroupHeading(text) }));
  return attachGroupHeadings(stepLines).map(capitalizeSentences);
}

function readTitle(lines: TextLine[]): string {
  const firstSentences = lines.map((line) => line.text.split(/[.!?](?: |$)/, 1)[0] ?? '');
  const title = firstSentences.find((text) => countWords(text) <= MAX_TITLE_WORD_COUNT) ?? '';
  return capitalizeSentences(title.replace(/^(?:recipe|title): ?|[ :!]{1,5}$/gi, ''));
}

/** Reads a recipe from pasted text, a caption or a video description, or returns null. */
export function parseRecipeText(text: string): ExtractedRecipe | null {
  const texts = splitTextLines(text.slice(0, MAX_RECIPE_TEXT_LENGTH));
  const { introduction, ingredients, steps } = splitSections(
    texts
      .map((line) => ({
        text: line,
        kind: classifyLine(line),
        sectionName: findSectionName(line),
      }))
      .filter((line) => line.kind !== 'metadata'),
  );
  const ingredientLines = readIngredientLines(ingredients);
  const hasFood = ingredientLines.some((line) => classifyLine(line).endsWith('food'));
  if (!hasFood || !steps.some((line) => line.kind === 'instruction')) return null;
  const stepLines = new Set(steps.map((line) => line.text));
  const metadataText = texts.filter((line) => !stepLines.has(line)).join('\n');
  return {
    title: readTitle(introduction),
    servings: findServings(metadataText),
    totalMinutes: findTotalMinutes(metadataText),
    ingredientLines,
    stepTexts: readStepTexts(steps),
    imageUrl: null,
  };
}
