import { isGroupLine } from '@weeknight/core/import/ingredient-groups.ts';
import { extractPageRecipe } from '@weeknight/server/parsing/extraction/extract-page-recipe.ts';

export function parseRow({ html }: { html: string }): object {
  const recipe = extractPageRecipe(html);
  if (!recipe) return {};
  const ingredients = recipe.ingredientLines.filter((line) => !isGroupLine(line));
  return { title: recipe.title, ingredients, steps: recipe.stepTexts };
}
