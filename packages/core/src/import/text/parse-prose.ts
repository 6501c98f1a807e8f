import type { ExtractedRecipe } from '../extracted-recipe.ts';
import { splitSentences } from '../steps/split-step-text.ts';
import { MEASURE_PATTERN } from './classify-line.ts';
import { removeStepNumber } from './clean-line.ts';
import { findImperatives, hasKitchenVerb, startsWithImperative } from '../steps/cooking-verbs.ts';
import { findTotalMinutes, findYieldText, isMetadata } from './find-metadata.ts';
import { joinWrappedLines } from './join-wrapped-lines.ts';
import { capitalizeSentences } from './letter-case.ts';
import { listProseIngredients } from './list-prose-ingredients.ts';
import { findMentionedTitle, readTitle } from './read-title.ts';
import { findSectionName } from './section-headings.ts';
import { readTextLines, type TextLine } from './split-text-lines.ts';

/** Text with less evidence is talk about food. A verb, a food and an amount count once each. */
const MIN_EVIDENCE_COUNT = 5;
const MIN_FOOD_COUNT = 2;
/** The groups are the dish and the rest of "Mom's chili: brown the beef". */
const RUN_IN_TITLE_PATTERN = /^([^.:,]{3,60}?)(?::| [-–—]) (.+)/;
/** "I fry the onion" and "you just fry the onion" tell the cook what to do, too. */
const NARRATOR_PATTERN = / ?\b(?:i|we|you) (?:(?:just|usually|always|simply|then) )?/gi;

function splitIntoSentences(line: TextLine, index: number): TextLine[] {
  const [, title, rest] = (index === 0 && RUN_IN_TITLE_PATTERN.exec(line.text)) || [];
  const texts = title && rest && !startsWithImperative(title) ? [title, rest] : [line.text];
  return texts
    .map(removeStepNumber)
    .filter((text) => text !== '')
    .flatMap(splitSentences)
    .map((text) => ({ ...line, text }));
}

function removeNarrator(sentence: string): string {
  return sentence.replace(NARRATOR_PATTERN, ', ');
}

/** Reads a recipe that has no ingredient list, such as one in a single paragraph, or returns null. */
export function parseProse(sourceLines: string[], minAmountCount: number): ExtractedRecipe | null {
  const { lines, omittedLines } = readTextLines(sourceLines);
  const sentenceLines = joinWrappedLines(lines)
    .filter(({ text }) => findSectionName(text) === null)
    .flatMap(splitIntoSentences);
  const firstStepIndex = sentenceLines.findIndex(({ text }) =>
    hasKitchenVerb(removeNarrator(text)),
  );
  if (firstStepIndex < 0) return null;
  const { title, otherLines } = readTitle(sentenceLines.slice(0, firstStepIndex), omittedLines);
  const introduction = otherLines.map(({ text }) => text);
  const stepTexts = sentenceLines
    .slice(firstStepIndex)
    .map(({ text }) => capitalizeSentences(text))
    .filter((text) => !isMetadata(text));

  const listSentences = introduction.filter(
    (text) => /\bneed\b/i.test(text) || MEASURE_PATTERN.test(text),
  );
  const { measured, unmeasured } = listProseIngredients([...listSentences, ...stepTexts]);
  const verbCount = stepTexts.map(removeNarrator).flatMap(findImperatives).length;
  const foodCount = measured.length + unmeasured.length;
  if (foodCount < MIN_FOOD_COUNT || verbCount + foodCount + measured.length < MIN_EVIDENCE_COUNT)
    return null;
  if (measured.length < minAmountCount) return null;
  const wholeText = sentenceLines.map(({ text }) => text).join('\n');
  return {
    title: title || findMentionedTitle(stepTexts.slice(0, 1)),
    description: introduction.filter((text) => !isMetadata(text)).join(' '),
    yieldText: findYieldText(wholeText),
    totalMinutes: findTotalMinutes(introduction.join('\n')),
    ingredientLines: [...measured, ...unmeasured],
    stepTexts,
    omittedLines,
    imageUrl: null,
  };
}
