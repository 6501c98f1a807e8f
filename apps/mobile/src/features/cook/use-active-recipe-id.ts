import { useSelector } from '@xstate/react';
import { useCookActor } from './session/use-cook-session.ts';

/** Returns the recipe id of the unfinished session. */
export function useActiveRecipeId(): string | null {
  return useSelector(useCookActor(), (snapshot) => snapshot?.context.recipe.id ?? null);
}
