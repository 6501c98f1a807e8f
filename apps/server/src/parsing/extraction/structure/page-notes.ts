import { findClosest } from '../../html/page.ts';
import type { PageLine } from './page-lines.ts';

/** How many lines below the ingredients the notes may start. */
const MAX_NOTES_DISTANCE = 120;
const MAX_NOTE_LINE_COUNT = 40;
const NOTES_WORD_PATTERN = /notes?\b|\btips?\b/i;

/** Returns the text under the first "Notes" or "Tips" heading from `fromIndex` on. */
export function findPageNotes(lines: PageLine[], fromIndex: number): string[] {
  const nearbyLines = lines.slice(fromIndex, fromIndex + MAX_NOTES_DISTANCE);
  const heading = nearbyLines.find(
    (line) =>
      line.sectionName === 'notes' &&
      NOTES_WORD_PATTERN.test(line.text) &&
      !line.isLink &&
      !line.listItem,
  );
  const followingLines = heading ? lines.slice(lines.indexOf(heading) + 1) : [];
  const [firstLine] = followingLines;
  if (!heading || !firstLine) return [];

  const container = findClosest(
    firstLine.element,
    ({ startOffset }) => startOffset <= heading.startOffset,
  );
  const endsNotes = (line: PageLine, index: number): boolean =>
    index === MAX_NOTE_LINE_COUNT ||
    line.startOffset >= (container?.endOffset ?? Infinity) ||
    line.hint !== firstLine.hint ||
    (line.sectionName ?? 'notes') !== 'notes' ||
    (line.hint !== 'other' && index > 0 && (line.isHeading || line.isLink));
  const endIndex = followingLines.findIndex(endsNotes);
  const noteLines = followingLines.slice(0, endIndex < 0 ? undefined : endIndex);
  // A heading over phrases alone belongs to a widget for the reader's own notes.
  const hasSentence = noteLines.some(({ text, kind }) => kind !== 'phrase' || text.endsWith('.'));
  return hasSentence ? noteLines.map((line) => line.text) : [];
}
