import { findFood } from '../foods/find-food.ts';
import {
  ADVERB_PATTERN,
  PREPARATION_PATTERN,
  REMARK_PATTERN,
  SIZE_PATTERN,
} from './line-vocabulary.ts';

interface Description {
  name: string;
  notes: string[];
}

const MAX_LEADING_NOTE_COUNT = 6;
const MAX_NAME_CLAUSE_COUNT = 5;

const PREPARATION = `(?:${ADVERB_PATTERN}[- ]){0,2}${PREPARATION_PATTERN}`;
const LEADING_NOTE = new RegExp(
  `^(${PREPARATION}|${ADVERB_PATTERN}[- ](?:ground|cracked)|${SIZE_PATTERN}|room[- ]temperature|optional:?)(?:,? (?:and|or|&)|,)? `,
  'i',
);
const TRAILING_NOTE = new RegExp(
  ` (?:${REMARK_PATTERN}(?= |$)|${PREPARATION}(?=$| (?:and|or|in|into|with|on|to|for|[a-z]+ly|[a-z]+wise|fine|thin|small)\\b))`,
  'i',
);
const CLAUSE_SEPARATOR = /,(?!\d)|[;*]| [-–—+] |—|(?<!optional): /i;
const LIST_END = /(?:^| )(?:or|and) /i;
const NOTE_START = new RegExp(
  `^(?:${REMARK_PATTERN}|${PREPARATION}|cut|in|with|any|either|zest|juice|leaves|stems|skin|seeds)\\b`,
  'i',
);
/** Adjectives that authors separate from the noun with a comma: "boneless, skinless thighs". */
const ADJECTIVE_END =
  /(?:^| )(?:boneless|skinless|bone-in|skin-on|ripe|firm|fresh|raw|cold|whole|plain|unsalted|unsweetened|lean|thin|thick|soft|dry|dried|organic|natural|creamy|smooth|sweet|long|red|yellow)$/i;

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
  return findFood(`${word} ${remainder}`)?.name !== findFood(remainder)?.name;
}

function extractLeadingNotes(text: string, isCanned: boolean): Description {
  const notes: string[] = [];
  let name = text;
  while (notes.length < MAX_LEADING_NOTE_COUNT) {
    const [matchedText, note = ''] = LEADING_NOTE.exec(name) ?? [];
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
  if (otherClauses.some((clause) => NOTE_START.test(clause))) return false;
  return firstClause.split(' ').length <= 2 && findFood(otherClauses.at(-1) ?? '') !== null;
}

function countNameClauses(clauses: string[]): number {
  const candidates = clauses.slice(0, MAX_NAME_CLAUSE_COUNT);
  const nounIndex = candidates.findIndex((clause) => !ADJECTIVE_END.test(clause));
  if (nounIndex > 0) return nounIndex + 1;
  const listLength = candidates.findIndex((clause) => LIST_END.test(clause)) + 1;
  return isFoodList(candidates.slice(0, listLength)) ? listLength : 1;
}

function extractTrailingNotes(text: string): Description {
  const clauses = text
    .split(CLAUSE_SEPARATOR)
    .map((clause) => clause.trim())
    .filter(Boolean);
  const nameClauseCount = countNameClauses(clauses);
  const phrase = clauses.slice(0, nameClauseCount).join(', ');
  const noteIndex = TRAILING_NOTE.exec(phrase)?.index ?? phrase.length;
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
