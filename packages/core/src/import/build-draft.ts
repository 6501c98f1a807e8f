import { formatIngredientLine } from '../ingredients/format-ingredient.ts';
import type { Recipe } from '../recipes/recipe.ts';
import type { ExtractedRecipe } from './extracted-recipe.ts';
import { DRAFT_LIMITS, type DraftStep, type RecipeDraft } from './recipe-draft.ts';
import { splitFoodList } from './split-food-list.ts';
import { extractTimers } from './steps/extract-timers.ts';
import { splitStepText } from './steps/split-step-text.ts';

export const DEFAULT_DRAFT_SERVINGS = 4;

const UNATTENDED_WAIT = /\b(?:marinate|chill|refrigerat\w+|fridge|freezer?|rise|rest|soak)\b/i;
const OPTIONAL_WAIT = /\b(?:if|can|may|optional\w*|ideally|store|leftovers?)\b/i;

/** A recipe that splitting would take over the limit keeps its author's paragraphs. */
function buildDraftSteps(paragraphs: string[]): DraftStep[] {
  const isOversized = paragraphs.join('').length > DRAFT_LIMITS.stepCount * DRAFT_LIMITS.stepLength;
  const splitTexts = isOversized ? paragraphs : paragraphs.flatMap(splitStepText);
  return (splitTexts.length > DRAFT_LIMITS.stepCount ? paragraphs : splitTexts).map((text) => ({
    text: text.slice(0, DRAFT_LIMITS.stepLength),
    timerSeconds: extractTimers(text)[0] ?? null,
  }));
}

/** Drops what a site adds for search engines: "Pea Soup Recipe | Example Kitchen". */
function cleanTitle(title: string): string {
  const [dishName = ''] = title.split(' | ', 1);
  return dishName.replace(/(?<= \S{1,40}) recipe$/i, '').slice(0, DRAFT_LIMITS.titleLength);
}

function keepWithinLimit(value: number | null, limit: number): number | null {
  return value !== null && value <= limit ? value : null;
}

/** Authors often leave marinating and chilling out of the total. A longer wait cannot be in it. */
function addOmittedWaits(statedMinutes: number, steps: DraftStep[]): number {
  return steps
    .filter(({ text }) => UNATTENDED_WAIT.test(text) && !OPTIONAL_WAIT.test(text))
    .map(({ timerSeconds }) => Math.ceil((timerSeconds ?? 0) / 60))
    .filter((waitMinutes) => waitMinutes > statedMinutes)
    .reduce((sum, waitMinutes) => sum + waitMinutes, statedMinutes);
}

export function buildDraft(
  recipe: ExtractedRecipe,
  source: Pick<RecipeDraft, 'sourceUrl' | 'imagePath'>,
): RecipeDraft {
  const steps = buildDraftSteps(recipe.stepTexts.slice(0, DRAFT_LIMITS.stepCount));
  const servings = keepWithinLimit(recipe.servings, DRAFT_LIMITS.servings);
  const totalMinutes = recipe.totalMinutes && addOmittedWaits(recipe.totalMinutes, steps);
  return {
    title: cleanTitle(recipe.title),
    servings: servings ?? DEFAULT_DRAFT_SERVINGS,
    isServingsGuessed: servings === null,
    totalMinutes: keepWithinLimit(totalMinutes, DRAFT_LIMITS.totalMinutes),
    ingredients: recipe.ingredientLines
      .slice(0, DRAFT_LIMITS.ingredientCount)
      .flatMap((line) => splitFoodList(line.slice(0, DRAFT_LIMITS.ingredientLength)))
      .slice(0, DRAFT_LIMITS.ingredientCount),
    steps,
    ...source,
  };
}

/** Turns a saved import back into a draft for editing. */
export function convertRecipeToDraft(recipe: Recipe): RecipeDraft {
  const { steps, totalMinutes } = recipe.strategies.quickest;
  return {
    title: recipe.title,
    servings: recipe.servings,
    totalMinutes,
    ingredients: recipe.ingredients.map(formatIngredientLine),
    steps: steps.map(({ text, timerSeconds }) => ({ text, timerSeconds })),
    sourceUrl: recipe.sourceUrl,
    imagePath: recipe.image?.largePath ?? null,
  };
}
