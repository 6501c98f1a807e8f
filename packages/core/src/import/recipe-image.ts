import type { RecipeImage } from '../recipes/recipe.ts';
import type { RecipeContent } from './recipe-content.ts';

export const UPLOADED_IMAGE_PATH_PREFIX = '/import-images/';
const UPLOADED_IMAGE_PATH_PATTERN = new RegExp(
  `^${UPLOADED_IMAGE_PATH_PREFIX}([0-9a-f]{8}(?:-[0-9a-f]{4}){4}[0-9a-f]{8})$`,
);

/** Returns null for a library image, which a copy of a library recipe has. */
export function findUploadedImageId(imagePath: string | null): string | null {
  return UPLOADED_IMAGE_PATH_PATTERN.exec(imagePath ?? '')?.[1] ?? null;
}

/** Pairs an own recipe's stored `imagePath` with the path of its thumbnail. */
export function buildRecipeImage({
  imagePath,
  title,
}: Pick<RecipeContent, 'imagePath' | 'title'>): RecipeImage {
  if (!imagePath) return { placeholderSeed: title };
  const smallPath = findUploadedImageId(imagePath)
    ? `${imagePath}/thumbnail`
    : imagePath.replace('-large.webp', '-small.webp');
  return { smallPath, largePath: imagePath };
}
