import type { Color } from './color.ts';
import { clamp, type Point } from './math.ts';

/** The frame's side in scene units. The origin is its center, and y points down. */
export const FRAME_SIZE = 1000;

/** An unlit overhead view: one surface per pixel, stored as parallel row-major buffers. */
export interface Canvas {
  size: number;
  pixelsPerUnit: number;
  colors: Int32Array;
  heights: Float32Array;
  glosses: Float32Array;
  clarities: Float32Array;
}

export interface Surface {
  color: Color;
  /** In scene units. */
  height: number;
  /** Strength of the specular highlight, from 0 to 1. */
  gloss: number;
  /** For a liquid, the depth in scene units down to which submerged food is visible. */
  clarity?: number;
}

/** A local coordinate system. `angle` is in radians, clockwise. */
export interface Transform extends Point {
  angle: number;
  scale: number;
}

export const IDENTITY: Transform = { x: 0, y: 0, angle: 0, scale: 1 };

/** Half the size of a rectangle or ellipse along its local x and y axes. */
export interface Extent {
  radiusX: number;
  radiusY: number;
}

export function createCanvas(size: number): Canvas {
  return {
    size,
    pixelsPerUnit: size / FRAME_SIZE,
    colors: new Int32Array(size * size),
    heights: new Float32Array(size * size),
    glosses: new Float32Array(size * size),
    clarities: new Float32Array(size * size),
  };
}

export function transformPoint(transform: Transform, x: number, y: number): Point {
  const cosine = Math.cos(transform.angle) * transform.scale;
  const sine = Math.sin(transform.angle) * transform.scale;
  return { x: transform.x + x * cosine - y * sine, y: transform.y + x * sine + y * cosine };
}

export function composeTransforms(parent: Transform, child: Transform): Transform {
  const { x, y } = transformPoint(parent, child.x, child.y);
  return { x, y, angle: parent.angle + child.angle, scale: parent.scale * child.scale };
}

function toPixel(canvas: Canvas, coordinate: number): number {
  const pixel = Math.floor((coordinate + FRAME_SIZE / 2) * canvas.pixelsPerUnit);
  return clamp(pixel, 0, canvas.size - 1);
}

export function getPixelIndex(canvas: Canvas, point: Point): number {
  return toPixel(canvas, point.y) * canvas.size + toPixel(canvas, point.x);
}

export function getHeight(canvas: Canvas, index: number): number {
  return canvas.heights[index] ?? 0;
}

export function getColor(canvas: Canvas, index: number): Color {
  return canvas.colors[index] ?? 0;
}

export function getClarity(canvas: Canvas, index: number): number {
  return canvas.clarities[index] ?? 0;
}

export function setSurface(canvas: Canvas, index: number, surface: Surface): void {
  canvas.colors[index] = surface.color;
  canvas.heights[index] = surface.height;
  canvas.glosses[index] = surface.gloss;
  canvas.clarities[index] = surface.clarity ?? 0;
}

/** Calls `visit` with the index and local coordinates of each pixel in a transformed rectangle. */
export function forEachPixel(
  canvas: Canvas,
  transform: Transform,
  { radiusX, radiusY }: Extent,
  visit: (index: number, x: number, y: number) => void,
): void {
  const { x: centerX, y: centerY, angle, scale } = transform;
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const boundX = (Math.abs(cosine) * radiusX + Math.abs(sine) * radiusY) * scale;
  const boundY = (Math.abs(sine) * radiusX + Math.abs(cosine) * radiusY) * scale;
  const firstColumn = toPixel(canvas, centerX - boundX);
  const lastColumn = toPixel(canvas, centerX + boundX);
  const lastRow = toPixel(canvas, centerY + boundY);
  for (let row = toPixel(canvas, centerY - boundY); row <= lastRow; row++) {
    const offsetY = ((row + 0.5) / canvas.pixelsPerUnit - FRAME_SIZE / 2 - centerY) / scale;
    for (let column = firstColumn; column <= lastColumn; column++) {
      const offsetX = ((column + 0.5) / canvas.pixelsPerUnit - FRAME_SIZE / 2 - centerX) / scale;
      const x = offsetX * cosine + offsetY * sine;
      const y = offsetY * cosine - offsetX * sine;
      if (Math.abs(x) <= radiusX && Math.abs(y) <= radiusY) visit(row * canvas.size + column, x, y);
    }
  }
}
