import type { Canvas } from './canvas.ts';

/** Box-blurs each row and writes it as a column, so that two calls blur both axes. */
function blurAndTranspose(
  source: Float32Array,
  target: Float32Array,
  size: number,
  radius: number,
): void {
  const weight = 1 / (2 * radius + 1);
  for (let row = 0; row < size; row++) {
    const start = row * size;
    let sum = (source[start] ?? 0) * (radius + 1);
    for (let column = 0; column < radius; column++) sum += source[start + column] ?? 0;
    for (let column = 0; column < size; column++) {
      sum += source[start + Math.min(column + radius, size - 1)] ?? 0;
      sum -= source[start + Math.max(column - radius - 1, 0)] ?? 0;
      target[column * size + row] = sum * weight;
    }
  }
}

/** Returns the height buffer under a tent filter. `radius` is in scene units. */
export function blurHeights(canvas: Canvas, radius: number): Float32Array {
  const pixelRadius = Math.round(radius * canvas.pixelsPerUnit);
  const blurred = canvas.heights.slice();
  const transposed = new Float32Array(blurred.length);
  for (let pass = 0; pass < 2; pass++) {
    blurAndTranspose(blurred, transposed, canvas.size, pixelRadius);
    blurAndTranspose(transposed, blurred, canvas.size, pixelRadius);
  }
  return blurred;
}
