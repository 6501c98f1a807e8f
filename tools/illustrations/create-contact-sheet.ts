import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import sharp, { type OverlayOptions } from 'sharp';
import { number } from 'yup';
import { loadComposition } from './composition/composition.ts';
import { listSlugs } from './composition/yaml-files.ts';
import { getImagePath } from './image-files.ts';
import { COMPOSITION_DIRECTORY, IMAGE_DIRECTORY } from './paths.ts';
import { renderDish } from './render-dish.ts';

const GAP = 6;
const DRAFT_SUPERSAMPLING = 1.5;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    draft: { type: 'boolean', default: false },
    size: { type: 'string', default: '170' },
    output: { type: 'string', default: 'screenshots/contact-sheet.png' },
  },
});
const tileSize = number()
  .label('--size')
  .required()
  .integer()
  .min(36)
  .max(1024)
  .validateSync(options.size);
const slugs = positionals.length > 0 ? positionals : listSlugs(COMPOSITION_DIRECTORY);
const columnCount = Math.ceil(Math.sqrt(slugs.length));
const pitch = tileSize + GAP;

const tiles: OverlayOptions[] = [];
for (const [index, slug] of slugs.entries()) {
  const image = options.draft
    ? renderDish(loadComposition(slug), slug, Math.round(DRAFT_SUPERSAMPLING * tileSize))
    : sharp(getImagePath(IMAGE_DIRECTORY, slug, 'large'));
  tiles.push({
    input: await image.resize(tileSize).png().toBuffer(),
    left: (index % columnCount) * pitch,
    top: Math.floor(index / columnCount) * pitch,
  });
}

const width = columnCount * pitch - GAP;
const height = Math.ceil(slugs.length / columnCount) * pitch - GAP;
mkdirSync(dirname(options.output), { recursive: true });
await sharp({ create: { width, height, channels: 3, background: 'white' } })
  .composite(tiles)
  .toFile(options.output);
console.log(`Wrote ${slugs.length} dishes to ${options.output}`);
