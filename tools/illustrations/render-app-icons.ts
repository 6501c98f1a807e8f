import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { drawLogo, isInSilhouette, LOGO_BOUNDS } from './app-icon/logo.ts';
import { REPOSITORY_ROOT } from './paths.ts';
import {
  createCanvas,
  forEachPixel,
  FRAME_SIZE,
  IDENTITY,
  type Transform,
} from './raster/canvas.ts';
import { lightCanvas } from './raster/lighting.ts';
import { getLength } from './raster/math.ts';

const OUTPUT_DIRECTORY = join(REPOSITORY_ROOT, 'apps/mobile/assets');
const RENDER_SIZE = 3072;
/** After lighting, this matches `android.adaptiveIcon.backgroundColor` in app.json. */
const BACKGROUND_COLOR = 0xd2481c;

const FULL_BLEED: Transform = { x: -14, y: 14, angle: 0, scale: 1.02 };
/** Fits the whole logo into the central 66 of 108 dp that every Android launcher mask shows. */
const ADAPTIVE: Transform = { x: -30, y: 30, angle: 0, scale: 0.57 };
const SPLASH: Transform = { x: -36, y: 36, angle: 0, scale: 0.84 };
const NOTIFICATION: Transform = { x: -40, y: 40, angle: 0, scale: 1.12 };

/** Returns one alpha byte per pixel: opaque where `isInside` holds in `transform`'s coordinates. */
function createMask(transform: Transform, isInside: (x: number, y: number) => boolean): Uint8Array {
  const mask = new Uint8Array(RENDER_SIZE ** 2);
  forEachPixel(createCanvas(RENDER_SIZE), transform, LOGO_BOUNDS, (index, x, y) => {
    if (isInside(x, y)) mask[index] = 255;
  });
  return mask;
}

function renderLogo(transform: Transform): { rgb: Uint8ClampedArray; mask: Uint8Array } {
  const canvas = createCanvas(RENDER_SIZE);
  canvas.colors.fill(BACKGROUND_COLOR);
  drawLogo(canvas, transform);
  return {
    rgb: lightCanvas(canvas),
    mask: Uint8Array.from(canvas.heights, (height) => (height > 0 ? 255 : 0)),
  };
}

function createImage(rgb: Uint8ClampedArray, mask: Uint8Array): Sharp {
  const rgba = new Uint8Array(4 * mask.length).map((_, index) => {
    const [pixelIndex, channel] = [index >> 2, index % 4];
    return (channel === 3 ? mask[pixelIndex] : rgb[3 * pixelIndex + channel]) ?? 0;
  });
  return sharp(rgba, { raw: { width: RENDER_SIZE, height: RENDER_SIZE, channels: 4 } });
}

function renderSilhouette(transform: Transform): Sharp {
  const white = new Uint8ClampedArray(3 * RENDER_SIZE ** 2).fill(255);
  return createImage(white, createMask(transform, isInSilhouette));
}

async function writeAsset(fileName: string, size: number, image: Sharp): Promise<void> {
  await image
    .resize(size)
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(join(OUTPUT_DIRECTORY, fileName));
  console.log(`Wrote ${fileName}`);
}

// The App Store rejects an icon that has an alpha channel.
const opaqueFormat = { raw: { width: RENDER_SIZE, height: RENDER_SIZE, channels: 3 } } as const;
await writeAsset('icon.png', 1024, sharp(renderLogo(FULL_BLEED).rgb, opaqueFormat));

const foreground = renderLogo(ADAPTIVE);
await writeAsset('adaptive-icon.png', 1024, createImage(foreground.rgb, foreground.mask));
await writeAsset('monochrome-icon.png', 1024, renderSilhouette(ADAPTIVE));
await writeAsset('notification-icon.png', 96, renderSilhouette(NOTIFICATION));

const discMask = createMask(IDENTITY, (x, y) => getLength(x, y) < FRAME_SIZE / 2);
await writeAsset('splash-icon.png', 1024, createImage(renderLogo(SPLASH).rgb, discMask));
