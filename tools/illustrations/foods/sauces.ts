import type { Color } from '../raster/color.ts';

/** Lengths are in scene units. */
export interface Consistency {
  depth: number;
  bumpHeight: number;
  bumpSize: number;
  /** Strength of the fine lumps relative to the bumps. */
  roughness: number;
  clarity: number;
  gloss: number;
  /** Height of the spiral ridge that the back of a spoon leaves. */
  ridgeHeight?: number;
  /** Browning of the high spots, from 0 to 1. */
  sear?: number;
}

export const CONSISTENCIES = {
  broth: { depth: 5, bumpHeight: 0.8, bumpSize: 70, roughness: 0, clarity: 26, gloss: 0.95 },
  creamy: { depth: 10, bumpHeight: 5, bumpSize: 52, roughness: 0.07, clarity: 7, gloss: 0.85 },
  chunky: { depth: 15, bumpHeight: 5.5, bumpSize: 30, roughness: 0.34, clarity: 7, gloss: 0.85 },
  puree: {
    depth: 24,
    bumpHeight: 2,
    bumpSize: 40,
    roughness: 0.08,
    clarity: 2,
    gloss: 0.55,
    ridgeHeight: 6.5,
  },
  melted: {
    depth: 9,
    bumpHeight: 3.5,
    bumpSize: 36,
    roughness: 0.14,
    clarity: 0,
    gloss: 0.7,
    sear: 0.95,
  },
} satisfies Record<string, Consistency>;

export interface Sauce {
  colors: [Color, Color];
  consistency: keyof typeof CONSISTENCIES;
  /** Color of the fat that separates at the edge and in droplets. */
  oil?: Color;
  specks?: Color;
}

