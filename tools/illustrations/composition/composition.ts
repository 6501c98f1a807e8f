import { array, number, object, type InferType } from 'yup';
import { COMPOSITION_DIRECTORY } from '../paths.ts';
import { TEXTURES } from '../table/backdrops.ts';
import { FINISHES } from '../table/finishes.ts';
import { NAPKIN_PATTERNS } from '../table/napkins.ts';
import { PALETTE } from '../table/palette.ts';
import { VESSELS } from '../table/vessels.ts';
import { createNameField } from './fields.ts';
import { layerSchema } from './layer-schema.ts';
import { PROPS } from './props.ts';
import { loadYamlFile } from './yaml-files.ts';

const color = createNameField(PALETTE).required();

export const backdropSchema = object({ color, texture: createNameField(TEXTURES).required() })
  .required()
  .noUnknown();

export const napkinSchema = object({ color, pattern: createNameField(NAPKIN_PATTERNS).required() })
  .required()
  .noUnknown();

export const compositionSchema = object({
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

export function loadComposition(slug: string): Composition {
  return loadYamlFile(COMPOSITION_DIRECTORY, slug, compositionSchema);
}
