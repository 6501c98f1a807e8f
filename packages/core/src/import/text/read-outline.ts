import { isFoodName } from '../../ingredients/is-food-name.ts';
import { buildAlternation } from '../../text/word-lists.ts';
import { startsWithQuantity } from './classify-line.ts';
import { classifyWording, type Wording } from './classify-wording.ts';
import { countWords, removeStepNumber } from './clean-line.ts';
import {
  COMPONENT,
  findSectionName,
  isGroupHeading,
  NOTES_HEADING,
  type SectionName,
} from './section-headings.ts';
import { EMPHASIS_LEVEL, type TextLine } from './split-text-lines.ts';

/** A line of content, with the headings that it is under. */
export interface OutlineLine extends TextLine {
  wording: Wording;
  sectionName: SectionName | null;
  /** The next section of ingredients or steps that a heading opens. */
  nextListName: SectionName | null;
  /** The group headings between this line and the previous one. */
  headings: string[];
}

const MAX_HEADING_WORD_COUNT = 8;
const MAX_UNMARKED_HEADING_WORD_COUNT = 4;
const COMPONENT_NAME_PATTERN = new RegExp(`\\b${COMPONENT}$`, 'i');
const REMARKS = buildAlternation(
  'recommendations ideas suggestions thoughts results log history background',
);
const REMARKS_HEADING_PATTERN = new RegExp(String.raw`\b(?:${NOTES_HEADING}|${REMARKS}):?$`, 'i');
const CREDIT = buildAlternation(
  'adapted-from inspired-by recipe-from recipe-by courtesy-of based-on',
);
const ADVICE = buildAlternation('freezes keeps doubles reheats can-(?:sub|substitute|swap)');
const NOTE_PATTERN = new RegExp(
  String.raw`^\(?(?:(?:pro )?(?:${NOTES_HEADING}|comments?|author|credit|n\.?b\.?) ?(?::| - )|p\.?s\b|by \S+(?: \S+)?$|${CREDIT} |${ADVICE} )`,
  'i',
);

function isBareStepNumber(text: string): boolean {
  return removeStepNumber(text) === '';
}

function isHeading(line: TextLine, wording: Wording, nextLine: TextLine | undefined): boolean {
  const { text, marker, headingLevel, startsParagraph } = line;
  if (!nextLine || countWords(text) > MAX_HEADING_WORD_COUNT) return false;
  if (headingLevel !== null && headingLevel < EMPHASIS_LEVEL) return true;
  if (wording === 'measured-food' || wording === 'metadata' || /[.!?]$/.test(text)) return false;
  if (/(?::|[a-z]-)$/.test(text) || isBareStepNumber(text)) return true;
  if (headingLevel) return startsParagraph || !isFoodName(text);
  if (wording === 'command' || countWords(text) > MAX_UNMARKED_HEADING_WORD_COUNT + 1) return false;
  const namesStage = marker === 'number' && !nextLine.marker && startsWithQuantity(nextLine.text);
  if (isGroupHeading(text) || namesStage) return true;
  if (marker || countWords(text) > MAX_UNMARKED_HEADING_WORD_COUNT || /[\d:]/.test(text))
    return false;
  const opensParagraph = startsParagraph && !nextLine.startsParagraph;
  return (
    nextLine.marker === 'bullet' ||
    (opensParagraph && COMPONENT_NAME_PATTERN.test(text) && !isFoodName(text))
  );
}

function isListName(sectionName: SectionName | null): boolean {
  return sectionName === 'ingredients' || sectionName === 'steps';
}

/** Resolves the headings among `lines`, and returns the other lines. `subtitles` head no line. */
export function readOutline(lines: TextLine[]): { outline: OutlineLine[]; subtitles: string[] } {
  const sectionNames = lines.map(({ text }) => findSectionName(text));
  const upcomingListNames = sectionNames.filter(isListName);
  const outline: OutlineLine[] = [];
  const subtitles: string[] = [];
  let sectionName: SectionName | null = null;
  let sectionLevel = 0;
  let headings: string[] = [];
  let hasSteps = false;
  for (const [index, line] of lines.entries()) {
    const openedName = sectionNames[index];
    if (openedName) {
      if (isListName(openedName)) upcomingListNames.shift();
      sectionName = openedName;
      sectionLevel = line.headingLevel ?? EMPHASIS_LEVEL;
      // Above one of several "Ingredients", a heading names a component. Otherwise it is a subtitle.
      const isRepeated = sectionNames.indexOf(openedName) !== sectionNames.lastIndexOf(openedName);
      if (!isRepeated) subtitles.push(...headings);
      headings = isRepeated ? [...headings, ...(/\bfor \D+$/i.exec(line.text) ?? [])] : [];
      continue;
    }
    const wording = classifyWording(line.text);
    if (isHeading(line, wording, lines[index + 1])) {
      const level = line.headingLevel ?? EMPHASIS_LEVEL;
      if (level <= sectionLevel && level < EMPHASIS_LEVEL) sectionName = null;
      if (hasSteps && REMARKS_HEADING_PATTERN.test(line.text)) sectionName = 'notes';
      headings.push(line.text);
      continue;
    }
    const nextListName = upcomingListNames[0] ?? null;
    // A recipe without headings of its own may follow a section such as "Equipment".
    const isRecipeContent = wording === 'command' || wording === 'measured-food';
    if (!isListName(sectionName) && isRecipeContent && !hasSteps && !nextListName)
      sectionName = null;
    hasSteps ||= sectionName === 'steps' || wording === 'command';
    const isNote = line.marker !== 'number' && NOTE_PATTERN.test(line.text);
    const followsStepNumber = headings.some(isBareStepNumber) && wording !== 'measured-food';
    outline.push({
      ...line,
      marker: followsStepNumber ? 'number' : line.marker,
      wording: followsStepNumber && wording === 'food' ? 'ambiguous' : wording,
      sectionName: isNote ? 'notes' : sectionName,
      nextListName,
      headings,
    });
    headings = [];
  }
  return { outline, subtitles };
}
