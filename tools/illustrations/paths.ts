import { join } from 'node:path';

export const REPOSITORY_ROOT = join(import.meta.dirname, '../..');
export const COMPOSITION_DIRECTORY = join(REPOSITORY_ROOT, 'content/illustrations');
export const IMAGE_DIRECTORY = join(REPOSITORY_ROOT, 'content/images');
export const SCENE_DIRECTORY = join(REPOSITORY_ROOT, 'content/scenes');
export const SCENE_IMAGE_DIRECTORY = join(REPOSITORY_ROOT, 'apps/mobile/assets/scenes');
