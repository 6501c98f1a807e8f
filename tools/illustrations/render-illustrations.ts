import { parseArgs } from 'node:util';
import { loadComposition } from './composition/composition.ts';
import { listSlugs } from './composition/yaml-files.ts';
import { updateImages } from './image-files.ts';
import { COMPOSITION_DIRECTORY, IMAGE_DIRECTORY } from './paths.ts';

const { positionals } = parseArgs({ allowPositionals: true });
const slugs = positionals.length > 0 ? positionals : listSlugs(COMPOSITION_DIRECTORY);
// All compositions are validated before the first slow render.
const dishes = slugs.map((slug) => ({ slug, composition: loadComposition(slug) }));

for (const { slug, composition } of dishes) {
  console.log(`${slug}: ${await updateImages(IMAGE_DIRECTORY, slug, composition)}`);
}
