import type { Color } from '../raster/color.ts';

export interface Noodle {
  width: number;
  thickness: number;
  colors: [Color, Color];
  /** Amplitude of the crimp, in scene units. */
  waviness?: number;
}

export const NOODLES = {
  spaghetti: { width: 12.5, thickness: 6.5, colors: [0xfbdc8a, 0xf3c666] },
  bucatini: { width: 16, thickness: 8, colors: [0xfde08a, 0xf8cc5c] },
  linguine: { width: 17, thickness: 5.5, colors: [0xfde7a6, 0xf6d47e] },
  'wheat-noodles': { width: 12, thickness: 6, colors: [0xfbe6b0, 0xf1d08a], waviness: 5 },
  udon: { width: 23, thickness: 11, colors: [0xfbf0d6, 0xf2deb4] },
  soba: { width: 11, thickness: 5, colors: [0xdcbc8c, 0xc09a68] },
  'glass-noodles': { width: 10, thickness: 5, colors: [0xdba45e, 0xb97836], waviness: 2 },
  'rice-noodles': { width: 19, thickness: 5, colors: [0xfffaee, 0xf6ecd4] },
  vermicelli: { width: 8, thickness: 4, colors: [0xfffdf6, 0xf8f1df] },
  fettuccine: { width: 26, thickness: 5.5, colors: [0xfde7a6, 0xf6d47e] },
  ramen: { width: 11, thickness: 6, colors: [0xfde48c, 0xf6cc5c], waviness: 8 },
} satisfies Record<string, Noodle>;
