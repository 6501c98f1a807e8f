import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parse } from 'yaml';
import { array, number, object, type InferType } from 'yup';
import { COMPOSITION_DIRECTORY } from '../paths.ts';
import { TEXTURES } from '../table/backdrops.ts';
import { FINISHES } from '../table/finishes.ts';
import { NAPKIN_PATTERNS } from '../table/napkins.ts';
import { PALETTE } from '../table/palette.ts';
import { PROPS } from '../table/props.ts';
import { VESSELS } from '../table/vessels.ts';
import { createNameField } from './fields.ts';
import { layerSchema } from './layer-schema.ts';

const color = createNameField(PALETTE).required();

export const backdropSchema = object({ color, texture: createNameField(TEXTURES).required() })
  .required()
  .noUnknown();

export const napkinSchema = object({ color, pattern: createNameField(NAPKIN_PATTERNS).required() })
  .required()
  .noUnknown();

const compositionSchema = object({
  backdrop: backdropSchema,
  napkin: napkinSchema,
  vessel: object({
    type: createNameField(VESSELS).required(),
    color,
    finish: createNameField(FINISHES).required(),
    angle: number().min(-50).max(50),
  })
    .required()
    .noUnknown(),
  props: array(createNameField(PROPS).required()).required().max(4),
  layers: array(layerSchema).required().min(1),
}).noUnknown();

export type Composition = InferType<typeof compositionSchema>;

export function parseComposition(yamlText: string): Composition {
  return compositionSchema.validateSync(parse(yamlText), { strict: true });
}

export function loadComposition(slug: string): Composition {
  const path = join(COMPOSITION_DIRECTORY, `${slug}.yaml`);
  try {
    return parseComposition(readFileSync(path, 'utf8'));
  } catch (error) {
    throw new Error(`Cannot load ${path}: ${(error as Error).message}`);
  }
}

/** Returns the names of the YAML files in `directory`, sorted and without the extension. */
export function listSlugs(directory = COMPOSITION_DIRECTORY): string[] {
  return readdirSync(directory)
    .filter((name) => name.endsWith('.yaml'))
    .map((name) => basename(name, '.yaml'))
    .sort();
}
