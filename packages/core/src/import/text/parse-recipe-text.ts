import type { ExtractedRecipe } from '../extracted-recipe.ts';
import { isGroupLine } from '../ingredient-groups.ts';
import { namesFood, removeStepPrefix } from './classify-line.ts';
import { classifyWording, isSetting } from './classify-wording.ts';
import { removeListNumber, removeStepNumber } from './clean-line.ts';
import { hasKitchenVerb } from '../steps/cooking-verbs.ts';
import { hasLink } from './find-links.ts';
import { findTotalMinutes, findYieldText, YIELD_LABEL } from './find-metadata.ts';
import { joinWrappedLines } from './join-wrapped-lines.ts';
import { capitalizeSentences } from './letter-case.ts';
import { parseProse } from './parse-prose.ts';
import { type OutlineLine, readOutline } from './read-outline.ts';
import { readTitle, startsWithRunningHead } from './read-title.ts';
import { restoreLineBreaks } from './restore-line-breaks.ts';
import { attachGroupHeadings, formatGroupHeading, type StepLine } from './section-headings.ts';
import { splitIngredientList } from './split-ingredient-list.ts';
import { splitSections } from './split-sections.ts';
import { listSourceLines, readTextLines } from './split-text-lines.ts';

export const MAX_RECIPE_TEXT_LENGTH = 20_000;

/** A line that says no more than the draft's own fields do. */
const STATED_FIELD_PATTERN = new RegExp(
  String.raw`^(?:${YIELD_LABEL}|total|time|ready in|\d+ servings)\b.{0,20}$`,
  'i',
);
/** A linked page is a better source than prose with fewer amounts, which only summarizes it. */
const MIN_AMOUNT_COUNT_BESIDE_LINK = 3;
const DESCRIPTION_LABEL_PATTERN = /^(?:description|summary|about|intro|introduction)(?:: |:?$)/i;
const NOTES_LABEL_PATTERN = /^notes?: /i;

function readIngredientLines(lines: OutlineLine[]): string[] {
  const texts: string[] = [];
  // A group within one line goes below the lines after it, which its heading would otherwise cover.
  const inlineGroupTexts: string[] = [];
  for (const { text, headings } of lines) {
    const heading = headings.map(removeStepNumber).join(' ').trim();
    if (heading) texts.push(...inlineGroupTexts.splice(0), formatGroupHeading(heading));
    const items = splitIngredientList(
      removeListNumber(text).replace(/[.,;]$/, ''),
      lines.length === 1,
    );
    (items.length > 1 && items.some(isGroupLine) ? inlineGroupTexts : texts).push(...items);
  }
  return [...texts, ...inlineGroupTexts];
}

/** An instruction that introduces ingredients, such as "Whisk together:", is a step as well. */
function readStepTexts(outline: OutlineLine[], steps: OutlineLine[]): string[] {
  const stepLines = outline.flatMap((line): StepLine[] => {
    if (steps.includes(line)) {
      const headings = line.headings.map((text) => ({ text, isHeading: true }));
      return [...headings, { text: line.text, isHeading: false }];
    }
    return line.headings
      .filter(
        (text) =>
          line.sectionName !== 'notes' && classifyWording(text.replace(/:$/, '')) === 'command',
      )
      .map((text) => ({ text, isHeading: false }));
  });
  return attachGroupHeadings(stepLines).map(capitalizeSentences);
}

function listTexts(lines: OutlineLine[]): string[] {
  return lines.flatMap(({ headings, text }) => [...headings, text]);
}

/** Reads a recipe that has an ingredient list and steps, or returns null. */
function parseLists(sourceLines: string[]): ExtractedRecipe | null {
  const { lines, omittedLines } = readTextLines(sourceLines);
  if (startsWithRunningHead(lines)) omittedLines.push(lines.shift()?.text ?? '');
  const { title, otherLines } = readTitle(joinWrappedLines(lines), omittedLines);
  const { outline, subtitles } = readOutline(otherLines);
  const { description, ingredients, steps, notes, other } = splitSections(outline);
  const ingredientLines = readIngredientLines(ingredients);
  const stepTexts = readStepTexts(outline, steps);
  const hasCooking = stepTexts
    .map(removeStepPrefix)
    .some((text) => hasKitchenVerb(text) || isSetting(text));
  if (!ingredientLines.some(namesFood) || !hasCooking) return null;

  const stepText = listTexts(steps).join('\n');
  const metadataText = lines
    .map(({ text }) => text)
    .filter((text) => !stepText.includes(text))
    .join('\n');
  return {
    title,
    description: listTexts(description)
      .map((text) => text.replace(DESCRIPTION_LABEL_PATTERN, ''))
      .join('\n')
      .trim(),
    notes: listTexts(notes).join('\n').replace(NOTES_LABEL_PATTERN, ''),
    yieldText: findYieldText(metadataText) ?? findYieldText(steps.at(-1)?.text ?? ''),
    totalMinutes: findTotalMinutes(metadataText),
    ingredientLines,
    stepTexts,
    omittedLines: [...subtitles, ...listTexts(other), ...omittedLines].filter(
      (text) => !STATED_FIELD_PATTERN.test(text),
    ),
    imageUrl: null,
  };
}

/** Reads a recipe from pasted text, a caption or a video description, or returns null. */
export function parseRecipeText(fullText: string): ExtractedRecipe | null {
  const text = fullText.slice(0, MAX_RECIPE_TEXT_LENGTH);
  const sourceLines = listSourceLines(text);
  return (
    parseLists(sourceLines) ??
    parseLists(sourceLines.flatMap(restoreLineBreaks)) ??
    parseProse(sourceLines, hasLink(text) ? MIN_AMOUNT_COUNT_BESIDE_LINK : 0)
  );
}
