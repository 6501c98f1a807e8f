import { findClosest } from '../../html/page.ts';
import type { PageLine } from './page-lines.ts';

/** How many lines may precede the steps, with and without a heading or class that labels them. */
const MAX_LABELED_DISTANCE = 80;
const MAX_UNLABELED_DISTANCE = 8;
const MAX_SECTION_LINE_COUNT = 230;
/** A heading that follows more listed instructions than this does not label the first steps. */
const MAX_SKIPPED_STEP_COUNT = 2;

export function isInstruction(line: PageLine): boolean {
  return line.kind === 'instruction' && !line.isHeading && !line.isLink && !line.sectionName;
}

/** Returns the index of the heading that labels the steps, else of a class hint, else -1. */
function findLabelIndex(lines: PageLine[]): number {
  const nearbyLines = lines.slice(0, MAX_LABELED_DISTANCE);
  const headingIndex = nearbyLines.findIndex(
    (line) => line.sectionName === 'steps' && !line.isLink,
  );
  const skippedLines = headingIndex < 0 ? nearbyLines : nearbyLines.slice(0, headingIndex);
  const skippedInstructions = skippedLines.filter(
    (line) => isInstruction(line) && (line.hint ?? 'steps') === 'steps',
  );
  const skipsSteps =
    skippedInstructions.filter((line) => line.listItem).length > MAX_SKIPPED_STEP_COUNT;
  if (headingIndex >= 0 && !skipsSteps) return headingIndex;
  const hasHint = skippedInstructions.some((line) => line.hint === 'steps');
  return hasHint ? nearbyLines.findIndex((line) => line.hint === 'steps') : -1;
}

function endsSection(line: PageLine): boolean {
  return (
    !line.listItem &&
    (line.sectionName === 'other' || line.sectionName === 'notes' || /^notes:/i.test(line.text))
  );
}

/**
 * Returns the lines, from `fromIndex` on, in which the steps lie. They end at the next section's
 * heading, or with the element that holds both the first step and the line that introduces it.
 */
export function findStepSection(lines: PageLine[], fromIndex: number): PageLine[] {
  const followingLines = lines.slice(fromIndex, fromIndex + MAX_SECTION_LINE_COUNT);
  const labelIndex = findLabelIndex(followingLines);
  const section = followingLines.slice(Math.max(labelIndex, 0));
  const firstIndex = section.findIndex(isInstruction);
  const firstStep = section[firstIndex];
  if (!firstStep || (labelIndex < 0 && firstIndex > MAX_UNLABELED_DISTANCE)) return [];

  const endLine = section.slice(firstIndex).find(endsSection);
  const introduction = section[0]?.sectionName === 'steps' ? section[0] : lines[fromIndex - 1];
  const container = findClosest(
    firstStep.element,
    ({ startOffset }) => startOffset <= (introduction?.startOffset ?? 0),
  );
  const endOffset = Math.min(endLine?.startOffset ?? Infinity, container?.endOffset ?? Infinity);
  return section.filter((line) => line.startOffset < endOffset);
}
