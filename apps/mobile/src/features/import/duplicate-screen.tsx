import { getImportedRecipe } from '@weeknight/core/import/imported-recipe.ts';
import { findRecipeBySource } from '@weeknight/core/import/source-key.ts';
import { getSiteName } from '@weeknight/core/import/text/find-links.ts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useClientState } from '../../hooks/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import type { SendImportEvent } from './import-machine.ts';
import { RecipePreview } from './recipe-preview.tsx';

export function DuplicateScreen({
  url,
  send,
}: {
  url: string;
  send: SendImportEvent;
}): ReactElement {
  const row = findRecipeBySource(
    useClientState((state) => state.sharedRows.importedRecipes),
    url,
    useAccount().user.id,
  );

  function openRecipe(id: string): void {
    send({ type: 'reset' });
    router.replace(`/recipe/${id}`);
  }

  return (
    <Screen
      header={<NavigationHeader onDismiss={() => send({ type: 'reset' })} />}
      footer={
        <>
          {row && <Button label="View recipe" onPress={() => openRecipe(row.id)} />}
          <Button
            label="Import it again"
            variant="text"
            onPress={() => send({ type: 'allowDuplicate' })}
          />
        </>
      }
    >
      <LargeTitle
        eyebrow={getSiteName(url)}
        title="Already imported"
        subtitle="This recipe is in Collections, under Imported."
      />
      {row && <RecipePreview recipe={getImportedRecipe(row)} />}
    </Screen>
  );
}
