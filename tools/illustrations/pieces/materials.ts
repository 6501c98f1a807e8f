/** The fine texture of a food's surface. Lengths are in scene units. */
export interface Material {
  gloss: number;
  bumpHeight: number;
  bumpSize: number;
  /** Elongates the bumps along the piece, as muscle or plant fibers do. */
  stretch?: number;
  /** Folds the noise into rounded lumps with sharp creases. */
  isLumpy?: boolean;
  /** Opacity of a coat of sauce, 1 by default. A lower value keeps the sear visible. */
  coatOpacity?: number;
}

export const MATERIALS = {
  polished: { gloss: 0.9, bumpHeight: 0, bumpSize: 60 },
  matte: { gloss: 0.2, bumpHeight: 0, bumpSize: 60 },
  skin: { gloss: 0.95, bumpHeight: 0.7, bumpSize: 30 },
  blistered: { gloss: 0.9, bumpHeight: 2.2, bumpSize: 20, stretch: 1.8 },
  smooth: { gloss: 0.6, bumpHeight: 0.4, bumpSize: 24 },
  juicy: { gloss: 0.8, bumpHeight: 0.9, bumpSize: 10 },
  sliced: { gloss: 0.6, bumpHeight: 0.35, bumpSize: 8 },
  roasted: { gloss: 0.6, bumpHeight: 1.6, bumpSize: 18 },
  meat: { gloss: 0.93, bumpHeight: 2.4, bumpSize: 18, stretch: 1.6, coatOpacity: 0.7 },
  carved: { gloss: 0.96, bumpHeight: 1.3, bumpSize: 14, coatOpacity: 0.6 },
  fibrous: { gloss: 0.75, bumpHeight: 1.8, bumpSize: 8, stretch: 6 },
  ground: { gloss: 0.88, bumpHeight: 3, bumpSize: 22, isLumpy: true },
  breaded: { gloss: 0.4, bumpHeight: 2.6, bumpSize: 14, isLumpy: true },
  floret: { gloss: 0.3, bumpHeight: 2.6, bumpSize: 10, isLumpy: true },
  crumbly: { gloss: 0.2, bumpHeight: 1.9, bumpSize: 12 },
  porous: { gloss: 0.15, bumpHeight: 0.7, bumpSize: 7 },
  dough: { gloss: 0.25, bumpHeight: 2, bumpSize: 34 },
  leaf: { gloss: 0.5, bumpHeight: 2, bumpSize: 28 },
  wilted: { gloss: 0.7, bumpHeight: 4, bumpSize: 18, stretch: 2.6 },
  creamy: { gloss: 0.62, bumpHeight: 3, bumpSize: 42 },
} satisfies Record<string, Material>;
