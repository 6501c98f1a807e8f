import { ArchiveError } from '@weeknight/server/archives/archive-error.ts';
import { type Archive, openArchive } from '@weeknight/server/archives/open-archive.ts';
import { readArchiveRecipe } from '@weeknight/server/parsing/archive-formats/read-archive-recipe.ts';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';

async function readRecipes(archive: Archive): Promise<object> {
  const recipes = [];
  const skipped = [];
  for (const entry of archive.recipeEntries) {
    const { filePath } = entry;
    const content = await entry.readContent();
    const recipe = typeof content === 'string' ? content : readArchiveRecipe({ filePath, content });
    if (typeof recipe === 'string') {
      skipped.push({ filePath, reason: recipe });
      continue;
    }
    const images = await Array.fromAsync(recipe.images, (image) => archive.readImage(image, entry));
    recipes.push({
      title: recipe.content.title,
      ingredients: recipe.content.ingredients.map(({ text }) => text),
      steps: recipe.content.steps.map(({ text }) => text),
      hasImage: images.some(Boolean),
    });
  }
  return { recipes, skipped };
}

export async function parseRow({ path }: { path: string }): Promise<object> {
  try {
    const archive = await openArchive({
      fileName: path,
      byteCount: (await stat(path)).size,
      readRange: (start, endOffset) =>
        createReadStream(path, { start, end: Math.max(start, endOffset - 1) }),
    });
    return await readRecipes(archive);
  } catch (error) {
    if (error instanceof ArchiveError) return { recipes: [], error: error.code };
    throw error;
  }
}
