import { blurHeights } from './blur.ts';
import { getColor, getHeight, type Canvas } from './canvas.ts';
import { getBlue, getGreen, getRed } from './color.ts';
import { clamp, getLength, lerp, smoothstep } from './math.ts';

/** Unit vectors toward a window at the upper left, and halfway between it and the camera. */
const LIGHT = { x: -0.44, y: -0.52, z: 0.732 };
const HALFWAY = { x: -0.236, y: -0.279, z: 0.931 };
/** The surface slope that mirrors a small overhead lamp, which makes level sauces glisten. */
const LAMP_SLOPE = { x: 0.03, y: 0.19 };
const AMBIENT_INTENSITY = 0.39;
const DIRECT_INTENSITY = 0.95;
/** Weight of the S-shaped tone curve. */
const CONTRAST = 0.16;
/** Contact shadows, shadows between pieces, and the shadows of mounds and vessels. */
const SHADOW_SCALES = [
  { radius: 2.5, strength: 0.42 },
  { radius: 8, strength: 0.56 },
  { radius: 27, strength: 0.7 },
];

/** Returns the fraction of light that reaches each pixel past higher surfaces toward the window. */
function computeVisibility(canvas: Canvas): Float32Array {
  const { size } = canvas;
  const visibility = new Float32Array(size * size).fill(1);
  for (const { radius, strength } of SHADOW_SCALES) {
    const blurred = blurHeights(canvas, radius);
    const offset = Math.round(0.8 * radius * canvas.pixelsPerUnit);
    for (let row = 0; row < size; row++) {
      const occluderRowStart = Math.max(row - offset, 0) * size;
      for (let column = 0; column < size; column++) {
        const index = row * size + column;
        const occluderHeight = blurred[occluderRowStart + Math.max(column - offset, 0)] ?? 0;
        const slope = Math.max(0, occluderHeight - getHeight(canvas, index)) / radius;
        const occlusion = (slope * slope) / (slope * slope + 0.4 * slope + 0.25);
        visibility[index] = (visibility[index] ?? 0) * (1 - strength * occlusion);
      }
    }
  }
  return visibility;
}

/** Uses the smaller one-sided difference, so that a step between two pieces is not lit as a wall. */
function getSlope(canvas: Canvas, index: number, stride: number): number {
  const height = getHeight(canvas, index);
  const backward = height - getHeight(canvas, Math.max(index - stride, 0));
  const forward = getHeight(canvas, Math.min(index + stride, canvas.heights.length - 1)) - height;
  return (Math.abs(backward) < Math.abs(forward) ? backward : forward) * canvas.pixelsPerUnit;
}

/**
 * Shades one 8-bit channel with a gamma of 2. `bounce` returns light to shadows in proportion to
 * the albedo, which keeps them saturated like translucent food instead of gray.
 */
function shadeChannel(value: number, light: number, bounce: number, highlight: number): number {
  const albedo = (value * value) / (255 * 255);
  const diffuse = (albedo * light) / (1 - bounce * albedo * (1 - light));
  const encoded = Math.sqrt(diffuse + highlight * (1 - diffuse));
  return 255 * lerp(encoded, smoothstep(0, 1, encoded), CONTRAST);
}

function getHighlight(gloss: number, slopeX: number, slopeY: number, normalZ: number): number {
  const alignment = (HALFWAY.z - slopeX * HALFWAY.x - slopeY * HALFWAY.y) * normalZ;
  const sheen = 0.05 * smoothstep(0.92, 1, alignment);
  const windowGlint = 0.7 * smoothstep(0.987, 0.999, alignment);
  const lampGlint =
    0.42 * smoothstep(0.07, 0.01, getLength(slopeX - LAMP_SLOPE.x, slopeY - LAMP_SLOPE.y));
  return gloss * (sheen + gloss * gloss * (windowGlint + gloss * lampGlint));
}

/** Lights the canvas and returns its pixels as RGB bytes. */
export function lightCanvas(canvas: Canvas): Uint8ClampedArray {
  const visibilities = computeVisibility(canvas);
  const pixels = new Uint8ClampedArray(3 * visibilities.length);
  for (let index = 0; index < visibilities.length; index++) {
    const slopeX = getSlope(canvas, index, 1);
    const slopeY = getSlope(canvas, index, canvas.size);
    const normalZ = 1 / Math.sqrt(slopeX * slopeX + slopeY * slopeY + 1);
    const incidence = (LIGHT.z - slopeX * LIGHT.x - slopeY * LIGHT.y) * normalZ;
    const visibility = visibilities[index] ?? 0;
    const light = (AMBIENT_INTENSITY + DIRECT_INTENSITY * clamp(incidence, 0, 1)) * visibility;
    const warmth = Math.max(0, 1 - light);
    const gloss = canvas.glosses[index] ?? 0;
    const highlight = getHighlight(gloss, slopeX, slopeY, normalZ) * visibility * visibility;
    const color = getColor(canvas, index);
    pixels[3 * index] = shadeChannel(getRed(color), light, 0.62, highlight);
    pixels[3 * index + 1] = shadeChannel(
      getGreen(color),
      light * (1 - 0.14 * warmth),
      0.56,
      0.96 * highlight,
    );
    pixels[3 * index + 2] = shadeChannel(
      getBlue(color),
      light * (1 - 0.36 * warmth),
      0.46,
      0.88 * highlight,
    );
  }
  return pixels;
}
