import { buildAlternation } from '../../text/word-lists.ts';
import { startsWithImperative } from '../steps/cooking-verbs.ts';
import { startsWithQuantity } from './classify-line.ts';
import { classifyWording } from './classify-wording.ts';
import { findSectionName } from './section-headings.ts';
import type { TextLine } from './split-text-lines.ts';

/** A line of this length that ends in mid-sentence was wrapped by an editor or a mail program. */
const MIN_WRAPPED_LINE_LENGTH = 55;
/** The same for a narrow printed column, where the next line must also start in lowercase. */
const MIN_COLUMN_LINE_LENGTH = 25;
const MAX_WRAPPED_LINE_LENGTH = 130;
const SENTENCE_END_PATTERN = /[.!?:][)"”]?$/;
const FUNCTION_WORD = buildAlternation('the an? and or of to with into until for then');
const OPEN_END_PATTERN = new RegExp(` ${FUNCTION_WORD}$`);

function canContinue(line: TextLine | undefined): line is TextLine {
  if (!line || line.startsParagraph || line.marker || line.headingLevel) return false;
  return findSectionName(line.text) === null;
}

/** Notes without punctuation have long lines too, but no sentence of theirs ever ends. */
function reachesSentenceEnd(lines: TextLine[], index: number, minLength: number): boolean {
  const line = lines[index];
  if (!canContinue(line)) return false;
  if (/[.!?]\)?(?: [A-Z]|$)/.test(line.text)) return true;
  return line.text.length >= minLength && reachesSentenceEnd(lines, index + 1, minLength);
}

function startsSentence(text: string): boolean {
  return (
    /^[A-Z]/.test(text) && (startsWithImperative(text) || /^\w+ (?:the|an?|in|with) /.test(text))
  );
}

/** `joinedLine` ends with the line before `index`. */
function continuesLine(joinedLine: TextLine, lines: TextLine[], index: number): boolean {
  const line = lines[index];
  const previousText = lines[index - 1]?.text ?? '';
  if (!canContinue(line) || joinedLine.headingLevel || previousText.endsWith(':')) return false;
  const isHanging = joinedLine.marker !== null && line.isIndented;
  if (OPEN_END_PATTERN.test(previousText) || (isHanging && !startsWithQuantity(line.text)))
    return true;
  const isMidSentence = /^(?:\d+\. )?[A-Z]/.test(joinedLine.text) && /^[a-z]/.test(line.text);
  const minLength = isMidSentence ? MIN_COLUMN_LINE_LENGTH : MIN_WRAPPED_LINE_LENGTH;
  return (
    previousText.length >= minLength &&
    previousText.length <= MAX_WRAPPED_LINE_LENGTH &&
    !SENTENCE_END_PATTERN.test(previousText) &&
    !classifyWording(joinedLine.text.slice(0, MAX_WRAPPED_LINE_LENGTH)).endsWith('food') &&
    !startsSentence(line.text) &&
    reachesSentenceEnd(lines, index, minLength)
  );
}

/** Joins the lines of each list item or sentence that was wrapped. */
export function joinWrappedLines(lines: TextLine[]): TextLine[] {
  const joinedLines: TextLine[] = [];
  for (const [index, line] of lines.entries()) {
    const joinedLine = joinedLines.at(-1);
    if (joinedLine && continuesLine(joinedLine, lines, index)) joinedLine.text += ` ${line.text}`;
    else joinedLines.push({ ...line });
  }
  return joinedLines;
}
