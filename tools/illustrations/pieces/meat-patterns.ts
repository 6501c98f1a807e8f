import { mixColors, type Color } from '../raster/color.ts';
import { smoothstep } from '../raster/math.ts';
import { getNoise } from '../raster/noise.ts';
import type { Food, Texel } from './food.ts';
import { brownColor } from './patterns.ts';

const FAT_CAP_WIDTH = 29;

/** Returns 1 in the creases between muscle bundles, which run diagonally across a piece. */
function getCreases({ x, y, mottle }: Texel): number {
  const noise = getNoise((x + 0.6 * y) / 30 + 0.35 * mottle, (y - 0.6 * x) / 130);
  return smoothstep(0.2, 0, Math.abs(noise)) * smoothstep(-0.45, 0.25, mottle);
}

export function embossCreases(texel: Texel): number {
  return 4.5 * texel.mottle - 2.8 * getCreases(texel);
}

/** Browns the rim, where meat caramelizes first. */
export function paintSearedRim({ inset, mottle, grain }: Texel, color: Color): Color {
  const rim = smoothstep(17, 3, inset + 7 * grain) * smoothstep(-0.5, 0.3, mottle);
  return mixColors(color, brownColor(color, 1.15), 0.85 * rim);
}

/**
 * Defines a slice that shows its cut face, in the food's colors, beside a band of `crust` along +y.
 * `crustStart` is the `v` at which the band begins, and `cookedColor` lies just under the crust.
 */
export function defineCutFace(
  crust: [Color, Color],
  cookedColor: Color,
  crustStart: number,
): Pick<Food, 'paint' | 'emboss'> {
  const getCrust = ({ v, inset, grain }: Texel): number =>
    Math.max(
      smoothstep(6, 2, inset + 3 * grain),
      smoothstep(crustStart, crustStart + 0.12, v + 0.12 * grain),
    );
  return {
    paint: (texel, color) => {
      const { v, inset, grain, mottle } = texel;
      const doneness = Math.max(
        smoothstep(22, 5, inset + 4 * grain),
        smoothstep(crustStart - 0.35, crustStart, v),
      );
      const face = mixColors(color, cookedColor, doneness + 0.3 * getCreases(texel));
      return mixColors(face, mixColors(...crust, 0.45 + 0.7 * (grain + mottle)), getCrust(texel));
    },
    emboss: (texel) => 8 * texel.v - 0.9 * getCreases(texel) + 2 * texel.grain * getCrust(texel),
  };
}

/** Defines a chop: a seared eye of meat, with a seam and a cap of rendered fat along its +y edge. */
export function defineChop(sear: number): Pick<Food, 'paint' | 'emboss'> {
  const getSeamDistance = ({ v, u, inset, mottle }: Texel): number =>
    inset - FAT_CAP_WIDTH * smoothstep(-0.5, 0.4, v + 0.5 * u) + 5 * mottle + 5;
  return {
    paint: (texel, color) => {
      const { mottle, grain } = texel;
      const distance = getSeamDistance(texel);
      const crust = sear + 0.8 * mottle + 0.35 * grain + 0.45 * smoothstep(26, 0, distance);
      const meat = mixColors(color, brownColor(color, crust), 0.95 - 0.5 * getCreases(texel));
      const fat = brownColor(0xf4d098, 0.56 + 0.4 * mottle + 0.2 * grain);
      return mixColors(meat, fat, smoothstep(2, -4, distance));
    },
    emboss: (texel) =>
      embossCreases(texel) - 5 * smoothstep(8, 0, Math.abs(getSeamDistance(texel))),
  };
}
