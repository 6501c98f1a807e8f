import type { CookRequest } from '@weeknight/core/cooking/cook-session.ts';
import { getScaleFactor, type DisplayOptions } from '@weeknight/core/quantities/scale.ts';
import { useAccount } from '../../hooks/use-account.ts';

export function useDisplayOptions({ recipe, servings }: CookRequest): DisplayOptions {
  return {
    scaleFactor: getScaleFactor(recipe.servings, servings),
    unitSystem: useAccount().user.units,
  };
}
