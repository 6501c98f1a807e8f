import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { loadScene } from './composition/scene.ts';
import { listSlugs } from './composition/yaml-files.ts';
import { SCENE_DIRECTORY, SCENE_IMAGE_DIRECTORY } from './paths.ts';
import { renderScene } from './render-scene.ts';

const SIZE = 50;
const sceneNames = listSlugs(SCENE_DIRECTORY);

function renderAlpha(name: string) {
  return renderScene(loadScene(name), name, SIZE).extractChannel('alpha').toBuffer();
}

test('a scene without a backdrop is transparent around its objects', async () => {
  const alpha = await renderAlpha('empty-plate');

  expect({ corner: alpha[0], center: alpha[(SIZE * (SIZE + 1)) / 2] }).toEqual({
    corner: 0,
    center: 255,
  });
});

test('a scene with a backdrop is opaque', async () => {
  expect(new Set(await renderAlpha('leftovers'))).toEqual(new Set([255]));
});

test('every scene is valid', () => {
  expect(() => sceneNames.map(loadScene)).not.toThrow();
});

test('scenes and their images have the same names', () => {
  expect(new Set(readdirSync(SCENE_IMAGE_DIRECTORY))).toEqual(
    new Set(sceneNames.map((name) => `${name}.webp`)),
  );
});
