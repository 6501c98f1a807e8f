import { extractTimers } from './extract-timers.ts';
import { findWarmUpKind } from './warm-up.ts';

/** About as much as a cook can read from across the counter. */
const MAX_STEP_LENGTH = 220;
const SENTENCE_END = /[.!?][)"”]? /g;
const ABBREVIATION =
  /(?:\b(?:tsp|tbsp|tbs|oz|lbs?|approx|pkg|qt|pt|fl|deg|e\.g|i\.e|vs|no|st|dr)|[\d¼-¾][ -](?:in|c|t))\.$/i;
const TIME_ABBREVIATION = /\b(?:mins?|hrs?|secs?)\. (?:or|until|per|on|each|and|to|more|longer)\b/i;
const CLAUSE_BOUNDARY = /; (?:then,? )?|,? (?:and )?then,? /i;

function hasOpenParenthesis(text: string): boolean {
  return text.lastIndexOf('(') > text.lastIndexOf(')');
}

/** Splits at sentence ends, but not after an abbreviation or within parentheses. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(SENTENCE_END)) {
    const endIndex = match.index + match[0].length - 1;
    const ending = text.slice(Math.max(startIndex, endIndex - MAX_STEP_LENGTH), endIndex);
    const surroundings = text.slice(Math.max(0, endIndex - 6), endIndex + 8);
    if (
      ABBREVIATION.test(ending.slice(-8)) ||
      TIME_ABBREVIATION.test(surroundings) ||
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

/** Splits "Sear 3 minutes, then simmer 10 minutes" so that each duration gets its own timer. */
function splitTimedClauses(sentence: string): string[] {
  const clauses = sentence.split(CLAUSE_BOUNDARY);
  if (clauses.length < 2 || !clauses.every(hasTimer) || clauses.some(hasOpenParenthesis))
    return [sentence];
  return clauses.map(
    (clause) => clause.charAt(0).toUpperCase() + clause.slice(1).replace(/[.!]?$/, '.'),
  );
}

function canJoin(stepText: string, sentence: string): boolean {
  if (stepText.length + sentence.length >= MAX_STEP_LENGTH) return false;
  if (findWarmUpKind(stepText) || findWarmUpKind(sentence)) return false;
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
