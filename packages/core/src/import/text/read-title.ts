import { isFoodName } from '../../ingredients/is-food-name.ts';
import { findProduct } from '../../products/find-product.ts';
import { buildAlternation, buildWordPattern } from '../../text/word-lists.ts';
import { splitSentences } from '../steps/split-step-text.ts';
import {
  MEASURE_PATTERN,
  namesFood,
  startsWithClockTime,
  VERB_WITH_OBJECT_PATTERN,
} from './classify-line.ts';
import { classifyWording, OVEN_SETTING_PATTERN } from './classify-wording.ts';
import { countWords } from './clean-line.ts';
import { startsWithImperative } from '../steps/cooking-verbs.ts';
import { isMetadata } from './find-metadata.ts';
import { capitalizeSentences } from './letter-case.ts';
import { findSectionName, isGroupHeading } from './section-headings.ts';
import { EMPHASIS_LEVEL, type TextLine } from './split-text-lines.ts';

const MAX_TITLE_WORD_COUNT = 14;
const MIN_TITLE_CASE_WORD_COUNT = 5;
const LABEL_PATTERN = /^(?:recipe(?: name| title)?|title|name|ad) ?[:|] ?(?=\S)/i;
const ANNOUNCEMENT_PATTERN =
  /^(?:(?:today )?(?:we['’]re|i['’]m) making |let['’]?s make |recipe for |(?:ok,? )?so for the )/i;
const YIELD_VERB = buildAlternation('makes serves feeds yields');
const YIELD_SUFFIXES = [
  String.raw` \((?:${YIELD_VERB}|for \d|[\d–-]{1,5} (?:servings|portions))[^()]{0,20}\)`,
  String.raw`(?:,| [-–—|]) ${YIELD_VERB} \d[^()]{0,20}`,
];
const SUFFIX_PATTERN = new RegExp(`(?:${YIELD_SUFFIXES.join('|')})?[ :!.]{0,5}$`, 'i');
const SUBJECT_PATTERN = /^subject: ?(?:(?:re|fwd?): ?)*(.+)/i;
const PROPERTY_PATTERN = /^(?:by |[a-z]+(?: [a-z]+)?: )/;
const REMARK_PATTERN = buildWordPattern(`i we you is are was here heres it['’]s`);
/** What a title counts in the singular: "3 Bean Chili", "7 layer dip". */
const COUNTED_NOUN = buildAlternation(
  'bean cheese layer spice ingredient minute hour day grain meat way island',
);
const COUNTING_TITLE_PATTERN = new RegExp(String.raw`^\w+[ -]${COUNTED_NOUN} (?!powder)[a-z]`, 'i');

/** A number below 30 more often counts a food or the servings: "12 eggs", "Lasagna for 12". */
const PAGE_NUMBER = String.raw`(?:[3-9]\d|\d{3})`;
/** The page number and chapter above the title in a book: "142 Poultry". */
const RUNNING_HEAD_PATTERN = new RegExp(
  String.raw`^(?:\d{1,3}|${PAGE_NUMBER} \D{3,30}|\D{3,30} ${PAGE_NUMBER})$`,
);
/** A chapter is capitalized, unlike "30 wonton wrappers". */
const LOWERCASE_COUNT_PATTERN = /^\d+ [a-z]/;

const DETERMINER = '(?:(?:the|my|that|those|our|your) )';
const DISH = '([^.,!?:]{3,40}?)(?= (?:you|that|i|we|from) |[.,!?:]|$)';
/** The group is the dish in "Here is my lentil soup recipe" or "the recipe for lentil soup". */
const MENTION_PATTERNS = [
  new RegExp(`^to make ${DETERMINER}?([^.,!?:]{3,40}),`, 'i'),
  new RegExp(`^(?:ok,? )?(?:so )?for ${DETERMINER}([^.,!?:]{3,40}?),? (?:i|we|you)\\b`, 'i'),
  new RegExp(`recipe for ${DETERMINER}?${DISH}`, 'i'),
  new RegExp(String.raw`.*\b(?:${DETERMINER}|an? )([^.,!?:]{3,40}?) recipe\b`, 'i'),
  new RegExp(`here(?:['’]?s| is) ${DETERMINER}(?!recipe)${DISH}`, 'i'),
];

function cleanTitle(text: string): string {
  const title = text.replace(LABEL_PATTERN, '').replace(ANNOUNCEMENT_PATTERN, '');
  return capitalizeSentences(title.replace(SUFFIX_PATTERN, '').replace(/^["“](.*)["”]$/, '$1'));
}

/** True for a first line such as "3 Bean Chili", which would otherwise be an ingredient. */
function isNumberedTitle([line, nextLine, thirdLine]: TextLine[]): boolean {
  if (!line || line.marker) return false;
  const isSetApart = nextLine?.startsParagraph === true && thirdLine?.startsParagraph === false;
  const precedesHeading = findSectionName(nextLine?.text ?? '') === 'ingredients';
  if (line.headingLevel !== null || precedesHeading || nextLine?.marker === 'bullet') return true;
  if (MEASURE_PATTERN.test(line.text)) return false;
  return COUNTING_TITLE_PATTERN.test(line.text) || (isSetApart && countWords(line.text) > 2);
}

function isTitleText(text: string): boolean {
  const title = cleanTitle(text);
  const isInstruction = startsWithImperative(title) && VERB_WITH_OBJECT_PATTERN.test(title);
  return (
    countWords(title) <= MAX_TITLE_WORD_COUNT &&
    !text.endsWith('?') &&
    (!/[.!]$/.test(text) || namesFood(title) || countWords(title) <= 2) &&
    ![REMARK_PATTERN, PROPERTY_PATTERN, OVEN_SETTING_PATTERN].some((pattern) =>
      pattern.test(title),
    ) &&
    ![isGroupHeading, isMetadata, startsWithClockTime].some((isOther) => isOther(title)) &&
    !isInstruction &&
    !(isFoodName(title) && findProduct(title)?.isAlwaysInStock)
  );
}

function isInTitleCase(text: string): boolean {
  return (
    !/(?:^| )[a-z]{5}|[.!?:]$/.test(text) &&
    (text.match(/\b[A-Z][a-z]{2}/g)?.length ?? 0) >= MIN_TITLE_CASE_WORD_COUNT
  );
}

function getFirstSentence({ text, headingLevel }: TextLine): string {
  return headingLevel === null && !isInTitleCase(text) ? (splitSentences(text)[0] ?? '') : text;
}

export function startsWithRunningHead([line, nextLine]: TextLine[]): boolean {
  if (!line || !nextLine?.headingLevel || findSectionName(nextLine.text)) return false;
  if (line.headingLevel === null && LOWERCASE_COUNT_PATTERN.test(line.text)) return false;
  return (
    RUNNING_HEAD_PATTERN.test(line.text) &&
    !COUNTING_TITLE_PATTERN.test(line.text) &&
    !MEASURE_PATTERN.test(line.text) &&
    !isMetadata(line.text) &&
    isTitleText(nextLine.text)
  );
}

function findTitleLine(lines: TextLine[]): TextLine | undefined {
  const listIndex = lines.findIndex(({ text, headingLevel }, index) => {
    // "How to make pea soup" in the first line is the title.
    if (findSectionName(text)) return index > 0 || !/^how to \w+ \w/i.test(text);
    const isMeasured = headingLevel !== 1 && classifyWording(text) === 'measured-food';
    return isMeasured && !LABEL_PATTERN.test(text) && !(index === 0 && isNumberedTitle(lines));
  });
  const hasOneMarker = lines.every((line) => line.marker === lines[0]?.marker);
  const candidates = lines.slice(0, listIndex < 0 ? 1 : listIndex).filter((line, index) => {
    const nextLine = lines[index + 1];
    const isInList = line.marker && line.marker === nextLine?.marker && !nextLine.startsParagraph;
    return !isInList || line.headingLevel || (hasOneMarker && !isFoodName(line.text));
  });
  return (
    candidates.find(({ text }) => LABEL_PATTERN.test(text)) ??
    candidates.find(({ headingLevel }) => headingLevel === 1) ??
    candidates.find(
      (line, index) =>
        (index === 0 &&
          ((line.headingLevel ?? Infinity) < EMPHASIS_LEVEL || isInTitleCase(line.text))) ||
        (isTitleText(getFirstSentence(line)) && (index === 0 || !isFoodName(line.text))),
    )
  );
}

/** Returns the dish that one of `texts` says it is about, or an empty string. */
export function findMentionedTitle(texts: string[]): string {
  const titles = [...MENTION_PATTERNS, SUBJECT_PATTERN].flatMap((pattern) =>
    texts.flatMap((text) => pattern.exec(text.slice(0, 200))?.[1] ?? []),
  );
  return cleanTitle(titles.find(namesFood) ?? titles[0] ?? '');
}

/**
 * Takes the title out of `lines`. Without a line of its own, it is the dish that the opening
 * sentences or the subject of a mail name, and the lines stay as they are.
 */
export function readTitle(
  lines: TextLine[],
  omittedLines: string[],
): { title: string; otherLines: TextLine[] } {
  const titleLine = findTitleLine(lines);
  const hasSubject = omittedLines.some((line) => SUBJECT_PATTERN.test(line) && namesFood(line));
  if (!titleLine || (hasSubject && !namesFood(titleLine.text))) {
    const openingTexts = lines.slice(0, 2).map(({ text }) => text);
    return { title: findMentionedTitle([...openingTexts, ...omittedLines]), otherLines: lines };
  }
  const titleText = LABEL_PATTERN.test(titleLine.text)
    ? titleLine.text
    : getFirstSentence(titleLine);
  const remainder = { ...titleLine, text: titleLine.text.slice(titleText.length).trim() };
  return {
    title: cleanTitle(titleText),
    otherLines: lines
      .map((line) => (line === titleLine ? remainder : line))
      .filter(({ text }) => text),
  };
}
