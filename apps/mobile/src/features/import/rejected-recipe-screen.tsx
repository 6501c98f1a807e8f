import { defineStorageKey } from '@weeknight/client/storage/storage-key.ts';
import type { RecipeContent } from '@weeknight/core/import/recipe-content.ts';
import { createEmptyDraft, type RecipeDraft } from '@weeknight/core/import/recipe-draft.ts';
import { useState, type ReactElement } from 'react';
import { useHasPaidAccess } from '../../hooks/use-account.ts';
import { useStoredState } from '../../hooks/use-stored-state.ts';
import { useServices } from '../../services/services-provider.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { openPaywall } from '../../navigation/open-paywall.ts';
import { DraftScreen } from './draft/draft-screen.tsx';
import { useRejectedRecipes } from './use-rejected-recipes.ts';
import { useSaveRecipe } from './use-save-recipe.ts';

/** Gives a rejected recipe back as a draft. Reading it needs no paid access, but saving does. */
export function RejectedRecipeScreen({ groupId }: { groupId: string }): ReactElement {
  const { client, storage } = useServices();
  const hasPaidAccess = useHasPaidAccess();
  const saveRecipe = useSaveRecipe();
  const showToast = useShowToast();
  const rejectedRecipe = useRejectedRecipes().find((recipe) => recipe.groupId === groupId);
  const [initialDraft] = useState(rejectedRecipe?.content ?? createEmptyDraft());
  const draftKey = defineStorageKey<RecipeDraft>(`rejectedRecipeDraft.${groupId}`);
  const [draft, updateDraft] = useStoredState(draftKey, initialDraft);

  function discardDraft(): void {
    navigateBack();
    client.dismissRejectedGroup(groupId);
    storage.remove(draftKey);
  }

  function saveDraft(content: RecipeContent): void {
    saveRecipe(content, rejectedRecipe?.recipeId);
    discardDraft();
    showToast({ message: 'Recipe saved' });
  }

  return (
    <DraftScreen
      purpose="create"
      draft={draft}
      onUpdate={updateDraft}
      onDiscard={discardDraft}
      onSave={hasPaidAccess ? saveDraft : () => openPaywall()}
    />
  );
}
