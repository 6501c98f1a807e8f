import { extractPageRecipe } from '@weeknight/server/import/extraction/extract-page-recipe.ts';

export async function parseRow({ html }: { html: string }): Promise<object> {
  const recipe = await extractPageRecipe(html);
  if (!recipe) return {};
  return { title: recipe.title, ingredients: recipe.ingredientLines, steps: recipe.stepTexts };
}
