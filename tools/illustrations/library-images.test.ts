import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { loadComposition } from './composition/composition.ts';
import { listSlugs } from './composition/yaml-files.ts';
import { getImagePath } from './image-files.ts';
import { COMPOSITION_DIRECTORY, IMAGE_DIRECTORY, REPOSITORY_ROOT } from './paths.ts';

const recipeSlugs = listSlugs(join(REPOSITORY_ROOT, 'content/recipes'));

test('recipes and compositions have the same slugs', () => {
  expect(listSlugs(COMPOSITION_DIRECTORY)).toEqual(recipeSlugs);
});

test('every composition is valid', () => {
  expect(() => listSlugs(COMPOSITION_DIRECTORY).map(loadComposition)).not.toThrow();
});

test.each(['large', 'small'] as const)('every recipe has a %s image', (variant) => {
  const slugsWithoutImage = recipeSlugs.filter(
    (slug) => !existsSync(getImagePath(IMAGE_DIRECTORY, slug, variant)),
  );

  expect(slugsWithoutImage).toEqual([]);
});
