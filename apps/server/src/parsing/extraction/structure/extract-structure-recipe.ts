import { findFood } from '@weeknight/core/foods/find-food.ts';
import type { ExtractedRecipe } from '@weeknight/core/import/extracted-recipe.ts';
import { extractTimers } from '@weeknight/core/import/steps/extract-timers.ts';
import { namesFood } from '@weeknight/core/import/text/classify-line.ts';
import { hasKitchenVerb } from '@weeknight/core/import/steps/cooking-verbs.ts';
import { findYieldText, findTotalMinutes } from '@weeknight/core/import/text/find-metadata.ts';
import {
  attachGroupHeadings,
  formatGroupHeading,
} from '@weeknight/core/import/text/section-headings.ts';
import { findMetaContent, type Page } from '../../html/page.ts';
import { type IngredientList, readIngredientList } from './ingredient-list.ts';
import { findIngredientRuns, type IngredientRun } from './ingredient-runs.ts';
import { getPageLines, type PageLine } from './page-lines.ts';
import { findPageNotes } from './page-notes.ts';
import { findPageTitle } from './page-title.ts';
import { findStepLines } from './step-lines.ts';

const MIN_RUN_SCORE = 5;
const MAX_CANDIDATE_COUNT = 5;
const MIN_FOOD_FRACTION = 1 / 3;
const MAX_NAME_LENGTH = 100;
const PRICE_OR_EQUATION_PATTERN = /[$£€][\d.,]{1,8}$| = \d{1,4} ?[a-z]{1,6}$/;
/** How many lines above the ingredients are searched for the servings and the total time. */
const METADATA_LINE_COUNT = 40;
const TRAILING_LINE_COUNT = 15;

interface Candidate extends IngredientList {
  run: IngredientRun;
  stepLines: PageLine[];
}

/** Tells cooking steps from a shop's or a manual's instructions, such as "Add to basket". */
function findCookingSteps(lines: PageLine[], fromIndex: number): PageLine[] {
  const stepLines = findStepLines(lines, fromIndex);
  const isCooking = stepLines.some(
    ({ kind, text }) =>
      kind === 'instruction' &&
      (namesFood(text) || /ingredients/i.test(text) || extractTimers(text).length > 0),
  );
  return isCooking && stepLines.some(({ text }) => hasKitchenVerb(text)) ? stepLines : [];
}

/** Tells ingredients from a list of tools, a menu with prices or a conversion table. */
function isFoodList(lines: PageLine[]): boolean {
  const foodLines = lines.filter(({ text }) => {
    const food = findFood(text.slice(0, MAX_NAME_LENGTH));
    return (
      food &&
      food.aisle !== 'Household' &&
      food.name !== 'water' &&
      !PRICE_OR_EQUATION_PATTERN.test(text)
    );
  });
  return foodLines.length >= MIN_FOOD_FRACTION * lines.length;
}

/** The steps follow the ingredients, except in a layout with the ingredients in a sidebar. */
function findRunSteps(lines: PageLine[], run: IngredientRun): PageLine[] {
  const stepLines = findCookingSteps(lines, run.endIndex);
  if (stepLines.length > 0 || lines[run.startIndex]?.sectionName !== 'ingredients')
    return stepLines;
  const precedingLines = lines.slice(0, run.startIndex);
  const headingIndex = precedingLines.findLastIndex((line) => line.sectionName === 'steps');
  return headingIndex < 0 ? [] : findCookingSteps(precedingLines, headingIndex);
}

/** Lists the page's ingredient lists, strongest first. */
function listCandidates(lines: PageLine[]): Candidate[] {
  return findIngredientRuns(lines)
    .filter((run) => run.score >= MIN_RUN_SCORE)
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((run) => ({
      run,
      ...readIngredientList(lines, run),
      stepLines: findRunSteps(lines, run),
    }))
    .filter(({ ingredientLines }) => isFoodList(ingredientLines));
}

function findEndIndex(lines: PageLine[], { stepLines }: Candidate): number {
  return lines.findLastIndex((line) => stepLines.includes(line)) + TRAILING_LINE_COUNT;
}

/** Adds each list of mostly new foods that follows with steps of its own, such as a sauce's. */
function appendComponents(lines: PageLine[], first: Candidate, candidates: Candidate[]): Candidate {
  let recipe = first;
  for (const component of candidates.toSorted(
    (left, right) => left.run.startIndex - right.run.startIndex,
  )) {
    const { run, texts, stepLines } = component;
    const foodNames = recipe.texts.map((text) => findFood(text)?.name);
    const newCount = texts.filter((text) => !foodNames.includes(findFood(text)?.name)).length;
    const follows =
      run.startIndex >= first.run.endIndex && run.startIndex < findEndIndex(lines, recipe);
    if (!follows || stepLines.length === 0 || 2 * newCount <= texts.length) continue;
    const heading = lines
      .slice(0, run.startIndex)
      .findLast((line) => line.isHeading && !line.sectionName);
    recipe = {
      ...recipe,
      texts: [...recipe.texts, formatGroupHeading(heading?.text ?? 'Also'), ...texts],
      stepLines: [...new Set([...recipe.stepLines, ...stepLines])].filter(
        (line) => !component.ingredientLines.includes(line),
      ),
    };
  }
  return recipe;
}

/** Lists the measured foods and instructions among and just below the steps that are not steps. */
function listSkippedTexts(lines: PageLine[], candidate: Candidate): string[] {
  const { run, stepLines } = candidate;
  return lines
    .slice(run.endIndex, findEndIndex(lines, candidate))
    .filter((line) => !stepLines.includes(line) && !line.isLink && line.hint !== 'other')
    .filter(({ kind, text }) => kind === 'measured-food' || hasKitchenVerb(text))
    .map(({ text }) => text);
}

/**
 * Reads a recipe from headings, class names and wording. Its lists may be empty. `ingredientLists`
 * has every list of foods on the page.
 */
export function extractStructureRecipe(page: Page): {
  recipe: ExtractedRecipe;
  ingredientLists: string[][];
} {
  const lines = getPageLines(page);
  const candidates = listCandidates(lines);
  const strongest = candidates.find((candidate) => candidate.stepLines.length > 0) ?? candidates[0];
  const best = strongest && appendComponents(lines, strongest, candidates);
  const { run, ingredientLines = [], stepLines = [] } = best ?? {};
  const firstIndex = ingredientLines[0] ? lines.indexOf(ingredientLines[0]) : lines.length;
  const metadataText = lines
    .slice(Math.max(0, firstIndex - METADATA_LINE_COUNT), run?.endIndex)
    .map((line) => line.text)
    .join('\n');
  const recipe = {
    title: findPageTitle(page, lines.slice(0, run?.startIndex)),
    description: findMetaContent(page, 'og:description') ?? '',
    notes: run ? findPageNotes(lines, run.endIndex).join('\n') : '',
    yieldText: findYieldText(metadataText),
    totalMinutes: findTotalMinutes(metadataText),
    ingredientLines: best?.texts ?? [],
    stepTexts: attachGroupHeadings(stepLines),
    omittedLines: best ? [...best.omittedTexts, ...listSkippedTexts(lines, best)] : [],
    imageUrl: findMetaContent(page, 'og:image'),
  };
  return { recipe, ingredientLists: candidates.map(({ texts }) => texts) };
}
