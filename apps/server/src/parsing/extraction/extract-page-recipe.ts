import type { ExtractedRecipe } from '@weeknight/core/import/extracted-recipe.ts';
import { parsePage } from '../html/parse-page.ts';
import { completeIngredients } from './complete-ingredients.ts';
import { findJsonLdNodes } from './json-ld.ts';
import { findMicrodataRecipeNode } from './microdata.ts';
import { removeEmptyGroups, removeRepetitions } from './remove-repetitions.ts';
import { hasIngredients, isRecipeNode, readSchemaRecipe } from './schema-recipe.ts';
import { sliceRecipeCard } from './slice-recipe-card.ts';
import { extractStructureRecipe } from './structure/extract-structure-recipe.ts';

const MAX_RECIPE_NODE_COUNT = 5;
/** Markup with less than this is often a teaser or a garbled list, which the page may replace. */
const MIN_TRUSTED_QUANTITY_COUNT = 4;
const MIN_TRUSTED_STEPS_LENGTH = 150;
/** How many times longer a later source's list must be to replace a short one. */
const REPLACEMENT_RATIO = 3;

function hasBothLists(recipe: ExtractedRecipe): boolean {
  return recipe.ingredientLines.length > 0 && recipe.stepTexts.length > 0;
}

function countQuantities(recipe: ExtractedRecipe): number {
  return recipe.ingredientLines.filter((line) => /[\d¼-¾⅐-⅞]/.test(line)).length;
}

function hasFewQuantities(recipe: ExtractedRecipe): boolean {
  return countQuantities(recipe) < MIN_TRUSTED_QUANTITY_COUNT;
}

function getStepsLength(recipe: ExtractedRecipe): number {
  return recipe.stepTexts.join('').length;
}

function hasShortSteps(recipe: ExtractedRecipe): boolean {
  return getStepsLength(recipe) < MIN_TRUSTED_STEPS_LENGTH;
}

function isComplete(recipe: ExtractedRecipe): boolean {
  return recipe.title !== '' && !hasFewQuantities(recipe) && !hasShortSteps(recipe);
}

/** Takes each field from `preferred` unless it is empty or cut short there. */
function mergeRecipes(preferred: ExtractedRecipe, fallback: ExtractedRecipe): ExtractedRecipe {
  const replacesIngredients =
    preferred.ingredientLines.length === 0 ||
    (hasFewQuantities(preferred) &&
      countQuantities(fallback) >= REPLACEMENT_RATIO * Math.max(countQuantities(preferred), 1));
  const replacesSteps =
    hasShortSteps(preferred) &&
    getStepsLength(fallback) >= REPLACEMENT_RATIO * getStepsLength(preferred);
  return {
    title: preferred.title || fallback.title,
    description: preferred.description || fallback.description,
    notes: preferred.notes || fallback.notes,
    yieldText: preferred.yieldText ?? fallback.yieldText,
    totalMinutes: preferred.totalMinutes ?? fallback.totalMinutes,
    ingredientLines: (replacesIngredients ? fallback : preferred).ingredientLines,
    stepTexts: (replacesSteps ? fallback : preferred).stepTexts,
    omittedLines: (replacesIngredients ? fallback : preferred).omittedLines,
    imageUrl: preferred.imageUrl ?? fallback.imageUrl,
  };
}

/**
 * Tries JSON-LD, then microdata, then the page's structure and text; each fills the fields that
 * the previous ones left empty. Returns null unless both ingredients and steps are found.
 */
export function extractPageRecipe(html: string): ExtractedRecipe | null {
  const nodes = findJsonLdNodes(html);
  const recipeNodes = nodes.filter(isRecipeNode);
  // Teasers and rating widgets add `Recipe` nodes that have little more than a name.
  const jsonLdRecipes = [...new Set([...recipeNodes.filter(hasIngredients), ...recipeNodes])]
    .slice(0, MAX_RECIPE_NODE_COUNT)
    .map((node) => readSchemaRecipe(node, nodes));
  const completeRecipe = jsonLdRecipes.find(isComplete);
  const page = parsePage(completeRecipe?.yieldText ? sliceRecipeCard(html) : html);
  const { recipe: structureRecipe, ingredientLists } = extractStructureRecipe(page);
  const recipe = removeRepetitions(
    [
      ...(completeRecipe ? [completeRecipe] : jsonLdRecipes.slice(0, 1)),
      readSchemaRecipe(findMicrodataRecipeNode(page) ?? {}, []),
      structureRecipe,
    ].reduce(mergeRecipes),
  );
  if (!hasBothLists(recipe)) return null;

  // Markup has no groups, and it may lack an ingredient that the page shows.
  const { ingredientLines, omittedLines } = completeIngredients(
    recipe.ingredientLines,
    ingredientLists,
  );
  const keptText = [...ingredientLines, ...recipe.stepTexts, recipe.notes].join('\n');
  return {
    ...recipe,
    ingredientLines: removeEmptyGroups(ingredientLines),
    omittedLines: [...(recipe.omittedLines ?? []), ...omittedLines].filter(
      (line) => !keptText.includes(line),
    ),
  };
}
