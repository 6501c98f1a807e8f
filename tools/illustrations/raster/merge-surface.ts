import { getClarity, getColor, getHeight, setSurface } from './canvas.ts';
import type { Canvas, Surface } from './canvas.ts';
import { coatColor } from './color.ts';
import { lerp, smoothMin, smoothstep } from './math.ts';

/** How far below a solid a new surface may lie and still replace it, in scene units. */
const DEPTH_BIAS = 4;
const MENISCUS_HEIGHT = 7;
const STAIN_HEIGHT = 13;
const COVERAGE_AT_LIQUID_LEVEL = 0.42;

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
  if (clarity === 0) {
    if (clearance > -depthBias) setSurface(canvas, index, surface);
    return;
  }
  const coverage =
    clearance < 0
      ? lerp(COVERAGE_AT_LIQUID_LEVEL, 1, smoothstep(0, -clarity, clearance))
      : COVERAGE_AT_LIQUID_LEVEL * smoothstep(STAIN_HEIGHT, 0, clearance);
  surface.color = coatColor(surface.color, getColor(canvas, index), coverage);
  surface.height = -smoothMin(-currentHeight, -surface.height, MENISCUS_HEIGHT);
  if (clearance < MENISCUS_HEIGHT) {
    surface.clarity = clarity;
    surface.gloss = canvas.glosses[index] ?? 0;
  }
  setSurface(canvas, index, surface);
}
