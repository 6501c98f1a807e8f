import type { Color } from '../raster/color.ts';
import type { MATERIALS } from './materials.ts';
import type { Shape } from './shapes.ts';

/** A position on a piece, as passed to `paint` and `emboss`. */
export interface Texel {
  /** Scene units from the piece's center, along and across it. */
  x: number;
  y: number;
  /** `x` and `y` normalized to [-1, 1]. */
  u: number;
  v: number;
  /** Scene units from the outline. */
  inset: number;
  /** Coarse and fine noise in about [-1, 1], different for each piece. */
  mottle: number;
  grain: number;
}

/** Describes a kind of piece. Each drawn piece varies at random within this description. */
export interface Food {
  shape: Shape;
  /** In scene units; a plate is 840 across. */
  size: [length: number, width: number, thickness: number];
  colors: [Color, Color];
  material: keyof typeof MATERIALS;
  /** Width of the rounded edge. By default the whole piece is a dome. */
  bevel?: number;
  /** Irregularity of the outline, as a fraction of the width. */
  wobble?: number;
  /** Keeps the exact proportions of `size`, and rests level on the highest point below it. */
  isManufactured?: boolean;
  /** Sideways offset of both ends, in scene units. */
  bend?: number;
  /** Browning, from 0 (none) to 1 (charred). */
  sear?: number;
  /** Color of flecks of seasoning. */
  specks?: Color;
  /** Returns the color of a pattern such as peel, seeds or veins. */
  paint?: (texel: Texel, color: Color) => Color;
  /** Returns a height offset for a pattern such as ridges or a hollow. */
  emboss?: (texel: Texel) => number;
}

export type FoodFamily = Record<string, Food>;
