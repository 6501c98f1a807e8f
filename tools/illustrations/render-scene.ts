import sharp, { type Sharp } from 'sharp';
import type { Scene } from './composition/scene.ts';
import { drawLayers } from './layers/draw-layers.ts';
import { createCanvas, IDENTITY, type Canvas } from './raster/canvas.ts';
import type { Color } from './raster/color.ts';
import { lightCanvas } from './raster/lighting.ts';
import { toRadians } from './raster/math.ts';
import { createRandom } from './raster/random.ts';
import { drawBackdrop, TEXTURES } from './table/backdrops.ts';
import { drawNapkin, NAPKIN_PATTERNS } from './table/napkins.ts';
import { PALETTE } from './table/palette.ts';
import { VESSELS } from './table/vessels.ts';

/** The color of pixels that nothing was drawn on. */
const UNDRAWN_COLOR: Color = 0x808080;

/** Lights `canvas` as RGBA. An undrawn pixel is black, with the depth of its shadow as the alpha. */
function lightWithAlpha(canvas: Canvas): Uint8ClampedArray {
  const rgb = lightCanvas(canvas);
  const rgba = new Uint8ClampedArray(4 * canvas.colors.length);
  const [unshadowedRed = 0] = rgb;
  canvas.colors.forEach((color, index) => {
    const [red = 0, green = 0, blue = 0] = rgb.subarray(3 * index, 3 * index + 3);
    const shadowAlpha = 255 * (1 - red / unshadowedRed);
    rgba.set(color === UNDRAWN_COLOR ? [0, 0, 0, shadowAlpha] : [red, green, blue, 255], 4 * index);
  });
  return rgba;
}

/** Renders a square RGBA image of `size` pixels. */
export function renderScene(
  { backdrop, napkin, layers }: Scene,
  seed: string,
  size: number,
): Sharp {
  const canvas = createCanvas(size);
  const random = createRandom(seed);
  canvas.colors.fill(UNDRAWN_COLOR);
  if (backdrop) drawBackdrop(canvas, TEXTURES[backdrop.texture], PALETTE[backdrop.color], random);
  drawNapkin(canvas, NAPKIN_PATTERNS[napkin.pattern], PALETTE[napkin.color], {
    ...IDENTITY,
    angle: toRadians(napkin.angle),
    scale: napkin.scale,
  });
  drawLayers({ canvas, vessel: VESSELS.plate, transform: IDENTITY, random }, layers);
  return sharp(lightWithAlpha(canvas), { raw: { width: size, height: size, channels: 4 } });
}
