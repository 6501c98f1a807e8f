import { getLength, lerp } from './math.ts';
import { createRandom } from './random.ts';

const LATTICE_SIZE = 64;
const LATTICE_MASK = LATTICE_SIZE - 1;
const random = createRandom('noise');
/** One random vector per lattice point, stored as x, y pairs. */
const VECTORS = Float32Array.from({ length: 2 * LATTICE_SIZE ** 2 }, () => random(-1, 1));

function getVectorIndex(column: number, row: number): number {
  return 2 * ((row & LATTICE_MASK) * LATTICE_SIZE + (column & LATTICE_MASK));
}

function getDotProduct(index: number, x: number, y: number): number {
  return (VECTORS[index] ?? 0) * x + (VECTORS[index + 1] ?? 0) * y;
}

/** Returns gradient noise in about [-1, 1], with features one unit across. */
export function getNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const offsetX = x - column;
  const offsetY = y - row;
  const weightX = offsetX * offsetX * (3 - 2 * offsetX);
  const weightY = offsetY * offsetY * (3 - 2 * offsetY);
  const topLeft = getDotProduct(getVectorIndex(column, row), offsetX, offsetY);
  const topRight = getDotProduct(getVectorIndex(column + 1, row), offsetX - 1, offsetY);
  const bottomLeft = getDotProduct(getVectorIndex(column, row + 1), offsetX, offsetY - 1);
  const bottomRight = getDotProduct(getVectorIndex(column + 1, row + 1), offsetX - 1, offsetY - 1);
  return (
    2 * lerp(lerp(topLeft, topRight, weightX), lerp(bottomLeft, bottomRight, weightX), weightY)
  );
}

/** Sums three octaves of noise, each rotated to hide the lattice. */
export function getFractalNoise(x: number, y: number): number {
  return (
    0.75 * getNoise(x, y) +
    0.38 * getNoise(1.7 * x + 1.3 * y, 1.7 * y - 1.3 * x) +
    0.18 * getNoise(4.2 * x - 1.9 * y, 4.2 * y + 1.9 * x)
  );
}

/**
 * Returns a pattern of round dots of random size: 1 at a dot's center and 0 outside.
 * `density` is the fraction of unit cells that hold a dot.
 */
export function getDots(x: number, y: number, density: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const rank = ((VECTORS[getVectorIndex(column + 17, row + 29)] ?? 0) + 1) / 2;
  if (rank >= density) return 0;
  const index = getVectorIndex(column, row);
  const radius = lerp(0.1, 0.36, (rank / density) ** 2);
  const centerX = column + 0.5 + (VECTORS[index] ?? 0) * (0.5 - radius);
  const centerY = row + 0.5 + (VECTORS[index + 1] ?? 0) * (0.5 - radius);
  return Math.max(0, 1 - getLength(x - centerX, y - centerY) / radius);
}
