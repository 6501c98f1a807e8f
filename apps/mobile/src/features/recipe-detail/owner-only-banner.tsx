import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useClient, useClientState } from '../../hooks/use-client.ts';
import { Banner } from '../../ui/banner.tsx';

/** Says that a member removed another's import from the household, and offers to put it back. */
export function OwnerOnlyBanner({ recipeId }: { recipeId: string }): ReactElement | null {
  const client = useClient();
  const row = useClientState((state) => state.sharedRows.importedRecipes.get(recipeId));
  const userId = useClientState((state) => state.account?.user.id);
  if (!row?.isOwnerOnly) return null;

  function restoreRecipe(): void {
    client.applyMutations([{ type: 'setRecipeDeleted', id: recipeId, deleted: false }]);
  }

  return (
    <Banner
      tone="neutral"
      icon={EyeOff}
      message={
        row.ownerId === userId
          ? 'A member removed this from the household’s recipes. It’s still yours.'
          : 'This was removed from the household’s recipes.'
      }
      action={{ label: 'Put back', onPress: restoreRecipe }}
    />
  );
}
