import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { loadScene } from './composition/scene.ts';
import { listSlugs } from './composition/yaml-files.ts';
import { SCENE_DIRECTORY, SCENE_IMAGE_DIRECTORY } from './paths.ts';
import { renderScene } from './render-scene.ts';

const RENDER_SIZE = 1536;
const OPAQUE_SIZE = { width: 1024, height: 1024 };
/** Crops the frame to its middle 640 scene units. */
const TRANSPARENT_SIZE = { width: 900, height: 576 };

const { positionals } = parseArgs({ allowPositionals: true });

for (const name of positionals.length > 0 ? positionals : listSlugs(SCENE_DIRECTORY)) {
  const scene = loadScene(name);
  await renderScene(scene, name, RENDER_SIZE)
    .resize(scene.backdrop ? OPAQUE_SIZE : TRANSPARENT_SIZE)
    .webp({ quality: 68, alphaQuality: 80, smartSubsample: true })
    .toFile(join(SCENE_IMAGE_DIRECTORY, `${name}.webp`));
  console.log(`Wrote ${name}.webp`);
}
