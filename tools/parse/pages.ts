import { isGroupLine } from '@weeknight/core/import/ingredient-groups.ts';
import { extractPageRecipe } from '@weeknight/server/parsing/extraction/extract-page-recipe.ts';

export async function parseRow({ html }: { html: string }): Promise<object> {
  const recipe = await extractPageRecipe(html);
  if (!recipe) return {};
  const ingredients = recipe.ingredientLines.filter((line) => !isGroupLine(line));
  return { title: recipe.title, ingredients, steps: recipe.stepTexts };
}
