import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { compileRecipe, RecipeFileError } from '@weeknight/core/recipes/compile-recipe.ts';
import type { Recipe, RecipeImage } from '@weeknight/core/recipes/recipe.ts';
import { parseDocument } from 'yaml';

const RECIPE_EXTENSION = '.yaml';
const HASH_LENGTH = 12;

/** The content hash in the query lets clients cache the image as immutable. */
async function getImagePath(contentDirectory: string, fileName: string): Promise<string | null> {
  const filePath = path.join(contentDirectory, 'images', fileName);
  if (!existsSync(filePath)) return null;
  const hash = createHash('sha256')
    .update(await readFile(filePath))
    .digest('hex');
  return `/images/${fileName}?v=${hash.slice(0, HASH_LENGTH)}`;
}

async function loadBackdropColor(
  contentDirectory: string,
  slug: string,
): Promise<string | undefined> {
  const filePath = path.join(contentDirectory, 'illustrations', `${slug}.yaml`);
  if (!existsSync(filePath)) return undefined;
  return String(parseDocument(await readFile(filePath, 'utf8')).getIn(['backdrop', 'color']));
}

async function loadImage(contentDirectory: string, slug: string): Promise<RecipeImage | null> {
  const smallPath = await getImagePath(contentDirectory, `${slug}-small.webp`);
  const largePath = await getImagePath(contentDirectory, `${slug}-large.webp`);
  const backdropColor = await loadBackdropColor(contentDirectory, slug);
  return smallPath && largePath ? { smallPath, largePath, backdropColor } : null;
}

/** Returns the slug of each file in `<contentDirectory>/recipes`, in alphabetical order. */
export async function listRecipeSlugs(contentDirectory: string): Promise<string[]> {
  const fileNames = await readdir(path.join(contentDirectory, 'recipes'));
  return fileNames
    .filter((fileName) => fileName.endsWith(RECIPE_EXTENSION))
    .map((fileName) => path.basename(fileName, RECIPE_EXTENSION))
    .sort();
}

/** Compiles one recipe file. Rejects with a `RecipeFileError` if its content is invalid. */
export async function loadRecipe(contentDirectory: string, slug: string): Promise<Recipe> {
  const filePath = path.join(contentDirectory, 'recipes', slug + RECIPE_EXTENSION);
  const document = parseDocument(await readFile(filePath, 'utf8'));
  const syntaxErrors = document.errors.map((error) => error.message);
  if (syntaxErrors.length > 0) throw new RecipeFileError(slug, syntaxErrors);
  return {
    ...compileRecipe(slug, document.toJS()),
    image: await loadImage(contentDirectory, slug),
  };
}

/** Compiles every recipe file, in order of slug. */
export async function loadContent(contentDirectory: string): Promise<Recipe[]> {
  const slugs = await listRecipeSlugs(contentDirectory);
  // Loading all files at once would leave the process larger for the rest of its life.
  return Array.fromAsync(slugs, (slug) => loadRecipe(contentDirectory, slug));
}
