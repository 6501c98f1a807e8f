import { findFood } from '@weeknight/core/foods/find-food.ts';
import { normalizeWords } from '@weeknight/core/foods/normalize-words.ts';
import { isGroupLine } from '@weeknight/core/import/ingredient-groups.ts';
import { namesFood, startsWithQuantity } from '@weeknight/core/import/text/classify-line.ts';
import { findUnit } from '@weeknight/core/quantities/unit-names.ts';
import { diffArrays } from 'diff';

/** The fraction of a line's words, and of a list's lines, that its counterpart must have. */
const MIN_MATCH_FRACTION = 0.6;
/** A page may add a note or an alternative to a line of its markup. */
const MAX_ADDED_WORD_COUNT = 12;

interface Entry {
  text: string;
  words: string[];
}

interface AlignedLine {
  text: string;
  source: 'markup' | 'page' | 'both';
}

function createEntry(text: string): Entry {
  const words = normalizeWords(text).filter((word) => !/\d/.test(word) && !findUnit(word));
  return { text, words };
}

function isSameEntry(markupEntry: Entry, pageEntry: Entry): boolean {
  const commonCount = markupEntry.words.filter((word) => pageEntry.words.includes(word)).length;
  const wordCounts = [markupEntry.words.length, pageEntry.words.length];
  if (pageEntry.text.endsWith(':') || markupEntry.text.endsWith(':'))
    return !startsWithQuantity(markupEntry.text) && commonCount === Math.max(...wordCounts);
  return (
    commonCount >= MIN_MATCH_FRACTION * Math.max(Math.min(...wordCounts), 1) &&
    pageEntry.words.length - commonCount <= MAX_ADDED_WORD_COUNT
  );
}

/** A line that both lists have keeps the markup's words, unless the page shows it as a heading. */
function alignLists(markupLines: string[], pageLines: string[]): AlignedLine[] {
  const remainingLines = [...markupLines];
  const changes = diffArrays(markupLines.map(createEntry), pageLines.map(createEntry), {
    comparator: isSameEntry,
  });
  return changes.flatMap(({ value, added, removed }) =>
    value.map(({ text }): AlignedLine => {
      if (added) return { text, source: 'page' };
      const markupText = remainingLines.shift() ?? text;
      return { text: isGroupLine(text) ? text : markupText, source: removed ? 'markup' : 'both' };
    }),
  );
}

function hasFood(lines: string[], text: string): boolean {
  const foodName = findFood(text)?.name;
  return lines.some((line) => findFood(line)?.name === foodName);
}

function countLines(lines: AlignedLine[], source: AlignedLine['source']): number {
  return lines.filter((line) => line.source === source && !isGroupLine(line.text)).length;
}

/**
 * Adds to `markupLines` the headings and the foods that only the visible list has. That list is the
 * one of `pageLists` with the most lines in common. Its doubtful lines become `omittedLines`.
 */
export function completeIngredients(
  markupLines: string[],
  pageLists: string[][],
): { ingredientLines: string[]; omittedLines: string[] } {
  const [lines = []] = pageLists
    .map((pageLines) => alignLists(markupLines, pageLines))
    .sort((left, right) => countLines(right, 'both') - countLines(left, 'both'));
  const commonCount = countLines(lines, 'both');
  if (
    commonCount === 0 ||
    commonCount < MIN_MATCH_FRACTION * (commonCount + countLines(lines, 'markup'))
  )
    return { ingredientLines: markupLines, omittedLines: [] };

  const unmatchedTexts = lines.filter(({ source }) => source === 'markup').map(({ text }) => text);
  const extraLines = lines.filter(
    ({ text, source }) =>
      source === 'page' && namesFood(text) && !isGroupLine(text) && !hasFood(unmatchedTexts, text),
  );
  const newFoodLines = extraLines.filter(({ text }) => !hasFood(markupLines, text));
  // Many further lines of the same foods are the list in other units or for another batch size.
  const hasRepetition = 2 * (extraLines.length - newFoodLines.length) > commonCount;
  // A line that takes the position of an unmatched one may be the same food in other words.
  const doubtfulLines = hasRepetition
    ? newFoodLines
    : extraLines.filter((line) => lines[lines.indexOf(line) - 1]?.source === 'markup');
  const addedLines = hasRepetition
    ? []
    : extraLines.filter((line) => !doubtfulLines.includes(line));
  return {
    ingredientLines: lines
      .filter(
        (line) => line.source !== 'page' || isGroupLine(line.text) || addedLines.includes(line),
      )
      .map(({ text }) => text),
    omittedLines: doubtfulLines.map(({ text }) => text),
  };
}
