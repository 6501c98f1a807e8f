import type { ExtractedRecipe } from '@weeknight/core/import/extracted-recipe.ts';
import { isGroupLine } from '@weeknight/core/import/ingredient-groups.ts';
import { parseIngredientLine } from '@weeknight/core/ingredients/parse-ingredient-line.ts';
import { findUnit, MEASURING_UNIT_PATTERN } from '@weeknight/core/quantities/unit-names.ts';
import { getUnitSystem } from '@weeknight/core/quantities/units.ts';

/** The group is the unit of a line's leading amount. */
const LEADING_UNIT_PATTERN = new RegExp(`^[^a-wyz]{1,12}(${MEASURING_UNIT_PATTERN})`, 'i');
const STEP_PREFIX_LENGTH = 40;
const MIN_MATCH_FRACTION = 0.6;
/** The search for repeats is quadratic, so longer lists are cut first. */
const MAX_LINE_COUNT = 200;

function findUnitSystem(line: string): string | null {
  const spelling = LEADING_UNIT_PATTERN.exec(line)?.[1];
  return spelling ? getUnitSystem(findUnit(spelling)) : null;
}

function isConversion(line: string, other: string): boolean {
  const system = findUnitSystem(line);
  return system !== null && (findUnitSystem(other) ?? system) !== system;
}

function isEquivalent(line: string, other = ''): boolean {
  return (
    line === other ||
    (isConversion(line, other) && other.endsWith(line.slice(line.lastIndexOf(' '))))
  );
}

/** Looser than `isEquivalent`, since a converted list may also use a food's regional name. */
function isCounterpart(line: string, original: string): boolean {
  return (
    line === original || isConversion(line, original) || parseFloat(line) === parseFloat(original)
  );
}

/**
 * Two components may share several identical lines, so a group counts as repeated only when it is
 * converted to other units, or when the whole list is repeated word for word.
 */
function isRepeated(lines: string[], startIndex: number, length: number): boolean {
  const group = lines.slice(startIndex, startIndex + length);
  const nextGroup = lines.slice(startIndex + length);
  const matches = group.filter((line, index) => isEquivalent(line, nextGroup[index]));
  const hasConversion = group.some(
    (line, index) => line !== nextGroup[index] && isEquivalent(line, nextGroup[index]),
  );
  if (hasConversion) return matches.length >= MIN_MATCH_FRACTION * length;
  return startIndex === 0 && matches.length === length && lines.length % length === 0;
}

function removeRepeatedLines(allLines: string[]): string[] {
  let lines = allLines.slice(0, MAX_LINE_COUNT);
  let startIndex = 0;
  while (startIndex < lines.length) {
    const firstLine = lines[startIndex] ?? '';
    const repeatIndex = lines.findIndex(
      (line, index) =>
        index > startIndex + 1 &&
        (startIndex === 0 ? isCounterpart(line, firstLine) : isEquivalent(firstLine, line)) &&
        isRepeated(lines, startIndex, index - startIndex),
    );
    if (repeatIndex < 0) {
      startIndex += 1;
      continue;
    }
    const group = lines.slice(startIndex, repeatIndex);
    lines = lines.filter((line, index) => {
      const original = group[index - repeatIndex];
      return original === undefined || !isCounterpart(line, original);
    });
  }
  return lines;
}

function splitInHalf<Item>(items: Item[]): [Item[], Item[]] {
  return [items.slice(0, items.length / 2), items.slice(items.length / 2)];
}

/** Keeps the first of two batch sizes: the same foods in the same order, and steps that restart. */
function removeSecondSize(recipe: ExtractedRecipe): ExtractedRecipe {
  const [stepTexts, laterTexts] = splitInHalf(recipe.stepTexts);
  const restarts =
    stepTexts.length > 1 &&
    laterTexts[0]?.slice(0, STEP_PREFIX_LENGTH) === stepTexts[0]?.slice(0, STEP_PREFIX_LENGTH);
  if (!restarts) return recipe;
  const [ingredientLines, laterLines] = splitInHalf(recipe.ingredientLines);
  const listNames = (lines: string[]): string =>
    lines.map((line) => parseIngredientLine(line).name.toLowerCase()).join();
  return listNames(ingredientLines) === listNames(laterLines)
    ? { ...recipe, ingredientLines, stepTexts }
    : recipe;
}

/** Keeps each heading of `allLines` whose first ingredient is in `keptLines`, unless it heads them all. */
function restoreHeadings(keptLines: string[], allLines: string[]): string[] {
  const lines: string[] = [];
  let keptCount = 0;
  for (const [index, line] of allLines.entries()) {
    if (line !== keptLines[keptCount]) continue;
    lines.push(...allLines.slice(Math.max(index - 1, 0), index).filter(isGroupLine), line);
    keptCount += 1;
  }
  return lines.slice(1).some(isGroupLine) ? lines : keptLines;
}

/** Pages list a recipe twice for a metric and a US tab, or for a narrow and a wide layout. */
export function removeRepetitions(recipe: ExtractedRecipe): ExtractedRecipe {
  const { ingredientLines, stepTexts } = removeSecondSize({
    ...recipe,
    ingredientLines: removeRepeatedLines(
      recipe.ingredientLines.filter((line) => !isGroupLine(line)),
    ),
    stepTexts: removeRepeatedLines(recipe.stepTexts),
  });
  return {
    ...recipe,
    ingredientLines: restoreHeadings(ingredientLines, recipe.ingredientLines),
    stepTexts,
  };
}

export function removeEmptyGroups(lines: string[]): string[] {
  return restoreHeadings(
    lines.filter((line) => !isGroupLine(line)),
    lines,
  );
}
