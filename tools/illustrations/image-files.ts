import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Composition } from './composition/composition.ts';
import { renderDish } from './render-dish.ts';

/** The renderer does not antialias, so dishes are rendered larger than any output. */
const RENDER_SIZE = 1536;
const FINGERPRINT_SIZE = 96;
const VARIANTS = [
  { name: 'large', size: 1024, quality: 68 },
  { name: 'small', size: 480, quality: 74 },
] as const;

type Manifest = Record<string, string>;

export function getImagePath(directory: string, slug: string, variant: 'large' | 'small'): string {
  return join(directory, `${slug}-${variant}.webp`);
}

/** Hashes a thumbnail, so that a change to the tool invalidates only the dishes that it affects. */
async function computeFingerprint(slug: string, composition: Composition): Promise<string> {
  const thumbnail = await renderDish(composition, slug, FINGERPRINT_SIZE).toBuffer();
  const settings = JSON.stringify([composition, RENDER_SIZE, VARIANTS]);
  return createHash('sha256').update(thumbnail).update(settings).digest('hex').slice(0, 16);
}

function readManifest(path: string): Manifest {
  return existsSync(path) ? (JSON.parse(readFileSync(path, 'utf8')) as Manifest) : {};
}

function writeManifest(path: string, manifest: Manifest): void {
  writeFileSync(path, `${JSON.stringify(manifest, Object.keys(manifest).sort(), 2)}\n`);
}

/** Writes a dish's images to `directory` unless its manifest shows that they are current. */
export async function updateImages(
  directory: string,
  slug: string,
  composition: Composition,
  renderSize = RENDER_SIZE,
): Promise<'rendered' | 'unchanged'> {
  const manifestPath = join(directory, 'manifest.json');
  const fingerprint = await computeFingerprint(slug, composition);
  const hasImages = VARIANTS.every(({ name }) => existsSync(getImagePath(directory, slug, name)));
  if (hasImages && readManifest(manifestPath)[slug] === fingerprint) return 'unchanged';

  const image = renderDish(composition, slug, renderSize);
  for (const { name, size, quality } of VARIANTS) {
    await image
      .clone()
      .resize(size)
      .webp({ quality, smartSubsample: true })
      .toFile(getImagePath(directory, slug, name));
  }
  writeManifest(manifestPath, { ...readManifest(manifestPath), [slug]: fingerprint });
  return 'rendered';
}
