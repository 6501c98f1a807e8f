import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createRecipeFile } from '@weeknight/core/recipes/test/recipe-file.ts';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { stringify } from 'yaml';

import { loadContent } from './load-content.ts';

const RECIPE_YAML = stringify(createRecipeFile());

let contentDirectory: string;

beforeEach(async () => {
  contentDirectory = await mkdtemp(path.join(tmpdir(), 'weeknight-content-'));
});

afterEach(() => rm(contentDirectory, { recursive: true }));

async function loadFiles(contentsByPath: Record<string, string>) {
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(contentDirectory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
  return loadContent(contentDirectory);
}

it('loads the YAML files in order of slug', async () => {
  const recipes = await loadFiles({
    'recipes/soup.yaml': RECIPE_YAML,
    'recipes/curry.yaml': RECIPE_YAML,
    'recipes/notes.txt': '',
  });

  expect(recipes.map(({ id }) => id)).toEqual(['curry', 'soup']);
});

it('sets versioned image paths when both sizes exist', async () => {
  const [recipe] = await loadFiles({
    'recipes/soup.yaml': RECIPE_YAML,
    'images/soup-small.webp': 'small',
    'images/soup-large.webp': 'large',
  });

  expect(recipe?.image).toEqual({
    smallPath: expect.stringMatching(/^\/images\/soup-small\.webp\?v=[0-9a-f]{12}$/),
    largePath: expect.stringMatching(/^\/images\/soup-large\.webp\?v=[0-9a-f]{12}$/),
  });
});

it('reads the backdrop color from the illustration', async () => {
  const [recipe] = await loadFiles({
    'recipes/soup.yaml': RECIPE_YAML,
    'illustrations/soup.yaml': 'backdrop: { color: teal }',
    'images/soup-small.webp': 'small',
    'images/soup-large.webp': 'large',
  });

  expect(recipe?.image?.backdropColor).toBe('teal');
});

it('changes an image path when the image changes', async () => {
  const [original] = await loadFiles({
    'recipes/soup.yaml': RECIPE_YAML,
    'images/soup-small.webp': 'small',
    'images/soup-large.webp': 'large',
  });

  const [updated] = await loadFiles({ 'images/soup-small.webp': 'redrawn' });

  expect(updated?.image?.smallPath).not.toBe(original?.image?.smallPath);
});

it('sets no image when one size is missing', async () => {
  const [recipe] = await loadFiles({
    'recipes/soup.yaml': RECIPE_YAML,
    'images/soup-small.webp': 'small',
  });

  expect(recipe?.image).toBeNull();
});

it('names the file and the line of a YAML syntax error', async () => {
  await expect(loadFiles({ 'recipes/soup.yaml': 'title: Soup: hot' })).rejects.toThrow(
    /soup\.yaml.*line 1/s,
  );
});
