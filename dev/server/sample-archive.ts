import { CONTENT_DIRECTORY } from '@weeknight/server/catalog/content-directory.ts';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { ZipFile } from 'yazl';

const SAMPLE_RECIPES = [
  { name: 'Sunday Tomato Spaghetti', food: '400 g spaghetti', slug: 'burst-tomato-spaghetti' },
  { name: 'Grandma’s Lentil Soup', food: '1 cup red lentils', servings: '' },
  { name: 'Friday Shrimp Linguine', food: '1 lb shrimp', slug: 'lemon-garlic-shrimp-linguine' },
  { name: 'Leek and Potato Bake', food: '2 leeks', directions: '' },
  { name: 'Big Pot Chili', food: '1 lb ground beef' },
  { name: 'Campfire Beans', food: '2 cans pinto beans' },
  { name: 'Brunch Eggs', food: '6 eggs', slug: 'shakshuka-with-feta' },
  { name: 'Coconut Rice', food: '1 cup jasmine rice' },
];

export function buildZip(contentsByPath: Record<string, Buffer | string>): Promise<Buffer> {
  const zipFile = new ZipFile();
  for (const [filePath, content] of Object.entries(contentsByPath))
    zipFile.addBuffer(Buffer.from(content), filePath);
  zipFile.end();
  return buffer(zipFile.outputStream);
}

export function buildPaprikaArchive(recipes: object[]): Promise<Buffer> {
  const entries = recipes.map((recipe, index) => [
    `Recipe ${index + 1}.paprikarecipe`,
    gzipSync(JSON.stringify(recipe)),
  ]);
  return buildZip(Object.fromEntries(entries));
}

/** Builds a Paprika export with complete, incomplete and empty recipes. */
export async function buildSampleArchive(): Promise<Buffer> {
  const recipes = await Array.fromAsync(
    SAMPLE_RECIPES,
    async ({ food, slug, ...fields }, index) => ({
      ingredients: `${food}\n1 onion\n2 tbsp olive oil`,
      directions: 'Fry the onion in the oil in a pot.\nAdd the rest and simmer for 15 minutes.',
      servings: '4',
      total_time: `${20 + 5 * index} min`,
      rating: slug ? 5 : 0,
      categories: [slug ? 'Family favorites' : 'One pot'],
      photo_data:
        slug &&
        (await readFile(path.join(CONTENT_DIRECTORY, 'images', `${slug}-large.webp`), 'base64')),
      ...fields,
    }),
  );
  return buildPaprikaArchive([...recipes, {}]);
}
