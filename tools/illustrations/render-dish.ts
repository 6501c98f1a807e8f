import sharp, { type Sharp } from 'sharp';
import type { Composition } from './composition/composition.ts';
import { drawLayers } from './layers/draw-layers.ts';
import { createCanvas, type Transform } from './raster/canvas.ts';
import { lightCanvas } from './raster/lighting.ts';
import { toRadians } from './raster/math.ts';
import { createRandom, type Random } from './raster/random.ts';
import { drawBackdrop, TEXTURES } from './table/backdrops.ts';
import { FINISHES } from './table/finishes.ts';
import { drawNapkin, NAPKIN_PATTERNS } from './table/napkins.ts';
import { PALETTE } from './table/palette.ts';
import { PROPS } from './composition/props.ts';
import { drawVessel, VESSELS, type Vessel } from './table/vessels.ts';

const NAPKIN_DISTANCE = 450;
const PROP_DISTANCE = 548;
/** Degrees from the napkin's corner to each prop's: the first prop lies on the napkin. */
const PROP_DIRECTIONS = [0, 180, 90, 270];

/** Returns the coordinate system at `distance` from the center whose -y axis points back at it. */
function getCornerTransform(degrees: number, distance: number): Transform {
  const direction = toRadians(degrees);
  return {
    x: Math.cos(direction) * distance,
    y: Math.sin(direction) * distance,
    angle: direction - Math.PI / 2,
    scale: 1,
  };
}

/** Returns the direction of a corner that a vessel rotated by `angle` degrees leaves free. */
function pickNapkinDirection(angle: number, random: Random): number {
  if (angle === 0) return 45 + 90 * Math.floor(random(0, 4));
  return Math.sign(angle) * 116 + angle / 2;
}

/** Renders a square image of `size` pixels. The same `seed` gives the same layout at every size. */
export function renderDish(composition: Composition, seed: string, size: number): Sharp {
  const {
    backdrop,
    napkin,
    vessel: { type, color, finish, angle = 0 },
    props,
    layers,
  } = composition;
  const canvas = createCanvas(size);
  const random = createRandom(`${seed}/table`);
  const vessel: Vessel = VESSELS[type];
  const transform = { x: 0, y: 0, angle: toRadians(angle), scale: vessel.scale ?? 1 };
  const napkinDirection = pickNapkinDirection(angle, random);
  const napkinTransform = getCornerTransform(napkinDirection + random(-12, 12), NAPKIN_DISTANCE);

  drawBackdrop(canvas, TEXTURES[backdrop.texture], PALETTE[backdrop.color], random);
  drawNapkin(canvas, NAPKIN_PATTERNS[napkin.pattern], PALETTE[napkin.color], {
    ...napkinTransform,
    angle: random(-0.6, 0.6),
  });
  drawVessel(canvas, vessel, { color: PALETTE[color], finish: FINISHES[finish] }, transform);
  props.forEach((name, index) => {
    const direction = napkinDirection + (PROP_DIRECTIONS[index] ?? 0) + random(-4, 4);
    drawLayers(
      { canvas, vessel, random, transform: getCornerTransform(direction, PROP_DISTANCE) },
      PROPS[name],
    );
  });
  drawLayers({ canvas, vessel, transform, random: createRandom(seed) }, layers);
  return sharp(lightCanvas(canvas), { raw: { width: size, height: size, channels: 3 } });
}
