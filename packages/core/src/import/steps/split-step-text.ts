import { findFood } from '../../foods/find-food.ts';
import { UNIT_PATTERN } from '../../quantities/unit-names.ts';
import { COOKING_VERB_PATTERN } from '../../recipes/validation/raw-protein.ts';
import { findImperatives, startsWithImperative } from './cooking-verbs.ts';
import { extractTimers } from './extract-timers.ts';
import { hasOpenParenthesis, splitTimedClauses } from './split-timed-clauses.ts';
import { hasVerb, KNIFE_VERBS, MIXING_VERBS } from './step-verbs.ts';
import { findWarmUpKind } from './warm-up.ts';

/** About as much as a cook can read from across the counter. */
const MAX_STEP_LENGTH = 220;
const SENTENCE_END_PATTERN = /[.!?][)"”]? /g;
const ABBREVIATION_PATTERN = /(?:\b(?:approx|fl|deg|e\.g|i\.e|vs|no|st|dr)|[\d¼-¾][ -]in)\.$/i;
const UNIT_END_PATTERN = new RegExp(
  String.raw`[\d¼-¾] ?(?:${UNIT_PATTERN}|mins?|hrs?|secs?)\.$`,
  'i',
);

/** After "1 tsp." the sentence continues with "salt" or "Dijon mustard", but not with "Stir". */
function startsSentence(text: string): boolean {
  const isCapitalized = /^[A-Z]/.test(text);
  const namesFood = findFood(text.split(' ', 2).join(' ')) !== null;
  const startsWithVerb = startsWithImperative(text) && (isCapitalized || !namesFood);
  return startsWithVerb || (isCapitalized && !namesFood);
}

/** Splits at sentence ends, but not after an abbreviation or within parentheses. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(SENTENCE_END_PATTERN)) {
    const endIndex = match.index + match[0].length - 1;
    const ending = text.slice(Math.max(startIndex, endIndex - MAX_STEP_LENGTH), endIndex);
    if (
      ABBREVIATION_PATTERN.test(ending.slice(-8)) ||
      (UNIT_END_PATTERN.test(ending.slice(-12)) &&
        !startsSentence(text.slice(endIndex + 1, endIndex + 40))) ||
      hasOpenParenthesis(ending)
    )
      continue;
    sentences.push(text.slice(startIndex, endIndex));
    startIndex = endIndex + 1;
  }
  return [...sentences, text.slice(startIndex)];
}

function hasTimer(text: string): boolean {
  return extractTimers(text).length > 0;
}

function needsBoardOrBowl(text: string): boolean {
  return hasVerb({ verbs: findImperatives(text) }, [...KNIFE_VERBS, ...MIXING_VERBS]);
}

function canJoin(stepText: string, sentence: string): boolean {
  if (stepText.length + sentence.length >= MAX_STEP_LENGTH) return false;
  if (/\bovernight\b/i.test(stepText) && hasTimer(sentence)) return false;
  if (findWarmUpKind(stepText) || findWarmUpKind(sentence)) return false;
  // A step has one board and one bowl, and those that were used before cooking may have held raw meat.
  if (COOKING_VERB_PATTERN.test(stepText) && [stepText, sentence].every(needsBoardOrBowl))
    return false;
  return !(hasTimer(stepText) && hasTimer(sentence));
}

/**
 * Splits a paragraph between sentences into steps that are short and have one timer each.
 * Preheating and boiling water become steps of their own, so that they can start first.
 */
export function splitStepText(text: string): string[] {
  const stepTexts: string[] = [];
  for (const sentence of splitSentences(text).flatMap(splitTimedClauses)) {
    const previousText = stepTexts.at(-1);
    const isJoined = previousText !== undefined && canJoin(previousText, sentence);
    stepTexts.push(isJoined ? `${stepTexts.pop()} ${sentence}` : sentence);
  }
  return stepTexts;
}
