import { forEachPixel, getHeight, getPixelIndex, type Canvas } from './canvas.ts';
import type { Color } from './color.ts';
import { clamp, getDomeHeight, getLength, lerp, type Point } from './math.ts';
import { mergeSurface } from './merge-surface.ts';

export interface StrandPoint extends Point {
  radius: number;
  /** Offset from the supporting surface. A negative value tucks the strand under its neighbors. */
  lift: number;
  color: Color;
}

/** A flexible tube or ribbon, such as a noodle or a line of sauce. */
export interface Strand {
  points: StrandPoint[];
  thickness: number;
  gloss: number;
  /** The number of points on each side over which the strand bridges gaps. */
  stiffness: number;
}

interface Vertex extends StrandPoint {
  height: number;
}

function drapeStrand(canvas: Canvas, { points, stiffness }: Strand): Vertex[] {
  const getWindow = (values: number[], index: number): number[] =>
    values.slice(Math.max(0, index - stiffness), index + stiffness + 1);
  const smoothValues = (values: number[]): number[] =>
    values
      .map((_, index) => getWindow(values, index))
      .map((window) => window.reduce((sum, value) => sum + value) / window.length);
  const supports = points.map((point) => getHeight(canvas, getPixelIndex(canvas, point)));
  const peaks = supports.map((_, index) => Math.max(...getWindow(supports, index)));
  const heights = smoothValues(smoothValues(peaks));
  return points.map((point, index) => ({ ...point, height: (heights[index] ?? 0) + point.lift }));
}

function drawSegment(canvas: Canvas, strand: Strand, start: Vertex, end: Vertex): void {
  const length = getLength(end.x - start.x, end.y - start.y);
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  const transform = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2, angle, scale: 1 };
  const maxRadius = Math.max(start.radius, end.radius);
  // The overlap closes the gap between two segments on the outside of a curve.
  const extent = { radiusX: length / 2 + 0.3 * maxRadius, radiusY: maxRadius };
  forEachPixel(canvas, transform, extent, (index, x, y) => {
    const fraction = x / length + 0.5;
    const radius = lerp(start.radius, end.radius, clamp(fraction, 0, 1));
    const inset = radius - Math.abs(y);
    if (inset <= 0) return;
    const profile = getDomeHeight(inset / Math.min(radius, 1.2 * strand.thickness));
    const height = lerp(start.height, end.height, fraction) + strand.thickness * profile;
    mergeSurface(canvas, index, { color: start.color, height, gloss: strand.gloss }, 1);
  });
}

/** Drapes all `strands` over the current surface before drawing any, so that they lie side by side. */
export function drawStrands(canvas: Canvas, strands: Strand[]): void {
  const draped = strands.map((strand) => ({ strand, vertices: drapeStrand(canvas, strand) }));
  for (const { strand, vertices } of draped) {
    vertices.forEach((start, index) => {
      const end = vertices[index + 1];
      if (end) drawSegment(canvas, strand, start, end);
    });
  }
}
