import {
  listRejectedRecipes,
  type RejectedRecipe,
} from '@weeknight/client/recipes/list-rejected-recipes.ts';
import { useClientState } from '../../hooks/use-client.ts';

export function useRejectedRecipes(): RejectedRecipe[] {
  return listRejectedRecipes(useClientState((state) => state.rejectedGroups));
}
