import type { SkipReason } from '@weeknight/core/archives/archive-import.ts';
import type { ArchiveRecipe } from './archive-recipe.ts';
import { readCroutonRecipe } from './crouton.ts';
import { readMelaRecipe } from './mela.ts';
import { readPaprikaRecipe } from './paprika.ts';
import { readRecipeKeeperRecipe } from './recipe-keeper.ts';
import { readWeeknightRecipe, RECIPE_FILE_EXTENSION } from './weeknight.ts';

type RecipeReader = (content: Uint8Array) => ArchiveRecipe | null;

export const RECIPE_KEEPER_FILE_NAME = 'recipes.html';

const READERS_BY_SUFFIX: Record<string, RecipeReader> = {
  '.paprikarecipe': readPaprikaRecipe,
  '.melarecipe': readMelaRecipe,
  '.crumb': readCroutonRecipe,
  [RECIPE_KEEPER_FILE_NAME]: readRecipeKeeperRecipe,
  [RECIPE_FILE_EXTENSION]: readWeeknightRecipe,
};

function findReader(filePath: string): RecipeReader | undefined {
  const lowerCasePath = filePath.toLowerCase();
  return Object.entries(READERS_BY_SUFFIX).find(([suffix]) => lowerCasePath.endsWith(suffix))?.[1];
}

export function isRecipeFile(filePath: string): boolean {
  return findReader(filePath) !== undefined;
}

/** Reads one recipe in the format that `filePath` names, or returns why it is skipped. */
export function readArchiveRecipe(file: {
  filePath: string;
  content: Uint8Array;
}): ArchiveRecipe | SkipReason {
  try {
    return findReader(file.filePath)?.(file.content) ?? 'empty';
  } catch (error) {
    const exceedsOutputLimit = (error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE';
    return exceedsOutputLimit ? 'too_large' : 'damaged';
  }
}
