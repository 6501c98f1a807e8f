import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/icon-button.tsx';
import { includesRecipe, useCollections } from './use-collections.ts';

export function SaveRecipeButton({ recipeId }: { recipeId: string }): ReactElement {
  const isSaved = useCollections().some((collection) => includesRecipe(collection, recipeId));
  return (
    <IconButton
      icon={Bookmark}
      label={isSaved ? 'Saved. Change collections' : 'Save to collection'}
      tone="surface"
      isFilled={isSaved}
      onPress={() => router.push({ pathname: '/save-recipe', params: { recipeId } })}
    />
  );
}
