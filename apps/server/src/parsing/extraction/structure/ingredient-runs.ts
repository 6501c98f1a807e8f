import type { LineKind } from '@weeknight/core/import/text/classify-line.ts';
import { getLineStyle } from './line-style.ts';
import { isSameList, type PageLine } from './page-lines.ts';

/** A range of page lines that may be an ingredient list. */
export interface IngredientRun {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  score: number;
}

const KIND_SCORES: Record<LineKind, number> = {
  'measured-food': 3,
  food: 0.3,
  phrase: -0.7,
  metadata: -1.5,
  prose: -3,
  instruction: -4,
};
const SECTION_HEADING_SCORE = 4;
const GROUP_HEADING_SCORE = -0.5;
const CLASS_HINT_SCORE = 1;
const SAME_STYLE_SCORE = 0.5;
/** An item in a list of ingredients is one, however it is worded. */
const MIN_LIST_ITEM_SCORE = 0.1;
/** A run ends once its score has fallen this far below its peak. */
const MAX_SCORE_DROP = 6.5;
const MAX_RUN_LINE_COUNT = 150;

function scoreLine(line: PageLine, lastIngredient: PageLine | undefined): number {
  if (line.sectionName)
    return line.sectionName === 'ingredients' ? SECTION_HEADING_SCORE : -Infinity;
  if (line.isHeading) return GROUP_HEADING_SCORE;
  const score = KIND_SCORES[line.kind] + (line.hint === 'ingredients' ? CLASS_HINT_SCORE : 0);
  if (!lastIngredient || lastIngredient.sectionName) return score;
  if (isSameList(line, lastIngredient)) return Math.max(score, MIN_LIST_ITEM_SCORE);
  if (lastIngredient.hint === 'ingredients' && line.hint !== 'ingredients') {
    return Math.min(score, 0) - CLASS_HINT_SCORE;
  }
  const isSameStyle = line.kind === 'food' && getLineStyle(line) === getLineStyle(lastIngredient);
  return isSameStyle ? score + SAME_STYLE_SCORE : score;
}

/** "Ingredients for the sauce" continues a list that has a heading; "Ingredients" never does. */
function startsNewList(line: PageLine, hasHeading: boolean): boolean {
  return line.sectionName === 'ingredients' && !(hasHeading && / for /i.test(line.text));
}

/** Returns the best-scoring run that starts at `startIndex`. It is empty if that line scores 0. */
function growRun(lines: PageLine[], startIndex: number): IngredientRun {
  const hasHeading = lines[startIndex]?.sectionName === 'ingredients';
  let run = { startIndex, endIndex: startIndex, score: 0 };
  let lastIngredient: PageLine | undefined;
  let score = 0;
  for (let index = startIndex; index < startIndex + MAX_RUN_LINE_COUNT; index += 1) {
    const line = lines[index];
    if (!line || (index > startIndex && startsNewList(line, hasHeading))) break;
    score += scoreLine(line, lastIngredient);
    if (score > run.score) {
      run = { startIndex, endIndex: index + 1, score };
      lastIngredient = line;
    }
    if (score < run.score - MAX_SCORE_DROP || (score <= 0 && !hasHeading)) break;
  }
  return run;
}

/** Finds the ranges in which the evidence for ingredients outweighs the evidence against. */
export function findIngredientRuns(lines: PageLine[]): IngredientRun[] {
  const runs: IngredientRun[] = [];
  let startIndex = 0;
  while (startIndex < lines.length) {
    const run = growRun(lines, startIndex);
    const hasAnchor = lines
      .slice(startIndex, run.endIndex)
      .some(
        (line) =>
          !line.isLink &&
          (line.kind === 'measured-food' || line.hint === 'ingredients' || line.sectionName),
      );
    if (hasAnchor) runs.push(run);
    startIndex = Math.max(run.endIndex, startIndex + 1);
  }
  return runs;
}
