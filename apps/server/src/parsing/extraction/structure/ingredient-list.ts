import { namesFood } from '@weeknight/core/import/text/classify-line.ts';
import { countWords } from '@weeknight/core/import/text/clean-line.ts';
import { formatGroupHeading } from '@weeknight/core/import/text/section-headings.ts';
import type { IngredientRun } from './ingredient-runs.ts';
import { getLineStyle } from './line-style.ts';
import type { PageLine } from './page-lines.ts';

const MAX_GROUP_NAME_WORD_COUNT = 5;
/** A list with this many unmeasured foods for each measured one takes its style from them too. */
const UNMEASURED_LIST_RATIO = 2;

export interface IngredientList {
  ingredientLines: PageLine[];
  /** The ingredients with their group headings. */
  texts: string[];
  /** The lines that name a food but are styled unlike the ingredients. */
  omittedTexts: string[];
}

/** Drops the headings, and the lines styled unlike the ingredients. */
function selectIngredientLines(runLines: PageLine[]): PageLine[] {
  const candidates = runLines.filter((line) => !line.isHeading);
  const measuredLines = candidates.filter((line) => line.kind === 'measured-food');
  const foodLines = candidates.filter((line) => line.kind === 'food');
  const isUnmeasuredList = foodLines.length > UNMEASURED_LIST_RATIO * measuredLines.length;
  const styles = new Set(
    [...measuredLines, ...(isUnmeasuredList ? foodLines : [])].map(getLineStyle),
  );
  return candidates.filter((line) => styles.has(getLineStyle(line)));
}

function namesGroup(line: PageLine, firstIngredient: PageLine): boolean {
  const isShortName = line.kind === 'food' && countWords(line.text) <= MAX_GROUP_NAME_WORD_COUNT;
  return (
    (line.isHeading && /\p{L}{3}/u.test(line.text)) ||
    (isShortName && firstIngredient.listItem !== null)
  );
}

export function readIngredientList(lines: PageLine[], run: IngredientRun): IngredientList {
  const runLines = lines
    .slice(run.startIndex, run.endIndex)
    .filter((line) => !line.sectionName && line.kind !== 'metadata');
  const list: IngredientList = {
    ingredientLines: selectIngredientLines(runLines),
    texts: [],
    omittedTexts: [],
  };
  for (const [index, line] of runLines.entries()) {
    const nextLine = runLines[index + 1];
    if (list.ingredientLines.includes(line)) list.texts.push(line.text);
    else if (nextLine && list.ingredientLines.includes(nextLine) && namesGroup(line, nextLine))
      list.texts.push(formatGroupHeading(line.text));
    else if (namesFood(line.text)) list.omittedTexts.push(line.text);
  }
  return list;
}
