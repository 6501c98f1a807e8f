import type { ImportedRecipe } from '../import/imported-recipe.ts';
import {
  createLines,
  type ListName,
  type RecipeContent,
  type RecipeLine,
} from '../import/recipe-content.ts';
import { createEmptyDraft, type RecipeDraft } from '../import/recipe-draft.ts';
import type { ListEdit, RecipeEdit } from '../import/recipe-edit.ts';
import { extractTimers } from '../import/steps/extract-timers.ts';
import { findWarmUpKind } from '../import/steps/warm-up.ts';
import { formatIngredientLine } from '../ingredients/format-ingredient.ts';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line.ts';
import type { Amount } from '../quantities/amount.ts';
import type { SyncedRow } from '../rows/synced-row.ts';
import type { Mutation } from '../sync/mutation.ts';

const MAX_LINE_COUNT = 100;
const MAX_INGREDIENT_LENGTH = 300;
/** The timers that format 1 stored for a warm-up whose text has no duration. */
const WARM_UP_SECONDS = { oven: 600, water: 480 };

interface Format1Step {
  text: string;
  timerSeconds: number | null;
}

interface Format1Ingredient {
  name: string;
  quantity: number | null;
  quantityMax: number | null;
  unit: string | null;
  packageSize: Amount | null;
  alternativeAmount: Amount | null;
  note: string | null;
}

export interface Format1Draft {
  title: string;
  servings: number;
  isServingsGuessed?: boolean;
  totalMinutes: number | null;
  ingredients: string[];
  steps: Format1Step[];
  sourceUrl: string | null;
  imagePath: string | null;
}

/** The fields of a format 1 import that are not derived from the others. */
export interface Format1Recipe {
  id: string;
  ownerId: string | null;
  title: string;
  servings: number;
  image: { largePath: string } | null;
  sourceUrl: string | null;
  ingredients: Format1Ingredient[];
  strategies: { quickest: { steps: Format1Step[]; totalMinutes: number | null } };
}

export interface Format1ImportedRecipe extends SyncedRow {
  recipe: Format1Recipe;
}

/** A timer that differs from its text may have been set by the user, so it is kept. */
function convertSteps(steps: Format1Step[]): RecipeLine[] {
  const texts = steps.map(({ text }) => text);
  return createLines('steps', texts).map((line, index) => {
    const timerSeconds = steps[index]?.timerSeconds ?? 0;
    const [textSeconds = 0] = extractTimers(line.text);
    const warmUpKind = findWarmUpKind(line.text);
    const isDerived =
      timerSeconds === textSeconds || (warmUpKind && timerSeconds === WARM_UP_SECONDS[warmUpKind]);
    return isDerived ? line : { ...line, timerOverrideSeconds: timerSeconds };
  });
}

export function convertDraft(draft: Format1Draft): RecipeDraft {
  return {
    ...createEmptyDraft(),
    ...draft,
    ingredients: createLines('ingredients', draft.ingredients),
    steps: convertSteps(draft.steps),
  };
}

export function convertImportProgress<Progress extends { draft: Format1Draft | null }>(
  progress: Progress,
): Omit<Progress, 'draft'> & { draft: RecipeDraft | null } {
  return { ...progress, draft: progress.draft && convertDraft(progress.draft) };
}

/** Format 1 did not keep the author's ingredient lines, so they are written from their parts. */
function convertRecipe(recipe: Format1Recipe): RecipeContent {
  const { steps, totalMinutes } = recipe.strategies.quickest;
  const defaults = parseIngredientLine('');
  return convertDraft({
    title: recipe.title,
    servings: recipe.servings,
    totalMinutes,
    ingredients: recipe.ingredients.map((ingredient) =>
      formatIngredientLine({ ...defaults, ...ingredient }).slice(0, MAX_INGREDIENT_LENGTH),
    ),
    steps,
    sourceUrl: recipe.sourceUrl,
    imagePath: recipe.image?.largePath ?? null,
  });
}

export function convertImportedRecipe({ recipe, ...row }: Format1ImportedRecipe): ImportedRecipe {
  return { ...row, ...convertRecipe(recipe), ownerId: recipe.ownerId };
}

function buildListReplacement(listName: ListName, lines: RecipeLine[]): ListEdit {
  const possibleLines = createLines(listName, Array<string>(MAX_LINE_COUNT).fill(''));
  return {
    changedLines: lines,
    removedIds: possibleLines.slice(lines.length).map(({ id }) => id),
    orderedIds: lines.map(({ id }) => id),
    isReordered: false,
  };
}

/** A format 1 edit does not say what it changed, so it replaces all that format 1 stored. */
function buildReplacement(content: RecipeContent): RecipeEdit {
  const { title, servings, totalMinutes } = content;
  return {
    fields: { title, servings, totalMinutes },
    ingredients: buildListReplacement('ingredients', content.ingredients),
    steps: buildListReplacement('steps', content.steps),
  };
}

/** Converts the unsaved edit under the device key `recipeDraft.<id>`. */
export function convertUnsavedEdit(draft: Format1Draft): RecipeEdit {
  return buildReplacement(convertDraft(draft));
}

/**
 * Converts a queued `saveRecipe`, which created or replaced its recipe, to one group that does the
 * same. The creation changes nothing if the recipe exists.
 */
export function convertSaveRecipe({ recipe }: { recipe: Format1Recipe }): Mutation[] {
  const content = convertRecipe(recipe);
  return [
    { type: 'createRecipe', id: recipe.id, content },
    { type: 'updateRecipe', id: recipe.id, edit: buildReplacement(content) },
  ];
}
