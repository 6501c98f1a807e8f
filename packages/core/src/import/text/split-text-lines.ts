import { hasKitchenVerb, startsWithImperative } from '../steps/cooking-verbs.ts';
import { splitSentences } from '../steps/split-step-text.ts';
import { classifyLine, namesFood, VERB_WITH_OBJECT_PATTERN } from './classify-line.ts';
import { cleanLine, collapseWhitespace, hasStepNumber, PICTOGRAPH_PATTERN } from './clean-line.ts';
import { expandFrontMatter } from './expand-front-matter.ts';
import { hasLink, removeLinks } from './find-links.ts';
import { isInCapitals, normalizeLetterCase } from './letter-case.ts';
import { isOffTopicSentence, isTechnicalLine } from './off-topic-text.ts';
import { removeChatPrefixes } from './remove-chat-prefixes.ts';
import { removeMarkup } from './remove-markup.ts';
import { repairScannedText } from './repair-scanned-text.ts';
import { restoreLineBreaks } from './restore-line-breaks.ts';
import { INGREDIENTS_HEADING, STEPS_HEADING } from './section-headings.ts';

/** A clean line, with the layout that its author gave it. */
export interface TextLine {
  text: string;
  marker: 'bullet' | 'number' | null;
  /** 1 to 6 for a Markdown heading, `EMPHASIS_LEVEL` for a bold or capitalized line. */
  headingLevel: number | null;
  startsParagraph: boolean;
  isIndented: boolean;
}

export const EMPHASIS_LEVEL = 7;

