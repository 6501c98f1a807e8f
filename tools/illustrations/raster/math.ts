export const FULL_TURN = 2 * Math.PI;

export interface Point {
  x: number;
  y: number;
}

export function clamp(value: number, min: number, max: number): number {
  if (value < min) return min;
  return value > max ? max : value;
}

export function lerp(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Eases from 0 at `start` to 1 at `end`. `start` may be greater than `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = clamp((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns the minimum, rounded off where the values differ by less than `radius`. */
export function smoothMin(first: number, second: number, radius: number): number {
  const overlap = Math.max(radius - Math.abs(first - second), 0) / radius;
  return Math.min(first, second) - (overlap * overlap * radius) / 4;
}

/** Equivalent to `Math.hypot`, which is several times slower in per-pixel loops. */
export function getLength(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

/** Returns the height of a quarter circle: 0 at `fraction` 0, and 1 from `fraction` 1 on. */
export function getDomeHeight(fraction: number): number {
  const remainder = 1 - clamp(fraction, 0, 1);
  return Math.sqrt(1 - remainder * remainder);
}

/** Returns 1 at each multiple of `period`, falling to 0 at a distance of `halfWidth`. */
export function getStripe(value: number, period: number, halfWidth: number): number {
  return smoothstep(halfWidth, 0, Math.abs(value - Math.round(value / period) * period));
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
