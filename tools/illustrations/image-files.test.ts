import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, test } from 'vitest';
import type { Composition } from './composition/composition.ts';
import { getImagePath, updateImages } from './image-files.ts';

const PEAS: Composition = {
  backdrop: { color: 'sage', texture: 'plaster' },
  napkin: { color: 'red', pattern: 'plain' },
  vessel: { type: 'plate', color: 'white', finish: 'plain' },
  props: [],
  layers: [{ scatter: { pea: 20 } }],
};
const RENDER_SIZE = 64;

let outputDirectory: string;

function updatePeaImages(composition: Composition) {
  return updateImages(outputDirectory, 'peas', composition, RENDER_SIZE);
}

beforeEach(async () => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'illustrations-'));
  await updatePeaImages(PEAS);
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

test.each([
  ['large', 1024],
  ['small', 480],
] as const)('writes the %s image as a %i px square WebP', async (variant, size) => {
  const metadata = await sharp(getImagePath(outputDirectory, 'peas', variant)).metadata();

  expect(metadata).toMatchObject({ format: 'webp', width: size, height: size });
});

test('skips an unchanged dish', async () => {
  expect(await updatePeaImages(PEAS)).toBe('unchanged');
});

test('renders a dish again when its composition changes', async () => {
  expect(await updatePeaImages({ ...PEAS, props: ['fork'] })).toBe('rendered');
});

test('renders a dish again when one of its images is missing', async () => {
  rmSync(getImagePath(outputDirectory, 'peas', 'small'));

  expect(await updatePeaImages(PEAS)).toBe('rendered');
});