const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]|<br ?\/?>\n?|<\/(?:li|p|h\d)>\n?/gi;
/** A section's heading with its content on the same line: "Method: Boil the peas." */
const LEADING_HEADING_PATTERN = new RegExp(
  String.raw`^[ *_#]{0,8}(?:${INGREDIENTS_HEADING}|${STEPS_HEADING})(?: ?\([^()]{1,30}\))?[ *_]{0,3}:[ *_]{0,8}(?=[^\s*_])(?!\d+ min)`,
  'gim',
);
/** Bold and italic letters from Unicode's mathematical alphabets, which captions use as fonts. */
const STYLED_LETTER_PATTERN = /[\u{1D400}-\u{1D7FF}]+/gu;
const STEP_SYMBOL_PATTERN = /(?:\d\uFE0F?\u20E3|[①-⑳]) ?/g;
/** The group is the dish of a caption whose first line goes on to praise it after an emoji. */
const TITLE_BEFORE_EMOJI_PATTERN = new RegExp(
  String.raw`^(\p{L}+(?: \p{L}+){1,5}) ?(?:${PICTOGRAPH_PATTERN.source})+ ?(?=(?:the|a|my|our|this|so) )`,
  'iu',
);
const INNER_ARROW_PATTERN = /(?<=[\w)]) ?(?:→|-{1,2}>|=>) ?(?=\w)/g;
const WORD_PROCESSOR_BULLET_PATTERN = /^[ \t]{0,12}[o§][ \t]/gm;
const BARE_NUMBER_PATTERN = /^(\d{1,2})[ \t]+([A-Z].{1,40})/gm;
const TABLE_HEADER_PATTERN = /^[^\d\n|]*\|[^\d\n]*\n\|? ?:?-{2}[-+|: ]*$/gm;
const HASH_HEADING_PATTERN = /^ {0,3}(#{1,6}|={1,6})(?: (?=.*\w)|(?=[A-Z][^#]*#*$))/;
const UNDERLINE_PATTERN = /^ {0,3}(?:={3,}|-{3,}|~{3,}) *$/;
const EMPHASIZED_LINE_PATTERN = /^\s*(?:[-+*] )?([*_]{1,3})[^\s*_][^*_]*\1:?\s*$/;
const HASHTAG_PATTERN = /(?:^|\s)#[a-z][^\s#]*(?:#[^\s#]+)*/gi;
const USER_HANDLE_PATTERN = / @[a-z][\w.]{0,30}\w/gi;
const FIRST_CHAPTER_PATTERN = /(?:^|[\s([])0?0:\d\d\b/;
const CHAPTER_PATTERN = /^[([]?\d{1,2}:\d{2}\b| \d{1,2}:\d{2}$/;

/** The number in "2 Add the rice" is not a quantity, but that in "1 Roast chicken" is. */
function punctuateStepNumber(line: string, number: string, text: string): string {
  const isStep = startsWithImperative(text) && VERB_WITH_OBJECT_PATTERN.test(text);
  return isStep ? `${number}. ${text}` : line;
}

/** Returns the lines of `text` as typed, without the wrapping of a file or a conversation. */
export function listSourceLines(text: string): string[] {
  const plainText = text
    .normalize('NFC')
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(STYLED_LETTER_PATTERN, (letters) => letters.normalize('NFKC'))
    .replace(STEP_SYMBOL_PATTERN, (symbol) => ` ${symbol.charAt(0).normalize('NFKC')}. `)
    .trim();
  return removeChatPrefixes(expandFrontMatter(repairScannedText(plainText)))
    .replace(TITLE_BEFORE_EMOJI_PATTERN, '$1\n')
    .replace(/^(?:> ?)+/gm, '')
    .replace(WORD_PROCESSOR_BULLET_PATTERN, '- ')
    .replace(BARE_NUMBER_PATTERN, punctuateStepNumber)
    .replace(TABLE_HEADER_PATTERN, (header) => (/ingredient/i.test(header) ? 'Ingredients' : ''))
    .replace(LEADING_HEADING_PATTERN, '$&\n')
    .split('\n');
}

function readText(sourceLine: string): string {
  const cells = sourceLine.trim().startsWith('|') ? sourceLine.replaceAll('|', ' ') : sourceLine;
  const text = cells
    .replace(HASH_HEADING_PATTERN, '')
    .replace(HASHTAG_PATTERN, '')
    .replace(INNER_ARROW_PATTERN, ', ');
  return cleanLine(removeMarkup(text)).replace(/ ?(?<!\d)[#=]{1,6}$/, '');
}

function findMarker(sourceLine: string, text: string): TextLine['marker'] {
  if (hasStepNumber(text)) return 'number';
  const start = collapseWhitespace(sourceLine).slice(0, 4);
  const isMarkup = /^(?:#|[*_]{2}|[*_]\p{L})/u.test(start);
  return !isMarkup && !cleanLine(start).startsWith(start.charAt(0)) ? 'bullet' : null;
}

function findHeadingLevel(sourceLine: string, underline: string): number | null {
  const hashes = HASH_HEADING_PATTERN.exec(sourceLine)?.[1];
  if (hashes) return hashes.length;
  if (UNDERLINE_PATTERN.test(underline)) return underline.includes('=') ? 1 : 2;
  return EMPHASIZED_LINE_PATTERN.test(sourceLine) ? EMPHASIS_LEVEL : null;
}

/** Separates the recipe's text in `line` from links, promotions and pleasantries. */
function separateOffTopicText(line: string): { text: string; offTopicTexts: string[] } {
  const text = removeLinks(line);
  const isAboutLink =
    hasLink(line) && !['measured-food', 'instruction'].includes(classifyLine(text));
  if (isAboutLink || isTechnicalLine(line)) return { text: '', offTopicTexts: [line] };
  const sentences = splitSentences(text);
  return {
    text: sentences.filter((sentence) => !isOffTopicSentence(sentence)).join(' '),
    offTopicTexts: sentences.filter(isOffTopicSentence),
  };
}

/** Returns the index of the "--" line that starts a mail's signature, or Infinity. */
function findSignatureIndex(sourceLines: string[]): number {
  const index = sourceLines.map((line) => line.trim()).lastIndexOf('--');
  if (index < 0) return Infinity;
  const isRecipeText = (line: string): boolean => hasKitchenVerb(line) || namesFood(line);
  return sourceLines.slice(index).map(cleanLine).some(isRecipeText) ? Infinity : index;
}

/** Cleans `sourceLines`. Text that is not about the recipe is returned as `omittedLines`. */
export function readTextLines(sourceLines: string[]): {
  lines: TextLine[];
  omittedLines: string[];
} {
  const lines: TextLine[] = [];
  const omittedLines: string[] = [];
  const hasChapters = sourceLines.some((line) => FIRST_CHAPTER_PATTERN.test(line));
  const hasFewCapitals =
    2 * sourceLines.filter(isInCapitals).length < sourceLines.filter(Boolean).length;
  const signatureIndex = findSignatureIndex(sourceLines);
  let startsParagraph = true;
  for (const [index, sourceLine] of sourceLines.entries()) {
    const wholeText = readText(sourceLine);
    const { text, offTopicTexts } =
      index > signatureIndex || (hasChapters && CHAPTER_PATTERN.test(wholeText))
        ? { text: '', offTopicTexts: [wholeText] }
        : separateOffTopicText(wholeText);
    omittedLines.push(...offTopicTexts.filter(Boolean));
    if (!/[\p{L}\d]/u.test(text)) {
      startsParagraph = true;
      continue;
    }
    const underline = startsParagraph ? (sourceLines[index + 1] ?? '') : '';
    const capitalsLevel = hasFewCapitals && isInCapitals(text) ? EMPHASIS_LEVEL : null;
    lines.push({
      text: normalizeLetterCase(text.replace(USER_HANDLE_PATTERN, '')),
      marker: findMarker(sourceLine, text),
      headingLevel: findHeadingLevel(sourceLine, underline) ?? capitalsLevel,
      startsParagraph,
      isIndented: /^(?: {2}|\t)/.test(sourceLine),
    });
    startsParagraph = false;
  }
  return { lines, omittedLines };
}

/** Splits a caption or a post's title into clean lines, without links, hashtags and promotions. */
export function splitTextLines(text: string): string[] {
  const sourceLines = listSourceLines(text).flatMap(restoreLineBreaks);
  return readTextLines(sourceLines).lines.map((line) => line.text);
}
