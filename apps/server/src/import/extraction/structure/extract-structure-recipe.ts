import { findFood } from '@weeknight/core/foods/find-food.ts';
import type { ExtractedRecipe } from '@weeknight/core/import/extracted-recipe.ts';
import { extractTimers } from '@weeknight/core/import/steps/extract-timers.ts';
import { namesFood } from '@weeknight/core/import/text/classify-line.ts';
import { hasKitchenVerb } from '@weeknight/core/import/text/cooking-verbs.ts';
import { findYieldText, findTotalMinutes } from '@weeknight/core/import/text/find-metadata.ts';
import { attachGroupHeadings } from '@weeknight/core/import/text/section-headings.ts';
import { findMetaContent, type Page } from '../../html/page.ts';
import {
  findIngredientRuns,
  type IngredientRun,
  selectIngredientLines,
} from './ingredient-runs.ts';
import { getPageLines, type PageLine } from './page-lines.ts';
import { findPageTitle } from './page-title.ts';
import { findStepLines } from './step-lines.ts';

const MIN_RUN_SCORE = 5;
const MAX_CANDIDATE_COUNT = 5;
const MIN_FOOD_FRACTION = 1 / 3;
const MAX_NAME_LENGTH = 100;
const PRICE_OR_EQUATION = /[$£€][\d.,]{1,8}$| = \d{1,4} ?[a-z]{1,6}$/;
/** How many lines above the ingredients are searched for the servings and the total time. */
const METADATA_LINE_COUNT = 40;

interface Candidate {
  run: IngredientRun;
  ingredientLines: PageLine[];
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
      food && food.aisle !== 'Household' && food.name !== 'water' && !PRICE_OR_EQUATION.test(text)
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

/** Returns the strongest ingredient list that steps follow, or else the strongest one. */
function findBestCandidate(lines: PageLine[]): Candidate | undefined {
  const candidates = findIngredientRuns(lines)
    .filter((run) => run.score >= MIN_RUN_SCORE)
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((run) => ({
      run,
      ingredientLines: selectIngredientLines(lines, run),
      stepLines: findRunSteps(lines, run),
    }))
    .filter(({ ingredientLines }) => isFoodList(ingredientLines));
  return candidates.find(({ stepLines }) => stepLines.length > 0) ?? candidates[0];
}

/** Reads a recipe from headings, class names and wording. Its lists may be empty. */
export function extractStructureRecipe(page: Page): ExtractedRecipe {
  const lines = getPageLines(page);
  const { run, ingredientLines = [], stepLines = [] } = findBestCandidate(lines) ?? {};
  const firstIndex = ingredientLines[0] ? lines.indexOf(ingredientLines[0]) : lines.length;
  const metadataText = lines
    .slice(Math.max(0, firstIndex - METADATA_LINE_COUNT), run?.endIndex)
    .map((line) => line.text)
    .join('\n');
  return {
    title: findPageTitle(page, lines.slice(0, run?.startIndex)),
    yieldText: findYieldText(metadataText),
    totalMinutes: findTotalMinutes(metadataText),
    ingredientLines: ingredientLines.map((line) => line.text),
    stepTexts: attachGroupHeadings(stepLines),
    imageUrl: findMetaContent(page, 'og:image'),
  };
}
