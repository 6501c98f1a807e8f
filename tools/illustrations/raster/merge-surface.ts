import { getClarity, getColor, getHeight, setSurface } from './canvas.ts';
import type { Canvas, Surface } from './canvas.ts';
import { mixColors } from './color.ts';
import { smoothMin, smoothstep } from './math.ts';

/** How far below a solid a new surface may lie and still replace it, in scene units. */
const DEPTH_BIAS = 4;
const MENISCUS_HEIGHT = 7;
const OPACITY_AT_LIQUID_LEVEL = 0.5;

/** Writes `surface` with a depth test. In a liquid it fades with depth and raises a meniscus. */
export function mergeSurface(
  canvas: Canvas,
  index: number,
  surface: Surface,
  depthBias = DEPTH_BIAS,
): void {
  const currentHeight = getHeight(canvas, index);
  const clearance = surface.height - currentHeight;
  const clarity = getClarity(canvas, index);
  if (clarity === 0 || clearance > MENISCUS_HEIGHT) {
    if (clearance > -depthBias) setSurface(canvas, index, surface);
    return;
  }
  const opacity =
    OPACITY_AT_LIQUID_LEVEL * smoothstep(-clarity, 0, clearance) +
    (1 - OPACITY_AT_LIQUID_LEVEL) * smoothstep(0, MENISCUS_HEIGHT, clearance);
  canvas.colors[index] = mixColors(getColor(canvas, index), surface.color, opacity);
  canvas.heights[index] = -smoothMin(-currentHeight, -surface.height, MENISCUS_HEIGHT);
}
