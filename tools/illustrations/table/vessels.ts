import { getBoxInset, getEllipseInset } from '../pieces/shapes.ts';
import { forEachPixel, FRAME_SIZE, setSurface } from '../raster/canvas.ts';
import type { Canvas, Extent, Transform } from '../raster/canvas.ts';
import type { Color } from '../raster/color.ts';
import { getDomeHeight, getLength, lerp, smoothstep } from '../raster/math.ts';
import type { Finish } from './finishes.ts';

/** Lengths are in scene units. A deep vessel has a raised floor, as if already part full. */
export interface Vessel extends Extent {
  /** Set for a rectangular vessel; any other is elliptical. */
  cornerRadius?: number;
  /** Enlarges the vessel and its food together, so that a portion fills the frame. */
  scale?: number;
  rimHeight: number;
  floorHeight: number;
  wallWidth: number;
  gloss: number;
  getHandleInset?: (x: number, y: number) => number;
}

const RIM_RADIUS = 9;
const LONG_HANDLE = { radiusX: 230, radiusY: 44 };
const LOOP_HANDLE = { radiusX: 478, radiusY: 105 };
const TAB_HANDLE = { radiusX: 490, radiusY: 130 };

function getLongHandleInset(x: number, y: number): number {
  return Math.min(getBoxInset(LONG_HANDLE, 44, x - 480, y), getLength(x - 655, y) - 18);
}

function getLoopHandleInset(x: number, y: number): number {
  return 14 - Math.abs(getBoxInset(LOOP_HANDLE, 60, x, y) - 14);
}

export const VESSELS = {
  plate: {
    radiusX: 402,
    radiusY: 402,
    scale: 1.07,
    rimHeight: 50,
    floorHeight: 32,
    wallWidth: 54,
    gloss: 0.7,
  },
  platter: {
    radiusX: 480,
    radiusY: 385,
    rimHeight: 52,
    floorHeight: 32,
    wallWidth: 60,
    gloss: 0.7,
  },
  'shallow-bowl': {
    radiusX: 402,
    radiusY: 402,
    scale: 1.06,
    rimHeight: 76,
    floorHeight: 32,
    wallWidth: 100,
    gloss: 0.7,
  },
  bowl: { radiusX: 412, radiusY: 412, rimHeight: 104, floorHeight: 44, wallWidth: 84, gloss: 0.75 },
  skillet: {
    radiusX: 408,
    radiusY: 408,
    rimHeight: 84,
    floorHeight: 34,
    wallWidth: 54,
    gloss: 0.5,
    getHandleInset: getLongHandleInset,
  },
  pot: {
    radiusX: 404,
    radiusY: 404,
    rimHeight: 116,
    floorHeight: 62,
    wallWidth: 48,
    gloss: 0.75,
    getHandleInset: getLoopHandleInset,
  },
  'sheet-pan': {
    radiusX: 462,
    radiusY: 372,
    cornerRadius: 44,
    rimHeight: 54,
    floorHeight: 32,
    wallWidth: 36,
    gloss: 0.6,
  },
  'baking-dish': {
    radiusX: 440,
    radiusY: 356,
    cornerRadius: 110,
    rimHeight: 92,
    floorHeight: 44,
    wallWidth: 54,
    gloss: 0.75,
    getHandleInset: (x, y) => getBoxInset(TAB_HANDLE, 46, x, y),
  },
  board: {
    radiusX: 440,
    radiusY: 365,
    cornerRadius: 70,
    rimHeight: 46,
    floorHeight: 46,
    wallWidth: 30,
    gloss: 0.2,
    getHandleInset: getLongHandleInset,
  },
} satisfies Record<string, Vessel>;

export function getVesselInset(vessel: Vessel, x: number, y: number): number {
  return vessel.cornerRadius === undefined
    ? getEllipseInset(vessel, x, y)
    : getBoxInset(vessel, vessel.cornerRadius, x, y);
}

export function getVesselHeight(
  { rimHeight, floorHeight, wallWidth }: Vessel,
  inset: number,
): number {
  const wallHeight = lerp(rimHeight, floorHeight, smoothstep(RIM_RADIUS, wallWidth, inset));
  return wallHeight - RIM_RADIUS * (1 - getDomeHeight(inset / RIM_RADIUS));
}

export function drawVessel(
  canvas: Canvas,
  vessel: Vessel,
  glaze: { color: Color; finish: Finish },
  transform: Transform,
): void {
  const { gloss, getHandleInset } = vessel;
  forEachPixel(
    canvas,
    transform,
    { radiusX: FRAME_SIZE, radiusY: vessel.radiusY },
    (index, x, y) => {
      const inset = getVesselInset(vessel, x, y);
      if (inset > 0) {
        const color = glaze.finish(glaze.color, { x, y }, inset);
        setSurface(canvas, index, { color, height: getVesselHeight(vessel, inset), gloss });
        return;
      }
      const handleInset = getHandleInset?.(x, y) ?? 0;
      if (handleInset <= 0) return;
      const height = vessel.rimHeight - 16 + 12 * getDomeHeight(handleInset / 14);
      setSurface(canvas, index, {
        color: glaze.finish(glaze.color, { x, y }, handleInset),
        height,
        gloss,
      });
    },
  );
}