export const SAUCES = {
  tomato: { colors: [0xe8501e, 0xc22c12], consistency: 'chunky', oil: 0xf07c14, specks: 0x94200c },
  'tomato-cream': { colors: [0xf58a44, 0xe6642a], consistency: 'creamy', oil: 0xdc4812 },
  gazpacho: { colors: [0xf26a34, 0xe44c24], consistency: 'creamy', specks: 0xc8341a },
  'red-chile': {
    colors: [0xd8401a, 0xa8220e],
    consistency: 'creamy',
    oil: 0xee6a10,
    specks: 0x6e140a,
  },
  'red-broth': {
    colors: [0xe2541c, 0xc43412],
    consistency: 'broth',
    oil: 0xf58c1c,
    specks: 0x8c1a0a,
  },
  'golden-broth': { colors: [0xe8b654, 0xcc8e34], consistency: 'broth', oil: 0xfbd850 },
  'amber-broth': { colors: [0xe8a238, 0xc87420], consistency: 'broth', oil: 0xf6bc48 },
  'brick-broth': {
    colors: [0xe8843a, 0xd46226],
    consistency: 'creamy',
    oil: 0xf2a21e,
    specks: 0xa83c14,
  },
  'yellow-curry': {
    colors: [0xf8b936, 0xec961e],
    consistency: 'creamy',
    oil: 0xe2680e,
    specks: 0xb05a14,
  },
  'red-curry': {
    colors: [0xf4913a, 0xe46a22],
    consistency: 'creamy',
    oil: 0xd63c0e,
    specks: 0xb8340e,
  },
  'green-curry': {
    colors: [0xd5dc78, 0xb6c454],
    consistency: 'creamy',
    oil: 0x8da622,
    specks: 0x577c20,
  },
  dal: { colors: [0xf9c844, 0xeea628], consistency: 'chunky', specks: 0xfbdf84 },
  'lentil-soup': { colors: [0xf7a83c, 0xee8c28], consistency: 'creamy', specks: 0xfac468 },
  'peanut-stew': { colors: [0xe07e32, 0xc65c20], consistency: 'creamy', oil: 0xc23e0e },
  peanut: { colors: [0xdfa458, 0xc6823a], consistency: 'creamy', specks: 0xa04c1a },
  saag: { colors: [0x689027, 0x3f681c], consistency: 'chunky', oil: 0x9da41e, specks: 0x2b4c15 },
  'green-herb': {
    colors: [0x80a627, 0x517e1c],
    consistency: 'chunky',
    oil: 0xb0b41e,
    specks: 0x2c5215,
  },
  'salsa-verde': { colors: [0xa8b83f, 0x7e9829], consistency: 'chunky', specks: 0x446a1c },
  'pea-soup': { colors: [0xa8c650, 0x86ac38], consistency: 'creamy', specks: 0x669625 },
  'green-puree': { colors: [0xa4c24c, 0x84a838], consistency: 'puree' },
  guacamole: { colors: [0xc6d658, 0x97b637], consistency: 'chunky', specks: 0x598624 },
  'corn-puree': { colors: [0xfddc62, 0xf8c840], consistency: 'puree' },
  hummus: { colors: [0xf8e2ac, 0xeecf8e], consistency: 'puree' },
  'bean-mash': { colors: [0xfaeccb, 0xeed8a8], consistency: 'chunky' },
  'stewed-beans': { colors: [0xd09448, 0xac6a2c], consistency: 'chunky', oil: 0xdcaa28 },
  'black-beans': { colors: [0x54302a, 0x341e1e], consistency: 'creamy' },
  yogurt: { colors: [0xfffdf6, 0xfaf4e4], consistency: 'puree' },
  cream: { colors: [0xfdf3d6, 0xf7e4b6], consistency: 'creamy', oil: 0xf8d468 },
  tahini: { colors: [0xf8e8c4, 0xeed6a4], consistency: 'creamy' },
  'lemon-butter': { colors: [0xfde594, 0xf8d166], consistency: 'creamy', oil: 0xf6be2c },
  'melted-cheese': { colors: [0xfef0bc, 0xfbdc84], consistency: 'melted' },
  cheddar: { colors: [0xfdc23a, 0xf7a420], consistency: 'creamy' },
  mustard: { colors: [0xeebc38, 0xd89e24], consistency: 'creamy', specks: 0x8c5418 },
  gravy: { colors: [0xf0c47c, 0xdca252], consistency: 'creamy', specks: 0x6e4420 },
  'brown-sauce': {
    colors: [0xbc5e18, 0x8c380c],
    consistency: 'creamy',
    oil: 0xd8841e,
    specks: 0x54240e,
  },
  'brown-butter': {
    colors: [0xe09c30, 0xbc6e1c],
    consistency: 'broth',
    oil: 0xf4bc38,
    specks: 0x62300e,
  },
  'amber-glaze': { colors: [0xe88a20, 0xbe5a12], consistency: 'broth' },
  soy: { colors: [0x742c0a, 0x421606], consistency: 'broth', oil: 0xbc7420 },
  barbecue: { colors: [0xa02c0c, 0x701806], consistency: 'creamy' },
  buffalo: { colors: [0xf8741e, 0xe65214], consistency: 'creamy' },
  'carrot-ginger': { colors: [0xfca030, 0xf4801c], consistency: 'chunky' },
  'olive-oil': { colors: [0xe8c42c, 0xcca81e], consistency: 'broth' },
  'chile-oil': {
    colors: [0xe24a10, 0xb8260a],
    consistency: 'broth',
    oil: 0xf27c12,
    specks: 0x6a1208,
  },
  balsamic: { colors: [0x4e2216, 0x30140e], consistency: 'creamy' },
  lingonberry: { colors: [0xcc1e34, 0x8e1024], consistency: 'chunky' },
  'meat-sauce': {
    colors: [0xcc4a1c, 0x9c2c10],
    consistency: 'chunky',
    oil: 0xe06c14,
    specks: 0x64240e,
  },
  'tomato-soup': { colors: [0xf0602a, 0xdc441c], consistency: 'creamy' },
  ketchup: { colors: [0xd42c14, 0xac1a0c], consistency: 'creamy' },
  'sweet-and-sour': { colors: [0xf0561a, 0xd0320e], consistency: 'broth' },
  romesco: { colors: [0xec7030, 0xd4501e], consistency: 'chunky', specks: 0xf4c080 },
  'cherry-sauce': { colors: [0x8c1424, 0x560c18], consistency: 'broth' },
  teriyaki: { colors: [0xa04a12, 0x6c2a0a], consistency: 'broth' },
  'maple-syrup': { colors: [0xd47c1c, 0xac5410], consistency: 'broth' },
  'brown-gravy': { colors: [0xac6c30, 0x84481c], consistency: 'creamy', specks: 0x4c2810 },
  'japanese-curry': { colors: [0xbc7624, 0x965216], consistency: 'creamy' },
  korma: { colors: [0xf8d488, 0xecb45c], consistency: 'creamy', oil: 0xf0a428 },
  'cheese-sauce': { colors: [0xfdd468, 0xf8bc40], consistency: 'creamy' },
  'coconut-broth': { colors: [0xfdf4dc, 0xf4e4bc], consistency: 'broth', oil: 0xf6c050 },
  mayonnaise: { colors: [0xfff8e0, 0xfcefc8], consistency: 'creamy' },
  porridge: { colors: [0xfdf6e2, 0xf4e8c8], consistency: 'chunky' },
} satisfies Record<string, Sauce>;
