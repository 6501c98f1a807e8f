import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';
import { array, number, object, type InferType } from 'yup';
import { SCENE_DIRECTORY } from '../paths.ts';
import { backdropSchema, napkinSchema } from './composition.ts';
import { layerSchema } from './layer-schema.ts';

const sceneSchema = object({
  backdrop: backdropSchema.optional().default(undefined),
  napkin: napkinSchema.shape({ angle: number().required(), scale: number().positive().required() }),
  layers: array(layerSchema).required().min(1),
}).noUnknown();

/** A still life on a centered napkin. Without a `backdrop` its background is transparent. */
export type Scene = InferType<typeof sceneSchema>;

export function loadScene(name: string): Scene {
  const yamlText = readFileSync(join(SCENE_DIRECTORY, `${name}.yaml`), 'utf8');
  return sceneSchema.validateSync(parse(yamlText), { strict: true });
}
