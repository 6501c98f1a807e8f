import { FOODS } from '../foods/catalog.ts';
import { createPiece } from '../pieces/create-piece.ts';
import { brownColor } from '../pieces/patterns.ts';
import { getBoxInset } from '../pieces/shapes.ts';
import { composeTransforms, forEachPixel, FRAME_SIZE, setSurface } from '../raster/canvas.ts';
import type { Canvas, Surface, Transform } from '../raster/canvas.ts';
import { mixColors } from '../raster/color.ts';
import { drawPiece } from '../raster/draw-piece.ts';
import { getDomeHeight, getLength, lerp, smoothMin, smoothstep } from '../raster/math.ts';
import { createRandom } from '../raster/random.ts';

export const LOGO_BOUNDS = { radiusX: FRAME_SIZE, radiusY: FRAME_SIZE };

const PAN_RADIUS = 370;
const SILHOUETTE_RIM_WIDTH = 48;
const HANDLE = { radiusX: 175, radiusY: 58 };
const HANDLE_DISTANCE = 425;
const CAST_IRON = 0x2e2826;
const BASIL_LEAVES = [
  { x: 168, y: 150, angle: -0.75, scale: 1.4 },
  { x: 66, y: 224, angle: 2.75, scale: 1.1 },
];

function getPanInset(x: number, y: number): number {
  return PAN_RADIUS - getLength(x, y);
}

/** The handle points to the upper right. */
function getHandleInset(x: number, y: number): number {
  const [along, across] = [(x - y) * Math.SQRT1_2 - HANDLE_DISTANCE, (x + y) * Math.SQRT1_2];
  const holeDistance = getLength(along - HANDLE.radiusX + HANDLE.radiusY, across) - 22;
  return Math.min(getBoxInset(HANDLE, HANDLE.radiusY, along, across), holeDistance);
}

function getEggInset(x: number, y: number): number {
  const angle = Math.atan2(y, x);
  return (
    264 +
    8 * Math.sin(3 * angle + 2.2) +
    11 * Math.sin(7 * angle + 0.9 * Math.sin(angle)) -
    getLength(x, y)
  );
}

function getYolkInset(x: number, y: number): number {
  return smoothMin(166 - getLength(x + 8, y + 12), getLength(x - 72, y + 76) - 122, 30);
}

/** Returns the logo's one-color silhouette: the skillet's rim and handle, and the egg white. */
export function isInSilhouette(x: number, y: number): boolean {
  if (getEggInset(x, y) > 0) return getYolkInset(x, y) <= 0;
  const panInset = getPanInset(x, y);
  return panInset > 0 ? panInset < SILHOUETTE_RIM_WIDTH : getHandleInset(x, y) > 0;
}

function getEggSurface(x: number, y: number): Surface {
  const inset = getEggInset(x, y);
  const height = 30 + 16 * getDomeHeight(inset / 44);
  const yolkInset = getYolkInset(x, y);
  if (yolkInset <= 0) {
    return { color: brownColor(0xfcf5e8, 0.3 * smoothstep(40, 0, inset)), height, gloss: 0.4 };
  }
  const color = mixColors(0xf9960e, 0xffb81f, smoothstep(0, 44, yolkInset));
  return { color, height: height + 24 * getDomeHeight(yolkInset / 52), gloss: 0.8 };
}

function getLogoSurface(x: number, y: number): Surface | undefined {
  if (getEggInset(x, y) > 0) return getEggSurface(x, y);
  const panInset = getPanInset(x, y);
  if (panInset > 0) {
    const wall = smoothstep(22, 74, panInset);
    const height = lerp(56, 16, wall) + 14 * getDomeHeight(panInset / 16);
    return { color: mixColors(0x443c38, CAST_IRON, 3 * wall), height, gloss: 0.45 };
  }
  const handleInset = getHandleInset(x, y);
  if (handleInset <= 0) return undefined;
  return { color: 0x3a3330, height: 46 + 16 * getDomeHeight(handleInset / 18), gloss: 0.45 };
}

/** Draws a skillet with a fried egg whose yolk is a crescent moon. The origin is the pan's center. */
export function drawLogo(canvas: Canvas, transform: Transform): void {
  forEachPixel(canvas, transform, LOGO_BOUNDS, (index, x, y) => {
    const surface = getLogoSurface(x, y);
    if (surface)
      setSurface(canvas, index, { ...surface, height: surface.height * transform.scale });
  });
  const random = createRandom('logo');
  for (const pose of BASIL_LEAVES) {
    drawPiece(canvas, createPiece(FOODS.basil, random), composeTransforms(transform, pose));
  }
}
