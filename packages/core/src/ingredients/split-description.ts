import { findFood } from '../foods/find-food.ts';
import { hasOnlyModifiers } from '../foods/tokenize-name.ts';
import {
  ADVERB_PATTERN,
  PREPARATION_PATTERN,
  REMARK_PATTERN,
  SIZE_PATTERN,
} from './line-vocabulary.ts';

export interface Description {
  name: string;
  notes: string[];
}

const MAX_LEADING_NOTE_COUNT = 6;
const MAX_NAME_CLAUSE_COUNT = 5;

const PREPARATION = `(?:${ADVERB_PATTERN}[- ]){0,2}${PREPARATION_PATTERN}`;
const LEADING_NOTE_PATTERN = new RegExp(
  `^(${PREPARATION}|${ADVERB_PATTERN}[- ](?:ground|cracked)|${SIZE_PATTERN}|room[- ]temperature|optional:?)(?:,? (?:and|or|&)|,)? `,
  'i',
);
const TRAILING_NOTE_PATTERN = new RegExp(
  ` (?:${REMARK_PATTERN}(?= |$)|${PREPARATION}(?=$| (?:and|or|in|into|with|on|to|for|[a-z]+ly|[a-z]+wise|fine|thin|small)\\b))`,
  'i',
);
const CLAUSE_SEPARATOR_PATTERN =
  /,(?!\d)|[;*|]|(?<=[a-z]{4})[.!] | [-–—]{1,2} | (?=\+ )|—|(?<!optional): /i;
const LIST_END_PATTERN = /(?:^| )(?:or|and) /i;
const REMARK_START_PATTERN = new RegExp(`^${REMARK_PATTERN}\\b`, 'i');
const NOTE_START_PATTERN = new RegExp(
  `^(?:${REMARK_PATTERN}|${PREPARATION}|cut|in|with|any|either|zest|juice|leaves|stems|skin|seeds)\\b| removed\\b`,
  'i',
);

/** Returns `text` without its parenthesized parts, and the content of each part. */
function extractParentheses(text: string): Description {
  const notes: string[] = [];
  let name = '';
  let depth = 0;
  for (const part of text.split(/([()])/)) {
    if (part === '(') depth += 1;
    else if (part === ')') depth = Math.max(0, depth - 1);
    else if (depth > 0) notes.push(part);
    else name += part;
  }
  return { name: name.replace(/ +/g, ' ').trim(), notes };
}

/** True if `word` identifies another product: "crushed tomatoes", "toasted sesame oil". */
function isPartOfName(word: string, remainder: string, isCanned: boolean): boolean {
  if (isCanned && /^(?:diced|chopped|crushed)$/i.test(word)) return true;
  if (/^toasted$/i.test(word) && /\boil\b/i.test(remainder)) return true;
  const food = findFood(`${word} ${remainder}`);
  return (
    food?.name !== findFood(remainder)?.name ||
    food?.name.startsWith(`${word.toLowerCase()} `) === true
  );
}

function extractLeadingNotes(text: string, isCanned: boolean): Description {
  const notes: string[] = [];
  let name = text;
  while (notes.length < MAX_LEADING_NOTE_COUNT) {
    const [matchedText, note = ''] = LEADING_NOTE_PATTERN.exec(name) ?? [];
    if (!matchedText) break;
    const remainder = name.slice(matchedText.length);
    if (isPartOfName(note, remainder, isCanned)) break;
    notes.push(note);
    name = remainder;
  }
  return { name, notes };
}

/** True for the clauses of "kale, chard or spinach", false for "leek, washed and sliced". */
function isFoodList([firstClause = '', ...otherClauses]: string[]): boolean {
  const [secondClause] = otherClauses;
  if (secondClause === undefined || /^(?:or|and) /i.test(secondClause)) return false;
  if (otherClauses.some((clause) => NOTE_START_PATTERN.test(clause))) return false;
  return firstClause.split(' ').length <= 2 && findFood(otherClauses.at(-1) ?? '') !== null;
}

/** Counts the clauses of "roasted, salted peanuts" or "kale, chard or spinach" that form the name. */
function countNameClauses(clauses: string[]): number {
  if (clauses.length === 1) return 1;
  const candidates = clauses.slice(0, MAX_NAME_CLAUSE_COUNT);
  const listLength = candidates.findIndex((clause) => LIST_END_PATTERN.test(clause)) + 1;
  if (isFoodList(candidates.slice(0, listLength))) return listLength;
  const nounIndex = candidates.findIndex((clause) => !hasOnlyModifiers(clause));
  return nounIndex < 0 || REMARK_START_PATTERN.test(candidates[nounIndex] ?? '')
    ? 1
    : nounIndex + 1;
}

function extractTrailingNotes(text: string): Description {
  const clauses = text
    .split(CLAUSE_SEPARATOR_PATTERN)
    .map((clause) => clause.trim())
    .filter(Boolean);
  const nameClauseCount = countNameClauses(clauses);
  const phrase = clauses.slice(0, nameClauseCount).join(', ');
  const noteIndex = TRAILING_NOTE_PATTERN.exec(phrase)?.index ?? phrase.length;
  return {
    name: phrase.slice(0, noteIndex),
    notes: [phrase.slice(noteIndex), ...clauses.slice(nameClauseCount)],
  };
}

/** Splits the text after the amount into the food's name and notes on size, preparation and use. */
export function splitDescription(text: string, isCanned: boolean): Description {
  const parentheses = extractParentheses(text);
  const leading = extractLeadingNotes(parentheses.name, isCanned);
  const trailing = extractTrailingNotes(leading.name);
  return {
    name: trailing.name,
    notes: [...leading.notes, ...trailing.notes, ...parentheses.notes],
  };
}
