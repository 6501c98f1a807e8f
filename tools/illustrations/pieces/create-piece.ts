import type { Surface } from '../raster/canvas.ts';
import { coatColor, mixColors, type Color } from '../raster/color.ts';
import type { Piece } from '../raster/draw-piece.ts';
import { getDomeHeight, getLength, lerp, smoothstep } from '../raster/math.ts';
import { getDots, getFractalNoise, getNoise } from '../raster/noise.ts';
import type { Random } from '../raster/random.ts';
import type { Food, Texel } from './food.ts';
import { MATERIALS, type Material } from './materials.ts';
import { brownColor } from './patterns.ts';

const DEFAULT_WOBBLE = 0.05;
const COATED_GLOSS = 0.96;
const TOPPING_DEPTH = 7;

/** The colors of a sauce that a piece was tossed in, and of one that was spooned over it. */
interface SauceColors {
  coat?: Color;
  topping?: Color;
}

function getGrain({ bumpSize, stretch = 1, isLumpy }: Material, x: number, y: number): number {
  const noise = getFractalNoise(x / (bumpSize * stretch), y / bumpSize);
  return isLumpy ? 2.6 * Math.abs(noise) - 0.65 : noise;
}

/** Applies the pattern, sauce, browning and seasoning to `baseColor`, in that order. */
function finishColor(
  food: Food,
  texel: Texel,
  baseColor: Color,
  profile: number,
  coat?: Color,
): Color {
  const { x, y, mottle, grain } = texel;
  let color = food.paint?.(texel, baseColor) ?? baseColor;
  if (coat !== undefined) {
    // Sauce runs off the high points and gathers low down.
    const coverage = 1.02 - 0.56 * profile - 0.42 * mottle - 0.34 * grain;
    const { coatOpacity = 1 }: Material = MATERIALS[food.material];
    color = coatColor(color, coat, coatOpacity * coverage);
  }
  if (food.sear) {
    const panContact = 0.25 + 0.75 * smoothstep(0.45, 0.95, profile);
    color = brownColor(
      color,
      (food.sear + (0.3 + food.sear) * (0.85 * mottle + 0.5 * grain)) * panContact,
    );
  }
  if (food.specks === undefined) return color;
  return mixColors(color, food.specks, 3 * getDots(x / 10 + 0.5 * grain, y / 10 + mottle, 0.36));
}

/** Covers the middle of a piece with a thick sauce. `smoothHeight` excludes the piece's relief. */
function applyTopping(
  surface: Surface,
  texel: Texel,
  topping: Color,
  smoothHeight: number,
): Surface {
  const inset = 0.82 + 0.3 * texel.mottle - getLength(texel.u - 0.15, texel.v - 0.15);
  if (inset <= 0) return surface;
  const depth = getDomeHeight(inset / 0.2);
  return {
    color: coatColor(surface.color, topping, depth * (0.9 - 0.22 * texel.grain)),
    height: lerp(surface.height, smoothHeight + TOPPING_DEPTH + 5 * texel.mottle, 0.65 * depth),
    gloss: COATED_GLOSS,
  };
}

/** Creates one random piece of `food`. */
export function createPiece(
  food: Food,
  random: Random,
  { coat, topping }: SauceColors = {},
): Piece {
  const [length, width, thickness] = food.size;
  const aspect = food.isManufactured ? 1 : random(0.95, 1.05);
  const [radiusX, radiusY] = [(length * aspect) / 2, width / aspect / 2];
  const { getInset, getProfile } = food.shape({ radiusX, radiusY }, random);
  const material: Material = MATERIALS[food.material];
  const gloss = coat === undefined ? material.gloss : COATED_GLOSS;
  const bevel = food.bevel ?? Math.min(radiusX, radiusY);
  const bevelFraction = Math.min(0.7, bevel / thickness);
  const wobble = (food.wobble ?? DEFAULT_WOBBLE) * width;
  const wobbleSize = 0.31 * (length + width);
  const mottleSize = Math.min(52, wobbleSize);
  const bend = (food.bend ?? 0) * random(0.5, 1.2);
  const [seedX, seedY, tone] = [random(0, 4000), random(0, 4000), random(0.1, 0.9)];
  return {
    radiusX: radiusX + 0.7 * wobble,
    radiusY: radiusY + 0.7 * wobble + Math.abs(bend) / 2,
    thickness,
    isLevel: food.isManufactured,
    getSurface: (localX, localY) => {
      const [noiseX, noiseY] = [localX + seedX, localY + seedY];
      const bendOffset = bend * ((localX * localX) / (radiusX * radiusX) - 0.5);
      const x = localX + wobble * getNoise(noiseX / wobbleSize, noiseY / wobbleSize);
      const y = localY + wobble * getNoise(noiseY / wobbleSize, noiseX / wobbleSize) + bendOffset;
      const inset = getInset(x, y);
      if (inset <= 0) return undefined;
      const mottle = getNoise(noiseX / mottleSize, noiseY / mottleSize);
      const grain = getGrain(material, x + seedX, y + seedY);
      const texel = { x, y, u: x / radiusX, v: y / radiusY, inset, mottle, grain };
      const profile = getProfile?.(x, y) ?? 1 - bevelFraction * (1 - getDomeHeight(inset / bevel));
      const relief = material.bumpHeight * (grain + mottle) + (food.emboss?.(texel) ?? 0);
      const baseColor = mixColors(
        food.colors[0],
        food.colors[1],
        tone + 0.5 * mottle + 0.3 * grain,
      );
      const color = finishColor(food, texel, baseColor, profile, coat);
      const surface = { color, height: thickness * profile + relief, gloss };
      return topping === undefined
        ? surface
        : applyTopping(surface, texel, topping, thickness * profile);
    },
  };
}
