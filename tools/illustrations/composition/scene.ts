import { array, number, object, type InferType } from 'yup';
import { SCENE_DIRECTORY } from '../paths.ts';
import { backdropSchema, napkinSchema } from './composition.ts';
import { layerSchema } from './layer-schema.ts';
import { loadYamlFile } from './yaml-files.ts';

const sceneSchema = object({
  backdrop: backdropSchema.optional().default(undefined),
  napkin: napkinSchema.shape({ angle: number().required(), scale: number().positive().required() }),
  layers: array(layerSchema).required().min(1),
}).noUnknown();

/** A still life on a centered napkin. Without a `backdrop` its background is transparent. */
export type Scene = InferType<typeof sceneSchema>;

export function loadScene(name: string): Scene {
  return loadYamlFile(SCENE_DIRECTORY, name, sceneSchema);
}
