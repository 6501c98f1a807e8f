import { hasStepNumber } from '@weeknight/core/import/text/clean-line.ts';
import { getLineStyle } from './line-style.ts';
import { isSameList, type PageLine } from './page-lines.ts';
import { findStepSection, isInstruction } from './step-section.ts';

/** The steps end after this many consecutive lines that are not steps. */
const MAX_GAP_LINE_COUNT = 8;
const SAMPLE_LINE_COUNT = 5;

/** Returns the first instruction in the style that most of the leading instructions share. */
function findTypicalStep(instructions: PageLine[]): PageLine | undefined {
  const leadingLines = instructions.slice(0, SAMPLE_LINE_COUNT);
  const numberedLine = leadingLines.find(
    (line) => line.listItem?.parent?.tagName === 'ol' || hasStepNumber(line.text),
  );
  const [largestGroup] = [...Map.groupBy(leadingLines, getLineStyle).values()].sort(
    (left, right) => right.length - left.length,
  );
  return numberedLine ?? largestGroup?.[0];
}

/** True for the summary of a step's ingredients, which some recipe cards show under the step. */
function isIngredientSummary(line: PageLine): boolean {
  return line.hint === 'ingredients' && line.kind !== 'instruction' && !/[.!]$/.test(line.text);
}

function isStepHeading(line: PageLine | undefined): boolean {
  return line !== undefined && line.isHeading && hasStepNumber(line.text);
}

function isCertainStep(line: PageLine, previousStep: PageLine | undefined): boolean {
  if (line.isHeading) return false;
  const isHintedSentence =
    line.hint === 'steps' && (line.listItem !== null || /[.!]$/.test(line.text));
  return (
    isInstruction(line) ||
    isHintedSentence ||
    hasStepNumber(line.text) ||
    isSameList(line, previousStep)
  );
}

/**
 * Finds the steps and their group headings from `fromIndex` on. Steps share one style. A line that
 * may or may not be a step counts when a certain step follows it.
 */
export function findStepLines(lines: PageLine[], fromIndex: number): PageLine[] {
  const section = findStepSection(lines, fromIndex).filter(
    (line) => !line.isLink && !isIngredientSummary(line),
  );
  const typicalStep = findTypicalStep(section.filter(isInstruction));
  if (!typicalStep) return [];
  const stepStyle = getLineStyle(typicalStep);
  const stepLines: PageLine[] = [];
  let uncertainLines: PageLine[] = [];
  let lastStepIndex = Infinity;
  for (const [index, line] of section.entries()) {
    // A page with separate narrow and wide layouts lists its steps twice.
    const isRepetition =
      line !== typicalStep && line.text === typicalStep.text && !isSameList(line, typicalStep);
    if (isRepetition || index - lastStepIndex > MAX_GAP_LINE_COUNT + 1) break;
    // Under "Step 1" headings, an introduction before the first one is not a step.
    if (isStepHeading(line) && stepLines.length === 0) uncertainLines = [];
    if (typicalStep.hint === 'steps' && line.hint !== 'steps') continue;
    const hasStepStyle = getLineStyle(line) === stepStyle;
    const followsStepHeading = isInstruction(line) && isStepHeading(section[index - 1]);
    if (followsStepHeading || (hasStepStyle && isCertainStep(line, stepLines.at(-1)))) {
      stepLines.push(...uncertainLines, line);
      uncertainLines = [];
      lastStepIndex = index;
    } else if (hasStepStyle || line.isHeading || (isInstruction(line) && stepLines.length > 0)) {
      uncertainLines.push(line);
    }
  }
  return stepLines;
}
